import { v4 as createUuid } from 'uuid';
import type { Ledger } from '../domain/ledger';
import type { LedgerChange, Timestamp } from '../domain/types';
import { getLatestTimestamp } from './merge';
import { getRecordIds, type Operation } from './operations';
import type { Outbox } from './storage/Outbox';

function getPreviousTimestamp(recordId: string, ledger: Ledger, outbox: Outbox): Timestamp {
  const entry = ledger.entries.get(recordId);
  return Math.max(
    entry ? getLatestTimestamp(entry) : (ledger.sources.get(recordId)?.updatedAt ?? 0),
    // A record with a queued deletion is not in the ledger.
    ...outbox.getOperations(recordId).map(operation => operation.timestamp),
  );
}

/**
 * Gives each change an id and a timestamp: `now`, or 1 ms after the previous write to its records
 * if that is later. An edit therefore beats the version that it edits, whatever the clock says.
 */
export function createOperations(
  changes: readonly LedgerChange[],
  now: Timestamp,
  ledger: Ledger,
  outbox: Outbox,
): Operation[] {
  const assignedTimestamps = new Map<string, Timestamp>();
  return changes.map(change => {
    const recordIds = getRecordIds(change);
    const previousTimestamps = recordIds.map(
      id => assignedTimestamps.get(id) ?? getPreviousTimestamp(id, ledger, outbox),
    );
    const timestamp = Math.max(now, Math.max(...previousTimestamps) + 1);
    recordIds.forEach(id => assignedTimestamps.set(id, timestamp));
    return { ...change, id: createUuid(), timestamp };
  });
}
