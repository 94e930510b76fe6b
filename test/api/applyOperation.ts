/** What the server adds to the app's merge rules: clamping, tombstones and refusals. */
import type { FieldError } from '../../src/api/errors';
import { sumBy } from '../../src/domain/collections';
import type { Entry, Installment, Payout, Source, Timestamp } from '../../src/domain/types';
import { findReceiptConflicts, mergeEntry, mergeSource } from '../../src/sync/merge';
import { getRecordIds, type Operation } from '../../src/sync/operations';

export interface Records {
  sources: Map<string, Source>;
  entries: Map<string, Entry>;
  sourceTombstones: Map<string, Timestamp>;
  entryTombstones: Map<string, Timestamp>;
}

type OperationOf<Type> = Extract<Operation, { type: Type }>;

function isBeforeTombstone(tombstones: Map<string, Timestamp>, id: string, timestamp: Timestamp) {
  return timestamp < (tombstones.get(id) ?? 0);
}

function writeRecord<Item>(
  items: Map<string, Item>,
  tombstones: Map<string, Timestamp>,
  { id, item, timestamp }: { id: string; item: Item | undefined; timestamp: Timestamp },
): void {
  if (isBeforeTombstone(tombstones, id, timestamp)) {
    return;
  }
  if (item) {
    items.set(id, item);
    tombstones.delete(id);
  } else {
    items.delete(id);
    tombstones.set(id, timestamp);
  }
}

function writeSource(records: Records, operation: Operation): void {
  const [id] = getRecordIds(operation);
  const isInUse = () => [...records.entries.values()].some(entry => entry.sourceId === id);
  const item = mergeSource(records.sources.get(id), operation, isInUse);
  writeRecord(records.sources, records.sourceTombstones, { ...operation, id, item });
}

function writeEntries(records: Records, operation: Operation): void {
  for (const id of getRecordIds(operation)) {
    const item = mergeEntry(records.entries.get(id), operation);
    writeRecord(records.entries, records.entryTombstones, { ...operation, id, item });
  }
}

/** A future status that an upsert carries is clamped on a new row, and loses on a stored one. */
function clampStatuses(entry: Entry, stored: Entry | undefined, serverTime: Timestamp): Entry {
  const storedIds = [...(stored?.installments ?? []), ...(stored?.payouts ?? [])].map(
    child => child.id,
  );
  const clamp = <Child extends Installment | Payout>(child: Child): Child =>
    child.statusUpdatedAt > serverTime
      ? { ...child, statusUpdatedAt: storedIds.includes(child.id) ? 0 : serverTime }
      : child;
  return {
    ...entry,
    installments: entry.installments.map(clamp),
    payouts: entry.payouts.map(clamp),
  };
}

function findEntryErrors(records: Records, operation: OperationOf<'upsertEntry'>): FieldError[] {
  const { entry, timestamp } = operation;
  if (sumBy(entry.payouts, payout => payout.amountCents) > entry.grossCents) {
    return [{ path: ['payouts'], code: 'payouts_exceed_gross' }];
  }
  if (isBeforeTombstone(records.entryTombstones, entry.id, timestamp)) {
    return [];
  }
  const stored = records.entries.get(entry.id);
  const merged = mergeEntry(stored, operation) ?? entry;
  if (!records.sources.has(merged.sourceId)) {
    const isDeleted = records.sourceTombstones.has(merged.sourceId);
    return [{ path: ['sourceId'], code: isDeleted ? 'source_deleted' : 'source_not_found' }];
  }
  return findReceiptConflicts(stored, merged);
}

function findUpdateError(
  records: Records,
  operation: OperationOf<'setReceipts' | 'setPayoutStatuses'>,
  index: number,
): [field: string, code: string] | null {
  const update = operation.updates[index];
  const entry = mergeEntry(records.entries.get(update.entryId), operation);
  if (!entry) {
    if (isBeforeTombstone(records.entryTombstones, update.entryId, operation.timestamp)) {
      return null;
    }
    const isDeleted = records.entryTombstones.has(update.entryId);
    return ['entryId', isDeleted ? 'entry_deleted' : 'entry_not_found'];
  }
  if ('payoutId' in update) {
    const isMissing = !entry.payouts.some(({ id }) => id === update.payoutId);
    return isMissing && update.paidAt ? ['payoutId', 'payout_not_found'] : null;
  }
  const installments = entry.installments.filter(({ id }) => id === update.installmentId);
  if (installments.length === 0 && update.receipts.length > 0) {
    return ['installmentId', 'installment_not_found'];
  }
  const [conflict] = findReceiptConflicts(undefined, { ...entry, installments });
  return conflict ? ['receipts', conflict.code] : null;
}

/** Applies `sent` to `records`, or returns why it is refused and changes nothing. */
export function applyOperation(
  records: Records,
  sent: Operation,
  serverTime: Timestamp,
): FieldError[] {
  const operation = { ...sent, timestamp: Math.min(sent.timestamp, serverTime) };
  let errors: FieldError[] = [];
  switch (operation.type) {
    case 'upsertSource':
    case 'deleteSource':
      writeSource(records, operation);
      return [];
    case 'upsertEntry': {
      const stored = records.entries.get(operation.entry.id);
      operation.entry = clampStatuses(operation.entry, stored, serverTime);
      errors = findEntryErrors(records, operation).map(({ path, code }) => ({
        path: ['entry', ...path],
        code,
      }));
      break;
    }
    case 'setReceipts':
    case 'setPayoutStatuses':
      errors = operation.updates.flatMap((_, index) => {
        const error = findUpdateError(records, operation, index);
        return error ? { path: ['updates', index, error[0]], code: error[1] } : [];
      });
  }
  if (errors.length === 0) {
    writeEntries(records, operation);
  }
  return errors;
}
