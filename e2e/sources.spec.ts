import type { Page } from '@playwright/test';
import { buildEntry, buildReceipt, buildSource, createTestId } from '../test/builders';
import { expect, openApp, test, type TestAccount } from './support';

test.use({ now: '2027-01-20T09:00:00-03:00' });

async function openSources(page: Page, account: TestAccount) {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Sources' }).tap();
}

async function openNewSourceForm(page: Page, account: TestAccount) {
  await openSources(page, account);
  await page.getByRole('button', { name: 'Add source' }).tap();
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test('the example date follows the deadline rule', async ({ page, account }) => {
  await openNewSourceForm(page, account);
  await expect(page.getByText('is due on Feb 19, 2027')).toBeVisible();
  await page.getByRole('radio', { name: 'Business day' }).tap();
  await expect(page.getByText('is due on Feb 5, 2027')).toBeVisible();
  await page.getByRole('radio', { name: 'Fixed day' }).tap();
  await page.getByRole('button', { name: 'Cutoff day and payment month' }).tap();
  await getField(page, 'Cutoff day').fill('15');
  await expect(page.getByText('is due on Mar 10, 2027')).toBeVisible();
});

test('a source with every term reaches another device', async ({ page, secondPage, account }) => {
  await openNewSourceForm(page, account);
  await getField(page, 'Name').fill('Clínica Aurora');
  await page.getByRole('radio', { name: 'Fixed day' }).tap();
  await getField(page, 'Day of the month').fill('20');
  await getField(page, 'Shift value').fill('700');
  await page.getByRole('button', { name: 'Night, weekend and duration' }).tap();
  await getField(page, 'Night value').fill('850,5');
  await getField(page, 'Shift duration in hours').fill('6');
  await page.getByRole('button', { name: 'Tax details and color' }).tap();
  await getField(page, 'CNPJ or CPF').fill('12abc34501de35');
  await page.getByRole('button', { name: 'Income category' }).tap();
  await page.getByRole('radio', { name: 'My company (PJ)' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await openSources(secondPage, account);
  await secondPage.getByRole('button', { name: 'Clínica Aurora' }).tap();
  for (const text of [
    'Day 20 of the next month',
    'R$700.00 · 6 h',
    'R$850.50 · 6 h',
    '12.ABC.345/01DE-35',
    'My company (PJ)',
  ]) {
    await expect(secondPage.getByText(text)).toBeVisible();
  }
});

test('invalid fields get a message each, and leaving asks first', async ({ page, account }) => {
  await openNewSourceForm(page, account);
  await getField(page, 'Days after the service').fill('400');
  await getField(page, 'Shift value').fill('1.2.3');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('alert')).toContainText([
    'Enter a name',
    '0 to 365',
    'Enter an amount',
  ]);

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await expect(getField(page, 'Shift value')).toHaveValue('1.2.3');
});

test('the form shows why the server refused a source, until it is saved again', async ({
  page,
  account,
}) => {
  const errors = [{ path: ['operations', 0, 'source', 'taxId'], code: 'invalid_tax_id' }];
  await openNewSourceForm(page, account);
  await page.route(
    '**/sync/push',
    route => route.fulfill({ status: 422, json: { code: 'validation_failed', errors } }),
    { times: 1 },
  );
  await getField(page, 'Name').fill('UPA Centro');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'UPA Centro' }).tap();
  await page.getByRole('button', { name: 'Edit source' }).tap();
  await expect(page.getByRole('alert')).toContainText('This CPF or CNPJ is not valid');

  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('button', { name: 'Edit source' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a source without entries is renamed, deleted and restored', async ({ page, account }) => {
  await account.seed({ sources: [buildSource()], entries: [] });
  await openSources(page, account);
  await page.getByTestId('source-yield').tap();
  await page.getByRole('button', { name: 'Edit source' }).tap();
  await getField(page, 'Name').fill('Santa Casa');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Delete source' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Who pays you?')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByTestId('source-yield')).toContainText('Santa Casa');
});

test('a source with entries can only be archived, and then unarchived', async ({
  page,
  account,
}) => {
  await account.seed({ sources: [buildSource()], entries: [buildEntry()] });
  await openSources(page, account);
  await page.getByTestId('source-yield').tap();
  await page.getByRole('button', { name: 'Archive source' }).tap();
  await expect(page.getByRole('button', { name: 'Delete source' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();

  await page.getByTestId('source-yield').tap();
  await page.getByRole('button', { name: 'Unarchive' }).tap();
  await expect(page.getByRole('button', { name: 'Archive source' })).toBeVisible();
});

test.describe('yield', () => {
  test.beforeEach(async ({ page, account }) => {
    const clinic = buildSource({ id: createTestId(), name: 'Clínica Aurora' });
    const receivedAt = '2027-01-08';
    const receipt = buildReceipt({ receivedAt, irrfCents: 1800, writtenOffCents: 12000 });
    await account.seed({
      sources: [buildSource(), clinic],
      entries: [
        buildEntry({ dueDate: '2027-01-05', receipts: [receipt] }),
        buildEntry({ dueDate: '2027-01-10', grossCents: 50000 }),
        buildEntry({
          sourceId: clinic.id,
          endTime: '13:00',
          grossCents: 90000,
          receipts: [buildReceipt({ receivedAt, settledCents: 90000 })],
        }),
      ],
    });
    await openSources(page, account);
  });

  test('sources are ranked in total and per shift hour', async ({ page }) => {
    const rows = page.getByTestId('source-yield');
    await expect(rows).toContainText(['Santa ClaraR$1,080.00', 'AuroraR$900.00']);
    await page.getByRole('radio', { name: 'Per shift hour' }).tap();
    await expect(rows).toContainText(['AuroraR$150.00/h', 'Santa ClaraR$90.00/h']);
  });

  test('a source shows its delay, overdue amount and deductions', async ({ page }) => {
    await page.getByRole('button', { name: 'Hospital Santa Clara' }).tap();
    for (const text of [
      '3 daysAverage delay',
      'PendingR$500.00',
      'Tax withheldR$18.00',
      'Written offR$120.00',
    ]) {
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
    }
  });
});
