import { createAccount, createDemoAccount, getApiUrl, openApp, defineScene } from '../support';
import { createExtremeAccount } from '../support/extremeAccount';

defineScene('dashboard', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await page.getByTestId('entry-row').last().scrollIntoViewIfNeeded();
  await capture('bottom');
  await page.getByTestId('amount-card').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: t('common:hideAmounts') }).tap();
  await capture('hidden-amounts');
  await page.getByRole('button', { name: t('common:showAmounts') }).tap();
  await page.getByRole('button', { name: t('common:help') }).tap();
  await capture('guide');
  await page.getByRole('button', { name: t('common:close') }).tap();
});

defineScene('dashboard-empty', async ({ page, t }) => {
  await openApp(page, await createAccount());
  await page.getByText(t('dashboard:empty.title')).waitFor();
});

defineScene('dashboard-extreme', async ({ page, t, today, capture }) => {
  await openApp(page, await createExtremeAccount(today));
  await page.getByTestId('source-chart').waitFor();
  await capture('top');
  await page.getByTestId('entry-row').first().scrollIntoViewIfNeeded();
  await capture('bottom');
  await page.getByRole('button', { name: t('common:nextMonth') }).tap();
  await page.getByText(t('dashboard:chart.empty')).waitFor();
});

defineScene('dashboard-loading', async ({ page, t, capture }) => {
  // A route that is never fulfilled keeps the first sync pending.
  await page.route(`${getApiUrl()}/sync/pull*`, () => {});
  await openApp(page, await createAccount());
  await page.getByRole('tab', { name: t('common:tabs.calendar') }).tap();
  await capture('calendar');
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  await page.getByRole('button', { name: t('settings:sources') }).tap();
  await capture('sources');
  await page.getByRole('button', { name: t('common:back'), exact: true }).tap();
  await page.getByRole('button', { name: t('settings:colleagues') }).tap();
  await capture('colleagues');
  await page.getByRole('button', { name: t('common:back'), exact: true }).tap();
  await page.getByRole('tab', { name: t('common:tabs.dashboard') }).tap();
});

defineScene('dashboard-offline', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await page.getByTestId('source-chart').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: t('common:tabs.calendar') }).tap();
  await capture('calendar');
  await page.getByRole('tab', { name: t('common:tabs.dashboard') }).tap();
});
