/** Builds spreadsheets and drives the import steps, in the language of `t`. */
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';
import { pickFile } from './device';

type SpreadsheetFile = Parameters<typeof pickFile>[1];

export function getSamplePath(name: string): string {
  return path.join(__dirname, '../../server/tests/imports/samples', name);
}

export function createCsv(lines: string[], name = 'Plantões.csv'): SpreadsheetFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

export async function openImport(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  await page.getByRole('button', { name: t('settings:importSpreadsheet') }).tap();
}

export function pickSpreadsheet(page: Page, t: TFunction, file: SpreadsheetFile): Promise<void> {
  return pickFile(page.getByRole('button', { name: t('imports:pick.choose') }), file);
}

export function tapContinue(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('button', { name: t('common:continue') }).tap();
}
