import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/domain/language';
import type { CalendarDate } from '../../src/domain/types';
import { i18n } from '../../src/i18n';
import { createAccount, createDemoAccount, type TestAccount } from './accounts';

export interface Options {
  /** The device's language. */
  language: Language;
  /** An ISO time at which the device's clock starts. It then runs normally. */
  now: string | undefined;
}

export interface Fixtures {
  account: TestAccount;
  demoAccount: TestAccount;
  /** Another device, with its own storage and network. */
  secondPage: Page;
  /** The device's date at the start of the test. */
  today: CalendarDate;
  /** The app's texts in `language`. */
  t: TFunction;
}

async function provideDevice(
  page: Page,
  now: string | undefined,
  provide: (page: Page) => Promise<void>,
) {
  const pageErrors: string[] = [];
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));
  if (now) {
    await page.clock.install({ time: now });
  }
  await provide(page);
  expect(pageErrors, 'uncaught errors and crash reports').toEqual([]);
}

export const test = baseTest.extend<Options & Fixtures>({
  language: ['en', { option: true }],
  now: [undefined, { option: true }],
  locale: ({ language }, provide) => provide(language),
  page: ({ page, now }, provide) => provideDevice(page, now, provide),

  async secondPage({ browser, now }, provide) {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), now, provide);
    await context.close();
  },

  account: async ({}, provide) => provide(await createAccount()),

  demoAccount: async ({ today }, provide) => provide(await createDemoAccount(today)),

  // The Swedish date format is YYYY-MM-DD.
  today: ({ now, timezoneId }, provide) =>
    provide(new Date(now ?? Date.now()).toLocaleDateString('sv', { timeZone: timezoneId })),

  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
});
