import { createShiftTimes } from '../src/domain/shifts';
import { buildEntry, buildPayout, buildReceipt, buildSource, createTestId } from '../test/builders';
import { expect, openApp, test } from './support';
import {
  addEntry,
  fillEntryForm,
  getEntryRows,
  getField,
  openEntriesTab,
  openEntry,
  openEntryForm,
  saveEntryForm,
} from './support/entryForm';

test.use({ now: '2027-01-11T09:00:00-03:00' });

const source = buildSource({ nightValueCents: 140000, weekendValueCents: 160000 });
const getGross = page => page.getByRole('textbox', { name: 'Gross value' });

test.describe('with a source', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seed({ sources: [source], entries: [] });
    await openApp(page, account);
  });

  test('Acceptance 1: a shift with a payout shows only the own share', async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { gross: '1,200', payouts: [{ name: 'Dr. Caio', amount: '300' }] });
    await expect(page.getByTestId('footer-total')).toHaveText(/Yours\s*R\$900\.00/);
    await saveEntryForm(page);
    await expect(page.getByRole('button', { name: 'To receive: R$900.00' })).toBeVisible();
  });

  test('Acceptance 2: marking the installment received moves it to Received', async ({ page }) => {
    await addEntry(page, { payouts: [{ name: 'Dr. Caio', amount: '300' }] });
    await openEntry(page);
    await page.getByRole('button', { name: 'Mark received' }).tap();
    await page.getByRole('button', { name: 'Back' }).tap();
    await page.getByRole('tab', { name: 'Dashboard' }).tap();
    await expect(page.getByRole('button', { name: 'Received: R$900.00' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'To receive: R$0.00' })).toBeVisible();
  });

  test('Acceptance 3: an entry due yesterday is Pending', async ({ page }) => {
    await addEntry(page, { firstDueDate: '2027-01-10', payouts: [{ name: 'Ana', amount: '25%' }] });
    await expect(page.getByRole('button', { name: 'Pending: R$900.00' })).toBeVisible();
  });

  test('Acceptance 4: R$1,000.00 splits into three monthly installments', async ({ page }) => {
    await addEntry(page, { type: 'Procedure', gross: '1000', installmentCount: 3 });
    await openEntry(page);
    await expect(page.getByTestId('installment-row')).toHaveText([
      /R\$333\.33\s*Due Feb 10/,
      /R\$333\.33\s*Due Mar 10/,
      /R\$333\.34\s*Due Apr 10/,
    ]);
  });

  test("Acceptance 5: the first due date follows the source's deadline", async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { date: '2027-02-01' });
    await expect(getField(page, 'First due date')).toHaveText('Mar 10, 2027');
    await fillEntryForm(page, { date: '2027-01-31' });
    await expect(getField(page, 'First due date')).toHaveText('Feb 10, 2027');
  });

  test('Acceptance 8: payouts above the gross block saving', async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { payouts: [{ name: 'Dr. Caio', amount: '1200.01' }] });
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('alert')).toHaveText('The payouts are more than the gross value.');
    await page.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Discard' }).tap();
    await expect(page.getByText('Start with your next shift')).toBeVisible();
  });

  test('the value follows the source until it is typed', async ({ page }) => {
    await openEntryForm(page);
    await page.getByRole('checkbox', { name: 'Night' }).tap();
    await expect(getGross(page)).toHaveValue('1,400.00');
    await fillEntryForm(page, { date: '2027-01-16' });
    await page.getByRole('radio', { name: '24 h' }).tap();
    await expect(getGross(page)).toHaveValue('3,200.00');
    await fillEntryForm(page, { gross: '999' });
    await fillEntryForm(page, { date: '2027-01-18' });
    await expect(getGross(page)).toHaveValue('999.00');
  });

  test('an unreadable amount is explained and stays on the form', async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { gross: '1.2.3' });
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('alert')).toHaveText('Enter an amount like 1,200.00.');
    await expect(getGross(page)).toHaveValue('1.2.3');
  });

  test('leaving a changed form asks first', async ({ page }) => {
    await openEntryForm(page);
    await page.getByRole('radio', { name: '24 h' }).tap();
    await page.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Keep editing' }).tap();
    await expect(page.getByRole('radio', { name: '24 h' })).toBeChecked();
  });

  test('a source is created without losing the form', async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { gross: '750', note: 'First shift here' });
    await getField(page, 'Source').tap();
    await page.getByRole('button', { name: 'New source' }).tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('UPA Vila Nova');
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(getField(page, 'Source')).toContainText('UPA Vila Nova');
    await expect(getGross(page)).toHaveValue('750.00');
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('First shift here');
  });

  test('saving from the Entries tab shows the month of the new entry', async ({ page }) => {
    await openEntriesTab(page);
    await addEntry(page, { date: '2027-03-09' });
    await expect(getEntryRows(page)).toHaveText([/Due Apr 10/]);
  });

  test('saving from the calendar shows the day of the new entry', async ({ page }) => {
    await page.getByRole('tab', { name: 'Calendar' }).tap();
    await addEntry(page, { date: '2027-03-09' });
    await expect(getEntryRows(page)).toHaveText([/Due Apr 10/]);
  });

  test('a double tap on Save records one entry', async ({ page }) => {
    await openEntryForm(page);
    await page.getByRole('button', { name: 'Save' }).dblclick();
    await page.reload();
    await openEntriesTab(page);
    await expect(getEntryRows(page)).toHaveCount(1);
  });

  test('an entry survives a restart and reaches a second device', async ({
    page,
    secondPage,
    account,
  }) => {
    await addEntry(page, { payouts: [{ name: 'Dr. Caio', amount: '300' }] });
    await page.reload();
    await openApp(secondPage, account);
    for (const device of [page, secondPage]) {
      await expect(device.getByRole('button', { name: 'To receive: R$900.00' })).toBeVisible();
    }
  });
});

