import type { Page } from '@playwright/test';
import { createRange } from '../src/domain/collections';
import { addDays } from '../src/domain/dates';
import type { Entry } from '../src/domain/types';
import { buildEntry, buildPayout, buildReceipt, buildSource } from '../test/builders';
import {
  createTrialAccount,
  expect,
  openApp,
  readSharedText,
  setPickerDate,
  test,
  type TestAccount,
} from './support';
import { openEntry } from './support/entryForm';
import { deleteEntryRemotely } from './support/remoteChanges';

test.use({ now: '2026-08-15T12:00:00-03:00' });

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getValueRow = (page: Page, label: string) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');

function buildShifts(count: number, overrides: Parameters<typeof buildEntry>[0] = {}) {
  return createRange(count).map(index =>
    buildEntry({ serviceDate: addDays('2026-07-01', index), dueDate: '2026-08-10', ...overrides }),
  );
}

async function openLedger(page: Page, account: TestAccount, entries: Entry[]) {
  await account.seed({ sources: [buildSource()], entries });
  await openApp(page, account);
}

async function openRecordPayment(page: Page, account: TestAccount, entries: Entry[]) {
  await openLedger(page, account, entries);
  await getButton(page, 'Record payment').tap();
}

async function openFirstEntry(page: Page, account: TestAccount, entries: Entry[]) {
  await openLedger(page, account, entries);
  await page.getByRole('tab', { name: 'Entries' }).tap();
  await page.getByText('Hospital Santa Clara').filter({ visible: true }).first().tap();
}

test('one Pix settles twelve shifts, net of tax', async ({ page, account }) => {
  const notYetDue = buildEntry({ serviceDate: '2026-08-01', dueDate: '2026-09-10' });
  await openRecordPayment(page, account, [...buildShifts(12), notYetDue]);
  await expect(page.getByText('12 of 13 selected')).toBeVisible();
  await getField(page, 'Amount that arrived').fill('13.514,40');
  await getField(page, 'IRRF').fill('216');
  await getButton(page, 'Put the remainder in Other tax').tap();
  await expect(getField(page, 'Other tax')).toHaveValue('669.60');
  await getButton(page, 'Record').tap();

  await expect(page.getByRole('button', { name: /^Received/ })).toContainText('R$14,400.00');
  await getButton(page, 'Tax report').tap();
  await expect(page.getByTestId('payer-card')).toContainText(
    /Gross receivedR\$14,400\.00IRRFR\$216\.00.*NetR\$13,514\.40/,
  );
});

test('a payment is recorded offline and one Undo reverses all of it', async ({ page, account }) => {
  await openRecordPayment(page, account, buildShifts(3));
  await getField(page, 'Amount that arrived').fill('4000');
  await page.context().setOffline(true);
  await expect(
    page.getByRole('switch', { name: 'Add R$400.00 as occasional income' }),
  ).toBeChecked();
  await getButton(page, 'Record').tap();
  await expect(page.getByRole('button', { name: /^Received/ })).toContainText('R$4,000.00');

  await getButton(page, 'Undo').tap();
  await expect(page.getByRole('button', { name: /^Received/ })).toContainText('R$0.00');
  await expect(page.getByRole('button', { name: /^Pending/ })).toContainText('R$3,600.00');
});

test('a payment that includes an unrecorded shift keeps its tax', async ({ page, account }) => {
  await openRecordPayment(page, account, buildShifts(12));
  await getField(page, 'Amount that arrived').fill('14.640,60');
  await getField(page, 'IRRF').fill('234');
  await getField(page, 'Other tax').fill('725,40');
  await expect(page.getByRole('switch', { name: /^Add R\$1,200\.00/ })).toBeChecked();
  await getButton(page, 'Record').tap();

  await getButton(page, 'Tax report').tap();
  await expect(page.getByTestId('payer-card')).toContainText(
    /Gross receivedR\$15,600\.00IRRFR\$234\.00.*NetR\$14,640\.60/,
  );
});

test('deductions become a surplus only once the user accepts it', async ({ page, account }) => {
  await openRecordPayment(page, account, buildShifts(1));
  await getField(page, 'Amount that arrived').fill('1170');
  await getField(page, 'INSS').fill('130');
  await getButton(page, 'Record').tap();
  await expect(page.getByText(/^Deductions plus the amount/)).toBeVisible();

  await page.getByRole('switch', { name: 'Add R$100.00 as occasional income' }).tap();
  await expect(page.getByText(/^Deductions plus the amount/)).toBeHidden();
  await getButton(page, 'Record').tap();
  await expect(page.getByRole('button', { name: /^Received/ })).toContainText('R$1,300.00');
});

test('the amount follows the selection until it is typed', async ({ page, account }) => {
  await openRecordPayment(page, account, buildShifts(3));
  const amountField = getField(page, 'Amount that arrived');
  await expect(amountField).toHaveValue('3,600.00');
  await page.getByRole('checkbox').nth(0).tap();
  await expect(amountField).toHaveValue('2,400.00');

  await amountField.fill('700');
  await page.getByRole('checkbox').nth(1).tap();
  await expect(getValueRow(page, 'Still owed')).toContainText('R$500.00');
  await page.getByRole('checkbox').nth(1).tap();
  await expect(getValueRow(page, 'Still owed')).toContainText('R$1,700.00');
  await expect(amountField).toHaveValue('700');

  await getButton(page, 'Close').tap();
  await expect(page.getByText('Discard changes?')).toBeVisible();
});

