import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { updateAccount } from '../../../api/endpoints/account';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { formatTaxId, isValidCpf, normalizeTaxId } from '../../../domain/taxId';
import { useOnlineForm, type OnlineForm } from '../../../hooks/useOnlineForm';
import { useSessionStore } from '../../../store/sessionStore';
import { useApi, useSession } from '../../../sync/SessionProvider';

export interface ProfileValues {
  displayName: string;
  cpf: string;
}

/** `onSaved` runs once the server has the profile, just before the session shows it. */
export function useProfileForm(onSaved: () => void): OnlineForm<ProfileValues> {
  const { t } = useTranslation(['account', 'errors']);
  const api = useApi();
  const { setAccount } = useSession();
  const account = useSessionStore(state => state.account);
  return useOnlineForm<ProfileValues>({
    schema: object({
      displayName: string()
        .trim()
        .required(t('profile.nameRequired'))
        .max(MAX_NAME_LENGTH, t('profile.nameTooLong', { max: MAX_NAME_LENGTH })),
      cpf: string()
        .trim()
        .defined()
        .test('cpf', t('errors:codes.invalid_cpf'), cpf => cpf === '' || isValidCpf(cpf)),
    }),
    defaultValues: {
      displayName: account?.displayName ?? '',
      cpf: account?.cpf ? formatTaxId(account.cpf) : '',
    },
    async onSubmit({ displayName, cpf }) {
      const savedAccount = await updateAccount(api, {
        displayName,
        cpf: normalizeTaxId(cpf) || null,
      });
      onSaved();
      await setAccount(savedAccount);
    },
  });
}
