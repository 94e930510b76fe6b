import { createActivation, createTrial } from '../dev/billing/events';
import { sendBillingEvent } from '../dev/billing/sendBillingEvent';
import { getAccount } from '../src/api/endpoints/account';
import { pullChanges } from '../src/api/endpoints/sync';
import { DAY_MS } from '../src/domain/subscription';
import { buildEntry, buildSource } from '../test/builders';
import {
  createTrialAccount,
  expect,
  getApiUrl,
  openApp,
  readSharedFile,
  readSharedText,
  referColleague,
  test,
} from './support';
import {
  addEntry,
  fillEntryForm,
  getEntryRows,
  openEntriesTab,
  openEntry,
  openEntryForm,
  saveEntryForm,
} from './support/entryForm';
import { openSetting } from './support/session';
import { getPreviewUrl } from './support/stackSettings';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getNotice = page => page.getByRole('button', { name: /Read-only/ });
const countServerEntries = async account => (await pullChanges(account.api, 0)).entries.length;

async function createAccountWithEntry(today, event) {
  const account = await createTrialAccount();
  await account.seed({ sources: [buildSource()], entries: [buildEntry({ serviceDate: today })] });
  await account.sendBillingEvent(event);
  return account;
}

async function requestRefund(page) {
  await getButton(page, 'Request refund').tap();
  await getButton(page, 'Request').tap();
}

test.describe('an expired account', () => {
  test.beforeEach(async ({ page, today }) => {
    await openApp(page, await createAccountWithEntry(today, { type: 'expired' }));
    await expect(getNotice(page)).toBeVisible();
    await expect(page.getByTestId('amount-card')).toBeVisible();
  });

  test('Acceptance 11: adding an entry shows Subscription, and viewing and export work', async ({
    page,
  }) => {
    await openEntriesTab(page);
    await getButton(page, 'Add entry').tap();
    await expect(getHeading(page, 'Subscription')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Gross value' })).toBeHidden();

    await getButton(page, 'Back').tap();
    await expect(getEntryRows(page)).toHaveCount(1);
    await page.getByRole('tab', { name: 'Dashboard' }).tap();
    await page.getByRole('button', { name: 'Tax report' }).tap();
    const report = await readSharedFile(getButton(page, 'Export CSV'));
    expect(report.name).toMatch(/\.csv$/);
    await getButton(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Settings' }).tap();
    const download = await readSharedFile(page.getByRole('button', { name: /Download/ }));
    expect(JSON.parse(download.content.toString()).entries).toHaveLength(1);
  });

  test('cannot mark an entry received', async ({ page }) => {
    await openEntry(page);
    await page.getByRole('button', { name: /Mark.* received/ }).tap();
    await expect(getHeading(page, 'Subscription')).toBeVisible();
    await expect(getButton(page, 'Undo')).toBeHidden();
  });

  test('stays read-only after a cold start without the server', async ({ page }) => {
    await page.route(`${getApiUrl()}/**`, route => route.abort());
    await page.reload();
    await openEntriesTab(page);
    await getButton(page, 'Add entry').tap();
    await expect(getHeading(page, 'Your free trial has ended')).toBeVisible();
  });

  test('continues to the entry form after subscribing', async ({ page }) => {
    await openEntriesTab(page);
    await getButton(page, 'Add entry').tap();
    await getButton(page, 'Subscribe').tap();
    await fillEntryForm(page, { gross: '777' });
    await saveEntryForm(page);
    await expect(getEntryRows(page)).toHaveCount(2);
  });
});

test('an entry queued offline before expiry reaches the server', async ({ page, today }) => {
  const account = await createAccountWithEntry(today, createTrial(3));
  await openApp(page, account);
  await expect(page.getByText('Your free trial ends in 3 days.')).toBeVisible();
  await expect(page.getByTestId('amount-card')).toBeVisible();
  await page.context().setOffline(true);
  await addEntry(page, { gross: '777' });
  await account.sendBillingEvent({ type: 'expired' });

  await page.context().setOffline(false);

  await expect(getNotice(page)).toBeVisible();
  await expect.poll(() => countServerEntries(account)).toBe(2);
});

test('a trial that ends offline during an edit keeps the typed text', async ({ page, today }) => {
  await page.clock.install();
  await openApp(page, await createAccountWithEntry(today, createTrial(3)));
  await expect(page.getByText('Your free trial ends in 3 days.')).toBeVisible();
  await expect(page.getByTestId('amount-card')).toBeVisible();
  await page.context().setOffline(true);
  await openEntryForm(page);
  await fillEntryForm(page, { gross: '777', note: 'ICU' });
  await page.clock.fastForward(4 * DAY_MS);

  await getButton(page, 'Save').tap();

  await expect(getHeading(page, 'Your free trial has ended')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('textbox', { name: 'Note', exact: true })).toHaveValue('ICU');
});

test('a refund shows as requested until billing confirms it', async ({ page, account }) => {
  await account.sendBillingEvent(createActivation(14));
  await openApp(page, account);
  await openSetting(page, 'Subscription');
  await requestRefund(page);
  await expect(page.getByText('Refund requested')).toBeVisible();

  await account.sendBillingEvent({ type: 'refunded' });

  await expect(getHeading(page, 'Subscription refunded')).toBeVisible();
  await expect(page.getByText('Refund requested')).toBeHidden();
});

test("a colleague's subscription lowers the price", async ({ page }) => {
  const account = await createTrialAccount();
  await openApp(page, account);
  await openSetting(page, 'Subscription');
  await getButton(page, 'Share').tap();
  const { referralCode } = await getAccount(account.api);
  await expect.poll(() => readSharedText(page)).toContain(referralCode);

  await sendBillingEvent(getApiUrl(), await referColleague(account), createActivation());

  await expect(page.getByText(/26\.91/)).toBeVisible();
});

test.describe("with the fake's panel", () => {
  async function chooseState(page, name) {
    await getButton(page, 'Fake billing').tap();
    await getButton(page, name).tap();
  }

  async function forceFailures(page) {
    await getButton(page, 'Fake billing').tap();
    await page.getByRole('switch', { name: 'Force failures' }).tap();
    await getButton(page, 'Fake billing').tap();
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, await createTrialAccount());
    await page.goto(`${getPreviewUrl()}?billing`);
    await openSetting(page, 'Subscription');
  });

  for (const name of ['Subscribe', 'Restore subscription']) {
    test(`a failure of "${name}" shows an error and keeps the trial`, async ({ page }) => {
      await forceFailures(page);
      await getButton(page, name).tap();
      await expect(page.getByRole('alert')).toContainText('Payments are unavailable');
      await expect(page.getByText('30 days left')).toBeVisible();
    });
  }

  test('a failed refund request shows an error and can be repeated', async ({ page }) => {
    await getButton(page, 'Subscribe').tap();
    await expect(getHeading(page, 'Subscription active')).toBeVisible();
    await forceFailures(page);
    await requestRefund(page);
    await expect(page.getByText(/Payments are unavailable/)).toBeVisible();
    await expect(getButton(page, 'Request refund')).toBeVisible();
  });

  test('the refund is offered 14 days after the first charge, but not 15', async ({ page }) => {
    await chooseState(page, 'Charged 14 days ago');
    await expect(getButton(page, 'Request refund')).toBeVisible();
    await chooseState(page, 'Charged 15 days ago');
    await expect(getButton(page, 'Request refund')).toBeHidden();
  });
});
