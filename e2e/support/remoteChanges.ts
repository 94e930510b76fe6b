import { randomUUID } from 'node:crypto';
import { pushOperations } from '../../src/api/endpoints/sync';
import type { TestAccount } from './accounts';

/** Deletes an entry as another device would. */
export function deleteEntryRemotely(account: TestAccount, entryId: string): Promise<void> {
  return pushOperations(account.api, {
    operations: [{ id: randomUUID(), timestamp: Date.now(), type: 'deleteEntry', entryId }],
  });
}
