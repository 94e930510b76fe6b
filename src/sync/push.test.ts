import { buildEntry, buildInstallment, buildPayout, buildReceipt } from '../../test/builders';
import { buildTrial } from '../../test/subscriptionBuilders';
import { DEFAULT_TIME } from '../../test/fakeServices';
import {
  deleteEntry,
  exceedGross,
  setReceipts,
  setUpSyncedDevices,
  upsertEntry,
} from '../../test/syncSetup';
import { createRange } from '../domain/collections';
import { splitIntoBatches } from './push';

describe('a refused operation', () => {
  async function setUpRefusedEdit() {
    const setup = await setUpSyncedDevices();
    await setup.phone.save(upsertEntry(exceedGross({ ...setup.entry, note: 'Refused' })));
    await setup.phone.sync();
    return setup;
  }

  test('stays visible and marked with its field errors after a restart', async () => {
    const { phone, entry } = await setUpRefusedEdit();

    await phone.restart();

    expect(phone.ledger.entries.get(entry.id)?.note).toBe('Refused');
    expect(phone.syncStatus).toMatchObject({
      pendingCount: 0,
      refusedOperations: [
        { errors: [{ path: ['entry', 'payouts'], code: 'payouts_exceed_gross' }] },
      ],
    });
  });

  test('blocks nothing else in its batch', async () => {
    const { phone, user, entry } = await setUpSyncedDevices();
    const validEntry = buildEntry();
    await phone.save(upsertEntry(exceedGross(entry)), upsertEntry(validEntry));

    expect(await phone.sync()).toBe(true);

    expect(user.ledger.records.entries.has(validEntry.id)).toBe(true);
  });

  test('is superseded by a later edit of the record', async () => {
    const { phone, entry } = await setUpRefusedEdit();

    await phone.save(upsertEntry({ ...entry, note: 'Fixed' }));

    expect(phone.syncStatus).toMatchObject({ pendingCount: 1, refusedOperations: [] });
  });

  test('is superseded by a deletion of the entry whose receipts it sets', async () => {
    const { phone, entry } = await setUpSyncedDevices();
    await phone.save(setReceipts(entry, [buildReceipt({ settledCents: 999_999 })]));
    await phone.sync();

    await phone.save(deleteEntry(entry));

    expect(phone.syncStatus).toMatchObject({ pendingCount: 1, refusedOperations: [] });
  });

  test('is not listed when a later edit was already queued', async () => {
    const { phone, entry } = await setUpSyncedDevices();
    await phone.save(upsertEntry(exceedGross(entry)), upsertEntry(entry));

    await phone.sync();

    expect(phone.syncStatus).toMatchObject({ pendingCount: 0, refusedOperations: [] });
  });

  test("is discarded back to the server's version", async () => {
    const { phone, entry } = await setUpRefusedEdit();

    await phone.manager.discardOperation(phone.syncStatus.refusedOperations[0].operation.id);

    expect(phone.ledger.entries.get(entry.id)).toEqual(entry);
    expect(phone.syncStatus.refusedOperations).toEqual([]);
  });
});

describe("an edit that lowers an installment below another device's receipt", () => {
  async function setUpConflict() {
    const setup = await setUpSyncedDevices();
    const { phone, tablet, entry } = setup;
    await tablet.save(setReceipts(entry));
    await tablet.sync();
    const installments = [{ ...entry.installments[0], amountCents: 50_000 }];
    await phone.save(upsertEntry({ ...entry, grossCents: 50_000, installments }));
    await phone.sync();
    return setup;
  }

  test('is listed as refused and left out of the totals', async () => {
    const { phone, entry } = await setUpConflict();

    expect(phone.syncStatus.refusedOperations).toMatchObject([
      { errors: [{ code: 'receipts_exceed_installment' }] },
    ]);
    expect(phone.ledger.entries.get(entry.id)?.grossCents).toBe(entry.grossCents);
  });

  test('is accepted once the receipt is reversed', async () => {
    const { phone, user, entry } = await setUpConflict();

    await phone.save(setReceipts(entry, []));
    await phone.sync();

    expect(user.ledger.records.entries.get(entry.id)?.grossCents).toBe(50_000);
    expect(phone.syncStatus.refusedOperations).toEqual([]);
  });
});

