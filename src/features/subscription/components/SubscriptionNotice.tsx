import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getTrialDaysLeft, isReadOnly, isTrialEnding } from '../../../domain/subscription';
import { useSubscription } from '../../../hooks/useSubscription';
import { useAppNavigation } from '../../../navigation/routes';

/** Appears in the trial's last days and while the account is read-only. */
export function SubscriptionNotice() {
  const { t } = useTranslation('subscription');
  const navigation = useAppNavigation();
  const { subscription, now } = useSubscription();
  const openSubscription = () => navigation.navigate('Subscription');

  if (isReadOnly(subscription, now)) {
    return (
      <Banner
        tone="neutral"
        icon="lock-outline"
        message={t('readOnlyNotice')}
        onPress={openSubscription}
      />
    );
  }
  if (subscription && isTrialEnding(subscription, now)) {
    return (
      <Banner
        tone="neutral"
        icon="gift-outline"
        message={t('trialReminder', { count: getTrialDaysLeft(subscription, now) })}
        onPress={openSubscription}
      />
    );
  }
  return null;
}
