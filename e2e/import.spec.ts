import type { Page } from '@playwright/test';
import { pullChanges } from '../src/api/endpoints/sync';
import { buildSource } from '../test/builders';
import { expect, openApp, test } from './support';
import {
  createCsv,
  getSamplePath,
  openImport,
  pickSpreadsheet,
  tapContinue,
} from './support/spreadsheets';

const SHEET_ANIMATION_MS = 250;

test.use({ now: '2027-01-11T12:00:00-03:00' });

test.beforeEach(async ({ page, account, t }) => {
  await account.seed({ sources: [buildSource()], entries: [] });
  await openApp(page, account);
  await openImport(page, t);
});

const tapButton = (page: Page, name: string) => page.getByRole('button', { name }).tap();
const chooseOption = (page: Page, name: string) => page.getByRole('radio', { name }).tap();

/** On a busy machine, a tap during the sheet's opening animation can reach the next option. */
async function chooseSheetOption(page: Page, name: string) {
  const option = page.getByRole('radio', { name });
  await expect(async () => {
    const box = await option.boundingBox();
    await page.waitForTimeout(SHEET_ANIMATION_MS);
    expect(await option.boundingBox()).toEqual(box);
  }).toPass();
  await option.tap();
}

async function confirmImport(page: Page) {
  await page.getByRole('button', { name: /^Import \d+ entr/ }).tap();
  await expect(page.getByText('Everything is saved in your account.')).toBeVisible();
}

test('an imported year gives its total in the tax report', async ({ page, t }) => {
  const months = Array.from({ length: 12 }, (_, index) => index + 1);
  const rows = months.flatMap(month => [
    `05/${month}/2026;HOSP. STA. CLARA;7h às 19h;R$ 1.200,00;sim`,
    `20/${month}/2026;UPA Conceição;19-07h;1.244,87;X`,
  ]);
  const header = 'DATA;LOCAL;HORÁRIO;VALOR (R$);PAGO?';
  await pickSpreadsheet(
    page,
    t,
    createCsv(['Plantões 2026', header, ...rows, 'TOTAL;;;29.338,44']),
  );
  await tapContinue(page, t);
  await tapButton(page, 'Create source: UPA Conceição');
  await chooseOption(page, 'On the day of the work');
  await tapContinue(page, t);
  await confirmImport(page);
  await tapButton(page, 'See the tax report');

  const yearCard = page.getByTestId('amount-card').filter({ visible: true });
  await expect(yearCard).toContainText('2026');
  await expect(yearCard).toContainText('R$29,338.44');
});

test('a second import adds nothing, and identical rows stay two', async ({ page, account, t }) => {
  const row = '05/03/2027;Consultório;900';
  const file = createCsv(['Data;Local;Valor', row, row]);
  await pickSpreadsheet(page, t, file);
  await tapContinue(page, t);
  await tapButton(page, 'Link to a source');
  await chooseSheetOption(page, 'Hospital Santa Clara');
  await tapContinue(page, t);
  await confirmImport(page);
  await tapButton(page, 'Done');

  await openImport(page, t);
  await pickSpreadsheet(page, t, file);
  await tapContinue(page, t);
  await expect(page.getByText('Written as “Consultório”')).toBeVisible();
  await tapContinue(page, t);

  await expect(page.getByText('Nothing new to import')).toBeVisible();
  const { entries } = await pullChanges(account.api, 0);
  expect(entries.map(entry => entry.origin)).toEqual(['import', 'import']);
});

test('Undo removes the entries and sources of a workbook', async ({ page, account, t }) => {
  await pickSpreadsheet(page, t, getSamplePath('sheet_per_month.xlsx'));
  await tapContinue(page, t);
  await tapButton(page, 'Create all 2 sources');
  await chooseOption(page, 'On the due date');
  await tapContinue(page, t);
  await confirmImport(page);
  expect((await pullChanges(account.api, 0)).entries).toHaveLength(3);

  await tapButton(page, 'Undo import');

  await expect
    .poll(() => pullChanges(account.api, 0))
    .toMatchObject({ entries: [], sources: [{ name: 'Hospital Santa Clara' }] });
});

test('a changed column and the answers decide what is imported', async ({ page, account, t }) => {
  const lines = ['Data;Valor;Líquido;Situação', '05/03;900;850;na conta', '06/03;900;800;não'];
  await pickSpreadsheet(page, t, createCsv(lines));
  await tapButton(page, "Líquido: Don't import");
  await chooseSheetOption(page, 'Gross value');
  await tapContinue(page, t);
  await tapButton(page, 'Year: Choose');
  await chooseSheetOption(page, '2025');
  await tapContinue(page, t);
  await chooseOption(page, 'Already received');
  await tapContinue(page, t);
  await tapButton(page, 'Create source');
  await page.getByRole('textbox', { name: 'Name' }).fill('UPA Norte');
  await page.getByRole('dialog').getByRole('button', { name: 'Create source' }).tap();
  await chooseOption(page, 'On the due date');
  await tapContinue(page, t);
  await expect(page.getByText('1 entry is past its due date')).toBeVisible();
  await confirmImport(page);

  const { entries } = await pullChanges(account.api, 0);
  expect(entries.find(entry => entry.grossCents === 85000)).toMatchObject({
    serviceDate: '2025-03-05',
    installments: [{ receipts: [{ receivedAt: '2025-04-04' }] }],
  });
});

test('each unreadable row shows its number and cause', async ({ page, t }) => {
  await pickSpreadsheet(page, t, getSamplePath('invalid_rows.csv'));
  await tapContinue(page, t);
  await tapButton(page, 'Create source');
  await chooseOption(page, 'Yes, everything already due');
  await tapContinue(page, t);

  await expect(page.getByText(/^Row \d$/)).toHaveText(['Row 3', 'Row 4', 'Row 5']);
  await expect(page.getByText('Date: “31/02/2026” is not a valid date.')).toBeVisible();
});

test('Back returns to the previous step and saves nothing', async ({ page, account, t }) => {
  await pickSpreadsheet(page, t, getSamplePath('clean.csv'));
  await tapContinue(page, t);
  await tapButton(page, 'Create all 2 sources');
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Check the columns' })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  expect((await pullChanges(account.api, 0)).sources).toHaveLength(1);
});

test('a file past the row limit is refused with the limit', async ({ page, t }) => {
  const rows = Array(25_000).fill('05/01/2026;UPA;900');
  await pickSpreadsheet(page, t, createCsv(['Data;Local;Valor', ...rows]));

  await expect(page.getByRole('alert')).toContainText('more than 20,000 rows');
});

test('a failed request keeps the changed columns for a retry', async ({ page, t }) => {
  const lines = ['Data;Local;Valor;Líquido', '05/03/2027;Hospital Santa Clara;900;850'];
  await pickSpreadsheet(page, t, createCsv(lines));
  await tapButton(page, "Líquido: Don't import");
  await chooseSheetOption(page, 'Gross value');
  await page.route('**/imports/preview', route => route.abort(), { times: 1 });
  await tapContinue(page, t);
  await expect(page.getByRole('alert')).toContainText("Couldn't reach the server");
  await tapContinue(page, t);

  await expect(page.getByTestId('amount-card').filter({ visible: true })).toContainText('R$850.00');
});

test('importing is unavailable offline', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  await page.context().setOffline(true);

  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
