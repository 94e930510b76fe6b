import { createDemoAccount, openApp, defineScene } from '../support';
import { createExtremeAccount } from '../support/extremeAccount';

defineScene('colleagues', async ({ page, t, today }) => {
  await openApp(page, await createDemoAccount(today));
  await page.getByRole('button', { name: t('dashboard:owedToColleagues') }).tap();
});

defineScene('colleagues-paid', async ({ page, t, today, capture }) => {
  await openApp(page, await createExtremeAccount(today));
  await page.getByRole('button', { name: t('dashboard:owedToColleagues') }).tap();
  await capture('extreme');
  await page.getByRole('button', { name: t('common:markPaid') }).tap();
  await page.getByText(t('colleagues:empty.title')).waitFor();
});
