import { createAccount, openApp, scene } from '../support';

async function openSettings(page, t, rowKey?) {
  await openApp(page, await createAccount());
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  if (rowKey) {
    await page.getByRole('button', { name: t(rowKey) }).tap();
  }
}

scene('settings', ({ page, t }) => openSettings(page, t));
scene('settings-appearance', ({ page, t }) => openSettings(page, t, 'settings:appearance'));
scene('profile', ({ page, t }) => openSettings(page, t, 'settings:editProfile'));
scene('change-password', ({ page, t }) => openSettings(page, t, 'account:changePassword.title'));
scene('sign-out', ({ page, t }) => openSettings(page, t, 'account:signOut.title'));
scene('delete-account', ({ page, t }) => openSettings(page, t, 'account:deleteAccount.title'));

scene('reminders', async ({ page, t }) => {
  await openSettings(page, t, 'reminders:title');
  await page.getByRole('switch', { name: t('reminders:beforeShift') }).tap();
});
