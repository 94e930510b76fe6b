import { buildEntry } from '../../test/builders';
import { DEFAULT_TIME } from '../../test/fakeServices';
import { setUpSyncedDevices, upsertEntry } from '../../test/syncSetup';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

test.each([YEAR_MS, -YEAR_MS])(
  'a clock that is %d ms off is corrected, after a restart too',
  async skewMs => {
    const { phone } = await setUpSyncedDevices();
    const entry = buildEntry();
    phone.services.clock.setTime(DEFAULT_TIME + skewMs);
    await phone.sync();
    await phone.restart();

    await phone.save(upsertEntry(entry));

    expect(phone.ledger.entries.get(entry.id)?.updatedAt).toBe(DEFAULT_TIME);
  },
);

test('an edit beats the version that it edits after the clock is set back', async () => {
  const { phone, entry } = await setUpSyncedDevices();
  await phone.save(upsertEntry({ ...entry, note: 'First' }));
  await phone.sync();
  phone.services.clock.setTime(DEFAULT_TIME - YEAR_MS);

  await phone.save(upsertEntry({ ...entry, note: 'Second' }));

  expect(phone.ledger.entries.get(entry.id)).toMatchObject({
    note: 'Second',
    updatedAt: DEFAULT_TIME + 1,
  });
});

test('changes to one record in one save get increasing timestamps', async () => {
  const { phone, entry } = await setUpSyncedDevices();

  await phone.save(upsertEntry(entry), upsertEntry(entry));

  expect(phone.ledger.entries.get(entry.id)?.updatedAt).toBe(DEFAULT_TIME + 1);
});
