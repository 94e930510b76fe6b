import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';
import { updateAccount } from '../../src/api/endpoints/account';
import type { TestAccount } from './accounts';
import { openApp, pickFile } from './device';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../server/tests/scans/samples');
/** Longer than the app's own limit, so that its message is what a slow read reports. */
const READ_TIMEOUT_MS = 35_000;

/** The device time at which the samples' September is the coming month. */
export const SCHEDULE_TIME = '2027-08-31T12:00:00-03:00';
/** Six shifts of R$ 1.230,00 at "Hosp. São Telmo", on September 4, 7, 10, 11, 17 and 30. */
export const MESSAGE_SCHEDULE = {
  file: path.join(SAMPLE_DIRECTORY, 'message.jpg'),
  name: 'Vitória Esteves',
};
/** A team's roster with eight shifts of `name` at "HOSPITAL DAS ACÁCIAS", without values. */
export const PDF_SCHEDULE = {
  file: path.join(SAMPLE_DIRECTORY, 'week_blocks.pdf'),
  name: 'Moacir Mainardi',
};
/** A photo of another team's roster, with nine shifts of `name`. */
export const MATRIX_SCHEDULE = {
  file: path.join(SAMPLE_DIRECTORY, 'code_matrix_photo.jpg'),
  name: 'Júlia Coutinho',
};

export async function openScanScreen(
  page: Page,
  account: TestAccount,
  displayName: string,
  t: TFunction,
): Promise<void> {
  await updateAccount(account.api, { displayName, cpf: null });
  await openApp(page, account);
  await page.getByRole('button', { name: t('common:scanSchedule') }).tap();
}

/** Picks `file` on the scan screen and waits until it has been read. */
export async function scanFile(page: Page, file: string, t: TFunction): Promise<void> {
  const option = t(file.endsWith('.pdf') ? 'scans:pick.pdf' : 'scans:pick.library');
  await pickFile(page.getByRole('button', { name: option }), file);
  await page
    .getByRole('heading', { name: t('scans:review.title') })
    .or(page.getByRole('button', { name: t('scans:chooseAnotherFile') }))
    .waitFor({ timeout: READ_TIMEOUT_MS });
}
