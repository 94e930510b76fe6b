import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import type { DueItem } from './dueItems';
import { createLedger } from './ledger';
import { listOpenBySource, listOverdueBySource, preselectItems, sumOpenCents } from './openItems';

const hospital = buildSource();
const clinic = buildSource({ id: 'clinic', name: 'Clínica Aurora' });
const ledger = createLedger(
  [hospital, clinic],
  [
    buildEntry({ dueDate: '2027-03-10' }),
    buildEntry({ dueDate: '2027-02-15' }),
    buildEntry({
      dueDate: '2027-02-14',
      payouts: [buildPayout()],
      receipts: [buildReceipt({ settledCents: 70000 })],
    }),
    buildEntry({ dueDate: '2027-01-10', receipts: [buildReceipt()] }),
    buildEntry({ dueDate: '2025-06-10', sourceId: clinic.id }),
  ],
);

const getDueDates = (items: DueItem[]) => items.map(item => item.installment.dueDate);

it('lists overdue items of any month, the oldest source first', () => {
  const groups = listOverdueBySource(ledger, '2027-02-15');
  expect(groups.map(({ source, items }) => [source, getDueDates(items)])).toEqual([
    [clinic, ['2025-06-10']],
    [hospital, ['2027-02-14']],
  ]);
});

it('totals what the payer still owes, payouts included', () => {
  expect(sumOpenCents(listOverdueBySource(ledger, '2027-02-15')[1].items)).toBe(50000);
});

describe('preselectItems', () => {
  const { items } = listOpenBySource(ledger, '2027-02-15')[1];

  it('selects the items due by today', () => {
    expect(getDueDates(preselectItems(items, '2027-02-15'))).toEqual(['2027-02-14', '2027-02-15']);
  });

  it('selects the next due date when nothing is due yet', () => {
    expect(getDueDates(preselectItems(items, '2027-02-01'))).toEqual(['2027-02-14']);
  });
});
