import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { createPayoutsPaidChanges, listColleagueBalances } from './colleagueBalances';
import { createLedger } from './ledger';
import type { Entry } from './types';

function listBalances(...entries: Entry[]) {
  return listColleagueBalances(createLedger([buildSource()], entries));
}

test('spellings of one name share a balance, under the latest spelling', () => {
  const balances = listBalances(
    buildEntry({ serviceDate: '2027-01-05', payouts: [buildPayout({ colleagueName: 'João' })] }),
    buildEntry({ serviceDate: '2025-03-01', payouts: [buildPayout({ colleagueName: 'joao' })] }),
  );
  expect(balances).toMatchObject([{ name: 'João', owedCents: 60000 }]);
});

test('a paid payout is left out, also beside an unpaid one', () => {
  const payouts = [buildPayout({ paidAt: '2027-01-06' }), buildPayout({ colleagueName: 'Caio' })];
  expect(listBalances(buildEntry({ payouts })).map(balance => balance.name)).toEqual(['Caio']);
});

test('the largest balance is first', () => {
  const payouts = [
    buildPayout({ colleagueName: 'Ana', amountCents: 100 }),
    buildPayout({ colleagueName: 'Caio', amountCents: 200 }),
  ];
  expect(listBalances(buildEntry({ payouts })).map(({ name }) => name)).toEqual(['Caio', 'Ana']);
});

test.each([
  ['unpaid', []],
  ['partlyPaid', [buildReceipt({ settledCents: 70000 })]],
  ['paid', [buildReceipt()]],
])('the payer status follows the receipts: %s', (expectedStatus, receipts) => {
  const [balance] = listBalances(buildEntry({ receipts, payouts: [buildPayout()] }));
  expect(balance.payouts[0].payerStatus).toBe(expectedStatus);
});

test('paying a balance marks each of its payouts', () => {
  const entries = [
    buildEntry({ payouts: [buildPayout()] }),
    buildEntry({ payouts: [buildPayout()] }),
  ];
  const [balance] = listBalances(...entries);
  expect(createPayoutsPaidChanges(balance.payouts, '2027-02-11')).toEqual(
    entries.map(({ id, payouts }) => ({
      type: 'setPayoutStatuses',
      updates: [{ entryId: id, payoutId: payouts[0].id, paidAt: '2027-02-11' }],
    })),
  );
});
