import { groupBy } from './collections';
import { addMonths, getDayOfMonth, getMonth, getMonthsBetween } from './dates';
import { createDraft, type EntryDraft } from './entryDraft';
import { collectIndexedEntries, getIndexedEntries, getSource, type Ledger } from './ledger';
import { areShiftsOverlapping, findOverlappingShifts, type ScheduledShift } from './overlaps';
import { hasReceipts } from './status';
import { compareStrings } from './text';
import type { CalendarDate, Entry, Month, Source } from './types';

/** The dates that a schedule covers, both included. */
export interface DateRange {
  first: CalendarDate;
  last: CalendarDate;
}

/** A shift read from a schedule, with the user's corrections. */
export interface Proposal extends ScheduledShift {
  id: string;
  /** The source's name as the schedule spells it. It can be empty. */
  sourceText: string;
  /** Null follows the source's rates. */
  valueCents: number | null;
  /** A removed proposal is not saved, and stays listed so that it can be restored. */
  isRemoved: boolean;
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

/** Returns the scanned sources' unsettled shifts, from `first` to `last`, that the schedule lacks. */
export function findUnscheduledShifts(
  ledger: Ledger,
  shifts: readonly ReviewedProposal[],
  { first, last }: DateRange,
): Entry[] {
  const months = [...ledger.byServiceMonth.keys()].filter(
    month => month >= getMonth(first) && month <= getMonth(last),
  );
  const sourceIds = new Set(shifts.map(shift => shift.source?.id));
  const scheduledEntries = new Set(shifts.map(shift => shift.existingEntry));
  return collectIndexedEntries(ledger.byServiceMonth, months)
    .filter(entry => entry.type === 'shift' && sourceIds.has(entry.sourceId))
    .filter(entry => entry.serviceDate >= first && entry.serviceDate <= last)
    .filter(entry => !scheduledEntries.has(entry))
    .filter(entry => !hasReceipts(entry) && entry.payouts.every(payout => payout.paidAt === null))
    .sort((left, right) => compareStrings(left.serviceDate, right.serviceDate));
}

/** What was read from a schedule. */
export interface Schedule {
  proposals: readonly Proposal[];
  dateRange: DateRange;
}

/** Moves `schedule` to `month`, or returns null if it lacks the day of a proposal that is kept. */
export function moveSchedule({ proposals, dateRange }: Schedule, month: Month): Schedule | null {
  const monthCount = getMonthsBetween(getMainMonth(proposals), month);
  const hasDay = ({ serviceDate }: Proposal) =>
    getDayOfMonth(addMonths(serviceDate, monthCount)) === getDayOfMonth(serviceDate);
  const movable = proposals.filter(hasDay);
  if (
    movable.length === 0 ||
    proposals.some(proposal => !proposal.isRemoved && !hasDay(proposal))
  ) {
    return null;
  }
  return {
    proposals: movable.map(proposal => ({
      ...proposal,
      serviceDate: addMonths(proposal.serviceDate, monthCount),
    })),
    dateRange: {
      first: addMonths(dateRange.first, monthCount),
      last: addMonths(dateRange.last, monthCount),
    },
  };
}
