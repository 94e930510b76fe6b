import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getFieldErrorMessage } from '../../../i18n/errorMessages';
import { useRefusedOperation } from '../../../store/syncStatusStore';

/** Says why the server refused a change to the entry, if it did. */
export function RefusalBanner({ entryId }: { entryId: string }) {
  const { t } = useTranslation('entries');
  const refusal = useRefusedOperation(entryId);
  if (!refusal) {
    return null;
  }
  const messages = new Set(refusal.errors.map(error => getFieldErrorMessage(error.code)));
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('refused')}
      message={[...messages].join(' ')}
    />
  );
}
