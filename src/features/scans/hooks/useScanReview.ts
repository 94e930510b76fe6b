import { useMemo, useState } from 'react';
import type { ScanJob } from '../../../api/endpoints/scans';
import { createEntry } from '../../../domain/entryDraft';
import {
  findUnscheduledShifts,
  getMainMonth,
  moveProposals,
  reviewProposals,
  type Proposal,
  type ReviewedProposal,
} from '../../../domain/scanReview';
import { createShiftTimes } from '../../../domain/shifts';
import { compareStrings } from '../../../domain/text';
import type { Entry, LedgerChange, Month, Source } from '../../../domain/types';
import { useLedger } from '../../../store/ledgerStore';
import { useSourceLinking, type SourceLinking } from '../../sourceLinking/hooks/useSourceLinking';

export interface ScanReview {
  linking: SourceLinking;
  month: Month;
  /** The proposals that the user has not removed, by date. */
  shifts: ReviewedProposal[];
  /** Those of `shifts` that are not in the ledger yet. */
  newShifts: ReviewedProposal[];
  /** Sources of new shifts that have no value. */
  unpricedSources: Source[];
  unscheduledEntries: Entry[];
  /** The `unscheduledEntries` that the user chose to delete. */
  deletedEntryIds: ReadonlySet<string>;
  updateProposal(proposal: Proposal): void;
  /** Removes a proposal, or restores a removed one. */
  toggleProposal(proposalId: string): void;
  toggleEntryDeletion(entryId: string): void;
  /** Gives a source its usual shift value, which is saved with the shifts. */
  setSourceValue(sourceId: string, valueCents: number): void;
  /** Returns false if `month` lacks one of the days. */
  changeMonth(month: Month): boolean;
  /** Every new shift must have a valid draft. */
  createChanges(): LedgerChange[];
}

function toProposals(job: ScanJob): Proposal[] {
  return job.proposals.map(({ date, start, end, sourceText, valueCents }, index) => ({
    id: String(index),
    serviceDate: date,
    times: start && end ? createShiftTimes(start, end) : null,
    sourceText,
    valueCents,
  }));
}

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}

/** The user's corrections to `job`, which must have proposals. It saves nothing. */
export function useScanReview(job: ScanJob): ScanReview {
  const ledger = useLedger();
  const [proposals, setProposals] = useState(() => toProposals(job));
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [selectedEntryIds, setSelectedEntryIds] = useState<string[]>([]);
  const [sourceValues, setSourceValues] = useState<Record<string, number>>({});

  const keptProposals = useMemo(
    () => proposals.filter(({ id }) => !removedIds.includes(id)),
    [proposals, removedIds],
  );
  const sourceNames = useMemo(
    () => keptProposals.map(({ sourceText }) => sourceText),
    [keptProposals],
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
  const scheduledShifts = reviewProposals(ledger, proposals, findSource);
  const shifts = scheduledShifts
    .filter(({ proposal }) => keptProposals.includes(proposal))
    .sort((first, second) =>
      compareStrings(first.proposal.serviceDate, second.proposal.serviceDate),
    );
  const newShifts = shifts.filter(shift => !shift.existingEntry);
  const unscheduledEntries = findUnscheduledShifts(ledger, scheduledShifts);
  const deletedEntryIds = unscheduledEntries
    .map(({ id }) => id)
    .filter(id => selectedEntryIds.includes(id));
  const month = getMainMonth(proposals);

  return {
    linking,
    month,
    shifts,
    newShifts,
    unpricedSources: listSources(newShifts.filter(shift => shift.draft?.grossCents === 0)),
    unscheduledEntries,
    deletedEntryIds: new Set(deletedEntryIds),
    updateProposal: updated =>
      setProposals(current =>
        current.map(proposal => (proposal.id === updated.id ? updated : proposal)),
      ),
    toggleProposal: proposalId => setRemovedIds(ids => toggleId(ids, proposalId)),
    toggleEntryDeletion: entryId => setSelectedEntryIds(ids => toggleId(ids, entryId)),
    setSourceValue: (sourceId, valueCents) =>
      setSourceValues(values => ({ ...values, [sourceId]: valueCents })),
    changeMonth(newMonth) {
      const moved = moveProposals(keptProposals, month, newMonth);
      if (moved?.length) {
        setProposals(moved);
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
