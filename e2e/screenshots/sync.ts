import { createAccount, getApiUrl, openApp, defineScene } from '../support';
import { createRefusedReceipt } from '../support/conflicts';

defineScene('refused-edits', async ({ page, t, today, capture }) => {
  await createRefusedReceipt(page, await createAccount(), today, t);
  await capture('banner');
  await page.getByRole('button', { name: t('sync:banner.review') }).tap();
});

defineScene('offline', async ({ page, t }) => {
  await openApp(page, await createAccount());
  await page.getByRole('button', { name: t('common:addEntry') }).waitFor();
  await page.context().setOffline(true);
  await page.getByTestId('sync-banner').waitFor();
});

defineScene('first-sync-failed', async ({ page, t }) => {
  await page.route(`${getApiUrl()}/**`, route => route.abort());
  await openApp(page, await createAccount());
  await page.getByText(t('sync:firstSyncFailed.title')).waitFor();
});
