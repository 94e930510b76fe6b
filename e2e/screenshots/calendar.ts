import { createAccount, createDemoAccount, openApp, defineScene } from '../support';
import { createExtremeAccount } from '../support/extremeAccount';

defineScene('calendar', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await page.getByRole('tab', { name: t('common:tabs.calendar') }).tap();
  await page.getByRole('button', { name: t('calendar:export.title') }).tap();
  await capture('export');
  await page.getByRole('button', { name: t('common:close') }).tap();
  await page.getByRole('button', { name: t('common:help') }).tap();
  await capture('guide');
  await page.getByRole('button', { name: t('common:close') }).tap();
  await page.getByTestId('shift-dot').filter({ visible: true }).nth(5).tap();
});

defineScene('calendar-empty', async ({ page, t, capture }) => {
  await openApp(page, await createAccount());
  await page.getByRole('tab', { name: t('common:tabs.calendar') }).tap();
  await page.getByRole('button', { name: t('calendar:export.title') }).tap();
  await capture('export');
  await page.getByRole('button', { name: t('common:close') }).tap();
});

defineScene('calendar-extreme', async ({ page, t, today }) => {
  await openApp(page, await createExtremeAccount(today));
  await page.getByRole('tab', { name: t('common:tabs.calendar') }).tap();
  await page.getByTestId('entry-row').filter({ visible: true }).first().scrollIntoViewIfNeeded();
});
