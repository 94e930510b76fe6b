import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildEntry, buildSource } from '../../test/builders';
import type { TestAccount } from './accounts';
import { openApp } from './device';
import { getEntryRows } from './entryForm';

/**
 * Marks a shift received offline while another device lowers its value, so that the server refuses
 * the receipt on reconnect. It leaves the Entries tab open.
 */
export async function createRefusedReceipt(
  page: Page,
  account: TestAccount,
  today: string,
  t: TFunction,
): Promise<void> {
  const entry = buildEntry({ serviceDate: today, dueDate: today });
  await account.seed({ sources: [buildSource()], entries: [entry] });
  await openApp(page, account);
  await page.getByRole('tab', { name: t('common:tabs.entries') }).tap();
  await getEntryRows(page).tap();
  await page.context().setOffline(true);
  await page
    .getByRole('button', { name: t('entries:detail.markInstallmentReceived', { number: 1 }) })
    .tap();
  await page.getByRole('button', { name: t('common:undo') }).waitFor();
  await page.getByRole('button', { name: t('common:back') }).tap();

  const installments = [{ ...entry.installments[0], amountCents: 90000 }];
  await account.seed({ sources: [], entries: [{ ...entry, grossCents: 90000, installments }] });
  await page.context().setOffline(false);
  await page.getByRole('button', { name: t('sync:banner.review') }).waitFor();
}
