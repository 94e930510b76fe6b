import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { setPreferences, usePreferencesStore } from '../store/preferencesStore';
import { IconButton } from './IconButton';

export const HideAmountsButton = memo(function HideAmountsButtonView() {
  const { t } = useTranslation();
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(areAmountsHidden ? 'showAmounts' : 'hideAmounts')}
      onPress={() => setPreferences({ areAmountsHidden: !areAmountsHidden })}
    />
  );
});
