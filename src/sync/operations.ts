import type { FieldError } from '../api/errors';
import type { LedgerChange, Timestamp } from '../domain/types';

/** A change as the server receives it. `id` makes a resend idempotent. */
export type Operation = LedgerChange & { id: string; timestamp: Timestamp };

export interface QueuedOperation {
  operation: Operation;
  /** The position in the outbox. */
  sequence: number;
  /** Shared by operations that the server must accept or refuse together. */
  groupId: string;
  /**
   * Null unless the server refused the operation. Paths start at the operation, as in
   * `['entry', 'grossCents']`. Empty when the error is in another operation of the group.
   */
  errors: FieldError[] | null;
}

export interface RefusedOperation extends QueuedOperation {
  errors: FieldError[];
}

export function isRefused(queued: QueuedOperation): queued is RefusedOperation {
  return queued.errors !== null;
}

/** Returns the id of each source or entry that `change` writes, once per update. */
export function getRecordIds(change: LedgerChange): string[] {
  switch (change.type) {
    case 'upsertSource':
      return [change.source.id];
    case 'deleteSource':
      return [change.sourceId];
    case 'upsertEntry':
      return [change.entry.id];
    case 'deleteEntry':
      return [change.entryId];
    case 'setReceipts':
    case 'setPayoutStatuses':
      return change.updates.map(update => update.entryId);
  }
}

/** Returns the last-write-wins units that `change` writes, each with the record that holds it. */
function getUnits(change: LedgerChange): { unitId: string; recordId: string }[] {
  switch (change.type) {
    case 'setReceipts':
      return change.updates.map(update => ({
        unitId: update.installmentId,
        recordId: update.entryId,
      }));
    case 'setPayoutStatuses':
      return change.updates.map(update => ({ unitId: update.payoutId, recordId: update.entryId }));
    default:
      return getRecordIds(change).map(id => ({ unitId: id, recordId: id }));
  }
}

/** Whether `laterChanges` replace or delete every unit that `change` writes. */
export function isOverwritten(change: LedgerChange, laterChanges: LedgerChange[]): boolean {
  const replacedIds = new Set(laterChanges.flatMap(getUnits).map(unit => unit.unitId));
  const deletedIds = new Set(
    laterChanges.filter(later => later.type === 'deleteEntry').map(later => later.entryId),
  );
  return getUnits(change).every(
    ({ unitId, recordId }) => replacedIds.has(unitId) || deletedIds.has(recordId),
  );
}
