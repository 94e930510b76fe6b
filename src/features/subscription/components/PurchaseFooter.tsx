import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useBillingActions } from '../hooks/useBillingActions';

export function PurchaseFooter() {
  const { t } = useTranslation('subscription');
  const { runAction, pendingAction, errorMessage } = useBillingActions();
  return (
    <>
      {errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        label={t('subscribe')}
        isBusy={pendingAction === 'subscribe'}
        onPress={() => runAction('subscribe')}
      />
      <Button
        isCompact
        variant="text"
        label={t('restore')}
        isBusy={pendingAction === 'restore'}
        onPress={() => runAction('restore')}
      />
    </>
  );
}
