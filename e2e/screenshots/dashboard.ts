import { createAccount, createDemoAccount, openApp, scene } from '../support';
import { createExtremeAccount } from '../support/extremeAccount';

scene('dashboard', async ({ page, t, today, capture }) => {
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

scene('dashboard-empty', async ({ page, t }) => {
  await openApp(page, await createAccount());
  await page.getByText(t('dashboard:empty.title')).waitFor();
});

scene('dashboard-extreme', async ({ page, t, today, capture }) => {
  await openApp(page, await createExtremeAccount(today));
  await page.getByTestId('source-chart').waitFor();
  await capture('top');
  await page.getByTestId('entry-row').first().scrollIntoViewIfNeeded();
  await capture('bottom');
  await page.getByRole('button', { name: t('common:nextMonth') }).tap();
  await page.getByText(t('dashboard:chart.empty')).waitFor();
});
