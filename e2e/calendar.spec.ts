import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { updateAccount } from '../src/api/endpoints/account';
import { buildEntry, buildSource } from '../test/builders';
import {
  expect,
  longPress,
  openApp,
  readSharedFile,
  swipe,
  test,
  type TestAccount,
} from './support';
import { MESSAGE_SCHEDULE, scanFile, SCHEDULE_TIME } from './support/schedules';

test.use({ now: '2027-01-11T09:00:00-03:00' });

const NIGHT = { startTime: '19:00', endTime: '07:00', endDayOffset: 1 };

async function openCalendar(page: Page, account: TestAccount) {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Calendar' }).tap();
}

function getDay(page: Page, date: string) {
  return page.getByTestId('month-grid').getByRole('button', { name: new RegExp(`${date}\\b`) });
}

function getEntryRows(page: Page) {
  return page.getByTestId('entry-row').filter({ visible: true });
}

test('Acceptance 6: two shifts on the 5th show as dots, and tapping the day lists both', async ({
  page,
  account,
}) => {
  await account.seed({ sources: [buildSource()], entries: [] });
  await openCalendar(page, account);
  await getDay(page, 'January 5').tap();
  await page.getByRole('button', { name: 'Add entry' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(getEntryRows(page)).toHaveCount(1);
  await page.getByRole('button', { name: 'Add entry' }).tap();
  await page.getByRole('checkbox', { name: 'Night' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await getDay(page, 'January 6').tap();
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await expect(getDay(page, 'January 5').getByTestId('shift-dot')).toHaveCount(2);
  await expect(page.getByTestId('shift-dot').filter({ visible: true })).toHaveCount(2);
  await expect(page.getByTestId('calendar-month')).toContainText('2 shifts · 24 h');

  await getDay(page, 'January 5').tap();
  await expect(getEntryRows(page)).toContainText(['07:00–19:00', '19:00–07:00 (+1)']);
  await expect(getEntryRows(page)).toContainText(['Hospital Santa Clara', 'Hospital Santa Clara']);
});

for (const [day, expectedDate] of [
  ['January 2', 'Sat, Jan 2'],
  ['January 31', 'Sun, Jan 31'],
]) {
  test(`a long press on ${day} opens the entry form on that date`, async ({ page, account }) => {
    await account.seed({ sources: [buildSource()], entries: [] });
    await openCalendar(page, account);
    await longPress(getDay(page, day));
    await expect(page.getByRole('button', { name: `Date: ${expectedDate}` })).toBeVisible();
  });
}

test('a swipe changes the month and selects its first entry', async ({ page, account }) => {
  await account.seed({
    sources: [buildSource()],
    entries: [buildEntry({ serviceDate: '2027-02-09' })],
  });
  await openCalendar(page, account);
  await swipe(page.getByTestId('month-grid'), 'left', 120);
  await expect(page.getByTestId('calendar-month')).toHaveText('February 20271 shift · 12 h');
  await expect(page.getByRole('heading', { name: 'Tuesday, February 9' })).toBeVisible();

  await swipe(page.getByTestId('month-grid'), 'right', 120);
  await expect(page.getByRole('heading', { name: 'Monday, January 11' })).toBeVisible();
});

test('the arrows change the month too', async ({ page, account }) => {
  await openCalendar(page, account);
  await page.getByRole('button', { name: 'Previous month' }).tap();
  await expect(page.getByTestId('calendar-month')).toContainText('December 2026');
});

test('the .ics export holds the upcoming shifts, with an overnight one ending the next day', async ({
  page,
  account,
}) => {
  await account.seed({
    sources: [buildSource({ name: 'São Luís; UTI' })],
    entries: [
      buildEntry({ serviceDate: '2027-01-05' }),
      buildEntry({ serviceDate: '2027-01-20', type: 'procedure' }),
      buildEntry({ serviceDate: '2027-01-31', ...NIGHT }),
    ],
  });
  await openCalendar(page, account);
  await page.getByRole('button', { name: 'Export shifts' }).tap();
  const file = await readSharedFile(page.getByRole('button', { name: 'From today on' }));

  const events = new ICAL.Component(ICAL.parse(file.content.toString()))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component))
    .map(({ summary, startDate, endDate }) => [summary, String(startDate), String(endDate)]);
  expect(file.name).toBe('shifts.ics');
  expect(events).toEqual([['Shift · São Luís; UTI', '2027-01-31T19:00:00', '2027-02-01T07:00:00']]);
});

test.describe('after a scan is saved', () => {
  test.use({ now: SCHEDULE_TIME });

  test('it opens on the first shift, and a day picked later survives a tab change', async ({
    page,
    account,
    t,
  }) => {
    await updateAccount(account.api, { displayName: MESSAGE_SCHEDULE.name, cpf: null });
    await account.seed({ sources: [buildSource({ name: 'Hosp. São Telmo' })], entries: [] });
    await openCalendar(page, account);
    await page.getByRole('button', { name: 'Scan schedule' }).last().tap();
    await scanFile(page, MESSAGE_SCHEDULE.file, t);
    await page.getByRole('button', { name: 'Save all' }).tap();
    await expect(page.getByRole('heading', { name: 'Saturday, September 4' })).toBeVisible();

    await getDay(page, 'September 10').tap();
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await page.getByRole('tab', { name: 'Calendar' }).tap();
    await expect(page.getByRole('heading', { name: 'Friday, September 10' })).toBeVisible();
  });
});
