import { randomUUID } from 'node:crypto';
import { exportAccount } from '../../src/api/endpoints/account';
import { signUp } from '../../src/api/endpoints/auth';
import { createLedger, type Ledger } from '../../src/domain/ledger';
import type { LedgerChange } from '../../src/domain/types';
import { TEST_PASSWORD } from '../api/inMemoryApi';
import { createChange } from './edits';
import { History } from './History';
import { SimulatedDevice, type Backend } from './SimulatedDevice';
import type { Edit, Scenario, Step } from './steps';

/** A restoration, and the operation that waited for it, each need a further round. */
const SETTLING_ROUND_COUNT = 4;

/** One user's devices, driven through a scenario. */
export class Simulation {
  readonly devices: SimulatedDevice[];
  readonly history: History;
  /** The error codes of the operations that were still refused after all faults had ended. */
  readonly refusalCodes: string[] = [];
  private readonly email = `${randomUUID()}@example.com`;

  constructor(
    private readonly backend: Backend,
    private readonly scenario: Scenario,
  ) {
    this.devices = scenario.clockSkewsMs.map(
      skewMs => new SimulatedDevice(backend, this.email, skewMs),
    );
    this.history = new History(backend.clockToleranceMs);
  }

  /** Runs the scenario, ends all faults, and resolves to the server's ledger once syncing is done. */
  async run(): Promise<Ledger> {
    await this.setUp();
    for (const step of this.scenario.steps) {
      this.backend.advanceTime();
      await this.devices[step.deviceIndex].recover();
      await this.runStep(step);
    }
    await this.syncAllDevices();
    await this.discardRefusedOperations();
    await this.syncAllDevices();

    const { sources, entries } = await exportAccount(this.devices[0].manager.api);
    return createLedger(sources, entries);
  }

  async dispose(): Promise<void> {
    await Promise.all(this.devices.map(device => device.manager.dispose()));
  }

  private async setUp(): Promise<void> {
    for (const device of this.devices) {
      await device.restart();
    }
    const credentials = { email: this.email, password: TEST_PASSWORD };
    await signUp(this.devices[0].manager.api, { ...credentials, language: 'en' });
    await this.devices[0].recover();
    for (const kind of ['createSource', 'createSource', 'createEntry', 'createEntry'] as const) {
      await this.makeEdit(0, { kind, targetIndex: 0 });
    }
    await this.syncAllDevices(1);
  }

  private async runStep({ deviceIndex, action }: Step): Promise<unknown> {
    const device = this.devices[deviceIndex];
    switch (action.type) {
      case 'edit':
        return this.makeEdit(deviceIndex, action.edit);
      case 'editDuringSync':
        device.connection.delayNextResponse(action.requestName, () =>
          this.makeEdit(deviceIndex, action.edit, { maySync: false }),
        );
        return this.syncWithFault(device);
      case 'otherDeviceSyncsDuringSync':
        device.connection.delayNextResponse(action.requestName, async () => {
          const otherIndex = (deviceIndex + 1) % this.devices.length;
          await this.makeEdit(otherIndex, action.edit);
          await this.devices[otherIndex].sync();
        });
        return this.syncWithFault(device);
      case 'loseResponse':
        device.connection.loseNextResponse(action.requestName);
        return this.syncWithFault(device);
      case 'crashAtWrite':
        return device.crashAfterWrites(action.writeCount);
      case 'setClockSkew':
        return device.setClockSkew(action.skewMs);
      case 'disconnect':
      case 'reconnect':
        device.connection.isReachable = action.type === 'reconnect';
        return device.sync();
      case 'sync':
        return device.sync();
      case 'restart':
        return device.restart();
      case 'revokeToken':
        return device.revokeToken();
    }
  }

  private async syncWithFault(device: SimulatedDevice): Promise<void> {
    await device.sync();
    device.connection.clearInterceptors();
  }

  private async makeEdit(deviceIndex: number, edit: Edit, { maySync = true } = {}): Promise<void> {
    const device = this.devices[deviceIndex];
    const { ledger, isClockTrusted } = device;
    const change = createChange(ledger, edit, this.history.writes.length);
    if (!change || device.isDead || device.session.status !== 'signedIn') {
      return;
    }
    const attempt = async <Result>(attempted: LedgerChange, save: () => Promise<Result>) => {
      const context = { deviceIndex, isClockTrusted, trueTime: this.backend.clock.getTime() };
      const write = this.history.recordAttempt(attempted, device.ledger, context);
      const result = await save();
      write.isConfirmed = true;
      return result;
    };

    try {
      const { undo } = await attempt(change, () => device.save(change));
      if (edit.kind === 'deleteEntryAndUndo' && change.type === 'deleteEntry') {
        if (maySync && edit.targetIndex > 0) {
          await device.sync();
        }
        await attempt({ type: 'upsertEntry', entry: ledger.entries.get(change.entryId)! }, undo);
      }
    } catch (error) {
      if (!device.isDead && device.session.status === 'signedIn') {
        throw error;
      }
    }
  }

  private async syncAllDevices(roundCount = SETTLING_ROUND_COUNT): Promise<void> {
    for (let round = 0; round < roundCount; round += 1) {
      for (const device of this.devices) {
        this.backend.advanceTime();
        device.connection.isReachable = true;
        device.crashAfterWrites(Infinity);
        await device.recover();
        await device.sync();
      }
    }
  }

  private async discardRefusedOperations(): Promise<void> {
    for (const [deviceIndex, device] of this.devices.entries()) {
      for (const { operation, errors } of device.syncStatus.refusedOperations) {
        this.refusalCodes.push(...errors.map(error => error.code));
        this.history.recordRefusal(deviceIndex, operation);
        await device.manager.discardOperation(operation.id);
      }
    }
  }
}
