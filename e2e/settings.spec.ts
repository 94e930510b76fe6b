import { buildEntry, buildSource } from '../test/builders';
import { expect, openApp, readScheduledNotifications, test } from './support';
import { openSetting, signOut } from './support/session';

test('the chosen language lasts across a restart', async ({ page, account }) => {
  await openApp(page, account);
  await openSetting(page, 'Language');
  await page.getByRole('radio', { name: 'Português' }).tap();
  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
});

test('the dark appearance overrides a light device', async ({ page, account }) => {
  await openApp(page, account);
  await openSetting(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(249, 250, 251)',
  );
});

test.describe('reminders', () => {
  test.use({ now: '2027-01-04T12:00:00-03:00' });

  test.beforeEach(async ({ page, account }) => {
    await account.seed({ sources: [buildSource()], entries: [buildEntry()] });
    await openApp(page, account);
    await openSetting(page, 'Reminders');
    await page.getByRole('switch', { name: 'Before a shift' }).tap();
    await expect.poll(() => readScheduledNotifications(page)).toHaveLength(1);
  });

  test('name the source and time of a shift', async ({ page }) => {
    expect(await readScheduledNotifications(page)).toMatchObject([
      {
        title: 'Shift at Hospital Santa Clara',
        body: 'Tuesday, Jan 5, at 07:00',
        triggerAt: Date.parse('2027-01-05T05:00:00-03:00'),
      },
    ]);
  });

  test('follow a shift added on another device', async ({ page, account }) => {
    await account.seed({ sources: [], entries: [buildEntry({ serviceDate: '2027-01-06' })] });
    await expect.poll(() => readScheduledNotifications(page)).toHaveLength(2);
  });

  test('are cleared on sign-out', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).tap();
    await signOut(page);
    await expect.poll(() => readScheduledNotifications(page)).toEqual([]);
  });
});
