import { buildEntry, buildReceipt, buildSource } from '../../../../test/builders';
import { editEntry } from '../../../domain/entryDraft';
import { createLedger } from '../../../domain/ledger';
import { getDuplicateValues, getEditValues, getNewValues, toEntryDraft } from './entryFormValues';

const SATURDAY = '2027-02-06';
const source = buildSource({ weekendValueCents: 160000, defaultMethod: 'transfer' });
const ledger = createLedger([source], []);

test('a new entry follows its source', () => {
  expect(toEntryDraft(getNewValues(ledger, SATURDAY), source)).toMatchObject({
    grossCents: 160000,
    firstDueDate: '2027-03-10',
    method: 'transfer',
  });
});

test.each([
  ['follows its source', buildEntry({ method: 'transfer' })],
  ['overrides its source', buildEntry({ grossCents: 124487, dueDate: '2027-01-31', note: 'UTI' })],
  ['has no times', buildEntry({ startTime: null, endTime: null, origin: 'import' })],
])('opening and saving an entry that %s changes nothing', (_name, entry) => {
  const values = getEditValues(ledger, entry, 'pt-BR');
  expect(editEntry(entry, toEntryDraft(values, source))).toEqual(entry);
});

test.each([
  ['an open entry', [], { grossCents: 160000, firstDueDate: '2027-03-10' }],
  ['an entry with a receipt', [buildReceipt()], { grossCents: 120000, firstDueDate: '2027-02-10' }],
])('a new date on %s', (_name, receipts, expected) => {
  const values = getEditValues(ledger, buildEntry({ receipts }), 'en');
  expect(toEntryDraft({ ...values, serviceDate: SATURDAY }, source)).toMatchObject(expected);
});

test('a duplicate takes the value and due date of its own date', () => {
  const values = getDuplicateValues(ledger, buildEntry(), SATURDAY, 'en');
  expect(toEntryDraft(values, source)).toMatchObject({
    grossCents: 160000,
    firstDueDate: '2027-03-10',
  });
});
