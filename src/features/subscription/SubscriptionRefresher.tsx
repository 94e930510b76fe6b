import { useOnSyncFinished } from '../../sync/useOnSyncFinished';
import { useSubscriptionQuery } from './hooks/useSubscriptionQuery';

/** Refreshes the cached subscription when a session starts and after each sync. */
export function SubscriptionRefresher() {
  useOnSyncFinished(useSubscriptionQuery().refetch);
  return null;
}
