import { StyleSheet, View } from 'react-native';
import type { MonthSummary } from '../../../domain/monthSummary';
import { radius, useTheme } from '../../../theme';

/** The month's total split by status. It is decorative: the cards below give the amounts. */
export function StatusBreakdown({ summary }: { summary: MonthSummary }) {
  const { colors } = useTheme();
  const segments = [
    { cents: summary.receivedCents, color: colors.onGradient },
    { cents: summary.toReceiveCents, color: colors.gradientMuted },
    { cents: summary.overdueCents, color: colors.gradientWarning },
  ].filter(segment => segment.cents > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, segments.length === 0 && { backgroundColor: colors.gradientHighlight }]}
    >
      {segments.map(({ cents, color }) => (
        <View key={color} style={[styles.segment, { flexGrow: cents, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 3, borderRadius: radius.round },
  segment: { minWidth: 6, borderRadius: radius.round },
});
