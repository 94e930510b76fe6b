import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { getStatus } from '../../../domain/subscription';
import { useSubscription } from '../../../hooks/useSubscription';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { PlanCard } from '../components/PlanCard';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { ReferralSection } from '../components/ReferralSection';
import { RefundCard } from '../components/RefundCard';
import { StatusCard } from '../components/StatusCard';
import { useSubscriptionQuery } from '../hooks/useSubscriptionQuery';

export function SubscriptionScreen() {
  const { t } = useTranslation('subscription');
  const { subscription, now } = useSubscription();
  const { error, refetch } = useSubscriptionQuery();
  const header = <Header title={t('title')} />;

  if (!subscription) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <Skeleton blockHeights={[120, 110, 240]} />
        )}
      </Screen>
    );
  }
  const canSubscribe = getStatus(subscription, now) !== 'active';
  return (
    <Screen header={header} footer={canSubscribe && <PurchaseFooter />}>
      <StatusCard subscription={subscription} now={now} />
      <PlanCard subscription={subscription} />
      <RefundCard subscription={subscription} now={now} />
      <ReferralSection subscription={subscription} />
    </Screen>
  );
}
