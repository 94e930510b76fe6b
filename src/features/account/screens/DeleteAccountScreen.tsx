import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormIntro } from '../../../components/form/FormIntro';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import { useSession } from '../../../sync/SessionProvider';
import { useDataDownload } from '../hooks/useDataDownload';

/** Accepted in every language, beside the translated word. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { deleteAccount } = useSession();
  const { downloadData, isDownloading } = useDataDownload();
  const word = t('deleteAccount.confirmationWord');
  const instruction = t('deleteAccount.confirmation', { word });
  const form = useOnlineForm({
    schema: object({
      confirmation: string()
        .trim()
        .uppercase()
        .defined()
        .oneOf([word, CONFIRMATION_WORD], t('deleteAccount.wrongWord', { word })),
    }),
    defaultValues: { confirmation: '' },
    onSubmit: deleteAccount,
  });
  return (
    <Screen
      header={<Header title={t('deleteAccount.title')} />}
      footer={<SubmitFooter form={form} variant="danger" label={t('deleteAccount.confirm')} />}
    >
      <FormIntro
        icon="trash-can-outline"
        tone="danger"
        title={t('deleteAccount.heading')}
        message={t('deleteAccount.message')}
      />
      <TextField
        control={form.control}
        name="confirmation"
        label={instruction}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Banner
        tone="warning"
        icon="information-outline"
        message={t('deleteAccount.subscriptionNote')}
      />
      <Button
        variant="outline"
        icon="download-outline"
        label={t('download.title')}
        isBusy={isDownloading}
        onPress={downloadData}
      />
    </Screen>
  );
}
