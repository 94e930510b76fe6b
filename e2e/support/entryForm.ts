/** Drives the entry form and the Entries tab, in English. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { CalendarDate, ClockTime } from '../../src/domain/types';
import { setPickerDate, setPickerTime } from './device';

export interface PayoutInput {
  name: string;
  /** As typed. With a trailing `%` it is a percentage of the gross. */
  amount: string;
}

/** Fields that are left out keep the form's values. */
export interface EntryInput {
  type?: 'Shift' | 'Procedure' | 'Salary' | 'Occasional';
  source?: string;
  date?: CalendarDate;
  start?: ClockTime;
  end?: ClockTime;
  gross?: string;
  firstDueDate?: CalendarDate;
  /** Counted up from 1. */
  installmentCount?: number;
  payouts?: PayoutInput[];
  note?: string;
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}:`) });
}

export function getEntryRows(page: Page): Locator {
  return page.getByTestId('entry-row').filter({ visible: true });
}

async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseDate(page: Page, label: string, date: CalendarDate): Promise<void> {
  await getField(page, label).tap();
  await setPickerDate(page, date);
  await closeSheet(page, 'Done');
}

async function chooseTime(page: Page, label: string, time: ClockTime): Promise<void> {
  await getField(page, label).tap();
  await setPickerTime(page, time);
  await closeSheet(page, 'Done');
}

async function addPayout(page: Page, { name, amount }: PayoutInput): Promise<void> {
  const isPercent = amount.endsWith('%');
  await page.getByRole('button', { name: 'Add payout' }).tap();
  await page.getByRole('textbox', { name: "Colleague's name" }).fill(name);
  await page.getByRole('radio', { name: isPercent ? 'Percent' : 'Amount' }).tap();
  await page
    .getByRole('textbox', { name: isPercent ? 'Percent of the gross' : 'Payout amount' })
    .fill(amount);
  await closeSheet(page, 'Done');
}

/** Taps "Add entry" on the dashboard, the calendar or the Entries tab. */
export async function openEntryForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add entry' }).first().tap();
  await expect(page.getByRole('textbox', { name: 'Gross value' })).toBeVisible();
}

export async function fillEntryForm(page: Page, input: EntryInput): Promise<void> {
  if (input.type) {
    await page.getByRole('radio', { name: input.type }).tap();
  }
  if (input.source) {
    await getField(page, 'Source').tap();
    await page.getByRole('radio', { name: input.source }).tap();
  }
  if (input.date) {
    await chooseDate(page, 'Date', input.date);
  }
  if (input.start) {
    await chooseTime(page, 'Start', input.start);
  }
  if (input.end) {
    await chooseTime(page, 'End', input.end);
  }
  if (input.gross !== undefined) {
    await page.getByRole('textbox', { name: 'Gross value' }).fill(input.gross);
  }
  if (input.firstDueDate) {
    await chooseDate(page, 'First due date', input.firstDueDate);
  }
  for (let count = 1; count < (input.installmentCount ?? 1); count += 1) {
    await page.getByRole('button', { name: 'Increase Installments' }).tap();
  }
  for (const payout of input.payouts ?? []) {
    await addPayout(page, payout);
  }
  if (input.note !== undefined) {
    await page.getByRole('textbox', { name: 'Note', exact: true }).fill(input.note);
  }
}

/** Taps Save and waits until the form has closed. */
export async function saveEntryForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('textbox', { name: 'Gross value' })).toBeHidden();
}

export async function addEntry(page: Page, input: EntryInput = {}): Promise<void> {
  await openEntryForm(page);
  await fillEntryForm(page, input);
  await saveEntryForm(page);
}

export async function openEntriesTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Entries' }).tap();
}

/** Opens the detail of the row at `index` on the Entries tab. */
export async function openEntry(page: Page, index = 0): Promise<void> {
  await openEntriesTab(page);
  await getEntryRows(page).nth(index).tap();
  await expect(page.getByRole('button', { name: 'Delete entry' })).toBeVisible();
}
