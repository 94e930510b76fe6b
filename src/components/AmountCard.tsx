import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing, useTheme } from '../theme';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Money } from './Money';
import type { PeriodSteps } from './periodSteps';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface AmountCardProps extends Partial<PeriodSteps> {
  title: string;
  cents: number;
  caption: string;
  /** Up to three figures shown below the amount. */
  details?: { label: string; value: string }[];
  onTitlePress?(): void;
}

/** The gradient card that leads a screen with its main amount. */
export function AmountCard({
  title,
  cents,
  caption,
  details,
  previous,
  next,
  onTitlePress,
  children,
}: PropsWithChildren<AmountCardProps>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const summary: ReactNode = (
    <>
      <Text variant="strong" color="onGradient" align="center">
        {title}
      </Text>
      <Money cents={cents} shouldFit variant="amount" color="onGradient" align="center" />
      <Text variant="caption" color="onGradient" align="center">
        {caption}
      </Text>
    </>
  );
  return (
    <View testID="amount-card" style={styles.card}>
      <Gradient startColor={colors.gradientStart} endColor={colors.gradientEnd} />
      <View style={styles.row}>
        {previous && (
          <IconButton icon="chevron-left" color="onGradient" style={styles.step} {...previous} />
        )}
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {next && (
          <IconButton icon="chevron-right" color="onGradient" style={styles.step} {...next} />
        )}
      </View>
      {details && (
        <View style={styles.details}>
          {details.map(({ label, value }) => (
            <View key={label} style={styles.detail}>
              <Text isTabular variant="strong" color="onGradient" align="center">
                {value}
              </Text>
              <Text variant="caption" color="onGradient" align="center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.monthCard,
    backgroundColor: colors.gradientStart,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  step: { backgroundColor: colors.gradientHighlight },
  // A figure that does not fit wraps to a new line. The gaps draw the dividers.
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  detail: {
    minWidth: '28%',
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingVertical: 10,
    backgroundColor: colors.gradientShade,
  },
}));
