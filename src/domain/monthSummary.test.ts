import fc from 'fast-check';

import { buildEntry, buildPayout, buildReceipt } from '../../test/builders';
import { sumBy } from './collections';
import { addDays } from './dates';
import { listDueItems } from './dueItems';
import { createLedger } from './ledger';
import { getDefaultMonth, summarizeMonth, summarizeOutstanding } from './monthSummary';

const TODAY = '2027-02-15';

function summarizeEntries(entries) {
  return summarizeMonth(createLedger([], entries), '2027-02', TODAY);
}

test('the cards divide the own share due in the month by status', () => {
  const summary = summarizeEntries([
    buildEntry({ dueDate: '2027-02-01', receipts: [buildReceipt()] }),
    buildEntry({ dueDate: '2027-02-15', payouts: [buildPayout()] }),
    buildEntry({ dueDate: '2027-02-14', grossCents: 50000 }),
    buildEntry({ dueDate: '2027-03-01' }),
  ]);
  expect(summary).toMatchObject({
    receivedCents: 120000,
    toReceiveCents: 90000,
    overdueCents: 50000,
    totalCents: 260000,
  });
});

test('overdue amounts of earlier months are kept apart from the cards', () => {
  const summary = summarizeEntries([
    buildEntry({ dueDate: '2026-06-10' }),
    buildEntry({ dueDate: '2027-01-31' }),
  ]);
  expect(summary).toMatchObject({ overdueCents: 0, earlierOverdueCents: 240000 });
});

test('the arrived amount is the net by receipt date', () => {
  const receipts = [
    buildReceipt({ receivedAt: '2027-01-20', settledCents: 20000 }),
    buildReceipt({
      receivedAt: '2027-02-03',
      settledCents: 100000,
      irrfCents: 1500,
      writtenOffCents: 500,
    }),
  ];
  const summary = summarizeEntries([
    buildEntry({ dueDate: '2027-01-10', receipts, payouts: [buildPayout()] }),
  ]);
  expect(summary).toMatchObject({ arrivedCents: 98000, receivedCents: 0 });
});

test('sources are ranked by own share', () => {
  const summary = summarizeEntries(['a', 'b', 'b'].map(sourceId => buildEntry({ sourceId })));
  expect(summary.sourceTotals).toEqual([
    { sourceId: 'b', cents: 240000 },
    { sourceId: 'a', cents: 120000 },
  ]);
});

test('the upcoming items are the next five from today', () => {
  const dates = [
    '2027-02-14',
    '2027-02-15',
    '2027-02-20',
    '2027-03-01',
    '2027-03-02',
    '2028-01-01',
    '2028-01-02',
  ];
  const entries = dates.map(dueDate => buildEntry({ dueDate })).reverse();
  const { upcomingItems } = summarizeOutstanding(createLedger([], entries), TODAY);
  expect(upcomingItems.map(item => item.installment.dueDate)).toEqual(dates.slice(1, 6));
});

test('the list that a card opens totals that card', () => {
  const entries = fc
    .tuple(fc.nat(90), fc.constantFrom(0, 70001, 120000), fc.nat(120000))
    .map(([dayCount, settledCents, amountCents]) =>
      buildEntry({
        dueDate: addDays('2027-01-01', dayCount),
        receipts: settledCents > 0 ? [buildReceipt({ settledCents, writtenOffCents: 7 })] : [],
        payouts: [buildPayout({ amountCents })],
      }),
    );
  const property = fc.property(fc.array(entries), list => {
    const ledger = createLedger([], list);
    const summary = summarizeMonth(ledger, '2027-02', TODAY);
    for (const category of ['received', 'toReceive', 'overdue', 'earlierOverdue']) {
      const items = listDueItems(ledger, '2027-02', category, TODAY);
      expect(sumBy(items, item => item.cents)).toBe(summary[`${category}Cents`]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [[], '2027-02'],
  [['2027-01-31', '2027-02-28'], '2027-02'],
  [['2027-01-31'], '2027-01'],
  [['2026-11-10', '2027-03-10'], '2027-03'],
  [['2027-01-10', '2027-04-10'], '2027-01'],
  [['2027-01-10', '2027-03-10'], '2027-03'],
])('with installments due on %j the default month is %s', (dates, expected) => {
  const ledger = createLedger(
    [],
    dates.map(dueDate => buildEntry({ dueDate })),
  );
  expect(getDefaultMonth(ledger, TODAY)).toBe(expected);
});
