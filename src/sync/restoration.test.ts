import { buildEntry, buildReceipt } from '../../test/builders';
import { deleteEntry, setReceipts, setUpSyncedDevices, upsertEntry } from '../../test/syncSetup';

test('a receipt newer than a deletion brings the entry back', async () => {
  const { phone, tablet, entry, advanceTime } = await setUpSyncedDevices();
  await tablet.save(deleteEntry(entry));
  await tablet.sync();
  advanceTime();
  await phone.save(setReceipts(entry));

  await phone.sync();
  await tablet.sync();

  expect(tablet.ledger.entries.get(entry.id)?.installments[0].receipts).toEqual([buildReceipt()]);
});

test('a receipt older than a deletion leaves the entry deleted and the outbox empty', async () => {
  const { phone, tablet, entry, advanceTime } = await setUpSyncedDevices();
  await phone.save(setReceipts(entry));
  advanceTime();
  await tablet.save(deleteEntry(entry));
  await tablet.sync();

  await phone.sync();

  expect(phone.ledger.entries.size).toBe(0);
  expect(phone.syncStatus).toMatchObject({ pendingCount: 0, refusedOperations: [] });
});

test('a receipt saved while a losing edit is in flight brings the entry back', async () => {
  const { phone, tablet, user, entry, advanceTime } = await setUpSyncedDevices();
  await phone.save(upsertEntry({ ...entry, note: 'UTI' }));
  advanceTime();
  await tablet.save(deleteEntry(entry));
  await tablet.sync();
  advanceTime();
  phone.connection.delayNextResponse('POST /sync/push', () => phone.save(setReceipts(entry)));

  await phone.sync();
  await phone.sync();

  expect(user.ledger.records.entries.get(entry.id)?.installments[0].receipts).toHaveLength(1);
});

test('a deleted source that an offline entry refers to comes back archived', async () => {
  const { phone, tablet, source, entry, advanceTime } = await setUpSyncedDevices();
  const offlineEntry = buildEntry();
  await phone.save(upsertEntry(offlineEntry));
  advanceTime();
  await tablet.save(deleteEntry(entry), { type: 'deleteSource', sourceId: source.id });
  await tablet.sync();

  await phone.sync();
  await tablet.sync();

  expect(tablet.ledger.sources.get(source.id)).toMatchObject({ name: source.name, archived: true });
  expect([...tablet.ledger.entries.keys()]).toEqual([offlineEntry.id]);
});

test('an entry saved after its source was deleted brings the source back archived', async () => {
  const { phone, tablet, user, source, entry } = await setUpSyncedDevices();
  await tablet.save(deleteEntry(entry), { type: 'deleteSource', sourceId: source.id });
  await tablet.sync();
  await phone.sync();
  const lateEntry = buildEntry();

  await phone.save(upsertEntry(lateEntry));
  await phone.sync();

  expect(user.ledger.records.sources.get(source.id)?.archived).toBe(true);
  expect(user.ledger.records.entries.has(lateEntry.id)).toBe(true);
});
