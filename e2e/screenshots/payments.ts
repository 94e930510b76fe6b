import { createRange } from '../../src/domain/collections';
import { addDays } from '../../src/domain/dates';
import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { createAccount, createDemoAccount, openApp, defineScene } from '../support';
import { LONG_SOURCE_NAME } from '../support/extremeAccount';
import { deleteEntryRemotely } from '../support/remoteChanges';

const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).tap();
const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function openLedger(page, entries, source = buildSource()) {
  const account = await createAccount();
  await account.seed({ sources: [source], entries });
  await openApp(page, account);
  return account;
}

defineScene('record-payment', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await tapButton(page, t('dashboard:actions.payment'));
  await capture('sources');
  await page
    .getByRole('button', { name: /Hospital/ })
    .first()
    .tap();
});

defineScene('record-payment-difference', async ({ page, t, today, capture }) => {
  const entries = createRange(12).map(index =>
    buildEntry({ serviceDate: addDays(today, index - 45), dueDate: addDays(today, -3) }),
  );
  await openLedger(page, entries);
  await tapButton(page, t('dashboard:actions.payment'));
  await fillField(page, t('payments:form.arrived'), '15000');
  await capture('surplus');
  await fillField(page, t('payments:form.arrived'), '13.514,40');
  await fillField(page, t('payments:deductions.irrfCents'), '2160');
  await tapButton(page, t('payments:record.save'));
  await capture('error');
  await fillField(page, t('payments:deductions.irrfCents'), '216,00');
});

defineScene('payments-empty', async ({ page, t, today, capture }) => {
  const receipts = [buildReceipt({ receivedAt: today })];
  await openLedger(page, [buildEntry({ serviceDate: today, dueDate: today, receipts })]);
  await tapButton(page, t('dashboard:actions.payment'));
  await capture('record');
  await tapButton(page, t('payments:late.title'));
});

defineScene('late-payments', async ({ page, t, today }) => {
  await openApp(page, await createDemoAccount(today));
  await tapButton(page, t('dashboard:actions.payment'));
  await tapButton(page, t('payments:late.title'));
});

defineScene('payments-extreme', async ({ page, t, today, capture }) => {
  const entry = buildEntry({
    type: 'procedure',
    serviceDate: addDays(today, -400),
    dueDate: addDays(today, -370),
    grossCents: 999999999,
  });
  await openLedger(page, [entry], buildSource({ name: LONG_SOURCE_NAME }));
  await tapButton(page, t('dashboard:actions.payment'));
  await capture('record');
  await tapButton(page, t('payments:late.title'));
});

defineScene('receipts-missing', async ({ page, t, today }) => {
  const entry = buildEntry({ serviceDate: today, dueDate: today });
  const account = await openLedger(page, [entry]);
  await page.getByRole('tab', { name: t('common:tabs.entries') }).tap();
  await page.getByText('Hospital Santa Clara').filter({ visible: true }).tap();
  await page.getByTestId('installment-row').tap();
  await deleteEntryRemotely(account, entry.id);
  await page.getByText(t('payments:receipts.missingTitle')).filter({ visible: true }).waitFor();
});

defineScene('receipts', async ({ page, t, today, capture }) => {
  const receipts = [
    buildReceipt({ receivedAt: today, settledCents: 70000, irrfCents: 1050, inssCents: 7700 }),
  ];
  const payouts = [buildPayout({ amountCents: 100000 })];
  await openLedger(page, [buildEntry({ serviceDate: today, dueDate: today, receipts, payouts })]);
  await page.getByRole('tab', { name: t('common:tabs.entries') }).tap();
  await page.getByText('Hospital Santa Clara').filter({ visible: true }).tap();
  await page.getByTestId('installment-row').tap();
  await capture('list');
  await page.getByRole('button', { name: t('common:back'), exact: true }).tap();
  await tapButton(page, t('entries:detail.markInstallmentReceived', { number: 1 }));
  await capture('same-tax');
  await tapButton(page, t('payments:markReceived.cancel'));
  await capture('form');
  await fillField(page, t('payments:form.arrived'), '100');
  await fillField(page, t('payments:deductions.writtenOffCents'), '400');
  await page.getByRole('button', { name: t('payments:form.editPayout') }).scrollIntoViewIfNeeded();
});
