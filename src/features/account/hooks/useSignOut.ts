import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ConfirmationHost';
import { useLedgerStore } from '../../../store/ledgerStore';
import { useSyncStatusStore } from '../../../store/syncStatusStore';
import { useSession } from '../../../sync/SessionProvider';

/** Returns a function that signs out after a confirmation, which counts the edits that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  const confirm = useConfirmation();
  const { signOut } = useSession();
  return async function confirmSignOut() {
    const { pendingCount, refusedOperations } = useSyncStatusStore.getState();
    const unsentCount = pendingCount + refusedOperations.length;
    // An outbox that has not been read may hold edits that the counts omit.
    const { status } = useLedgerStore.getState();
    const isOutboxUnread = status === 'failed' || status === 'loading';
    const isConfirmed = await confirm({
      icon: 'logout',
      title: t('signOut.question'),
      message: isOutboxUnread
        ? t('signOut.unreadableMessage')
        : t('signOut.message', { count: unsentCount }),
      confirmLabel: t('signOut.title'),
      isDestructive: isOutboxUnread || unsentCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
