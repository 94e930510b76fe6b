import fc from 'fast-check';

import {
  buildEntry,
  buildInstallment,
  buildPayout,
  buildReceipt,
  buildSource,
} from '../../test/builders';
import { collectIndexedEntries, createLedger, getSource, updateLedger } from './ledger';

test('indexes an entry by each of its dates', () => {
  const entry = buildEntry({
    serviceDate: '2026-12-31',
    installments: [
      buildInstallment({
        dueDate: '2027-01-10',
        receipts: [buildReceipt({ receivedAt: '2027-03-01' })],
      }),
      buildInstallment({ dueDate: '2027-02-10', number: 2 }),
    ],
    payouts: [buildPayout({ paidAt: '2027-04-01' }), buildPayout()],
  });
  const ledger = createLedger([buildSource()], [entry]);
  expect([...ledger.byServiceMonth.keys()]).toEqual(['2026-12']);
  expect([...ledger.byDueMonth.keys()]).toEqual(['2027-01', '2027-02']);
  expect([...ledger.openByDueMonth.keys()]).toEqual(['2027-02']);
  expect([...ledger.byReceiptMonth.keys()]).toEqual(['2027-03']);
  expect([...ledger.byPayoutMonth.keys()]).toEqual(['2027-04']);
  expect([...ledger.owedByServiceMonth.keys()]).toEqual(['2026-12']);
  expect(collectIndexedEntries(ledger.byDueMonth)).toEqual([entry]);
});

test('holds an entry once in a month that has two of its receipts', () => {
  const receipt = buildReceipt({ settledCents: 100 });
  const ledger = createLedger([], [buildEntry({ receipts: [receipt, receipt] })]);
  expect(ledger.byReceiptMonth.get('2027-02')).toHaveLength(1);
});

test('an update leaves the earlier ledger unchanged', () => {
  const entry = buildEntry();
  const ledger = createLedger([buildSource()], [entry]);
  updateLedger(ledger, { entries: [buildEntry()], deletedEntryIds: [entry.id] });
  expect(ledger).toEqual(createLedger([buildSource()], [entry]));
});

test('getSource throws for a deleted source', () => {
  const source = buildSource();
  const ledger = updateLedger(createLedger([source], []), { deletedSourceIds: [source.id] });
  expect(() => getSource(ledger, source.id)).toThrow(source.id);
});

test('any sequence of updates gives the index of a ledger built at once', () => {
  const ids = fc.constantFrom('a', 'b', 'c', 'd');
  const dates = fc.constantFrom('2027-01-05', '2027-02-05', '2027-03-05');
  const updates = fc.record({
    entries: fc.array(fc.record({ id: ids, dueDate: dates }).map(buildEntry), { maxLength: 3 }),
    deletedEntryIds: fc.array(ids, { maxLength: 1 }),
  });
  const listRows = index =>
    [...index].map(([month, entries]) => [month, entries.map(entry => entry.id).sort()]).sort();
  const property = fc.property(fc.array(updates), sequence => {
    const ledger = sequence.reduce(updateLedger, createLedger([], []));
    const expected = createLedger([], [...ledger.entries.values()]);
    expect(listRows(ledger.byDueMonth)).toEqual(listRows(expected.byDueMonth));
  });
  fc.assert(property, { seed: 1 });
});
