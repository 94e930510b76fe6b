import { buildEntry, buildReceipt, buildSource, createTestId } from '../../test/builders';
import { createLedger } from './ledger';
import {
  findOverlapName,
  findUnscheduledShifts,
  moveProposals,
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
  function findDates(entries, scannedDates) {
    const { ledger, shifts } = reviewSchedule(
      entries,
      scannedDates.map(date => buildProposal(date)),
    );
    return findUnscheduledShifts(ledger, shifts).map(entry => entry.serviceDate);
  }
  const buildShifts = (...dates) => dates.map(serviceDate => buildEntry({ serviceDate }));

  test("covers the whole month of a month's schedule", () => {
    const entries = buildShifts('2027-01-05', '2027-01-30', '2027-02-01');
    expect(findDates(entries, ['2027-01-05', '2027-01-26'])).toEqual(['2027-01-30']);
  });

  test("covers only the days of a week's schedule", () => {
    const entries = buildShifts('2027-01-06', '2027-01-30');
    expect(findDates(entries, ['2027-01-05', '2027-01-08'])).toEqual(['2027-01-06']);
  });

  test('leaves out a received shift', () => {
    const entries = [buildEntry({ serviceDate: '2027-01-06', receipts: [buildReceipt()] })];
    expect(findDates(entries, ['2027-01-05', '2027-01-08'])).toEqual([]);
  });

  test("leaves out another source's shift", () => {
    const entries = [buildEntry({ serviceDate: '2027-01-06', sourceId: otherSource.id })];
    expect(findDates(entries, ['2027-01-05', '2027-01-08'])).toEqual([]);
  });
});

describe('moveProposals', () => {
  test('keeps the day of the month', () => {
    const moved = moveProposals([buildProposal('2026-12-31')], '2026-12', '2027-01');
    expect(moved[0].serviceDate).toBe('2027-01-31');
  });

  test('refuses a month that lacks one of the days', () => {
    expect(moveProposals([buildProposal('2027-01-31')], '2027-01', '2027-02')).toBeNull();
  });
});
