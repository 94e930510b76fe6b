import { buildEntry, buildSource } from '../test/builders';
import { expect, openApp, readSharedFile, test } from './support';
import { openSetting, submitSignIn } from './support/session';

async function submitDeletion(page, confirmation) {
  await openSetting(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(confirmation);
  await page.getByRole('button', { name: 'Delete my account' }).tap();
}

/** Returns every value that the preview holds in IndexedDB and local storage, as one string. */
async function readDeviceStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test.beforeEach(async ({ page, account }) => {
  await account.seed({ sources: [buildSource()], entries: [buildEntry({ note: 'UTI adulto' })] });
  await openApp(page, account);
});

test('Acceptance 12: a deleted account cannot sign in and its data is gone', async ({
  page,
  secondPage,
  account,
}) => {
  await openApp(secondPage, account);
  await expect.poll(() => readDeviceStorage(secondPage)).toContain('UTI adulto');

  await submitDeletion(page, 'DELETE');

  for (const device of [page, secondPage]) {
    await expect(device.getByText('Your account and its data were deleted.')).toBeVisible();
    expect(await readDeviceStorage(device)).not.toMatch(/UTI adulto|Santa Clara|helena/);
  }
  await submitSignIn(page, account.email, account.password);
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);
});

test('deletion needs the confirmation word', async ({ page }) => {
  await submitDeletion(page, 'yes');
  await expect(page.getByRole('alert')).toHaveText('The word must be DELETE.');
});

test('the data download holds the entries', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const file = await readSharedFile(page.getByRole('button', { name: 'Download my data' }));
  expect(JSON.parse(file.content.toString()).entries).toMatchObject([{ note: 'UTI adulto' }]);
});

test('a profile edit reaches another device', async ({ page, secondPage, account }) => {
  await openApp(secondPage, account);
  await secondPage.getByRole('tab', { name: 'Settings' }).tap();
  await openSetting(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dra. Helena Reis');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(
    secondPage.getByRole('button', { name: 'Edit profile: Dra. Helena Reis' }),
  ).toBeVisible();
});

test('leaving a changed profile asks first', async ({ page }) => {
  await openSetting(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dra. Helena Reis');
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Dra. Helena Reis');
});
