import type { ApiClient } from '../api/client';
import { pullChanges } from '../api/endpoints/sync';
import { isRefused } from './operations';
import { pushBatch, splitIntoBatches } from './push';
import type { Replica } from './Replica';

async function pullAllPages(
  api: ApiClient,
  replica: Replica,
  acceptedIds: readonly string[] = [],
): Promise<void> {
  const acceptedIdSet = new Set(acceptedIds);
  let hasMore = true;
  while (hasMore) {
    const page = await pullChanges(api, replica.cache.pullState.cursor);
    await replica.storePage(page, acceptedIdSet);
    hasMore = page.hasMore;
  }
}

/** Pulls the server's changes and pushes the outbox. Resolves to the count of 402 answers. */
export async function syncLedger(api: ApiClient, replica: Replica): Promise<number> {
  // Pulling first reveals the deleted records that the outbox has to restore.
  await pullAllPages(api, replica);

  // Refused operations go again, last, because another edit may have removed the cause.
  const queue = replica.outbox.getAll();
  const orderedQueue = [...queue.filter(queued => !isRefused(queued)), ...queue.filter(isRefused)];

  let paymentRequiredCount = 0;
  for (const batch of splitIntoBatches(orderedQueue)) {
    const stillQueued = batch.filter(({ operation }) => replica.outbox.get(operation.id));
    const result = await pushBatch(api, stillQueued);
    paymentRequiredCount += result.paymentRequiredCount;
    await replica.markRefused(result.errorsById);

    // An operation leaves the outbox only once the cache holds its effect.
    await pullAllPages(api, replica, result.acceptedIds);
    await replica.dequeue(result.acceptedIds);
  }
  return paymentRequiredCount;
}
