import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormError } from '../../../components/form/FormError';
import { FormIntro } from '../../../components/form/FormIntro';
import { Screen } from '../../../components/Screen';
import { ValueRow } from '../../../components/ValueRow';
import { useAppNavigation } from '../../../navigation/routes';
import { ProfileFields } from '../../account/components/ProfileFields';
import { useProfileForm } from '../../account/hooks/useProfileForm';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const [shouldAddSource, setShouldAddSource] = useState(true);
  const { control, isSubmitting, submit } = useProfileForm(() =>
    navigation.reset({
      routes: shouldAddSource ? [{ name: 'Tabs' }, { name: 'SourceForm' }] : [{ name: 'Tabs' }],
    }),
  );

  return (
    <Screen
      footer={
        <>
          <FormError control={control} />
          <Button
            icon="hospital-building"
            label={t('addHospital')}
            isBusy={isSubmitting && shouldAddSource}
            onPress={() => {
              setShouldAddSource(true);
              return submit();
            }}
          />
          <Button
            isCompact
            variant="text"
            label={t('skip')}
            isBusy={isSubmitting && !shouldAddSource}
            onPress={() => {
              setShouldAddSource(false);
              return submit();
            }}
          />
        </>
      }
    >
      <FormIntro icon="hand-wave-outline" title={t('title')} message={t('message')} />
      <ProfileFields control={control} />
      <Card>
        <ValueRow label={t('currency')} value={t('currencyName')} />
      </Card>
    </Screen>
  );
}
