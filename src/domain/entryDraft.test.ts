import fc from 'fast-check';

import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { sumBy } from './collections';
import { createDraft, createEntry, editEntry, toDraft } from './entryDraft';
import { validateDraft } from './entryValidation';
import { getOpenCents } from './receipts';
import { createShiftTimes } from './shifts';

function createFromValues(values) {
  return createEntry(createDraft(buildSource(), { serviceDate: '2027-01-05', ...values }));
}

function applyEdit(entry, values) {
  return editEntry(entry, { ...toDraft(entry), ...values });
}

function receiveInstallments(entry, numbers) {
  const installments = entry.installments.map(item =>
    numbers.includes(item.number)
      ? { ...item, receipts: [buildReceipt({ settledCents: item.amountCents })] }
      : item,
  );
  return { ...entry, installments };
}

const getAmounts = entry => entry.installments.map(item => item.amountCents);
const getDueDates = entry => entry.installments.map(item => item.dueDate);

describe('a new entry', () => {
  test("takes the source's value, deadline and method", () => {
    expect(createFromValues({})).toMatchObject({
      grossCents: 120000,
      method: 'pix',
      installments: [{ number: 1, dueDate: '2027-02-10' }],
    });
  });

  test('splits the gross with the remainder on the last installment', () => {
    expect(getAmounts(createFromValues({ grossCents: 100000, installmentCount: 3 }))).toEqual([
      33333, 33333, 33334,
    ]);
  });

  test.each([
    ['2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
    ['2028-01-31', ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']],
  ])('computes each due date from the first, %s', (firstDueDate, expected) => {
    expect(getDueDates(createFromValues({ firstDueDate, installmentCount: 4 }))).toEqual(expected);
  });

  test('has no times unless it is a shift', () => {
    const entry = createFromValues({
      type: 'procedure',
      grossCents: 1,
      times: createShiftTimes('19:00', '07:00'),
    });
    expect(entry).toMatchObject({ startTime: null, endTime: null, endDayOffset: 0 });
  });

  test('stores a blank note as null', () => {
    expect(createFromValues({ note: ' \n' }).note).toBeNull();
  });
});

describe('an edit', () => {
  const entry = receiveInstallments(
    createFromValues({ grossCents: 90000, installmentCount: 3, firstDueDate: '2027-01-31' }),
    [1],
  );

  test('splits the rest of the gross over the open installments', () => {
    expect(getAmounts(applyEdit(entry, { grossCents: 100001 }))).toEqual([30000, 35000, 35001]);
  });

  test('moves only open installments to a new first due date', () => {
    expect(getDueDates(applyEdit(entry, { firstDueDate: '2027-02-15' }))).toEqual([
      '2027-01-31',
      '2027-03-15',
      '2027-04-15',
    ]);
  });

  test('changes nothing when saved three more times', () => {
    const moved = applyEdit(entry, { firstDueDate: '2027-02-15' });
    expect(applyEdit(applyEdit(applyEdit(moved, {}), {}), {})).toEqual(moved);
  });

  test('adds an installment after the moved ones', () => {
    const moved = applyEdit(entry, { firstDueDate: '2027-02-15' });
    expect(getDueDates(applyEdit(moved, { installmentCount: 4 }))[3]).toBe('2027-05-15');
  });

  test('computes an added installment from the first due date', () => {
    const two = createFromValues({ installmentCount: 2, firstDueDate: '2027-01-31' });
    expect(getDueDates(applyEdit(two, { installmentCount: 3 }))[2]).toBe('2027-03-31');
  });

  test('reopens the last installment for an increase when none is open', () => {
    const edited = applyEdit(receiveInstallments(entry, [2, 3]), { grossCents: 100000 });
    expect(edited.installments.map(getOpenCents)).toEqual([0, 0, 10000]);
  });

  test('keeps a payout paid on another device since the form opened', () => {
    const unpaid = buildEntry({ payouts: [buildPayout({ percentBasisPoints: 2500 })] });
    const paid = { ...unpaid, payouts: [{ ...unpaid.payouts[0], paidAt: '2027-01-06' }] };
    expect(editEntry(paid, { ...toDraft(unpaid), grossCents: 200000 }).payouts).toEqual(
      paid.payouts,
    );
  });

  test('keeps ids and receipts and sums to the gross whenever it is valid', () => {
    const edits = fc.record({
      grossCents: fc.integer({ min: 1, max: 200000 }),
      installmentCount: fc.integer({ min: 1, max: 6 }),
      firstDueDate: fc.constantFrom('2027-01-31', '2027-06-05'),
    });
    const property = fc.property(fc.subarray([2, 3]), edits, (numbers, values) => {
      const before = receiveInstallments(entry, numbers);
      fc.pre(validateDraft({ ...toDraft(before), ...values }, before).length === 0);
      const { installments } = applyEdit(before, values);
      expect(sumBy(installments, item => item.amountCents)).toBe(values.grossCents);
      expect(installments.every(item => item.amountCents > 0 && getOpenCents(item) >= 0)).toBe(
        true,
      );
      for (const { id, number, receipts } of before.installments.filter(
        item => item.receipts.length,
      )) {
        expect(installments[number - 1]).toMatchObject({ id, receipts });
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