test('a future date and excess deductions get field errors', async ({ page, account }) => {
  await openRecordPayment(page, account, buildShifts(1));
  await getButton(page, /^Received on/).tap();
  await setPickerDate(page, '2026-08-16');
  await getButton(page, 'Done').tap();
  await getField(page, 'Amount that arrived').fill('1000');
  await getField(page, 'IRRF').fill('500');
  await getButton(page, 'Record').tap();
  await expect(page.getByText("The date can't be in the future.")).toBeVisible();
  await expect(page.getByText(/^Deductions plus the amount/)).toBeVisible();

  await getField(page, 'Amount that arrived').fill('700');
  await expect(page.getByText(/^Deductions plus the amount/)).toBeHidden();
});

test('a write-off above the own share offers to edit the payout', async ({ page, account }) => {
  const payouts = [buildPayout({ amountCents: 110000 })];
  await openRecordPayment(page, account, buildShifts(1, { payouts }));
  await getField(page, 'Amount that arrived').fill('900');
  await getButton(page, 'Put the remainder in Written off').tap();
  await expect(page.getByText('Your share would be negative: -R$200.00')).toBeVisible();
  await getButton(page, 'Edit payout').tap();
  await expect(page.getByRole('heading', { name: 'Edit entry' })).toBeVisible();
});

test("one installment's receipt is added, edited and reversed", async ({
  page,
  account,
  today,
}) => {
  await openFirstEntry(
    page,
    account,
    buildShifts(1, { serviceDate: today, payouts: [buildPayout()] }),
  );
  await page.getByTestId('installment-row').tap();
  await getButton(page, 'Add receipt').tap();
  await getField(page, 'Amount that arrived').fill('700');
  await expect(page.getByTestId('footer-total')).toContainText('R$525.00');
  await getButton(page, 'Save').tap();
  await expect(getValueRow(page, 'Open')).toContainText('R$500.00');

  await getButton(page, /^Edit the receipt/).tap();
  await expect(getField(page, 'Amount that arrived')).toHaveValue('700.00');
  await getField(page, 'INSS').fill('100');
  await getButton(page, 'Save').tap();
  await expect(getValueRow(page, 'Open')).toContainText('R$400.00');

  await getButton(page, /^Reverse the receipt/).tap();
  await expect(page.getByText('Nothing received yet')).toBeVisible();
});

test('an open receipt form says when another device deletes its entry', async ({
  page,
  account,
  today,
}) => {
  const entry = buildEntry({ serviceDate: today });
  await openFirstEntry(page, account, [entry]);
  await page.getByTestId('installment-row').tap();
  await getButton(page, 'Add receipt').tap();
  await getField(page, 'Amount that arrived').fill('700');

  await deleteEntryRemotely(account, entry.id);

  await expect(page.getByText('No longer available').filter({ visible: true })).toBeVisible();
});

test('Mark received names the limit of receipts per installment', async ({
  page,
  account,
  today,
}) => {
  const receipts = createRange(100).map(() =>
    buildReceipt({ receivedAt: today, settledCents: 100 }),
  );
  await openFirstEntry(page, account, buildShifts(1, { serviceDate: today, receipts }));
  await page.getByRole('button', { name: /^Mark received: installment/ }).tap();
  await expect(page.getByText(/^An installment holds at most 100 receipts/)).toBeVisible();
});

test('Mark received offers the tax of the last payment', async ({ page, account, today }) => {
  const receipts = [
    buildReceipt({ receivedAt: '2026-08-10', irrfCents: 1800, otherTaxCents: 5580 }),
  ];
  await openFirstEntry(page, account, [
    ...buildShifts(1, { receipts }),
    ...buildShifts(1, { serviceDate: today, grossCents: 200000 }),
  ]);
  await page.getByRole('button', { name: /^Mark received: installment/ }).tap();
  await expect(page.getByText(/R\$123\.00 is withheld and R\$1,877\.00 arrives/)).toBeVisible();
  await getButton(page, 'Yes, same tax').tap();
  await expect(page.getByTestId('installment-row')).toContainText('R$1,877.00');
});

test('Mark received opens Subscription without asking about tax when read-only', async ({
  page,
  today,
}) => {
  const account = await createTrialAccount();
  const receipts = [buildReceipt({ receivedAt: today, settledCents: 70000, irrfCents: 1050 })];
  await account.seed({
    sources: [buildSource()],
    entries: buildShifts(1, { serviceDate: today, receipts }),
  });
  await account.sendBillingEvent({ type: 'expired' });
  await openApp(page, account);
  await page.getByRole('button', { name: /Read-only/ }).waitFor();
  await openEntry(page);
  await page.getByRole('button', { name: /^Mark received: installment/ }).tap();
  await expect(page.getByRole('heading', { name: 'Subscription', exact: true })).toBeVisible();
});

test('the late-payment message has gross amounts, and no payout or note', async ({
  page,
  account,
}) => {
  const overrides = { dueDate: '2026-07-10', payouts: [buildPayout()], note: 'Private note' };
  await openLedger(page, account, buildShifts(1, overrides));
  await getButton(page, 'Record payment').tap();
  await getButton(page, 'Late payments').tap();
  await expect(page.getByText('36 days late').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Hide amounts').tap();
  await getButton(page, 'Send a reminder to Hospital Santa Clara').tap();

  await expect
    .poll(() => readSharedText(page))
    .toContain('• Shift · Jul 1, 2026, 07:00–19:00: R$1,200.00, due Jul 10, 2026');
  expect(await readSharedText(page)).not.toMatch(/Private note|Ana Lima|300\.00|900\.00/);
});
