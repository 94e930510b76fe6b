import { create } from 'zustand';
import { getRecordIds, type RefusedOperation } from '../sync/operations';

export interface SyncStatusState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether the latest sync failed. It is retried with backoff. */
  hasFailed: boolean;
  /** Successful syncs in this session. */
  finishedSyncCount: number;
  /** Queued operations, not counting refused ones. */
  pendingCount: number;
  /** The pending operations that the server answered with 402. They wait for a renewal. */
  paymentRequiredCount: number;
  refusedOperations: RefusedOperation[];
}

export const INITIAL_SYNC_STATUS_STATE: SyncStatusState = {
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  finishedSyncCount: 0,
  pendingCount: 0,
  paymentRequiredCount: 0,
  refusedOperations: [],
};

export const useSyncStatusStore = create(() => INITIAL_SYNC_STATUS_STATE);

/** Returns the refused operation that writes the source or entry `recordId`, if there is one. */
export function useRefusedOperation(recordId: string | undefined): RefusedOperation | undefined {
  return useSyncStatusStore(state =>
    state.refusedOperations.find(({ operation }) =>
      getRecordIds(operation).some(id => id === recordId),
    ),
  );
}
