import { pullChanges } from '../src/api/endpoints/sync';
import { buildEntry, buildSource } from '../test/builders';
import { expect, pickFile, test } from './support';
import {
  MATRIX_SCHEDULE,
  MESSAGE_SCHEDULE,
  openScanScreen,
  PDF_SCHEDULE,
  scanFile,
  SCHEDULE_TIME,
} from './support/schedules';

// The one worker reads one file at a time.
test.describe.configure({ mode: 'default' });
test.use({ now: SCHEDULE_TIME });

const getProposalRows = page => page.getByTestId('proposal-row');
const tapButton = (page, name) => page.getByRole('button', { name }).tap();

async function scanAnotherFile(page, file, t) {
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Scan schedule');
  await scanFile(page, file, t);
}

async function listSavedEntries(account) {
  const { entries } = await pullChanges(account.api, 0);
  return entries.sort((first, second) => first.serviceDate.localeCompare(second.serviceDate));
}

const listSavedDays = async account =>
  (await listSavedEntries(account)).map(entry => Number(entry.serviceDate.slice(8)));

test('Acceptance 7: only the proposals left after review are saved, as scans', async ({
  page,
  account,
  t,
}) => {
  await openScanScreen(page, account, MESSAGE_SCHEDULE.name, t);
  await scanFile(page, MESSAGE_SCHEDULE.file, t);
  await expect(getProposalRows(page)).toHaveCount(6);

  await tapButton(page, 'Remove the shift of Sep 7');
  await tapButton(page, 'Create source');
  expect(await listSavedEntries(account)).toEqual([]);
  await tapButton(page, 'Save all');

  await expect.poll(() => listSavedDays(account)).toEqual([4, 10, 11, 17, 30]);
  expect(await listSavedEntries(account)).toMatchObject(
    Array(5).fill({ origin: 'scan', grossCents: 123000 }),
  );
});

test.describe('with the source saved', () => {
  test.beforeEach(async ({ page, account, t }) => {
    await account.seed({
      sources: [buildSource({ name: 'Hospital das Acácias' })],
      entries: [
        buildEntry({ serviceDate: '2027-09-11', endTime: '13:00' }),
        buildEntry({ serviceDate: '2027-09-28' }),
      ],
    });
    await openScanScreen(page, account, PDF_SCHEDULE.name, t);
    await scanFile(page, PDF_SCHEDULE.file, t);
  });

  test('a revised schedule duplicates no shift', async ({ page, account }) => {
    await expect(page.getByText('Already saved')).toHaveCount(1);
    await tapButton(page, 'Save all');
    await expect.poll(() => listSavedDays(account)).toEqual([1, 3, 10, 11, 13, 17, 18, 22, 28]);
  });

  test('a shift that left the schedule is deleted when ticked', async ({ page, account }) => {
    await page.getByRole('checkbox').tap();
    await tapButton(page, 'Save all');
    await expect.poll(() => listSavedDays(account)).toEqual([1, 3, 10, 11, 13, 17, 18, 22]);
  });

  test('a removed shift can be restored', async ({ page, account }) => {
    await tapButton(page, 'Remove the shift of Sep 3');
    await tapButton(page, 'Restore the shift of Sep 3');
    await tapButton(page, 'Save all');
    await expect.poll(() => listSavedDays(account)).toContain(3);
  });

  test('a corrected value is saved', async ({ page, account }) => {
    await getProposalRows(page).first().getByRole('button').first().tap();
    await page.getByRole('textbox', { name: 'Gross value' }).fill('1555,50');
    await tapButton(page, 'Done');
    await tapButton(page, 'Save all');
    await expect.poll(async () => (await listSavedEntries(account))[0].grossCents).toBe(155550);
  });

  test('a corrected month moves the shifts', async ({ page, account }) => {
    await tapButton(page, '8 shifts found');
    await tapButton(page, 'Change the month');
    await page.getByRole('radio', { name: 'October 2027' }).tap();
    await tapButton(page, 'Save all');
    await expect
      .poll(async () => (await listSavedEntries(account)).at(-1).serviceDate)
      .toBe('2027-10-22');
  });
});

test("a new source's value is asked once and pro-rated", async ({ page, account, t }) => {
  await openScanScreen(page, account, PDF_SCHEDULE.name, t);
  await scanFile(page, PDF_SCHEDULE.file, t);
  await tapButton(page, 'Create source');
  await tapButton(page, 'How much does');
  await page.getByRole('textbox', { name: 'Value of a' }).fill('1000');
  await tapButton(page, 'Done');
  await expect(getProposalRows(page).nth(1)).toContainText('2,000.00');
});

test('the chosen name is remembered for the next scan', async ({ page, account, t }) => {
  await openScanScreen(page, account, 'Helena Prado', t);
  await scanFile(page, PDF_SCHEDULE.file, t);
  await tapButton(page, 'Moacir Mainardi');
  await expect(getProposalRows(page)).toHaveCount(8);

  await scanAnotherFile(page, PDF_SCHEDULE.file, t);
  await expect(getProposalRows(page)).toHaveCount(8);
});

test('the display name is used where the remembered one is absent', async ({
  page,
  account,
  t,
}) => {
  await openScanScreen(page, account, MATRIX_SCHEDULE.name, t);
  await scanFile(page, PDF_SCHEDULE.file, t);
  await tapButton(page, 'Moacir Mainardi');
  await expect(getProposalRows(page)).toHaveCount(8);

  await scanAnotherFile(page, MATRIX_SCHEDULE.file, t);
  await expect(getProposalRows(page)).toHaveCount(9);
});

test('the name can be changed to another on the schedule', async ({ page, account, t }) => {
  await openScanScreen(page, account, 'Elisa Loureiro', t);
  await scanFile(page, PDF_SCHEDULE.file, t);
  await tapButton(page, 'shifts found');
  await tapButton(page, 'Change the name');
  await tapButton(page, 'Moacir Mainardi');
  await expect(getProposalRows(page)).toHaveCount(8);
});

test('a file that is not a schedule format is refused', async ({ page, account, t }) => {
  await openScanScreen(page, account, 'Helena Prado', t);
  const file = { name: 'escala.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };
  await pickFile(page.getByRole('button', { name: 'Choose from the library' }), file);
  await expect(page.getByText('This file is not a photo or a PDF.')).toBeVisible();
});

test('scanning offline asks for a connection', async ({ page, account, t }) => {
  await openScanScreen(page, account, 'Helena Prado', t);
  await page.context().setOffline(true);
  await expect(page.getByText('Scanning needs a connection')).toBeVisible();
});
