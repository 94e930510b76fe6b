import { buildEntry, buildReceipt, buildSource, createTestId } from '../../test/builders';
import { createLedger } from './ledger';
import {
  findOverlapName,
  findUnscheduledShifts,
  moveSchedule,
  reviewProposals,
} from './scanReview';
import { createShiftTimes } from './shifts';

const source = buildSource({ nightValueCents: 150000 });
const otherSource = buildSource({ id: createTestId(), name: 'UPA Vila Nova' });
const NIGHT = createShiftTimes('19:00', '07:00');

function buildProposal(serviceDate, overrides = {}) {
  const times = createShiftTimes('07:00', '19:00');
  return {
    id: createTestId(),
    serviceDate,
    times,
    sourceText: 'HSC',
    valueCents: null,
    isRemoved: false,
    ...overrides,
  };
}

function reviewSchedule(entries, proposals) {
  const ledger = createLedger([source, otherSource], entries);
  return { ledger, shifts: reviewProposals(ledger, proposals, () => source) };
}

describe('reviewProposals', () => {
  test("fills a missing value from the source's rates", () => {
    const { shifts } = reviewSchedule([], [buildProposal('2027-01-05', { times: NIGHT })]);
    expect(shifts[0].draft.grossCents).toBe(150000);
  });

  test("prefers the schedule's value", () => {
    const { shifts } = reviewSchedule([], [buildProposal('2027-01-05', { valueCents: 99000 })]);
    expect(shifts[0].draft.grossCents).toBe(99000);
  });

  test('matches a saved shift to one proposal only', () => {
    const entry = buildEntry();
    const proposals = [buildProposal('2027-01-05'), buildProposal('2027-01-05')];
    const { shifts } = reviewSchedule([entry], proposals);
    expect(shifts.map(shift => shift.existingEntry)).toEqual([entry, undefined]);
  });

  test('does not match a shift with other times', () => {
    const { shifts } = reviewSchedule(
      [buildEntry()],
      [buildProposal('2027-01-05', { times: NIGHT })],
    );
    expect(shifts[0].existingEntry).toBeUndefined();
  });
});

describe('findOverlapName', () => {
  const entry = buildEntry({ sourceId: otherSource.id });
  const { ledger, shifts } = reviewSchedule([entry], [buildProposal('2027-01-05')]);

  test("names the saved shift's source", () => {
    expect(findOverlapName(ledger, shifts[0].proposal, shifts, new Set())).toBe('UPA Vila Nova');
  });

  test('ignores a shift that is to be deleted', () => {
    expect(
      findOverlapName(ledger, shifts[0].proposal, shifts, new Set([entry.id])),
    ).toBeUndefined();
  });
});

describe('findUnscheduledShifts', () => {
  function findDates(entries) {
    const { ledger, shifts } = reviewSchedule(entries, [buildProposal('2027-01-05')]);
    const dateRange = { first: '2027-01-04', last: '2027-01-10' };
    return findUnscheduledShifts(ledger, shifts, dateRange).map(entry => entry.serviceDate);
  }

  test("covers the schedule's dates, beyond the user's last shift", () => {
    const dates = ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-10', '2027-01-11'];
    const entries = dates.map(serviceDate => buildEntry({ serviceDate }));
    expect(findDates(entries)).toEqual(['2027-01-04', '2027-01-10']);
  });

  test('leaves out a received shift', () => {
    const entries = [buildEntry({ serviceDate: '2027-01-06', receipts: [buildReceipt()] })];
    expect(findDates(entries)).toEqual([]);
  });

  test("leaves out another source's shift", () => {
    const entries = [buildEntry({ serviceDate: '2027-01-06', sourceId: otherSource.id })];
    expect(findDates(entries)).toEqual([]);
  });
});

describe('moveSchedule', () => {
  const dateRange = { first: '2027-01-01', last: '2027-01-31' };
  const moveTo = (month, proposals) => moveSchedule({ proposals, dateRange }, month);

  test('keeps the day of the month', () => {
    const { proposals } = moveTo('2026-12', [buildProposal('2027-01-31')]);
    expect(proposals[0].serviceDate).toBe('2026-12-31');
  });

  test('moves the date range', () => {
    expect(moveTo('2027-02', [buildProposal('2027-01-05')]).dateRange).toEqual({
      first: '2027-02-01',
      last: '2027-02-28',
    });
  });

  test('refuses a month that lacks one of the days', () => {
    expect(
      moveTo(
        '2027-02',
        ['2027-01-05', '2027-01-31'].map(date => buildProposal(date)),
      ),
    ).toBeNull();
  });

  test('drops a removed proposal whose day the month lacks', () => {
    const removed = buildProposal('2027-01-31', { isRemoved: true });
    expect(moveTo('2027-02', [buildProposal('2027-01-05'), removed]).proposals).toHaveLength(1);
  });
});
