import { buildEntry, buildReceipt, buildSource, createTestId } from '../../test/builders';
import { deleteEntry, setReceipts, setUpSyncedDevices, upsertEntry } from '../../test/syncSetup';
import { createRange } from '../domain/collections';

const DAY_MS = 24 * 60 * 60 * 1000;

test('an edit made on Monday and uploaded on Friday reaches the other device', async () => {
  const { phone, tablet, entry, advanceTime } = await setUpSyncedDevices();
  await phone.save(upsertEntry({ ...entry, note: 'Monday' }));
  advanceTime(4 * DAY_MS);
  await tablet.save(upsertEntry(buildEntry()));
  await tablet.sync();

  await phone.sync();
  await tablet.sync();

  expect(tablet.ledger.entries.get(entry.id)?.note).toBe('Monday');
});

test('push and pull both page', async () => {
  const { phone, tablet } = await setUpSyncedDevices();
  await phone.save(...createRange(1200).map(() => upsertEntry(buildEntry())));

  await phone.sync();
  await tablet.sync();

  expect(phone.connection.requestNames.filter(name => name === 'POST /sync/push')).toHaveLength(3);
  expect(phone.syncStatus.pendingCount).toBe(0);
  expect(tablet.ledger.entries.size).toBe(1201);
});

test('an entry stays hidden until its source arrives', async () => {
  const { phone, user } = await setUpSyncedDevices();
  const source = buildSource({ id: createTestId() });
  const entry = buildEntry({ sourceId: source.id });

  user.ledger.seed({ entries: [entry] });
  await phone.sync();
  expect(phone.ledger.entries.has(entry.id)).toBe(false);

  user.ledger.seed({ sources: [source] });
  await phone.sync();
  expect(phone.ledger.entries.has(entry.id)).toBe(true);
});

test('a later offline note edit does not undo a receipt from another device', async () => {
  const { phone, tablet, entry, advanceTime } = await setUpSyncedDevices();
  await tablet.save(setReceipts(entry));
  await tablet.sync();
  advanceTime();

  await phone.save(upsertEntry({ ...entry, note: 'UTI' }));
  await phone.sync();

  expect(phone.ledger.entries.get(entry.id)).toMatchObject({
    note: 'UTI',
    installments: [{ receipts: [buildReceipt()] }],
  });
});

test('an edit older than a deletion does not bring the entry back', async () => {
  const { phone, tablet, entry, advanceTime } = await setUpSyncedDevices();
  await phone.save(upsertEntry({ ...entry, note: 'UTI' }));
  advanceTime();
  await tablet.save(deleteEntry(entry));
  await tablet.sync();

  await phone.sync();

  expect(phone.ledger.entries.size).toBe(0);
  expect(phone.syncStatus.pendingCount).toBe(0);
});

test('a resend after a lost response does not override a newer edit', async () => {
  const { phone, tablet, entry, advanceTime } = await setUpSyncedDevices();
  phone.services.clock.setTime(phone.services.clock.getTime() + 365 * DAY_MS);
  await phone.save(upsertEntry({ ...entry, note: 'First' }));
  phone.connection.loseNextResponse('POST /sync/push');
  expect(await phone.sync()).toBe(false);
  advanceTime();
  await tablet.save(upsertEntry({ ...entry, note: 'Second' }));
  await tablet.sync();

  phone.connection.isReachable = true;
  await phone.sync();

  expect(phone.ledger.entries.get(entry.id)?.note).toBe('Second');
});

test('an edit made during a push stays queued and visible', async () => {
  const { phone, entry } = await setUpSyncedDevices();
  await phone.save(upsertEntry({ ...entry, note: 'Sent' }));
  phone.connection.delayNextResponse('POST /sync/push', () =>
    phone.save(upsertEntry({ ...entry, note: 'Typed meanwhile' })),
  );

  await phone.sync();

  expect(phone.ledger.entries.get(entry.id)?.note).toBe('Typed meanwhile');
  expect(phone.syncStatus.pendingCount).toBe(1);
});

test('an accepted operation stays queued until a pull has stored its effect', async () => {
  const { phone } = await setUpSyncedDevices();
  const entry = buildEntry();
  await phone.save(upsertEntry(entry));
  phone.connection.delayNextResponse('POST /sync/push', async () => {
    phone.connection.isReachable = false;
  });

  await phone.sync();
  await phone.restart();

  expect(phone.ledger.entries.has(entry.id)).toBe(true);
  expect(phone.syncStatus.pendingCount).toBe(1);
});

test('a page that could not be stored is pulled again', async () => {
  const { phone, user } = await setUpSyncedDevices();
  const entry = buildEntry();
  user.ledger.seed({ entries: [entry] });
  jest.spyOn(phone.services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  expect(await phone.sync()).toBe(false);

  await phone.restart();
  await phone.sync();

  expect(phone.ledger.entries.has(entry.id)).toBe(true);
});
