import { buildEntry, buildInstallment, buildReceipt } from '../../test/builders';
import { getReceivedDate } from './receipts';
import { createMarkReceivedChange, findEarliestOpenInstallment, getEntryStatus } from './status';

test.each([
  ['2027-01-31', 'toReceive'],
  ['2027-02-01', 'overdue'],
])('on %s an entry due 2027-01-31 is %s', (today, expected) => {
  expect(getEntryStatus(buildEntry({ dueDate: '2027-01-31' }), today)).toBe(expected);
});

test('a partly settled entry stays open', () => {
  const entry = buildEntry({ receipts: [buildReceipt({ settledCents: 119999 })] });
  expect(getEntryStatus(entry, '2027-03-01')).toBe('overdue');
  expect(getReceivedDate(entry.installments[0])).toBeNull();
});

test('an entry is received on the date of the receipt that covers it', () => {
  const receipts = ['2027-02-10', '2027-02-20'].map(receivedAt =>
    buildReceipt({ receivedAt, settledCents: 60000 }),
  );
  const entry = buildEntry({ receipts });
  expect(getEntryStatus(entry, '2027-03-01')).toBe('received');
  expect(getReceivedDate(entry.installments[0])).toBe('2027-02-20');
});

test('the earliest open installment skips received ones', () => {
  const installments = [
    buildInstallment({ dueDate: '2027-01-10', receipts: [buildReceipt()] }),
    buildInstallment({ dueDate: '2027-02-10' }),
    buildInstallment({ dueDate: '2027-03-10' }),
  ];
  expect(findEarliestOpenInstallment(buildEntry({ installments }))).toBe(installments[1]);
});

test('marking received adds one receipt for the open amount', () => {
  const earlier = buildReceipt({ settledCents: 70000 });
  const entry = buildEntry({ receipts: [earlier] });
  const { updates } = createMarkReceivedChange(entry, entry.installments[0], '2027-02-28');
  expect(updates[0].receipts).toEqual([
    earlier,
    buildReceipt({ receivedAt: '2027-02-28', settledCents: 50000 }),
  ]);
});
