import type { Page } from '@playwright/test';

/** Signs in from the Welcome screen, in English. */
export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

/** Opens the Settings tab, in English, and taps the row `name`. */
export async function openSetting(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name }).tap();
}

export async function signOut(page: Page): Promise<void> {
  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
}
