import { changePassword } from '../src/api/endpoints/auth';
import { buildEntry, buildSource } from '../test/builders';
import { createUniqueEmail, expect, openApp, test, waitForMail } from './support';
import { openEntriesTab, openEntry } from './support/entryForm';
import { openSetting, signOut, submitSignIn } from './support/session';

const NEW_PASSWORD = 'another long password';

async function submitSignUp(page, email, referralCode = '') {
  await openApp(page);
  await page.getByRole('button', { name: 'Create account' }).tap();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await page.getByRole('textbox', { name: 'Referral code' }).fill(referralCode);
  await page.getByRole('button', { name: 'Create account' }).tap();
}

test('sign-up leads through onboarding to the first source', async ({ page }) => {
  await submitSignUp(page, createUniqueEmail());
  await page.getByRole('textbox', { name: 'Name' }).fill('Dra. Marina Reis');
  await page.getByRole('button', { name: 'Add your first hospital' }).tap();
  await expect(page.getByRole('heading', { name: 'New source' })).toBeVisible();
});

test('onboarding refuses an invalid CPF', async ({ page }) => {
  await submitSignUp(page, createUniqueEmail());
  await page.getByRole('textbox', { name: 'Name' }).fill('Dra. Marina Reis');
  await page.getByRole('textbox', { name: 'CPF' }).fill('529.982.247-24');
  await page.getByRole('button', { name: 'Do this later' }).tap();
  await expect(page.getByRole('alert')).toHaveText(/CPF is not valid/);
});

test('sign-up names an address that already has an account', async ({ page, account }) => {
  await submitSignUp(page, account.email);
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);
});

test('sign-up names an unknown referral code', async ({ page }) => {
  await submitSignUp(page, createUniqueEmail(), 'nosuch00');
  await expect(page.getByRole('alert')).toHaveText(/couldn't find this code/);
});

test('a wrong password shows an error and keeps the address', async ({ page, account }) => {
  await openApp(page);
  await submitSignIn(page, account.email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(account.email);
});

test('sign-in ignores the space that autofill adds to an address', async ({ page, account }) => {
  await openApp(page);
  await submitSignIn(page, `${account.email} `, account.password);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('sign-up names an address whose domain is incomplete', async ({ page }) => {
  await submitSignUp(page, 'helena@gmail');
  await expect(page.getByRole('alert')).toHaveText(/Enter an address like/);
});

test('the mailed code resets the password and signs in', async ({ page, account }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByRole('button', { name: 'I forgot my password' }).tap();
  await page.getByRole('button', { name: 'Send code' }).tap();
  const [code] = (await waitForMail(account.email)).text.match(/\d{6}/);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).tap();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('changing the password signs out another device', async ({ page, secondPage, account }) => {
  await openApp(page, account);
  await openApp(secondPage, account);
  await openSetting(page, 'Change password');
  await page.getByRole('textbox', { name: 'Current password' }).fill(account.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(secondPage.getByText('Your session ended')).toBeVisible();
});

test.describe('a session that another device revokes', () => {
  test.beforeEach(async ({ page, account, today }) => {
    await account.seed({ sources: [buildSource()], entries: [buildEntry({ serviceDate: today })] });
    await openApp(page, account);
  });

  async function revokeSession(page, { api, password }) {
    await changePassword(api, { currentPassword: password, newPassword: NEW_PASSWORD });
    await page.getByText('Your session ended').waitFor();
  }

  test('closes a changed form without asking to keep editing', async ({ page, account }) => {
    await openSetting(page, 'Edit profile');
    await page.getByRole('textbox', { name: 'Name' }).fill('Dra. Helena Reis');
    await revokeSession(page, account);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('leaves no Undo on screen', async ({ page, account }) => {
    await openEntriesTab(page);
    await openEntry(page);
    await page.getByRole('button', { name: 'Mark received' }).tap();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
    await revokeSession(page, account);
    // The default timeout would outlast the toast.
    await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0, { timeout: 1000 });
  });
});

test('sign-out lasts across a restart', async ({ page, account }) => {
  await openApp(page, account);
  await signOut(page);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
