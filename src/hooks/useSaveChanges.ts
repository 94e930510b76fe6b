import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { isReadOnly } from '../domain/subscription';
import type { LedgerChange } from '../domain/types';
import { useAppNavigation } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../sync/SessionProvider';
import { getCachedSubscription } from './useSubscription';

interface SaveOptions {
  /** The toast shown after saving. Omit it when the screen confirms the save itself. */
  message?: string;
  /** Adds Undo to the toast. */
  canUndo?: boolean;
  /** Makes the server accept or refuse the changes together. */
  isAtomic?: boolean;
}

/** Resolves to whether the changes are stored on the device. On failure the user has been told. */
export type SaveChanges = (changes: LedgerChange[], options?: SaveOptions) => Promise<boolean>;

/** The one way for a screen to write to the ledger. When read-only, it opens Subscription instead. */
export function useSaveChanges(): SaveChanges {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock, haptics, crashReporter } = useServices();
  const { saveChanges } = useSession();

  const runWrite = useCallback(
    async (write: () => Promise<void>) => {
      if (isReadOnly(getCachedSubscription(), clock.getTime())) {
        navigation.navigate('Subscription');
        return false;
      }
      try {
        await write();
        return true;
      } catch (error) {
        crashReporter.reportError(error as Error);
        haptics.trigger('error');
        showToast({ message: t('saveFailed'), isError: true });
        return false;
      }
    },
    [t, navigation, clock, haptics, crashReporter],
  );

  return useCallback(
    (changes, { message, canUndo, isAtomic } = {}) =>
      runWrite(async () => {
        const { undo } = await saveChanges(changes, { isAtomic });
        const undoAction = {
          label: t('undo'),
          onPress: () => runWrite(() => undo().then(() => showToast({ message: t('undone') }))),
        };
        haptics.trigger('success');
        if (message) {
          showToast({ message, action: canUndo ? undoAction : undefined });
        }
      }),
    [t, haptics, saveChanges, runWrite],
  );
}
