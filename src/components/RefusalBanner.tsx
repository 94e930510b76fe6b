import { useTranslation } from 'react-i18next';
import { getFieldErrorMessage } from '../i18n/errorMessages';
import { useRefusedOperation } from '../store/syncStatusStore';
import { Banner } from './Banner';

/** Says why the server refused a change to the entry or source `recordId`, if it did. */
export function RefusalBanner({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const refusal = useRefusedOperation(recordId);
  if (!refusal) {
    return null;
  }
  const messages = new Set(refusal.errors.map(error => getFieldErrorMessage(error.code)));
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('changeRefused')}
      message={[...messages].join(' ')}
    />
  );
}
