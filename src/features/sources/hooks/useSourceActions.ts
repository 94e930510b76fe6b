import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ConfirmationHost';
import type { Source } from '../../../domain/types';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useAppNavigation } from '../../../navigation/routes';

interface SourceActions {
  setArchived(archived: boolean): Promise<unknown>;
  /** Asks first, and leaves the current screen. */
  deleteSource(): Promise<void>;
}

export function useSourceActions(source: Source): SourceActions {
  const { t } = useTranslation(['sources', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const saveChanges = useSaveChanges();
  return {
    setArchived: archived =>
      saveChanges([{ type: 'upsertSource', source: { ...source, archived } }], {
        message: t(archived ? 'archived' : 'unarchived'),
        canUndo: true,
      }),

    async deleteSource() {
      const isConfirmed = await confirm({
        icon: 'trash-can-outline',
        title: t('detail.deleteTitle'),
        message: t('detail.deleteMessage', { name: source.name }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        // Leaving first keeps the "not found" state out of the closing animation.
        navigation.goBack();
        await saveChanges([{ type: 'deleteSource', sourceId: source.id }], {
          message: t('deleted'),
          canUndo: true,
        });
      }
    },
  };
}
