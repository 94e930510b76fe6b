import { buildEntry, buildPayout, buildReceipt, buildSource } from '../test/builders';
import { expect, openApp, test } from './support';

test.use({ now: '2027-01-11T09:00:00-03:00' });

test.beforeEach(async ({ page, account }) => {
  await account.seed({
    sources: [buildSource()],
    entries: [
      buildEntry({
        serviceDate: '2027-01-02',
        receipts: [buildReceipt({ receivedAt: '2027-01-08' })],
        payouts: [buildPayout({ colleagueName: 'dr. joao' })],
      }),
      buildEntry({
        serviceDate: '2027-01-05',
        payouts: [
          buildPayout({ colleagueName: 'Dr. João', amountCents: 20000 }),
          buildPayout({ colleagueName: 'Dra. Ana', amountCents: 10000 }),
        ],
      }),
    ],
  });
  await openApp(page, account);
  await page.getByRole('button', { name: 'Owed to colleagues' }).tap();
});

test('each colleague has one balance, with whether the source has paid each entry', async ({
  page,
}) => {
  await expect(page.getByTestId('colleague-balance')).toContainText([
    'Dr. JoãoR$500.00',
    'Dra. AnaR$100.00',
  ]);
  await expect(page.getByTestId('owed-payout')).toContainText([
    'Source has paid',
    "Source hasn't paid",
    "Source hasn't paid",
  ]);
});

test('paying one payout lowers the dashboard total, here and on another device', async ({
  page,
  secondPage,
  account,
}) => {
  await page.getByRole('button', { name: 'Mark paid: dr. joao, Jan 2' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await openApp(secondPage, account);
  for (const device of [page, secondPage]) {
    await expect(device.getByRole('button', { name: 'Owed to colleagues' })).toContainText(
      'R$300.00',
    );
  }
});

test('paying all of a colleague’s payouts has one Undo', async ({ page }) => {
  const balances = page.getByTestId('colleague-balance');
  await page.getByRole('button', { name: 'Mark all 2 paid: Dr. João' }).tap();
  await expect(balances).toHaveText([/Dra\. Ana/]);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(balances).toContainText(['Dr. JoãoR$500.00', 'Dra. AnaR$100.00']);
});

test('the payouts whose source has paid can be settled without the others', async ({
  page,
  account,
}) => {
  const receipts = [buildReceipt({ receivedAt: '2027-01-08' })];
  const payouts = [buildPayout({ colleagueName: 'Dr. João' })];
  await account.seed({ sources: [], entries: [buildEntry({ receipts, payouts })] });
  await page.getByRole('button', { name: 'Mark the 2 that the source paid: Dr. João' }).tap();
  await expect(page.getByTestId('colleague-balance').first()).toContainText('Dr. JoãoR$200.00');
});
