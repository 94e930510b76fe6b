import { createUniqueEmail, openApp, defineScene } from '../support';

defineScene('welcome', async ({ page, t, capture }) => {
  await openApp(page);
  await capture('empty');
  await page.getByRole('textbox', { name: t('auth:email') }).fill(createUniqueEmail());
  await page.getByRole('textbox', { name: t('auth:password') }).fill('wrong password');
  await page.getByRole('button', { name: t('auth:signIn') }).tap();
  await page.getByRole('alert').waitFor();
});

defineScene('onboarding', async ({ page, t, capture }) => {
  await openApp(page);
  const signUpButton = page.getByRole('button', { name: t('auth:signUp') });
  await signUpButton.tap();
  await page.getByRole('textbox', { name: t('auth:referralCode') }).waitFor();
  await signUpButton.tap();
  await capture('sign-up-errors');
  await page.getByRole('textbox', { name: t('auth:email') }).fill(createUniqueEmail());
  await page.getByRole('textbox', { name: t('auth:password') }).fill('a long password');
  await signUpButton.tap();
  await page.getByText(t('onboarding:title')).waitFor();
});

defineScene('password-reset', async ({ page, t, capture }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: t('auth:email') }).fill(createUniqueEmail());
  await page.getByRole('button', { name: t('auth:forgotPassword') }).tap();
  await capture('request');
  await page.getByRole('button', { name: t('auth:reset.sendCode') }).tap();
  await page.getByText(t('auth:reset.confirmTitle')).waitFor();
});
