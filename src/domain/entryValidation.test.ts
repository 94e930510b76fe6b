import { buildEntry, buildInstallment, buildPayout, buildReceipt } from '../../test/builders';
import { toDraft } from './entryDraft';
import { validateDraft } from './entryValidation';
import { createShiftTimesFromDuration } from './shifts';

const draft = toDraft(buildEntry());

test.each([
  ['a 36-hour shift', { times: createShiftTimesFromDuration('07:00', 2160) }],
  ['the largest gross', { grossCents: 1_000_000_000 }],
  ['one centavo per installment', { grossCents: 24, installmentCount: 24 }],
  ['a payout equal to the gross', { payouts: [buildPayout({ amountCents: 120000 })] }],
  ['the longest note', { note: 'a'.repeat(2000) }],
])('accepts %s', (_name, values) => {
  expect(validateDraft({ ...draft, ...values })).toEqual([]);
});

test.each([
  ['serviceDateOutOfRange', { serviceDate: '1999-12-31' }],
  ['shiftTooLong', { times: createShiftTimesFromDuration('07:00', 2161) }],
  ['shiftNotPositive', { times: createShiftTimesFromDuration('07:00', 0) }],
  ['grossRequired', { grossCents: 0 }],
  ['grossTooLarge', { grossCents: 1_000_000_001 }],
  ['grossBelowInstallments', { grossCents: 2, installmentCount: 3 }],
  ['installmentCountOutOfRange', { installmentCount: 25 }],
  ['dueDateOutOfRange', { firstDueDate: '2099-12-01', installmentCount: 2 }],
  ['payoutsExceedGross', { payouts: [buildPayout({ amountCents: 120001 })] }],
  ['payoutNotPositive', { payouts: [buildPayout({ amountCents: 0 })] }],
  ['payoutNameInvalid', { payouts: [buildPayout({ colleagueName: 'a'.repeat(81) })] }],
  ['tooManyPayouts', { payouts: Array(21).fill(buildPayout({ amountCents: 1 })) }],
  ['noteTooLong', { note: 'a'.repeat(2001) }],
])('reports %s', (expected, values) => {
  expect(validateDraft({ ...draft, ...values })).toEqual([expected]);
});

test('refuses to remove an installment that has receipts', () => {
  const installments = [
    buildInstallment(),
    buildInstallment({ number: 2, receipts: [buildReceipt()] }),
  ];
  const entry = buildEntry({ grossCents: 240000, installments });
  expect(validateDraft({ ...toDraft(entry), installmentCount: 1 }, entry)).toEqual([
    'installmentHasReceipts',
  ]);
});

test.each([120000, 70000])('refuses a gross below a receipt of %d', settledCents => {
  const entry = buildEntry({ receipts: [buildReceipt({ settledCents })] });
  expect(validateDraft({ ...toDraft(entry), grossCents: settledCents - 1 }, entry)).toEqual([
    'grossBelowReceipts',
  ]);
});
