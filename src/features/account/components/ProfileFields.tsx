import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import type { ProfileValues } from '../hooks/useProfileForm';

export function ProfileFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation('account');
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        hint={t('profile.nameHint')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="cpf"
        label={t('profile.cpf')}
        placeholder="000.000.000-00"
        hint={t('profile.cpfHint')}
        icon="card-account-details-outline"
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}
