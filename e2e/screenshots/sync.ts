import { createAccount, getApiUrl, openApp, scene } from '../support';
import { createRefusedReceipt } from '../support/conflicts';

scene('refused-edits', async ({ page, t, today, capture }) => {
  await createRefusedReceipt(page, await createAccount(), today, t);
  await capture('banner');
  await page.getByRole('button', { name: t('sync:banner.review') }).tap();
});

scene('offline', async ({ page, t }) => {
  await openApp(page, await createAccount());
  await page.getByRole('button', { name: t('common:addEntry') }).waitFor();
  await page.context().setOffline(true);
  await page.getByTestId('sync-banner').waitFor();
});

scene('first-sync-failed', async ({ page, t }) => {
  await page.route(`${getApiUrl()}/**`, route => route.abort());
  await openApp(page, await createAccount());
  await page.getByText(t('sync:firstSyncFailed.title')).waitFor();
});
