import {
  buildEntry,
  buildInstallment,
  buildPayout,
  buildReceipt,
  buildSource,
  SOURCE_ID,
} from '../../test/builders';
import { createLedger } from './ledger';
import {
  getDefaultYieldYear,
  getSourceBalance,
  getSourceYield,
  listSourceYields,
  rankSourceYields,
} from './sourceYield';
import type { Entry } from './types';

const source = buildSource();
const receipts = [buildReceipt()];

function getYield(entries: Entry[], year = 2027) {
  return getSourceYield(createLedger([source], entries), source, year);
}

describe('getSourceYield', () => {
  test('divides the own share received by the hours of the same shifts', () => {
    const entries = [buildEntry({ receipts, payouts: [buildPayout()] }), buildEntry()];
    expect(getYield(entries)).toMatchObject({
      receivedCents: 90000,
      shiftMinutes: 720,
      hourlyCents: 7500,
    });
  });

  test('counts a December shift paid in January in the later year', () => {
    const entry = buildEntry({
      serviceDate: '2026-12-20',
      receipts: [buildReceipt({ receivedAt: '2027-01-10' })],
    });
    expect(getYield([entry], 2026)).toMatchObject({
      receivedCents: 0,
      hourlyCents: null,
      averageDaysLate: null,
    });
    expect(getYield([entry]).monthTotals[0]).toEqual({ month: '2027-01', cents: 120000 });
  });

  test('pro-rates the hours of a shift whose installments were received in different years', () => {
    const installments = ['2026-12-10', '2027-01-10'].map(receivedAt =>
      buildInstallment({
        amountCents: 60000,
        receipts: [buildReceipt({ receivedAt, settledCents: 60000 })],
      }),
    );
    expect(getYield([buildEntry({ installments })])).toMatchObject({
      receivedCents: 60000,
      shiftMinutes: 360,
      hourlyCents: 10000,
    });
  });

  test.each([
    ['a procedure', { type: 'procedure' as const }],
    ['a shift without times', { startTime: null, endTime: null }],
    ['a shift passed to a colleague', { payouts: [buildPayout({ amountCents: 120000 })] }],
  ])('%s leaves the hourly rate unchanged', (_, overrides) => {
    const entries = [buildEntry({ receipts }), buildEntry({ receipts, ...overrides })];
    expect(getYield(entries)).toMatchObject({ shiftMinutes: 720, hourlyCents: 10000 });
  });

  test('a write-off lowers the yield and tax withheld does not', () => {
    const receipt = buildReceipt({ irrfCents: 1800, inssCents: 200, writtenOffCents: 12000 });
    expect(getYield([buildEntry({ receipts: [receipt] })])).toMatchObject({
      receivedCents: 108000,
      hourlyCents: 9000,
      withheldCents: 2000,
      writtenOffCents: 12000,
    });
  });

  test('an early payment does not offset a late one in the average delay', () => {
    const entries = ['2027-02-01', '2027-02-20'].map(receivedAt =>
      buildEntry({ dueDate: '2027-02-10', receipts: [buildReceipt({ receivedAt })] }),
    );
    expect(getYield(entries).averageDaysLate).toBe(5);
  });
});

describe('rankSourceYields', () => {
  const ledger = createLedger(
    ['employer', 'long', 'short'].map(id => buildSource({ id, name: id })),
    [
      buildEntry({
        sourceId: 'employer',
        type: 'salary',
        grossCents: 700000,
        receipts: [buildReceipt({ settledCents: 700000 })],
      }),
      buildEntry({ sourceId: 'long', receipts }),
      buildEntry({
        sourceId: 'short',
        endTime: '13:00',
        grossCents: 90000,
        receipts: [buildReceipt({ settledCents: 90000 })],
      }),
    ],
  );

  test.each([
    ['total' as const, ['employer', 'long', 'short']],
    ['hourly' as const, ['short', 'long', 'employer']],
  ])('ranks by %s', (ranking, expectedIds) => {
    const ranked = rankSourceYields(listSourceYields(ledger, 2027), ranking);
    expect(ranked.map(sourceYield => sourceYield.source.id)).toEqual(expectedIds);
  });
});

test('the default year is that of the latest receipt, or else the current one', () => {
  const ledger = createLedger([source], [buildEntry({ receipts })]);
  expect(getDefaultYieldYear(ledger, '2028-01-02')).toBe(2027);
  expect(getDefaultYieldYear(createLedger([source], []), '2028-01-02')).toBe(2028);
});

test('the balance splits the open own share of one source at today', () => {
  const ledger = createLedger(
    [source, buildSource({ id: 'other' })],
    [
      buildEntry({ dueDate: '2027-02-10' }),
      buildEntry({
        dueDate: '2025-05-10',
        payouts: [buildPayout()],
        receipts: [buildReceipt({ settledCents: 70000 })],
      }),
      buildEntry({ sourceId: 'other' }),
    ],
  );
  expect(getSourceBalance(ledger, SOURCE_ID, '2027-02-10')).toEqual({
    toReceiveCents: 120000,
    overdueCents: 37500,
    hasOpenInstallments: true,
  });
});
