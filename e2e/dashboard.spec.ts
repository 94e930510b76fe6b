import type { Page } from '@playwright/test';
import { buildEntry, buildPayout, buildReceipt, buildSource } from '../test/builders';
import { expect, openApp, test } from './support';

test.use({ now: '2027-01-11T09:00:00-03:00' });

const sources = [buildSource()];

function getCard(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function buildMonthEntries() {
  const receipts = [buildReceipt({ receivedAt: '2027-01-08', irrfCents: 1800 })];
  return [
    buildEntry({ dueDate: '2027-01-08', receipts }),
    buildEntry({ dueDate: '2027-01-11', payouts: [buildPayout()] }),
    buildEntry({ dueDate: '2027-01-10', grossCents: 50000 }),
    buildEntry({ serviceDate: '2026-10-05', dueDate: '2026-11-10', grossCents: 70000 }),
  ];
}

test('an empty account is offered three ways to start', async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByRole('button', { name: 'Add entry' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan schedule' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import a spreadsheet' })).toBeVisible();
});

test('the month shows own share by status and by source, and the net that arrived', async ({
  page,
  account,
}) => {
  await account.seed({ sources, entries: buildMonthEntries() });
  await openApp(page, account);
  await expect(page.getByTestId('amount-card')).toContainText('January 2027R$2,600.00');
  await expect(getCard(page, 'Received: R$1,200.00')).toBeVisible();
  await expect(getCard(page, 'To receive: R$900.00')).toBeVisible();
  await expect(getCard(page, 'Pending: R$500.00')).toBeVisible();
  await expect(page.getByTestId('source-chart')).toContainText('Hospital Santa ClaraR$2,600.00');
  await expect(page.getByTestId('arrived-total')).toContainText('R$1,182.00');
  await expect(page.getByRole('button', { name: 'Owed to colleagues' })).toContainText('R$300.00');
  await expect(page.getByTestId('entry-row')).toContainText(['Due today']);
});

test('late money stays in sight in a later month and opens a list with the same total', async ({
  page,
  account,
}) => {
  await account.seed({ sources, entries: buildMonthEntries() });
  await openApp(page, account);
  const banner = page.getByRole('button', { name: 'overdue from earlier months' });
  await expect(banner).toContainText('R$700.00');
  await page.getByRole('button', { name: 'Next month' }).tap();
  await expect(banner).toContainText('R$1,200.00');
  await banner.tap();
  await expect(page.getByTestId('amount-card').filter({ visible: true })).toContainText(
    'R$1,200.00',
  );
});

test('with nothing due this month, it opens on the nearest month that has something', async ({
  page,
  account,
}) => {
  await account.seed({ sources, entries: [buildEntry({ dueDate: '2027-03-10' })] });
  await openApp(page, account);
  await expect(page.getByTestId('amount-card')).toContainText('March 2027R$1,200.00');
});

test('hidden amounts stay hidden after a restart and on other screens', async ({
  page,
  account,
}) => {
  async function expectNoAmounts() {
    await expect(page.getByText('R$ ••••').filter({ visible: true }).first()).toBeVisible();
    // The markup includes the labels that a screen reader speaks.
    expect(await page.locator('#root').innerHTML()).not.toMatch(/R\$\d/);
  }

  await account.seed({ sources, entries: buildMonthEntries() });
  await openApp(page, account);
  await page.getByRole('button', { name: 'Hide amounts' }).tap();
  await expectNoAmounts();
  await page.reload();
  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await page.getByRole('button', { name: 'January 5' }).tap();
  await expectNoAmounts();
  await page.getByRole('tab', { name: 'Dashboard' }).tap();
  await page.getByRole('button', { name: 'Owed to colleagues' }).tap();
  await expectNoAmounts();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'See yield' }).tap();
  await page.getByTestId('source-yield').tap();
  await expectNoAmounts();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Show amounts' }).tap();
  await expect(page.getByTestId('source-yield')).toContainText('R$1,200.00');
});

test('the guide steps through its cards and closes', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('button', { name: 'Help' }).tap();
  for (const title of ['Only your share', 'Received, to receive', 'Check against your bank']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.getByRole('button', { name: 'Next' }).tap();
  }
  await page.getByRole('button', { name: 'Got it' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
});
