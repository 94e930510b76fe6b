import type { FieldError } from '../../api/errors';
import type { KeyValueStorage } from '../../services/types';
import {
  getRecordIds,
  isOverwritten,
  isRefused,
  type Operation,
  type QueuedOperation,
  type RefusedOperation,
} from '../operations';
import type { UserKeys } from './keys';
import { PartitionedTable } from './PartitionedTable';

function getOperationId(queued: QueuedOperation): string {
  return queued.operation.id;
}

function compareSequences(first: QueuedOperation, second: QueuedOperation): number {
  return first.sequence - second.sequence;
}

/** The durable queue of operations whose effect is not yet in the server cache. */
export class Outbox {
  private readonly byRecordId = new Map<string, QueuedOperation[]>();
  private nextSequence = 0;

  private constructor(private readonly table: PartitionedTable<QueuedOperation>) {
    this.getAll().forEach(queued => this.addToIndex(queued));
  }

  static async load(storage: KeyValueStorage, keys: UserKeys): Promise<Outbox> {
    return new Outbox(await PartitionedTable.load(storage, keys.outboxPrefix, getOperationId));
  }

  get size(): number {
    return this.table.items.size;
  }

  get(operationId: string): QueuedOperation | undefined {
    return this.table.items.get(operationId);
  }

  getRefused(): RefusedOperation[] {
    return [...this.table.items.values()].filter(isRefused).sort(compareSequences);
  }

  /** Returns the operations in queue order. */
  getAll(): QueuedOperation[] {
    return [...this.table.items.values()].sort(compareSequences);
  }

  getRecordIds(): string[] {
    return [...this.byRecordId.keys()];
  }

  /** Returns the operations that write the source or entry `recordId`, in queue order. */
  getOperations(recordId: string): Operation[] {
    return this.getQueued(recordId).map(queued => queued.operation);
  }

  /** Appends `operations`, as one group if `isAtomic`, and drops the refused ones they supersede. */
  async append(operations: readonly Operation[], isAtomic = false): Promise<void> {
    const appended = operations.map((operation, index) => ({
      operation,
      sequence: this.nextSequence + index,
      groupId: isAtomic ? operations[0].id : operation.id,
      errors: null,
    }));
    const superseded = operations
      .flatMap(getRecordIds)
      .flatMap(recordId => this.getQueued(recordId))
      .filter(queued => isRefused(queued) && this.isSuperseded(queued, operations));
    await this.write(appended, superseded.map(getOperationId));
  }

  /** Puts `operations` ahead of the whole queue. */
  prepend(operations: readonly Operation[]): Promise<void> {
    const firstSequence = (this.getAll()[0]?.sequence ?? 0) - operations.length;
    const prepended = operations.map((operation, index) => ({
      operation,
      sequence: firstSequence + index,
      groupId: operation.id,
      errors: null,
    }));
    return this.write(prepended, []);
  }

  /** Stores each operation's errors, or drops the operation if a later one supersedes it. */
  async markRefused(errorsById: ReadonlyMap<string, FieldError[]>): Promise<void> {
    const marked: QueuedOperation[] = [];
    const supersededIds: string[] = [];
    for (const [operationId, errors] of errorsById) {
      const queued = this.get(operationId);
      if (queued && this.isSuperseded(queued)) {
        supersededIds.push(operationId);
      } else if (queued) {
        marked.push({ ...queued, errors });
      }
    }
    await this.write(marked, supersededIds);
  }

  remove(operationIds: readonly string[]): Promise<void> {
    return this.write([], operationIds);
  }

  private getQueued(recordId: string): QueuedOperation[] {
    return this.byRecordId.get(recordId) ?? [];
  }

  /** Whether later operations, queued or `incoming`, overwrite all that `queued` writes. */
  private isSuperseded(queued: QueuedOperation, incoming: readonly Operation[] = []): boolean {
    const laterOperations = getRecordIds(queued.operation)
      .flatMap(recordId => this.getQueued(recordId))
      .filter(other => other.sequence > queued.sequence)
      .map(other => other.operation)
      .concat(incoming);
    return isOverwritten(queued.operation, laterOperations);
  }

  private async write(upserted: QueuedOperation[], deletedIds: readonly string[]): Promise<void> {
    const replaced = [...deletedIds, ...upserted.map(getOperationId)]
      .map(operationId => this.get(operationId))
      .filter(queued => queued !== undefined);
    await this.table.write(upserted, deletedIds);
    replaced.forEach(queued => this.removeFromIndex(queued));
    upserted.forEach(queued => this.addToIndex(queued));
  }

  private addToIndex(queued: QueuedOperation): void {
    this.nextSequence = Math.max(this.nextSequence, queued.sequence + 1);
    for (const recordId of new Set(getRecordIds(queued.operation))) {
      this.byRecordId.set(recordId, [...this.getQueued(recordId), queued].sort(compareSequences));
    }
  }

  private removeFromIndex(queued: QueuedOperation): void {
    for (const recordId of getRecordIds(queued.operation)) {
      const remaining = this.getQueued(recordId).filter(other => other !== queued);
      if (remaining.length > 0) {
        this.byRecordId.set(recordId, remaining);
      } else {
        this.byRecordId.delete(recordId);
      }
    }
  }
}
