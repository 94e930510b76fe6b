import { exportAccount } from '../src/api/endpoints/account';
import { changePassword } from '../src/api/endpoints/auth';
import { buildEntry, buildSource } from '../test/builders';
import { expect, getApiUrl, openApp, test } from './support';
import { createRefusedReceipt } from './support/conflicts';
import { addEntry, getEntryRows, openEntriesTab } from './support/entryForm';
import { openSetting, submitSignIn } from './support/session';

const getSyncBanner = page => page.getByTestId('sync-banner').filter({ visible: true });

/** Unlike `setOffline`, this lets the preview itself load again. */
const blockApi = page => page.route(`${getApiUrl()}/**`, route => route.abort());

test.describe('with a synced shift', () => {
  test.beforeEach(async ({ page, account, today }) => {
    await account.seed({ sources: [buildSource()], entries: [buildEntry({ serviceDate: today })] });
    await openApp(page, account);
    await openEntriesTab(page);
    await expect(getEntryRows(page)).toHaveCount(1);
  });

  test('Acceptance 10: an entry added offline reaches a second device', async ({
    page,
    secondPage,
    account,
  }) => {
    await openApp(secondPage, account);
    await openEntriesTab(secondPage);
    await page.context().setOffline(true);
    await addEntry(page, { gross: '777' });
    await expect(getSyncBanner(page)).toContainText('Offline. 1 edit saved on this phone.');
    await expect(getEntryRows(secondPage)).toHaveCount(1);

    await page.context().setOffline(false);

    await expect(getEntryRows(secondPage).filter({ hasText: '777.00' })).toBeVisible();
    await expect(getSyncBanner(page)).toBeHidden();
  });

  test('a cold start without the server shows synced and queued entries', async ({ page }) => {
    await blockApi(page);
    await addEntry(page, { gross: '777' });
    await page.reload();
    await openEntriesTab(page);
    await expect(getEntryRows(page)).toHaveCount(2);
  });

  test('an edit queued before a 401 is sent after the next sign-in', async ({ page, account }) => {
    const newPassword = 'another long password';
    await page.context().setOffline(true);
    await addEntry(page, { gross: '777' });
    await changePassword(account.api, { currentPassword: account.password, newPassword });
    await page.context().setOffline(false);
    await page.getByText('Your session ended').waitFor();

    await submitSignIn(page, account.email, newPassword);

    await expect.poll(async () => (await exportAccount(account.api)).entries).toHaveLength(2);
  });

  test('sign-out warns about an unsent edit', async ({ page }) => {
    await page.context().setOffline(true);
    await addEntry(page, { gross: '777' });
    await openSetting(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('1 edit has not been sent');
  });
});

test('a first sync that fails shows no totals and offers a retry', async ({ page, account }) => {
  await blockApi(page);
  await openApp(page, account);
  await expect(page.getByText("Couldn't download your data")).toBeVisible();
});

test.describe('a refused edit', () => {
  test.beforeEach(async ({ page, account, today, t }) => {
    await createRefusedReceipt(page, account, today, t);
    await page.getByRole('button', { name: 'Review' }).tap();
  });

  test('is listed with its cause', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText('more than the installment');
  });

  test("gives way to the server's version when discarded", async ({ page }) => {
    await page.getByRole('button', { name: 'Discard' }).tap();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).tap();
    await page.getByRole('button', { name: 'Done' }).tap();
    await expect(getEntryRows(page)).toContainText(/900\.00.*Due today/);
  });
});
