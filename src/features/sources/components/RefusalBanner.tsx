import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getFieldErrorMessage } from '../../../i18n/errorMessages';
import { useRefusedOperation } from '../../../store/syncStatusStore';

/** Gives the server's reason while it refuses the latest edit of the source. */
export function RefusalBanner({ sourceId }: { sourceId: string | undefined }) {
  const { t } = useTranslation('sources');
  const refusal = useRefusedOperation(sourceId);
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
