import { createAccount, openApp, defineScene } from '../support';

async function openSettings(page, t, rowKey?) {
  await openApp(page, await createAccount());
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  if (rowKey) {
    await page.getByRole('button', { name: t(rowKey) }).tap();
  }
}

defineScene('settings', ({ page, t }) => openSettings(page, t));
defineScene('settings-appearance', ({ page, t }) => openSettings(page, t, 'settings:appearance'));
defineScene('profile', ({ page, t }) => openSettings(page, t, 'settings:editProfile'));
defineScene('change-password', ({ page, t }) =>
  openSettings(page, t, 'account:changePassword.title'),
);
defineScene('sign-out', ({ page, t }) => openSettings(page, t, 'account:signOut.title'));
defineScene('delete-account', ({ page, t }) =>
  openSettings(page, t, 'account:deleteAccount.title'),
);

defineScene('reminders', async ({ page, t }) => {
  await openSettings(page, t, 'reminders:title');
  await page.getByRole('switch', { name: t('reminders:beforeShift') }).tap();
});
