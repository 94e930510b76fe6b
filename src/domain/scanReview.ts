import { groupBy } from './collections';
import {
  getDateInMonth,
  getDayOfMonth,
  getDaysBetween,
  getDaysInMonth,
  getMonth,
  getMonthsBetween,
  addMonths,
} from './dates';
import { createDraft, type EntryDraft } from './entryDraft';
import { collectIndexedEntries, getIndexedEntries, getSource, type Ledger } from './ledger';
import { areShiftsOverlapping, findOverlappingShifts, type ScheduledShift } from './overlaps';
import { hasReceipts } from './status';
import { compareStrings } from './text';
import type { CalendarDate, Entry, Month, Source } from './types';

/** Shifts further apart than a fortnight come from a schedule of the whole month. */
const FORTNIGHT_DAYS = 15;

/** A shift read from a schedule, with the user's corrections. */
export interface Proposal extends ScheduledShift {
  id: string;
  /** The source's name as the schedule spells it. It can be empty. */
  sourceText: string;
  /** Null follows the source's rates. */
  valueCents: number | null;
}

export interface ReviewedProposal {
  proposal: Proposal;
  source: Source | undefined;
  /** Null without a source. Its `grossCents` is 0 while nothing gives a value. */
  draft: EntryDraft | null;
  /** The saved shift that this proposal repeats. Such a proposal is not saved again. */
  existingEntry: Entry | undefined;
}

function isSameShift(entry: Entry, { serviceDate, times }: Proposal, source: Source): boolean {
  const hasSameTimes =
    times === null ||
    entry.startTime === null ||
    (entry.startTime === times.startTime && entry.endTime === times.endTime);
  return (
    entry.type === 'shift' &&
    entry.sourceId === source.id &&
    entry.serviceDate === serviceDate &&
    hasSameTimes
  );
}

/** Prices each proposal and matches it to a saved shift. A saved shift matches at most one. */
export function reviewProposals(
  ledger: Ledger,
  proposals: readonly Proposal[],
  findSource: (proposal: Proposal) => Source | undefined,
): ReviewedProposal[] {
  const matchedEntries = new Set<Entry>();
  return proposals.map(proposal => {
    const source = findSource(proposal);
    if (!source) {
      return { proposal, source, draft: null, existingEntry: undefined };
    }
    const { serviceDate, times, valueCents } = proposal;
    const existingEntry = getIndexedEntries(ledger.byServiceMonth, getMonth(serviceDate)).find(
      entry => !matchedEntries.has(entry) && isSameShift(entry, proposal, source),
    );
    if (existingEntry) {
      matchedEntries.add(existingEntry);
    }
    const draft = createDraft(source, { serviceDate, times, grossCents: valueCents ?? undefined });
    return { proposal, source, draft, existingEntry };
  });
}

/** Returns the source name of a shift that overlaps `proposal`, among saved and proposed ones. */
export function findOverlapName(
  ledger: Ledger,
  proposal: Proposal,
  newShifts: readonly ReviewedProposal[],
  deletedEntryIds: ReadonlySet<string>,
): string | undefined {
  const entry = findOverlappingShifts(ledger, proposal).find(({ id }) => !deletedEntryIds.has(id));
  if (entry) {
    return getSource(ledger, entry.sourceId).name;
  }
  const other = newShifts.find(
    shift => shift.proposal !== proposal && areShiftsOverlapping(proposal, shift.proposal),
  );
  return other && (other.source?.name ?? other.proposal.sourceText);
}

/** Returns the month with the most `proposals`, which must not be empty. */
export function getMainMonth(proposals: readonly Proposal[]): Month {
  const groups = [...groupBy(proposals, proposal => getMonth(proposal.serviceDate))];
  return groups.reduce((best, group) => (group[1].length > best[1].length ? group : best))[0];
}

function getScannedDates(proposals: readonly Proposal[]): [CalendarDate, CalendarDate] {
  const dates = proposals.map(proposal => proposal.serviceDate).sort();
  if (getDaysBetween(dates[0], dates[dates.length - 1]) > FORTNIGHT_DAYS) {
    const month = getMainMonth(proposals);
    dates.push(getDateInMonth(month, 1), getDateInMonth(month, getDaysInMonth(month)));
    dates.sort();
  }
  return [dates[0], dates[dates.length - 1]];
}

/** Returns the scanned sources' unsettled shifts, in the scanned dates, that the schedule lacks. */
export function findUnscheduledShifts(
  ledger: Ledger,
  shifts: readonly ReviewedProposal[],
): Entry[] {
  if (shifts.length === 0) {
    return [];
  }
  const [firstDate, lastDate] = getScannedDates(shifts.map(shift => shift.proposal));
  const months = [...ledger.byServiceMonth.keys()].filter(
    month => month >= getMonth(firstDate) && month <= getMonth(lastDate),
  );
  const sourceIds = new Set(shifts.map(shift => shift.source?.id));
  const scheduledEntries = new Set(shifts.map(shift => shift.existingEntry));
  return collectIndexedEntries(ledger.byServiceMonth, months)
    .filter(entry => entry.type === 'shift' && sourceIds.has(entry.sourceId))
    .filter(entry => entry.serviceDate >= firstDate && entry.serviceDate <= lastDate)
    .filter(entry => !scheduledEntries.has(entry))
    .filter(entry => !hasReceipts(entry) && entry.payouts.every(payout => payout.paidAt === null))
    .sort((first, second) => compareStrings(first.serviceDate, second.serviceDate));
}

/** Moves every proposal by the months from `fromMonth` to `toMonth`, or returns null if a day would not exist. */
export function moveProposals(
  proposals: readonly Proposal[],
  fromMonth: Month,
  toMonth: Month,
): Proposal[] | null {
  const monthCount = getMonthsBetween(fromMonth, toMonth);
  const moved = proposals.map(proposal => ({
    ...proposal,
    serviceDate: addMonths(proposal.serviceDate, monthCount),
  }));
  const keepsEveryDay = moved.every(
    ({ serviceDate }, index) =>
      getDayOfMonth(serviceDate) === getDayOfMonth(proposals[index].serviceDate),
  );
  return keepsEveryDay ? moved : null;
}
