import { buildEntry, buildPayout } from '../../test/builders';
import { createLedger } from './ledger';
import {
  applyPercentages,
  getOwedToColleaguesCents,
  getPayoutTotalCents,
  listColleagueNames,
  suggestColleagueNames,
} from './payouts';

test('a percent payout follows the gross only until it is paid', () => {
  const payouts = [null, '2027-01-06'].map(paidAt =>
    buildPayout({ percentBasisPoints: 2500, paidAt }),
  );
  expect(applyPercentages(payouts, 200000).map(payout => payout.amountCents)).toEqual([
    50000, 30000,
  ]);
});

test('two halves of an odd gross do not exceed it', () => {
  const half = buildPayout({ percentBasisPoints: 5000 });
  expect(getPayoutTotalCents({ payouts: applyPercentages([half, half], 124487) })).toBe(124486);
});

test('the amount owed to colleagues is every unpaid payout of any month', () => {
  const entries = [
    buildEntry({ serviceDate: '2025-03-01', payouts: [buildPayout({ amountCents: 100 })] }),
    buildEntry({
      payouts: [buildPayout({ amountCents: 20 }), buildPayout({ paidAt: '2027-01-06' })],
    }),
  ];
  expect(getOwedToColleaguesCents(createLedger([], entries))).toBe(120);
});

test('colleague names are distinct regardless of case and accents, most frequent first', () => {
  const payouts = ['Ana', 'João', 'JOAO'].map(colleagueName => buildPayout({ colleagueName }));
  expect(listColleagueNames(createLedger([], [buildEntry({ payouts })]))).toEqual(['João', 'Ana']);
});

test('suggestions match part of a name regardless of case and accents', () => {
  expect(suggestColleagueNames(['Dra. Ana', 'Dr. João'], 'JOA', 3)).toEqual(['Dr. João']);
});
