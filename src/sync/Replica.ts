import type { PullPage } from '../api/endpoints/sync';
import { ApiError, type FieldError } from '../api/errors';
import { EMPTY_LEDGER, type Ledger } from '../domain/ledger';
import { MAX_RECORDS_PER_REQUEST } from '../domain/limits';
import type { LedgerChange, Source, Timestamp } from '../domain/types';
import type { Clock, KeyValueStorage } from '../services/types';
import type { Mutex } from './Mutex';
import { getRecordIds, type Operation } from './operations';
import { projectLedger, updateProjection } from './projection';
import { createRestorations, restoreMissingSources } from './restoration';
import type { UserKeys } from './storage/keys';
import { Outbox } from './storage/Outbox';
import { ServerCache } from './storage/ServerCache';
import { createOperations } from './timestamps';
import { invertChanges } from './undo';

export interface SaveOptions {
  /** The server accepts all the changes or refuses them all, as one payment needs. */
  isAtomic?: boolean;
}

export interface SaveResult {
  /** Saves the previous state of the changed records as a new edit. */
  undo(): Promise<void>;
}

export interface ReplicaOptions {
  storage: KeyValueStorage;
  keys: UserKeys;
  clock: Clock;
  /** Serializes the writes to `storage`. */
  mutex: Mutex;
  /** Called after each write. */
  onChange(replica: Replica): void;
  /** Called when there are new operations to push. */
  onEnqueue(): void;
}

function assertFitsInRequest(changes: readonly LedgerChange[]): void {
  if (changes.flatMap(getRecordIds).length > MAX_RECORDS_PER_REQUEST) {
    throw new ApiError('too_many_records');
  }
}

/** One user's ledger on this device: the server cache, the outbox and their projection. */
export class Replica {
  private projection = EMPTY_LEDGER;
  private readonly knownSources = new Map<string, Source>();

  private constructor(
    readonly cache: ServerCache,
    readonly outbox: Outbox,
    private readonly options: ReplicaOptions,
  ) {
    this.setProjection(projectLedger(cache, outbox));
  }

  static async load(options: ReplicaOptions): Promise<Replica> {
    const [cache, outbox] = await Promise.all([
      ServerCache.load(options.storage, options.keys),
      Outbox.load(options.storage, options.keys),
    ]);
    return new Replica(cache, outbox, options);
  }

  get ledger(): Ledger {
    return this.projection;
  }

  /** Resolves once `changes` are durable in the outbox. On a failure, nothing is saved. */
  save(changes: readonly LedgerChange[], { isAtomic }: SaveOptions = {}): Promise<SaveResult> {
    const { mutex } = this.options;
    return mutex.runExclusive(async () => {
      const previousLedger = this.projection;
      const operations = await this.enqueue(changes, 0, isAtomic);
      const undo = async () => {
        // A deletion leaves the device no timestamp to beat once it is dequeued.
        const savedAt = operations.reduce((max, { timestamp }) => Math.max(max, timestamp), 0);
        await this.enqueue(invertChanges(changes, previousLedger), savedAt + 1, isAtomic);
      };
      return { undo: () => mutex.runExclusive(undo) };
    });
  }

  /** `acceptedIds` are the queued operations that the server has accepted. */
  storePage(page: PullPage, acceptedIds: ReadonlySet<string>): Promise<void> {
    const clockOffsetMs = page.serverTime - this.options.clock.getTime();
    return this.options.mutex.runExclusive(async () => {
      const restorations = createRestorations(page, this.cache, this.outbox, acceptedIds);
      if (restorations.length > 0) {
        await this.outbox.prepend(restorations);
        this.options.onEnqueue();
      }
      await this.cache.storePage(page, clockOffsetMs);
      const storedIds = [...page.sources, ...page.entries].map(record => record.id);
      this.refresh([...storedIds, ...page.deletedSourceIds, ...page.deletedEntryIds]);
    });
  }

  markRefused(errorsById: ReadonlyMap<string, FieldError[]>): Promise<void> {
    return this.options.mutex.runExclusive(async () => {
      const recordIds = this.getWrittenRecordIds([...errorsById.keys()]);
      await this.outbox.markRefused(errorsById);
      this.refresh(recordIds);
    });
  }

  dequeue(operationIds: readonly string[]): Promise<void> {
    return this.options.mutex.runExclusive(async () => {
      const recordIds = this.getWrittenRecordIds(operationIds);
      await this.outbox.remove(operationIds);
      this.refresh(recordIds);
    });
  }

  /** Drops a refused operation, with the rest of its group. */
  discard(operationId: string): Promise<void> {
    const groupId = this.outbox.get(operationId)?.groupId;
    const group = this.outbox.getRefused().filter(refused => refused.groupId === groupId);
    return this.dequeue(group.map(({ operation }) => operation.id));
  }

  private async enqueue(
    changes: readonly LedgerChange[],
    minTimestamp: Timestamp,
    isAtomic = false,
  ): Promise<Operation[]> {
    const groups = isAtomic ? [changes] : changes.map(change => [change]);
    groups.forEach(assertFitsInRequest);

    const serverTime = this.options.clock.getTime() + this.cache.pullState.clockOffsetMs;
    const operations = createOperations(
      [...restoreMissingSources(changes, this.projection, this.knownSources), ...changes],
      Math.max(serverTime, minTimestamp),
      this.projection,
      this.outbox,
    );
    await this.outbox.append(operations, isAtomic);
    this.refresh(operations.flatMap(getRecordIds));
    this.options.onEnqueue();
    return operations;
  }

  private getWrittenRecordIds(operationIds: readonly string[]): string[] {
    return operationIds.flatMap(id => this.outbox.get(id)?.operation ?? []).flatMap(getRecordIds);
  }

  private refresh(changedIds: readonly string[]): void {
    this.setProjection(updateProjection(this.projection, this.cache, this.outbox, changedIds));
    this.options.onChange(this);
  }

  private setProjection(ledger: Ledger): void {
    this.projection = ledger;
    ledger.sources.forEach((source, id) => this.knownSources.set(id, source));
  }
}
