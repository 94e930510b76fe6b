import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useSyncStatusStore } from '../../../store/syncStatusStore';
import { useSession } from '../../../sync/SessionProvider';

/** Returns a function that signs out after a confirmation, which counts the edits that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { signOut } = useSession();
  return async function confirmSignOut() {
    const { pendingCount, refusedOperations } = useSyncStatusStore.getState();
    const unsentCount = pendingCount + refusedOperations.length;
    const isConfirmed = await confirm({
      icon: 'logout',
      title: t('signOut.question'),
      message: t('signOut.message', { count: unsentCount }),
      confirmLabel: t('signOut.title'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
