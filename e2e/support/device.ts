/** Drives and reads the browser stand-ins for the phone's services. */
import type { FileChooser, Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { NOTIFICATIONS_KEY } from '../../dev/browser/services/notifications';
import type { CalendarDate, ClockTime } from '../../src/domain/types';
import type { ScheduledNotification } from '../../src/services/types';
import type { TestAccount } from './accounts';
import { getPreviewUrl } from './stackSettings';

/** Launches the app, signed in if `account` is given. `page.reload()` then restarts it. */
export async function openApp(page: Page, account?: TestAccount): Promise<void> {
  const initScript = await page.addInitScript(
    initialSession => Object.assign(window, { initialSession }),
    await account?.createSession(),
  );
  await page.goto(getPreviewUrl());
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
  await initScript.dispose();
}

async function selectWheelValues(page: Page, values: Record<string, number>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByTestId(`date-picker-${name}`).selectOption({ value: String(value) });
  }
}

/** Turns the wheels of the open date picker. It does not tap Done. */
export async function setPickerDate(page: Page, date: CalendarDate): Promise<void> {
  const [year, month, day] = date.split('-').map(Number);
  await selectWheelValues(page, { year, month: month - 1, day });
}

/** Turns the wheels of the open time picker. It does not tap Done. */
export async function setPickerTime(page: Page, time: ClockTime): Promise<void> {
  const [hour, minute] = time.split(':').map(Number);
  await selectWheelValues(page, { hour, minute });
}

/** Taps `button` and answers the camera or picker with a path, or `{name, mimeType, buffer}`. */
export async function pickFile(
  button: Locator,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles(file);
}

/** Taps `button` and returns the file that the app hands to the share sheet. */
export async function readSharedFile(button: Locator): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Returns the last text that the app handed to the share sheet. */
export function readSharedText(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function readScheduledNotifications(page: Page): Promise<ScheduledNotification[]> {
  return page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? '[]'), NOTIFICATIONS_KEY);
}
