import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../../../domain/types';
import { useSaveChanges } from '../../../hooks/useSaveChanges';

/** Returns a function that deletes entries and offers Undo. It resolves to whether it succeeded. */
export function useDeleteEntries(): (entries: Entry[]) => Promise<boolean> {
  const { t } = useTranslation('entries');
  const saveChanges = useSaveChanges();
  return useCallback(
    entries =>
      saveChanges(
        entries.map(entry => ({ type: 'deleteEntry', entryId: entry.id })),
        { message: t('toasts.deleted', { count: entries.length }), canUndo: true },
      ),
    [t, saveChanges],
  );
}
