import { addDays } from '../../src/domain/dates';
import { createShiftTimes } from '../../src/domain/shifts';
import {
  buildEntry,
  buildInstallment,
  buildPayout,
  buildReceipt,
  buildSource,
  createTestId,
} from '../../test/builders';
import { createAccount, createDemoAccount, openApp, defineScene, swipe } from '../support';
import { getEntryRows } from '../support/entryForm';

const LONG_NAME =
  'Hospital Universitário Professor Edgard Santos da Universidade Federal da Bahia.';

const tapButton = (page, name) => page.getByRole('button', { name }).first().tap();

async function openEntries(page, t, account) {
  await openApp(page, account);
  await page.getByRole('tab', { name: t('common:tabs.entries') }).tap();
}

async function createAccountWith(entries, source = buildSource()) {
  const account = await createAccount();
  await account.seed({ sources: [source], entries });
  return account;
}

function buildProcedure(today, amountCents, colleagueName) {
  const receipts = [buildReceipt({ receivedAt: today, settledCents: amountCents })];
  return buildEntry({
    type: 'procedure',
    serviceDate: today,
    grossCents: amountCents * 3,
    note: 'Artroscopia, 1º auxílio incluído.',
    payouts: [buildPayout({ colleagueName, amountCents: 55000 })],
    installments: [
      buildInstallment({ amountCents, dueDate: addDays(today, -33), receipts }),
      buildInstallment({ amountCents, dueDate: addDays(today, -3), number: 2 }),
      buildInstallment({ amountCents, dueDate: addDays(today, 27), number: 3 }),
    ],
  });
}

defineScene('entries', async ({ page, t, today, capture }) => {
  await openEntries(page, t, await createDemoAccount(today));
  await tapButton(page, t('common:previousMonth'));
  await capture('month');
  await swipe(
    getEntryRows(page)
      .filter({ hasNotText: t('common:statuses.received') })
      .first(),
    'left',
  );
  await capture('swipe');
  await page.getByRole('textbox', { name: t('entries:list.search') }).fill('artroscopia xyz');
  await capture('no-results');
  await page.getByRole('textbox', { name: t('entries:list.search') }).fill('a');
  await page.getByRole('checkbox', { name: t('entries:list.allMonths') }).tap();
  await capture('search');
  await tapButton(page, `${t('entries:source')}:`);
});

defineScene('entries-empty', async ({ page, t }) => openEntries(page, t, await createAccount()));

defineScene('due-items', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await tapButton(page, `${t('common:statuses.toReceive')}:`);
  await capture('to-receive');
  await tapButton(page, t('common:back'));
  await tapButton(page, `${t('common:statuses.overdue')}:`);
  await tapButton(page, t('common:nextMonth'));
});

defineScene('entry-form', async ({ page, t, today, capture }) => {
  await openApp(page, await createDemoAccount(today));
  await tapButton(page, t('dashboard:actions.add'));
  await capture('new');
  await tapButton(page, t('entries:payout.addLabel'));
  await capture('payout-empty');
  await page.getByRole('radio', { name: t('entries:payout.percent') }).tap();
  await page.getByRole('textbox', { name: t('entries:payout.percentField') }).fill('25');
  await capture('payout');
  await page.getByRole('textbox', { name: t('entries:payout.name') }).fill('Dr. Caio');
  await tapButton(page, t('common:done'));
  await tapButton(page, t('entries:repeat.title'));
  await capture('repeat-weekly');
  for (const frequency of ['pickedDates', 'nthWeekdays']) {
    await page.getByRole('radio', { name: t(`entries:repeat.frequencies.${frequency}`) }).tap();
    await capture(`repeat-${frequency}`);
  }
  await tapButton(page, t('entries:repeat.apply'));
});

defineScene('entry-form-errors', async ({ page, t }) => {
  await openEntries(page, t, await createAccount());
  await tapButton(page, t('common:addEntry'));
  await tapButton(page, t('common:save'));
});

defineScene('entry-detail', async ({ page, t, today }) => {
  await openEntries(
    page,
    t,
    await createAccountWith([buildProcedure(today, 110000, 'Dra. Marina')]),
  );
  await getEntryRows(page).tap();
});

defineScene('entry-series', async ({ page, t, today, capture }) => {
  const seriesId = createTestId();
  const entries = [0, 35].map(dayCount =>
    buildEntry({
      seriesId,
      serviceDate: addDays(today, dayCount),
      ...createShiftTimes('19:00', '07:00'),
    }),
  );
  await openEntries(page, t, await createAccountWith(entries));
  await getEntryRows(page).tap();
  await capture('detail');
  await tapButton(page, t('entries:detail.delete'));
});

defineScene('entry-limits', async ({ page, t, today, capture }) => {
  const entry = { ...buildProcedure(today, 333333333, LONG_NAME), method: 'payslip' as const };
  await openEntries(page, t, await createAccountWith([entry], buildSource({ name: LONG_NAME })));
  await getEntryRows(page).scrollIntoViewIfNeeded();
  await capture('list');
  await getEntryRows(page).tap();
  await capture('detail');
  await page.getByTestId('payout-row').scrollIntoViewIfNeeded();
  await capture('installments');
  await tapButton(page, t('common:edit'));
  await capture('form');
  await page
    .getByRole('textbox', { name: t('entries:note'), exact: true })
    .scrollIntoViewIfNeeded();
});
