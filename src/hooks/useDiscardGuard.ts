import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmationHost';

/**
 * Asks before the user leaves a screen while `hasUnsavedChanges`. Call the returned function after
 * saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        icon: 'pencil-off-outline',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
