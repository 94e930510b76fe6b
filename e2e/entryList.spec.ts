import {
  buildEntry,
  buildInstallment,
  buildPayout,
  buildReceipt,
  buildSource,
} from '../test/builders';
import { expect, openApp, swipe, test } from './support';
import { getEntryRows, openEntriesTab, openEntry } from './support/entryForm';

test.use({ now: '2027-01-11T09:00:00-03:00' });

const getAmountCard = page => page.getByTestId('amount-card').filter({ visible: true });

test.beforeEach(async ({ page, account }) => {
  const entries = [
    buildEntry({ serviceDate: '2027-01-08', payouts: [buildPayout({ colleagueName: 'Ana' })] }),
    buildEntry({
      serviceDate: '2027-01-05',
      type: 'procedure',
      grossCents: 200000,
      note: 'Artroscopia\nSecond line',
      installments: [
        buildInstallment({ amountCents: 100000, dueDate: '2027-01-20' }),
        buildInstallment({ amountCents: 100000, dueDate: '2027-02-20', number: 2 }),
      ],
    }),
    buildEntry({
      serviceDate: '2026-12-20',
      note: 'Emergência',
      dueDate: '2027-01-15',
      receipts: [buildReceipt({ receivedAt: '2027-01-04', settledCents: 70000 })],
    }),
  ];
  await account.seed({ sources: [buildSource()], entries });
  await openApp(page, account);
});

test('a swipe marks the earliest installment received, and Undo reopens it', async ({ page }) => {
  await openEntriesTab(page);
  const row = getEntryRows(page).nth(1);
  await swipe(row, 'left');
  await page.getByRole('button', { name: 'Mark received' }).tap();
  await expect(row).toContainText('1 of 2 received');
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(row).toContainText('Due Jan 20');
});

test('a swipe deletes an entry, and Undo restores it', async ({ page }) => {
  await openEntriesTab(page);
  await swipe(getEntryRows(page).first(), 'left');
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(getEntryRows(page)).toHaveCount(1);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getEntryRows(page).first()).toContainText('R$900.00');
});

test('the type filter narrows the list and its total', async ({ page }) => {
  await openEntriesTab(page);
  await page.getByRole('button', { name: 'Type: All types' }).tap();
  await page.getByRole('radio', { name: 'Procedure' }).tap();
  await expect(getEntryRows(page)).toHaveText([/2 installmentsArtroscopiaR\$2,000\.00/]);
  await expect(getAmountCard(page)).toContainText('R$2,000.00');
});

test('note search ignores accents and can span all months', async ({ page }) => {
  await openEntriesTab(page);
  await page.getByRole('textbox', { name: 'Search notes' }).pressSequentially('EMERGENCIA');
  await page.getByRole('button', { name: 'Search all months' }).tap();
  await expect(getEntryRows(page)).toHaveText([/Emergência/]);
});

test('the list that a card opens totals that card', async ({ page }) => {
  await page.getByRole('button', { name: 'To receive: R$1,500.00' }).tap();
  await expect(getEntryRows(page)).toHaveText([/R\$500\.00/, /Installment 1 of 2.*R\$1,000\.00/]);
  await expect(getAmountCard(page)).toContainText('R$1,500.00your share due in the month');
});

test('a payout is marked paid and reversed', async ({ page }) => {
  await openEntry(page);
  await page.getByRole('button', { name: 'Mark paid: Ana' }).tap();
  await expect(page.getByTestId('payout-row')).toContainText('Paid on Jan 11');
  await page.getByRole('button', { name: 'Reverse payment: Ana' }).tap();
  await expect(page.getByTestId('payout-row')).toContainText('R$300.00 to pay');
});

test('a receipt is reversed after a confirmation', async ({ page }) => {
  await openEntry(page);
  await page.getByRole('button', { name: 'Mark received' }).tap();
  await page.getByRole('button', { name: 'Reverse receipt' }).tap();
  await page.getByRole('button', { name: 'Reverse', exact: true }).tap();
  await expect(page.getByTestId('installment-row')).toContainText('Due Feb 10');
});

test('deleting from the detail returns to the list', async ({ page }) => {
  await openEntry(page);
  await page.getByRole('button', { name: 'Delete entry' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(getEntryRows(page)).toHaveText([/Artroscopia/]);
});

test.describe('late in the evening in São Paulo', () => {
  test.use({ now: '2027-02-01T01:30:00Z' });

  test('Mark received stores the local date', async ({ page }) => {
    await openEntry(page);
    await page.getByRole('button', { name: 'Mark received' }).tap();
    await expect(page.getByTestId('installment-row')).toContainText('Received on Jan 31');
  });
});
