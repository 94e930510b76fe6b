import { buildEntry, buildReceipt, buildSource, createTestId } from '../../test/builders';
import {
  deleteEntry,
  setReceipts,
  setUpSyncedDevices,
  upsertEntry,
  upsertSource,
} from '../../test/syncSetup';
import { createRange } from '../domain/collections';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

describe('saving', () => {
  test('a save without network survives a restart', async () => {
    const { phone } = await setUpSyncedDevices();
    const entry = buildEntry({ note: 'UTI' });
    phone.connection.isReachable = false;

    await phone.save(upsertEntry(entry));
    await phone.restart();

    expect(phone.ledger.entries.get(entry.id)?.note).toBe('UTI');
    expect(phone.syncStatus.pendingCount).toBe(1);
  });

  test('a save does not wait for a request in flight', async () => {
    const { phone } = await setUpSyncedDevices();
    const entry = buildEntry();
    phone.connection.interceptNext('GET /account', () => new Promise(() => {}));
    void phone.sync();

    await phone.save(upsertEntry(entry));

    expect(phone.ledger.entries.has(entry.id)).toBe(true);
  });

  test('a failed write rejects and changes nothing', async () => {
    const { phone } = await setUpSyncedDevices();
    const { ledger } = phone;
    jest.spyOn(phone.services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

    await expect(phone.save(upsertEntry(buildEntry()))).rejects.toThrow('Disk full');

    expect(phone.ledger).toBe(ledger);
    expect(phone.syncStatus.pendingCount).toBe(0);
  });

  test('a save writes one outbox partition and nothing else', async () => {
    const { phone } = await setUpSyncedDevices();
    await phone.save(...createRange(1000).map(() => upsertEntry(buildEntry())));
    const setMany = jest.spyOn(phone.services.storage, 'setMany');

    await phone.save(upsertEntry(buildEntry()));

    const writtenKeys = setMany.mock.calls.flatMap(([values]) => Object.keys(values));
    expect(writtenKeys).toEqual([expect.stringContaining('/outbox/')]);
  });

  test('an import of 20,000 entries fits in storage and has one undo', async () => {
    const { phone, entry } = await setUpSyncedDevices();

    const { undo } = await phone.save(...createRange(20_000).map(() => upsertEntry(buildEntry())));

    const sizes = [...phone.services.storage.values.values()].map(json => Buffer.byteLength(json));
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
    expect(phone.ledger.entries.size).toBe(20_001);
    await undo();
    expect([...phone.ledger.entries.keys()]).toEqual([entry.id]);
  });

  test('an atomic group that exceeds one request is refused at once', async () => {
    const { phone } = await setUpSyncedDevices();
    const changes = createRange(501).map(() => upsertEntry(buildEntry()));

    await expect(phone.manager.saveChanges(changes, { isAtomic: true })).rejects.toMatchObject({
      code: 'too_many_records',
    });
  });

  test('deleting a source that has entries archives it', async () => {
    const { phone, source } = await setUpSyncedDevices();

    await phone.save({ type: 'deleteSource', sourceId: source.id });

    expect(phone.ledger.sources.get(source.id)?.archived).toBe(true);
  });
});

describe('undo', () => {
  test('restores a synced deletion with its receipts on every device', async () => {
    const { phone, tablet, entry } = await setUpSyncedDevices();
    await phone.save(setReceipts(entry));
    const { undo } = await phone.save(deleteEntry(entry));
    await phone.sync();

    await undo();
    await phone.sync();
    await tablet.sync();

    expect(tablet.ledger.entries.get(entry.id)?.installments[0].receipts).toEqual([buildReceipt()]);
  });

  test('restores the previous receipts', async () => {
    const { phone, entry } = await setUpSyncedDevices();
    const partialReceipts = [buildReceipt({ settledCents: 100 })];
    await phone.save(setReceipts(entry, partialReceipts));
    const { undo } = await phone.save(setReceipts(entry));

    await undo();

    expect(phone.ledger.entries.get(entry.id)?.installments[0].receipts).toEqual(partialReceipts);
  });

  test('restores the previous payout status', async () => {
    const { phone, entry } = await setUpSyncedDevices();
    const update = { entryId: entry.id, payoutId: entry.payouts[0].id, paidAt: '2027-01-15' };
    const { undo } = await phone.save({ type: 'setPayoutStatuses', updates: [update] });

    await undo();

    expect(phone.ledger.entries.get(entry.id)?.payouts[0].paidAt).toBeNull();
  });

  test('removes a new source together with its new entries', async () => {
    const { phone, user, source, entry } = await setUpSyncedDevices();
    const sourceId = createTestId();
    const { undo } = await phone.save(
      upsertSource(buildSource({ id: sourceId })),
      upsertEntry(buildEntry({ sourceId })),
    );

    await undo();
    await phone.sync();

    expect([...user.ledger.records.sources.keys()]).toEqual([source.id]);
    expect([...user.ledger.records.entries.keys()]).toEqual([entry.id]);
  });
});
