import { buildEntry, buildReceipt } from '../../test/builders';
import { filterEntries } from './entryFilters';
import { createLedger } from './ledger';
import { createShiftTimes } from './shifts';

const ledger = createLedger(
  [],
  [
    buildEntry({
      id: 'night',
      serviceDate: '2026-12-31',
      ...createShiftTimes('19:00', '07:00'),
      note: 'Emergência pediátrica',
    }),
    buildEntry({ id: 'day', serviceDate: '2026-12-31', sourceId: 'clinic', dueDate: '2027-01-10' }),
    buildEntry({
      id: 'procedure',
      type: 'procedure',
      note: 'EMERGENCIA (1º auxílio)',
      receipts: [buildReceipt()],
    }),
  ],
);

test.each([
  [{}, ['procedure', 'day', 'night']],
  [{ month: '2026-12' }, ['day', 'night']],
  [{ type: 'procedure' }, ['procedure']],
  [{ sourceId: 'clinic' }, ['day']],
  [{ status: 'overdue' }, ['day']],
  [{ query: 'emergência' }, ['procedure', 'night']],
  [{ query: ' pediatr  EMERG' }, ['night']],
  [{ query: '(1º' }, ['procedure']],
  [{ query: 'emergencia', month: '2027-01', status: 'received' }, ['procedure']],
])('%j matches %j', (filter, expected) => {
  expect(filterEntries(ledger, filter, '2027-01-11').map(entry => entry.id)).toEqual(expected);
});
