import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationHost';
import { Text } from '../../../components/Text';
import { canRequestRefund, type Subscription } from '../../../domain/subscription';
import type { Timestamp } from '../../../domain/types';
import { useBillingActions } from '../hooks/useBillingActions';
import { useBillingFormatters } from '../hooks/useBillingFormatters';

export function RefundCard({ subscription, now }: { subscription: Subscription; now: Timestamp }) {
  const { t } = useTranslation('subscription');
  const confirm = useConfirmation();
  const { formatLocalDate } = useBillingFormatters();
  const { runAction, pendingAction, errorMessage } = useBillingActions();
  const { refundDeadline, refundRequestedAt } = subscription;

  async function confirmRefund() {
    const isConfirmed = await confirm({
      icon: 'cash-refund',
      title: t('refund.confirmTitle'),
      message: t('refund.confirmMessage'),
      confirmLabel: t('refund.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction('requestRefund');
    }
  }

  if (refundRequestedAt) {
    return (
      <Banner
        tone="info"
        icon="timer-sand"
        title={t('refund.requestedTitle')}
        message={t('refund.requestedMessage', { date: formatLocalDate(refundRequestedAt) })}
      />
    );
  }
  if (!refundDeadline || !canRequestRefund(subscription, now)) {
    return null;
  }
  return (
    <Card>
      <Text>
        {t('refund.offer', {
          date: formatLocalDate(refundDeadline),
          time: format(refundDeadline, 'HH:mm'),
        })}
      </Text>
      {errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        isCompact
        variant="outline"
        icon="cash-refund"
        label={t('refund.request')}
        isBusy={pendingAction !== null}
        onPress={confirmRefund}
      />
    </Card>
  );
}
