import axios from 'axios';
import fc from 'fast-check';
import type { Ledger } from '../../src/domain/ledger';
import { createInMemoryApi } from '../api/inMemoryApi';
import { createFakeClock } from '../fakeServices';
import type { Backend } from './SimulatedDevice';
import { Simulation } from './Simulation';
import { scenarios } from './steps';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 25);
const API_URL = process.env.SIMULATION_API_URL;
const TIMEOUT_PER_SEED_MS = 60_000;

function createInMemoryBackend(): Backend {
  const clock = createFakeClock();
  return {
    apiUrl: 'http://api.test',
    adapter: createInMemoryApi(clock).adapter,
    clock,
    advanceTime: () => clock.setTime(clock.getTime() + 1000),
    clockToleranceMs: 100,
  };
}

function createServerBackend(apiUrl: string): Backend {
  return {
    apiUrl,
    adapter: axios.getAdapter('fetch'),
    clock: { getTime: Date.now },
    advanceTime: () => {},
    clockToleranceMs: 500,
  };
}

function expectConvergence({ devices, history, refusalCodes }: Simulation, serverLedger: Ledger) {
  for (const device of devices) {
    expect(device.syncStatus).toMatchObject({ pendingCount: 0, refusedOperations: [] });
    expect(device.ledger.sources).toEqual(serverLedger.sources);
    expect(device.ledger.entries).toEqual(serverLedger.entries);
  }
  // The only conflict that the edits can cause and that needs the user's decision.
  expect(refusalCodes.filter(code => code !== 'receipts_exceed_installment')).toEqual([]);
  expect(history.findLostWrites(serverLedger)).toEqual([]);
}

test(
  'three devices converge, and a confirmed save is lost only to a later edit',
  () =>
    fc.assert(
      fc.asyncProperty(scenarios, async scenario => {
        const backend = API_URL ? createServerBackend(API_URL) : createInMemoryBackend();
        const simulation = new Simulation(backend, scenario);

        try {
          expectConvergence(simulation, await simulation.run());
        } finally {
          await simulation.dispose();
        }
      }),
      // Shrinking takes minutes. Turn `endOnFailure` off to get a short counterexample.
      { numRuns: SEED_COUNT, endOnFailure: true },
    ),
  SEED_COUNT * TIMEOUT_PER_SEED_MS,
);
