import { createAccount, createDemoAccount, openApp, defineScene } from '../support';
import { createExtremeAccount } from '../support/extremeAccount';

defineScene('sources', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await page.getByRole('button', { name: t('dashboard:chart.seeYield') }).tap();
  await page.getByRole('button', { name: t('common:previousYear') }).tap();
  await capture('total');
  await page.getByRole('radio', { name: t('sources:list.rankings.hourly') }).tap();
  await capture('hourly');
  await page.getByRole('button', { name: 'UPA Vila Nova' }).tap();
  await capture('detail');
  await page.getByText(t('sources:detail.archiveHint')).scrollIntoViewIfNeeded();
  await capture('detail-bottom');
  await page.getByRole('button', { name: t('sources:editSource') }).tap();
  await capture('edit');
  await page.getByText(t('sources:form.editNotice')).scrollIntoViewIfNeeded();
});

defineScene('sources-extreme', async ({ page, t, today, capture }) => {
  await openApp(page, await createExtremeAccount(today));
  await page.getByRole('button', { name: t('dashboard:chart.seeYield') }).tap();
  await page.getByTestId('source-yield').tap();
  await capture('detail');
  await page.getByRole('button', { name: t('sources:detail.archive') }).tap();
  await page.getByText(t('sources:detail.archivedMessage')).scrollIntoViewIfNeeded();
  await capture('archived');
  await page.getByRole('button', { name: t('common:back'), exact: true }).tap();
});

defineScene('source-form', async ({ page, t, capture }) => {
  await openApp(page, await createAccount());
  await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
  await page.getByRole('button', { name: t('settings:sources') }).tap();
  await capture('no-sources');
  await page.getByRole('button', { name: t('sources:addSource') }).tap();
  await capture('new');
  await page.getByRole('radio', { name: t('sources:rules.dayOfNextMonth') }).tap();
  await page.getByRole('button', { name: t('sources:form.showDeadlineOptions') }).tap();
  await capture('deadline-options');
  await page.getByRole('textbox', { name: t('sources:form.cutoffDay') }).fill('40');
  await page.getByRole('button', { name: t('common:save') }).tap();
});