describe('an atomic group', () => {
  async function setUpRefusedPayment() {
    const setup = await setUpSyncedDevices();
    const overpayment = setReceipts(setup.entry, [buildReceipt({ settledCents: 999_999 })]);
    await setup.phone.manager.saveChanges([overpayment, upsertEntry(buildEntry())], {
      isAtomic: true,
    });
    await setup.phone.sync();
    return setup;
  }

  test('is refused as a whole', async () => {
    const { phone, user } = await setUpRefusedPayment();

    expect(phone.syncStatus.refusedOperations).toHaveLength(2);
    expect(user.ledger.records.entries.size).toBe(1);
  });

  test('is discarded as a whole', async () => {
    const { phone } = await setUpRefusedPayment();

    await phone.manager.discardOperation(phone.syncStatus.refusedOperations[0].operation.id);

    expect(phone.syncStatus).toMatchObject({ pendingCount: 0, refusedOperations: [] });
    expect(phone.ledger.entries.size).toBe(1);
  });
});

describe('an operation answered with 402', () => {
  async function setUpExpiredSubscription() {
    const setup = await setUpSyncedDevices();
    const [earlyEntry, lateEntry] = [buildEntry(), buildEntry()];
    setup.user.subscription.status = 'expired';
    setup.user.subscription.expiresAt = new Date(DEFAULT_TIME + 1000).toISOString();
    await setup.phone.save(upsertEntry(earlyEntry));
    setup.advanceTime();
    await setup.phone.save(upsertEntry(lateEntry));
    await setup.phone.sync();
    return { ...setup, earlyEntry, lateEntry };
  }

  test('stays queued without blocking an edit made before the expiry', async () => {
    const { phone, user, earlyEntry } = await setUpExpiredSubscription();

    expect(user.ledger.records.entries.has(earlyEntry.id)).toBe(true);
    expect(phone.syncStatus).toMatchObject({
      pendingCount: 1,
      paymentRequiredCount: 1,
      refusedOperations: [],
    });
  });

  test('is accepted after a renewal', async () => {
    const { phone, user, lateEntry } = await setUpExpiredSubscription();

    user.subscription = buildTrial(DEFAULT_TIME);
    await phone.sync();

    expect(user.ledger.records.entries.has(lateEntry.id)).toBe(true);
    expect(phone.syncStatus).toMatchObject({ pendingCount: 0, paymentRequiredCount: 0 });
  });
});

describe('splitIntoBatches', () => {
  const buildQueued = (entry, groupId) => ({
    operation: { ...upsertEntry(entry), id: entry.id, timestamp: 1 },
    sequence: 0,
    groupId,
    errors: null,
  });

  test('moves a group that does not fit to the next batch', () => {
    const queue = createRange(502).map(index => buildQueued(buildEntry(), Math.min(index, 499)));

    expect([...splitIntoBatches(queue)].map(batch => batch.length)).toEqual([499, 3]);
  });

  test('keeps a batch of the largest entries under the 4 MB body limit', () => {
    const entry = buildEntry({
      note: '€'.repeat(2000),
      installments: createRange(24).map(() => buildInstallment({ receipts: [buildReceipt()] })),
      payouts: createRange(20).map(() => buildPayout({ colleagueName: '€'.repeat(80) })),
    });
    const queue = createRange(500).map(index => buildQueued(entry, index));

    const sizes = [...splitIntoBatches(queue)].map(batch =>
      Buffer.byteLength(JSON.stringify(batch)),
    );

    expect(Math.max(...sizes)).toBeLessThan(4_000_000);
  });
});
