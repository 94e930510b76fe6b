/**
 * A tombstone has no content. When a local edit needs a record that was deleted elsewhere, only
 * this device's copy can bring the record back.
 */
import { v4 as createUuid } from 'uuid';
import type { PullPage } from '../api/endpoints/sync';
import type { Ledger } from '../domain/ledger';
import type { LedgerChange, Source } from '../domain/types';
import { getRecordIds, type Operation } from './operations';
import { replayOnEntry, replayOnSource } from './projection';
import type { Outbox } from './storage/Outbox';
import type { ServerCache } from './storage/ServerCache';

function archiveSource(source: Source): LedgerChange {
  return { type: 'upsertSource', source: { ...source, archived: true } };
}

/**
 * Returns the operations that must precede the queue because `page` deletes records that it needs.
 * Call it before storing `page`. `acceptedIds` are queued operations that the server already has.
 */
export function createRestorations(
  page: PullPage,
  cache: ServerCache,
  outbox: Outbox,
  acceptedIds: ReadonlySet<string>,
): Operation[] {
  const getUnsent = (recordId: string) =>
    outbox.getOperations(recordId).filter(({ id }) => !acceptedIds.has(id));
  const getEditedEntry = (entryId: string) =>
    getUnsent(entryId).length > 0
      ? replayOnEntry(cache.entries.get(entryId), outbox.getOperations(entryId))
      : undefined;

  function restoreSource(sourceId: string): Operation[] {
    const entries = outbox.getRecordIds().flatMap(id => getEditedEntry(id) ?? []);
    const operations = outbox.getOperations(sourceId);
    const source = replayOnSource(cache.sources.get(sourceId), operations, entries);
    if (!source || !entries.some(entry => entry.sourceId === sourceId)) {
      return [];
    }
    return [{ ...archiveSource(source), id: createUuid(), timestamp: page.serverTime }];
  }

  // With the edit's own timestamp, the copy beats the tombstone only if the edit does.
  function restoreEntry(entryId: string): Operation[] {
    const entry = getEditedEntry(entryId);
    const operations = getUnsent(entryId);
    if (!entry || !operations.some(operation => 'updates' in operation)) {
      return [];
    }
    const timestamp = Math.max(...operations.map(operation => operation.timestamp));
    const hasAlreadyLost = outbox
      .getOperations(entryId)
      .some(
        sent =>
          acceptedIds.has(sent.id) && sent.type === 'upsertEntry' && sent.timestamp >= timestamp,
      );
    return hasAlreadyLost ? [] : [{ type: 'upsertEntry', entry, id: createUuid(), timestamp }];
  }

  return [
    ...page.deletedSourceIds.flatMap(restoreSource),
    ...page.deletedEntryIds.flatMap(restoreEntry),
  ];
}

/**
 * Returns the changes that must precede `changes` because an open form or an Undo refers to a
 * source that has since been deleted. `knownSources` holds the last copy of such sources.
 */
export function restoreMissingSources(
  changes: readonly LedgerChange[],
  ledger: Ledger,
  knownSources: ReadonlyMap<string, Source>,
): LedgerChange[] {
  const writtenIds = new Set(changes.flatMap(getRecordIds));
  const referencedIds = new Set(
    changes.flatMap(change => (change.type === 'upsertEntry' ? change.entry.sourceId : [])),
  );
  return [...referencedIds]
    .filter(id => !ledger.sources.has(id) && !writtenIds.has(id))
    .flatMap(id => knownSources.get(id) ?? [])
    .map(archiveSource);
}
