import type { Entry, LedgerChange, Receipt, Source } from '../src/domain/types';
import { createInMemoryApi } from './api/inMemoryApi';
import { buildEntry, buildPayout, buildReceipt, buildSource } from './builders';
import { createFakeClock } from './fakeServices';
import { TestDevice } from './TestDevice';

/** One user with a source and an entry, and two signed-in devices that have both. */
export async function setUpSyncedDevices() {
  const source = buildSource();
  const entry = buildEntry({ payouts: [buildPayout()] });
  const serverClock = createFakeClock();
  const api = createInMemoryApi(serverClock);
  const user = api.addUser({ sources: [source], entries: [entry] });
  const [phone, tablet] = [new TestDevice(api.adapter), new TestDevice(api.adapter)];
  for (const device of [phone, tablet]) {
    await device.signIn();
    await device.sync();
  }

  function advanceTime(durationMs = 60_000): void {
    for (const clock of [serverClock, phone.services.clock, tablet.services.clock]) {
      clock.setTime(clock.getTime() + durationMs);
    }
  }

  return { api, user, source, entry, phone, tablet, advanceTime };
}

export function upsertSource(source: Source): LedgerChange {
  return { type: 'upsertSource', source };
}

export function upsertEntry(entry: Entry): LedgerChange {
  return { type: 'upsertEntry', entry };
}

export function deleteEntry(entry: Entry): LedgerChange {
  return { type: 'deleteEntry', entryId: entry.id };
}

/** Replaces the receipts of the entry's first installment. By default they settle it. */
export function setReceipts(entry: Entry, receipts: Receipt[] = [buildReceipt()]): LedgerChange {
  const update = { entryId: entry.id, installmentId: entry.installments[0].id, receipts };
  return { type: 'setReceipts', updates: [update] };
}

/** Returns a copy of `entry` that the server refuses. */
export function exceedGross(entry: Entry): Entry {
  return { ...entry, payouts: [buildPayout({ amountCents: entry.grossCents + 1 })] };
}
