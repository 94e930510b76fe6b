import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes';
import { useSyncStatusStore } from '../store/syncStatusStore';
import { useSession } from '../sync/SessionProvider';
import { MIN_TOUCH_SIZE, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the most urgent sync problem, and nothing while syncing works. */
export const SyncBanner = memo(function SyncBannerView() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { syncNow } = useSession();
  const { isOnline, hasFailed, pendingCount, paymentRequiredCount, refusedOperations } =
    useSyncStatusStore();

  if (refusedOperations.length > 0) {
    return (
      <StatusStrip
        tone="danger"
        icon="alert-circle-outline"
        message={t('banner.refused', { count: refusedOperations.length })}
        action={{ label: t('banner.review'), onPress: () => navigation.navigate('RefusedEdits') }}
      />
    );
  }
  if (!isOnline) {
    return (
      <StatusStrip
        tone="neutral"
        icon="cloud-off-outline"
        message={t('banner.offline', { count: pendingCount })}
      />
    );
  }
  if (hasFailed) {
    return (
      <StatusStrip
        tone="warning"
        icon="cloud-alert-outline"
        message={t('banner.unreachable', { count: pendingCount })}
        action={{ label: t('banner.retry'), onPress: () => syncNow() }}
      />
    );
  }
  if (paymentRequiredCount > 0) {
    return (
      <StatusStrip
        tone="warning"
        icon="cloud-lock-outline"
        message={t('banner.awaitingRenewal', { count: paymentRequiredCount })}
        action={{ label: t('banner.renew'), onPress: () => navigation.navigate('Subscription') }}
      />
    );
  }
  return null;
});

interface StatusStripProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

function StatusStrip({ tone, icon, message, action }: StatusStripProps) {
  const backgroundColor = useTheme().tints[tone];
  return (
    <View testID="sync-banner" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
