import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FitText } from '../../../components/FitText';
import { Gradient } from '../../../components/Gradient';
import { Text } from '../../../components/Text';
import type { Subscription } from '../../../domain/subscription';
import { createStyles, radius, spacing, useTheme } from '../../../theme';
import { useBillingFormatters } from '../hooks/useBillingFormatters';

export function PlanCard({ subscription }: { subscription: Subscription }) {
  const styles = useStyles();
  const { t } = useTranslation('subscription');
  const { colors } = useTheme();
  const { formatPrice } = useBillingFormatters();
  const { priceCents, listPriceCents, discountPercent } = subscription;
  return (
    <View style={styles.card}>
      <Gradient startColor={colors.gradientStart} endColor={colors.gradientEnd} />
      <Text variant="strong" color="onGradient" align="center">
        {t('plan.title')}
      </Text>
      <FitText variant="amount" color="onGradient" align="center">
        {formatPrice(priceCents)}
      </FitText>
      <Text variant="caption" color="onGradient" align="center">
        {discountPercent > 0
          ? t('plan.discounted', { percent: discountPercent, price: formatPrice(listPriceCents) })
          : t('plan.perMonth')}
      </Text>
      <Text variant="caption" color="onGradient" align="center" style={styles.benefits}>
        {t('plan.benefits')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.monthCard,
    backgroundColor: colors.gradientStart,
  },
  benefits: {
    marginTop: spacing.md,
    padding: 10,
    borderRadius: radius.control,
    backgroundColor: colors.gradientShade,
  },
}));
