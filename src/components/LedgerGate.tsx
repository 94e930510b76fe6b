import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useLedgerStore } from '../store/ledgerStore';
import { useSyncStatusStore } from '../store/syncStatusStore';
import { useSession } from '../sync/SessionProvider';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface LedgerGateProps {
  /** The block heights of the loading skeleton. */
  skeletonHeights: number[];
}

/** Renders `children` once the ledger is complete, so that no total is shown from part of it. */
export function LedgerGate({ skeletonHeights, children }: PropsWithChildren<LedgerGateProps>) {
  const { t } = useTranslation('sync');
  const { retryLoad, syncNow } = useSession();
  const status = useLedgerStore(state => state.status);
  const isServerUnreachable = useSyncStatusStore(state => !state.isOnline || state.hasFailed);

  if (status === 'ready') {
    return children;
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        onRetry={retryLoad}
      />
    );
  }
  if (status === 'firstSync' && isServerUnreachable) {
    return (
      <ErrorState
        title={t('firstSyncFailed.title')}
        message={t('firstSyncFailed.message')}
        onRetry={syncNow}
      />
    );
  }
  return <Skeleton blockHeights={skeletonHeights} />;
}
