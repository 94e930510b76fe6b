import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import {
  getStatus,
  getTrialDaysLeft,
  isRenewalPending,
  TRIAL_DAYS,
  type Subscription,
} from '../../../domain/subscription';
import type { Timestamp } from '../../../domain/types';
import { spacing } from '../../../theme';
import { useBillingFormatters } from '../hooks/useBillingFormatters';

const STATUS_MARKS = {
  trial: { icon: 'gift-outline', tone: 'info' },
  active: { icon: 'check-decagram-outline', tone: 'primary' },
  expired: { icon: 'lock-outline', tone: 'warning' },
  refunded: { icon: 'cash-refund', tone: 'warning' },
} as const;

export function StatusCard({ subscription, now }: { subscription: Subscription; now: Timestamp }) {
  const { t } = useTranslation('subscription');
  const { formatLocalDate } = useBillingFormatters();
  const status = getStatus(subscription, now);
  const hasTrialEnded = status === 'expired' && subscription.firstChargeAt === null;
  const daysLeft = getTrialDaysLeft(subscription, now);
  const daysLeftText = t('trialDaysLeft', { count: daysLeft });
  const dateKey = isRenewalPending(subscription, now) ? 'renewalPending' : status;
  const date = formatLocalDate(
    (dateKey === 'active' && subscription.renewsAt) || subscription.expiresAt,
  );

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle size={48} {...STATUS_MARKS[status]} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {hasTrialEnded ? t('trialEnded') : t(`statuses.${status}`)}
          </Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {t(`dates.${dateKey}`, { date })}
          </Text>
        </View>
      </View>
      {status === 'trial' && (
        <>
          <ProgressBar fraction={Math.min(daysLeft / TRIAL_DAYS, 1)} label={daysLeftText} />
          <Text variant="label">{daysLeftText}</Text>
        </>
      )}
      {(status === 'expired' || status === 'refunded') && <Text>{t('readOnlyExplanation')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