test.describe('with earlier entries', () => {
  const otherSource = buildSource({ id: createTestId(), name: 'Clínica Aurora' });
  const nightShift = buildEntry({
    serviceDate: '2027-01-10',
    ...createShiftTimes('19:00', '07:00'),
    payouts: [buildPayout({ colleagueName: 'Dr. João' })],
    receipts: [buildReceipt({ receivedAt: '2027-01-11' })],
  });

  test.beforeEach(async ({ page, account }) => {
    await account.seed({ sources: [otherSource, source], entries: [nightShift] });
    await openApp(page, account);
  });

  test('the usual shift takes two taps and no typing', async ({ page }) => {
    await page.getByRole('button', { name: 'Add entry' }).tap();
    await page.getByRole('button', { name: 'Save' }).tap();
    await openEntriesTab(page);
    await expect(getEntryRows(page).first()).toHaveText(/Santa Clara.*19:00–07:00.*R\$1,400\.00/);
  });

  test('an overlap across midnight warns and can be saved', async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { start: '06:00', end: '12:00' });
    await expect(page.getByText('Overlaps another shift')).toBeVisible();
    await saveEntryForm(page);
  });

  test('the payout field suggests an earlier name', async ({ page }) => {
    await openEntryForm(page);
    await page.getByRole('button', { name: 'Add payout' }).tap();
    await page.getByRole('textbox', { name: "Colleague's name" }).fill('joao');
    await page.getByRole('button', { name: 'Dr. João' }).tap();
    await expect(page.getByRole('textbox', { name: "Colleague's name" })).toHaveValue('Dr. João');
  });

  test('saving clears a filter that would hide the new entry', async ({ page }) => {
    await openEntriesTab(page);
    await page.getByRole('button', { name: 'Status:' }).tap();
    await page.getByRole('radio', { name: 'Received' }).tap();
    await addEntry(page);
    await expect(getEntryRows(page)).toHaveText([/Due Feb 10/, /Received/]);
  });

  test('saving an edit keeps a filter that the entry still matches', async ({ page }) => {
    await openEntriesTab(page);
    await page.getByRole('button', { name: 'Status:' }).tap();
    await page.getByRole('radio', { name: 'Received' }).tap();
    await getEntryRows(page).tap();
    await page.getByRole('button', { name: 'Edit' }).tap();
    await fillEntryForm(page, { note: 'ICU' });
    await saveEntryForm(page);
    await expect(page.getByRole('button', { name: 'Status: Received' })).toBeVisible();
  });

  test('an edit below the received amount is refused', async ({ page }) => {
    await openEntry(page);
    await page.getByRole('button', { name: 'Edit' }).tap();
    await fillEntryForm(page, { gross: '1100' });
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('alert')).toContainText('Reverse the receipt first');
  });

  test('a duplicate is dated today and is not received', async ({ page }) => {
    await openEntry(page);
    await page.getByRole('button', { name: 'Duplicate' }).tap();
    await saveEntryForm(page);
    await expect(getEntryRows(page)).toHaveText([/R\$900\.00Due Feb 10/, /R\$900\.00Received/]);
  });
});

test('an edit that the server refuses shows its reason on the form', async ({
  page,
  secondPage,
  account,
}) => {
  await account.seed({ sources: [source], entries: [buildEntry()] });
  await openApp(page, account);
  await openEntry(page);
  await page.context().setOffline(true);
  await openApp(secondPage, account);
  await openEntry(secondPage);
  const push = secondPage.waitForResponse(response => response.url().endsWith('/sync/push'));
  await secondPage.getByRole('button', { name: 'Mark received' }).tap();
  await push;

  await page.getByRole('button', { name: 'Edit' }).tap();
  await fillEntryForm(page, { gross: '500' });
  await saveEntryForm(page);
  await page.context().setOffline(false);
  await openEntry(page);
  await page.getByRole('button', { name: 'Edit' }).tap();
  await expect(page.getByRole('alert')).toContainText('This change was not synced');
  await expect(getGross(page)).toHaveValue('500.00');
});
