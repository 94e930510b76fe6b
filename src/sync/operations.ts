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

/** Returns the ids of the last-write-wins units that `change` writes. */
export function getUnitIds(change: LedgerChange): string[] {
  switch (change.type) {
    case 'setReceipts':
      return change.updates.map(update => update.installmentId);
    case 'setPayoutStatuses':
      return change.updates.map(update => update.payoutId);
    default:
      return getRecordIds(change);
  }
}
