import type { PullPage } from '../../src/api/endpoints/sync';
import type { Entry, Source, Timestamp } from '../../src/domain/types';
import { getRecordIds, type Operation } from '../../src/sync/operations';
import { applyOperation, type Records } from './applyOperation';
import { HttpError } from './types';

/** One user's records on the in-memory API. */
export class ServerLedger {
  records: Records = {
    sources: new Map(),
    entries: new Map(),
    sourceTombstones: new Map(),
    entryTombstones: new Map(),
  };
  revision = 0;
  private readonly revisionsByRecordId = new Map<string, number>();
  private readonly appliedOperationIds = new Set<string>();

  /** Stores records as they are, as if another device had synced them. */
  seed({ sources = [], entries = [] }: { sources?: Source[]; entries?: Entry[] }): void {
    sources.forEach(source => this.records.sources.set(source.id, source));
    entries.forEach(entry => this.records.entries.set(entry.id, entry));
    this.assignRevisions([...sources, ...entries].map(record => record.id));
  }

  /** Applies all of `operations`, or throws a 422 that names each refused one. */
  push(operations: Operation[], serverTime: Timestamp): void {
    const draft: Records = {
      sources: new Map(this.records.sources),
      entries: new Map(this.records.entries),
      sourceTombstones: new Map(this.records.sourceTombstones),
      entryTombstones: new Map(this.records.entryTombstones),
    };
    const errors = operations.flatMap((operation, index) =>
      this.appliedOperationIds.has(operation.id)
        ? []
        : applyOperation(draft, operation, serverTime).map(({ path, code }) => ({
            path: ['operations', index, ...path],
            code,
          })),
    );
    if (errors.length > 0) {
      throw new HttpError(422, 'validation_failed', errors);
    }
    this.records = draft;
    operations.forEach(operation => this.appliedOperationIds.add(operation.id));
    this.assignRevisions(operations.flatMap(getRecordIds));
  }

  pull(cursor: number, limit: number): Omit<PullPage, 'serverTime'> {
    const changed = [...this.revisionsByRecordId]
      .filter(([, revision]) => revision > cursor)
      .sort(([, first], [, second]) => first - second);
    const page = changed.slice(0, limit);
    const ids = page.map(([id]) => id);
    return {
      sources: ids.flatMap(id => this.records.sources.get(id) ?? []),
      entries: ids.flatMap(id => this.records.entries.get(id) ?? []),
      deletedSourceIds: ids.filter(id => this.records.sourceTombstones.has(id)),
      deletedEntryIds: ids.filter(id => this.records.entryTombstones.has(id)),
      cursor: page.at(-1)?.[1] ?? cursor,
      hasMore: changed.length > limit,
    };
  }

  private assignRevisions(recordIds: string[]): void {
    for (const id of recordIds) {
      this.revision += 1;
      this.revisionsByRecordId.set(id, this.revision);
    }
  }
}
