import { useMemo, useState } from 'react';
import type { ScanJob } from '../../../api/endpoints/scans';
import { createEntry } from '../../../domain/entryDraft';
import {
  findUnscheduledShifts,
  getMainMonth,
  moveSchedule,
  reviewProposals,
  type Proposal,
  type ReviewedProposal,
  type Schedule,
} from '../../../domain/scanReview';
import { createShiftTimes } from '../../../domain/shifts';
import { compareStrings } from '../../../domain/text';
import type { Entry, LedgerChange, Month, Source } from '../../../domain/types';
import { useLedger } from '../../../store/ledgerStore';
import { useSourceLinking, type SourceLinking } from '../../sourceLinking/hooks/useSourceLinking';

export interface ScanReview {
  linking: SourceLinking;
  month: Month;
  /** Every proposal, by date. */
  shifts: ReviewedProposal[];
  /** Those of `shifts` that are neither removed nor in the ledger yet. */
  newShifts: ReviewedProposal[];
  /** Sources of new shifts that have no value. */
  unpricedSources: Source[];
  unscheduledEntries: Entry[];
  /** The `unscheduledEntries` that the user chose to delete. */
  deletedEntryIds: ReadonlySet<string>;
  updateProposal(proposal: Proposal): void;
  toggleEntryDeletion(entryId: string): void;
  /** Gives a source its usual shift value, which is saved with the shifts. */
  setSourceValue(sourceId: string, valueCents: number): void;
  /** Returns false if `month` lacks one of the days. */
  changeMonth(month: Month): boolean;
  /** Every new shift must have a valid draft. */
  createChanges(): LedgerChange[];
}

function toSchedule(job: ScanJob): Schedule {
  const proposals = job.proposals.map(({ date, start, end, sourceText, valueCents }, index) => ({
    id: String(index),
    serviceDate: date,
    times: start && end ? createShiftTimes(start, end) : null,
    sourceText,
    valueCents,
    isRemoved: false,
  }));
  const { date } = job.proposals[0];
  return { proposals, dateRange: job.dateRange ?? { first: date, last: date } };
}

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}

/** The user's corrections to `job`, which must have proposals. It saves nothing. */
export function useScanReview(job: ScanJob): ScanReview {
  const ledger = useLedger();
  const [schedule, setSchedule] = useState(() => toSchedule(job));
  const [selectedEntryIds, setSelectedEntryIds] = useState<string[]>([]);
  const [sourceValues, setSourceValues] = useState<Record<string, number>>({});

  const { proposals, dateRange } = schedule;
  const sourceNames = useMemo(
    () => proposals.filter(({ isRemoved }) => !isRemoved).map(({ sourceText }) => sourceText),
    [proposals],
  );
  const linking = useSourceLinking(sourceNames);

  function findSource({ sourceText }: Proposal): Source | undefined {
    const source = linking.getSource(sourceText);
    return (
      source && {
        ...source,
        defaultValueCents: sourceValues[source.id] ?? source.defaultValueCents,
      }
    );
  }

  // Removed proposals are still on the schedule, so their saved shifts are not offered for deletion.
  const shifts = reviewProposals(ledger, proposals, findSource).sort((first, second) =>
    compareStrings(first.proposal.serviceDate, second.proposal.serviceDate),
  );
  const newShifts = shifts.filter(shift => !shift.existingEntry && !shift.proposal.isRemoved);
  const unscheduledEntries = findUnscheduledShifts(ledger, shifts, dateRange);
  const deletedEntryIds = unscheduledEntries
    .map(({ id }) => id)
    .filter(id => selectedEntryIds.includes(id));

  return {
    linking,
    month: getMainMonth(proposals),
    shifts,
    newShifts,
    unpricedSources: listSources(newShifts.filter(shift => shift.draft?.grossCents === 0)),
    unscheduledEntries,
    deletedEntryIds: new Set(deletedEntryIds),
    updateProposal: updated =>
      setSchedule(current => ({
        ...current,
        proposals: current.proposals.map(proposal =>
          proposal.id === updated.id ? updated : proposal,
        ),
      })),
    toggleEntryDeletion: entryId => setSelectedEntryIds(ids => toggleId(ids, entryId)),
    setSourceValue: (sourceId, valueCents) =>
      setSourceValues(values => ({ ...values, [sourceId]: valueCents })),
    changeMonth(newMonth) {
      const moved = moveSchedule(schedule, newMonth);
      if (moved) {
        setSchedule(moved);
      }
      return moved !== null;
    },
    createChanges: () => [
      ...listSources(newShifts)
        .filter(({ id }) => !ledger.sources.has(id) || id in sourceValues)
        .map((source): LedgerChange => ({ type: 'upsertSource', source })),
      ...newShifts.flatMap(({ draft }): LedgerChange[] =>
        draft ? [{ type: 'upsertEntry', entry: createEntry(draft, 'scan') }] : [],
      ),
      ...deletedEntryIds.map((entryId): LedgerChange => ({ type: 'deleteEntry', entryId })),
    ],
  };
}

function listSources(shifts: ReviewedProposal[]): Source[] {
  const sources = shifts.flatMap(({ source }) => source ?? []);
  return [...new Map(sources.map(source => [source.id, source])).values()];
}
