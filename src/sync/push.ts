import type { ApiClient } from '../api/client';
import { pushOperations } from '../api/endpoints/sync';
import { ApiError, type FieldError } from '../api/errors';
import { groupBy } from '../domain/collections';
import { MAX_RECORDS_PER_REQUEST } from '../domain/limits';
import { getRecordIds, type QueuedOperation } from './operations';

/** A character takes up to 3 bytes of UTF-8, and the server accepts a body of 4 MB. */
const MAX_BATCH_JSON_LENGTH = 1_200_000;

const PAYMENT_REQUIRED_STATUS = 402;
const REFUSAL_STATUSES = [PAYMENT_REQUIRED_STATUS, 413, 422];

export interface PushResult {
  acceptedIds: string[];
  errorsById: Map<string, FieldError[]>;
  paymentRequiredCount: number;
}

/** Splits `queue` into batches that each fit in a request. A group is never split. */
export function* splitIntoBatches(queue: readonly QueuedOperation[]): Generator<QueuedOperation[]> {
  let batch = { items: [] as QueuedOperation[], recordCount: 0, jsonLength: 0 };
  for (const group of groupBy(queue, queued => queued.groupId).values()) {
    const recordCount = group.flatMap(({ operation }) => getRecordIds(operation)).length;
    const jsonLength = JSON.stringify(group).length;
    const isFull =
      batch.recordCount + recordCount > MAX_RECORDS_PER_REQUEST ||
      batch.jsonLength + jsonLength > MAX_BATCH_JSON_LENGTH;
    if (isFull && batch.items.length > 0) {
      yield batch.items;
      batch = { items: [], recordCount: 0, jsonLength: 0 };
    }
    batch.items.push(...group);
    batch.recordCount += recordCount;
    batch.jsonLength += jsonLength;
  }
  if (batch.items.length > 0) {
    yield batch.items;
  }
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSAL_STATUSES.some(status => status === error.status);
}

/** Returns the errors of each operation in a refused group, with paths from the operation. */
function assignErrors(refusal: ApiError, batch: QueuedOperation[]): Map<string, FieldError[]> {
  const errorsByIndex = groupBy(refusal.fieldErrors, ({ path }) => path[1]);
  const refusedGroupIds = new Set(
    batch.filter((_, index) => errorsByIndex.has(index)).map(queued => queued.groupId),
  );
  const errorsById = new Map<string, FieldError[]>();
  batch.forEach(({ operation, groupId }, index) => {
    if (refusedGroupIds.size === 0) {
      // The server refused the request as a whole.
      errorsById.set(operation.id, [{ path: [], code: refusal.code }]);
    } else if (refusedGroupIds.has(groupId)) {
      const errors = errorsByIndex.get(index) ?? [];
      errorsById.set(
        operation.id,
        errors.map(({ path, code }) => ({ path: path.slice(2), code })),
      );
    }
  });
  return errorsById;
}

/** A push is all or nothing, so after a refusal the operations that it does not name are resent. */
export async function pushBatch(api: ApiClient, batch: QueuedOperation[]): Promise<PushResult> {
  const result: PushResult = { acceptedIds: [], errorsById: new Map(), paymentRequiredCount: 0 };
  let remaining = batch;
  while (remaining.length > 0) {
    const operations = remaining.map(queued => queued.operation);
    try {
      await pushOperations(api, { operations });
      return { ...result, acceptedIds: operations.map(operation => operation.id) };
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const errorsById = assignErrors(error, remaining);
      if (error.status === PAYMENT_REQUIRED_STATUS) {
        result.paymentRequiredCount += errorsById.size;
      } else {
        errorsById.forEach((errors, operationId) => result.errorsById.set(operationId, errors));
      }
      remaining = remaining.filter(({ operation }) => !errorsById.has(operation.id));
    }
  }
  return result;
}
