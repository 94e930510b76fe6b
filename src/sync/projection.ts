/** The ledger that the user sees is the server's records with the queued operations replayed. */
import { createLedger, updateLedger, type Ledger } from '../domain/ledger';
import type { Entry, Source } from '../domain/types';
import { findReceiptConflicts, mergeEntry, mergeSource } from './merge';
import type { Operation } from './operations';
import type { Outbox } from './storage/Outbox';
import type { ServerCache } from './storage/ServerCache';

export function replayOnEntry(
  cached: Entry | undefined,
  operations: Operation[],
): Entry | undefined {
  return operations.reduce((entry, operation) => {
    const merged = mergeEntry(entry, operation);
    // The server refuses such an operation, and showing it would give impossible totals.
    return merged && findReceiptConflicts(entry, merged).length > 0 ? entry : merged;
  }, cached);
}

export function replayOnSource(
  cached: Source | undefined,
  operations: Operation[],
  entries: readonly Entry[],
): Source | undefined {
  const isInUse = (sourceId: string) => entries.some(entry => entry.sourceId === sourceId);
  return operations.reduce((source, operation) => mergeSource(source, operation, isInUse), cached);
}

function replayAll<Item>(
  cached: ReadonlyMap<string, Item>,
  outbox: Outbox,
  replay: (item: Item | undefined, operations: Operation[]) => Item | undefined,
): Item[] {
  const items = new Map<string, Item | undefined>(cached);
  for (const id of outbox.getRecordIds()) {
    items.set(id, replay(cached.get(id), outbox.getOperations(id)));
  }
  return [...items.values()].filter(item => item !== undefined);
}

/** An entry is left out while its source is missing, as after the source's creation is discarded. */
export function projectLedger(cache: ServerCache, outbox: Outbox): Ledger {
  const entries = replayAll(cache.entries, outbox, replayOnEntry);
  const sources = replayAll(cache.sources, outbox, (source, operations) =>
    replayOnSource(source, operations, entries),
  );
  const sourceIds = new Set(sources.map(source => source.id));
  return createLedger(
    sources,
    entries.filter(entry => sourceIds.has(entry.sourceId)),
  );
}

/**
 * Recomputes the records `changedIds` of `ledger`. A change that involves a source is rare and can
 * show or hide any entry, so it recomputes everything.
 */
export function updateProjection(
  ledger: Ledger,
  cache: ServerCache,
  outbox: Outbox,
  changedIds: readonly string[],
): Ledger {
  const entries: Entry[] = [];
  const deletedEntryIds: string[] = [];
  for (const id of changedIds) {
    const operations = outbox.getOperations(id);
    const entry = replayOnEntry(cache.entries.get(id), operations);
    const involvesSource = entry
      ? !ledger.sources.has(entry.sourceId)
      : ledger.sources.has(id) || replayOnSource(cache.sources.get(id), operations, []);
    if (involvesSource) {
      return projectLedger(cache, outbox);
    }
    if (entry) {
      entries.push(entry);
    } else {
      deletedEntryIds.push(id);
    }
  }
  return changedIds.length > 0 ? updateLedger(ledger, { entries, deletedEntryIds }) : ledger;
}
