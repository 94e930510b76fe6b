import { createActivation, createTrial } from '../../dev/billing/events';
import { sendBillingEvent } from '../../dev/billing/sendBillingEvent';
import {
  createDemoAccount,
  createTrialAccount,
  getApiUrl,
  openApp,
  referColleague,
  defineScene,
} from '../support';

async function openSubscription(page, t, account) {
  await openApp(page, account);
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  await page.getByRole('button', { name: t('settings:subscription') }).tap();
}

defineScene('subscription-trial', async ({ page, t, capture }) => {
  await openSubscription(page, t, await createTrialAccount());
  await page.getByText(t('subscription:plan.title')).waitFor();
  await capture('new');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('subscription:restore') }).tap();
  await page.getByText(t('errors:codes.network')).waitFor();
});

defineScene('subscription-refund', async ({ page, t, capture }) => {
  const account = await createTrialAccount();
  await account.sendBillingEvent(createActivation(3));
  await referColleague(account);
  await sendBillingEvent(getApiUrl(), await referColleague(account), createActivation());
  await openSubscription(page, t, account);
  const requestButton = page.getByRole('button', { name: t('subscription:refund.request') });
  await requestButton.waitFor();
  await capture('offered');
  await requestButton.tap();
  await capture('dialog');
  await page.getByRole('button', { name: t('subscription:refund.confirm'), exact: true }).tap();
  await page.getByText(t('subscription:refund.requestedTitle')).waitFor();
  await capture('requested');
  await account.sendBillingEvent({ type: 'refunded' });
  await page.getByText(t('subscription:statuses.refunded')).waitFor();
});

defineScene('subscription-expiry', async ({ page, t, today, capture }) => {
  const account = await createDemoAccount(today);
  await account.sendBillingEvent(createTrial(3));
  await openApp(page, account);
  await page.getByText(t('subscription:trialReminder', { count: 3 })).waitFor();
  await capture('reminder');
  await account.sendBillingEvent({ type: 'expired' });
  const notice = page.getByText(t('subscription:readOnlyNotice'));
  await notice.waitFor();
  await capture('notice');
  await notice.tap();
});

defineScene('subscription-load-failed', async ({ page, t }) => {
  await page.route(`${getApiUrl()}/billing/**`, route => route.abort());
  await openSubscription(page, t, await createTrialAccount());
  await page.getByText(t('errors:codes.network')).waitFor();
});
