import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { createAccount, createDemoAccount, openApp, defineScene } from '../support';
import { LONG_SOURCE_NAME } from '../support/extremeAccount';

async function openReport(page, t, account) {
  await openApp(page, account);
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  await page.getByRole('button', { name: t('settings:taxReport') }).tap();
}

const selectSection = (page, t, name) =>
  page.getByRole('radio', { name: t(`taxReport:tabs.${name}`) }).tap();

defineScene('tax-report', async ({ page, t, today, capture }) => {
  await openReport(page, t, await createDemoAccount(today));
  await capture('declaration');
  await selectSection(page, t, 'sources');
  await capture('sources');
  await page
    .getByRole('button', { name: t('taxReport:sources.showMonths') })
    .first()
    .tap();
  await capture('months');
  await selectSection(page, t, 'colleagues');
  await capture('colleagues');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('taxReport:export.pdf') }).tap();
  await page.getByText(t('taxReport:export.offline')).waitFor();
});

defineScene('tax-report-empty', async ({ page, t }) => openReport(page, t, await createAccount()));

defineScene('tax-report-extreme', async ({ page, t, today, capture }) => {
  const entry = buildEntry({
    serviceDate: today,
    grossCents: 999999999,
    receipts: [buildReceipt({ receivedAt: today, settledCents: 999999999, irrfCents: 275000000 })],
    payouts: [
      buildPayout({ colleagueName: LONG_SOURCE_NAME, amountCents: 999999999, paidAt: today }),
    ],
  });
  const account = await createAccount();
  await account.seed({ sources: [buildSource({ name: LONG_SOURCE_NAME })], entries: [entry] });
  await openReport(page, t, account);
  await capture('top');
  await page
    .getByRole('button', { name: t('taxReport:declaration.addBoth') })
    .scrollIntoViewIfNeeded();
  await capture('payer');
  await selectSection(page, t, 'colleagues');
});
