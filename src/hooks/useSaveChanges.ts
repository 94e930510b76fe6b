import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import type { LedgerChange } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../sync/SessionProvider';

interface SaveOptions {
  /** The toast shown after saving. */
  message: string;
  canUndo?: boolean;
  /** Makes the server accept or refuse the changes together. */
  isAtomic?: boolean;
}

/** Resolves to whether the changes are stored on the device. On failure the user has been told. */
export type SaveChanges = (changes: LedgerChange[], options: SaveOptions) => Promise<boolean>;

/** The one way for a screen to write to the ledger. */
export function useSaveChanges(): SaveChanges {
  const { t } = useTranslation();
  const { haptics, crashReporter } = useServices();
  const { saveChanges } = useSession();

  return useCallback(
    async (changes, { message, canUndo, isAtomic }) => {
      function reportFailure(error: unknown) {
        crashReporter.reportError(error as Error);
        haptics.trigger('error');
        showToast({ message: t('saveFailed'), isError: true });
      }

      try {
        const { undo } = await saveChanges(changes, { isAtomic });
        const undoAction = {
          label: t('undo'),
          onPress: () => undo().then(() => showToast({ message: t('undone') }), reportFailure),
        };
        haptics.trigger('success');
        showToast({ message, action: canUndo ? undoAction : undefined });
        return true;
      } catch (error) {
        reportFailure(error);
        return false;
      }
    },
    [t, haptics, crashReporter, saveChanges],
  );
}
