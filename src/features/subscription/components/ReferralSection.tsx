import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { ValueRow } from '../../../components/ValueRow';
import {
  DISCOUNT_PERCENT_PER_REFERRAL,
  MAX_DISCOUNT_PERCENT,
  type Subscription,
} from '../../../domain/subscription';
import { useServices } from '../../../services/ServicesContext';
import { useSessionStore } from '../../../store/sessionStore';
import { createStyles, radius, spacing } from '../../../theme';

export function ReferralSection({ subscription }: { subscription: Subscription }) {
  const styles = useStyles();
  const { t } = useTranslation('subscription');
  const { sharing } = useServices();
  const code = useSessionStore(state => state.account?.referralCode ?? '');

  function shareCode() {
    return sharing
      .shareText(t('referrals.shareMessage', { code }))
      .catch(() => showToast({ message: t('referrals.shareFailed'), isError: true }));
  }

  return (
    <Section title={t('referrals.title')}>
      <Card>
        <Text color="textSecondary">
          {t('referrals.rule', { step: DISCOUNT_PERCENT_PER_REFERRAL, max: MAX_DISCOUNT_PERCENT })}
        </Text>
        <View style={styles.codeBox}>
          <View>
            <Text variant="caption" color="textSecondary">
              {t('referrals.code')}
            </Text>
            <Text selectable variant="heading" style={styles.code}>
              {code}
            </Text>
          </View>
          <Button
            isCompact
            variant="text"
            icon="share-variant-outline"
            label={t('referrals.share')}
            onPress={shareCode}
          />
        </View>
        <ValueRow label={t('referrals.referred')} value={String(subscription.referralCount)} />
        <ValueRow
          label={t('referrals.qualified')}
          value={String(subscription.qualifiedReferralCount)}
        />
        <ValueRow
          isTotal
          color="primary"
          label={t('referrals.discount')}
          value={`${subscription.discountPercent}%`}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  codeBox: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryBorder,
  },
  code: { letterSpacing: 2 },
}));
