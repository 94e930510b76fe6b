import { buildEntry, buildSource, createTestId } from '../../test/builders';
import { createAccount, getApiUrl, pickFile, defineScene } from '../support';
import {
  MESSAGE_SCHEDULE,
  openScanScreen,
  PDF_SCHEDULE,
  scanFile,
  SCHEDULE_TIME,
} from '../support/schedules';

defineScene('scan', async ({ page, t, capture }) => {
  await openScanScreen(page, await createAccount(), MESSAGE_SCHEDULE.name, t);
  await capture('pick');
  const upload = new Promise(resolve => page.route(`${getApiUrl()}/scans`, resolve));
  await pickFile(
    page.getByRole('button', { name: t('scans:pick.library') }),
    MESSAGE_SCHEDULE.file,
  );
  await capture('reading');
  await (await upload).abort();
  await capture('failed');
  await page.getByRole('button', { name: t('scans:chooseAnotherFile') }).tap();
  await page.context().setOffline(true);
});

defineScene('scan-review', async ({ page, t, capture }) => {
  await page.clock.install({ time: SCHEDULE_TIME });
  await openScanScreen(page, await createAccount(), MESSAGE_SCHEDULE.name, t);
  await scanFile(page, MESSAGE_SCHEDULE.file, t);
  await capture('new-source');
  await page.getByRole('button', { name: t('scans:photo.open') }).tap();
  await capture('photo');
  await page.getByRole('button', { name: t('common:close') }).tap();
  await page.getByTestId('proposal-row').first().getByRole('button').first().tap();
});

defineScene('scan-revision', async ({ page, t, capture }) => {
  const account = await createAccount();
  const otherSource = buildSource({ id: createTestId(), name: 'São Lucas', color: 'indigo' });
  await account.seed({
    sources: [buildSource({ name: 'Hospital das Acácias' }), otherSource],
    entries: [
      buildEntry({ serviceDate: '2027-09-11', endTime: '13:00' }),
      buildEntry({ serviceDate: '2027-09-03', sourceId: otherSource.id }),
      buildEntry({ serviceDate: '2027-09-28' }),
    ],
  });
  await page.clock.install({ time: SCHEDULE_TIME });
  await openScanScreen(page, account, 'Helena Prado', t);
  await scanFile(page, PDF_SCHEDULE.file, t);
  await capture('name');
  await page.getByRole('button', { name: PDF_SCHEDULE.name }).tap();
  await page.getByTestId('proposal-row').nth(2).getByRole('button').last().tap();
  await capture('overlap');
  await page.getByRole('checkbox').tap();
});
