import { useEffect } from 'react';
import { useSyncStatusStore } from '../store/syncStatusStore';

/** Calls `listener` after each successful sync. A change to the subscription also causes a sync. */
export function useOnSyncFinished(listener: () => void): void {
  useEffect(
    () =>
      useSyncStatusStore.subscribe((state, previous) => {
        if (state.finishedSyncCount > previous.finishedSyncCount) {
          listener();
        }
      }),
    [listener],
  );
}
