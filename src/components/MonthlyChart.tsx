import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Month, SourceColor } from '../domain/types';
import { useFormatters } from '../hooks/useFormatters';
import { spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Text } from './Text';
import { ValueRow } from './ValueRow';

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.62;

interface MonthlyChartProps {
  /** One or more consecutive months. */
  totals: { month: Month; cents: number }[];
  sourceColor?: SourceColor;
}

/** A bar per month. It names the highest month's amount, or that of the month being touched. */
export function MonthlyChart({ totals, sourceColor }: MonthlyChartProps) {
  const { colors, sourceColors } = useTheme();
  const { formatMoney, formatMonth } = useFormatters();
  const [width, setWidth] = useState(0);
  const [touchedMonth, setTouchedMonth] = useState<Month | null>(null);
  const highest = totals.reduce((best, total) => (total.cents > best.cents ? total : best));
  const selected = totals.find(total => total.month === touchedMonth) ?? highest;
  const columnWidth = width / totals.length;
  const barColor = sourceColor ? sourceColors[sourceColor] : colors.primary;

  function selectColumnAt(x: number) {
    setTouchedMonth(totals[Math.floor(x / columnWidth)]?.month ?? null);
  }

  return (
    <Card>
      <ValueRow isTotal label={formatMonth(selected.month)} value={formatMoney(selected.cents)} />
      <View
        accessible
        role="img"
        aria-label={totals
          .map(({ month, cents }) => `${formatMonth(month)}: ${formatMoney(cents)}`)
          .join('; ')}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={event => selectColumnAt(event.nativeEvent.locationX)}
        onResponderMove={event => selectColumnAt(event.nativeEvent.locationX)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {totals.map(({ month, cents }, index) => {
            const fraction = cents > 0 ? cents / highest.cents : 0;
            const height = Math.max(MIN_BAR_HEIGHT, fraction * CHART_HEIGHT);
            return (
              <Rect
                key={month}
                x={columnWidth * (index + (1 - BAR_WIDTH_RATIO) / 2)}
                y={CHART_HEIGHT - height}
                width={columnWidth * BAR_WIDTH_RATIO}
                height={height}
                rx={4}
                fill={cents > 0 ? barColor : colors.track}
                opacity={month === selected.month ? 1 : 0.45}
              />
            );
          })}
        </Svg>
        <View style={styles.labels}>
          {totals.map(({ month }) => (
            <Text
              key={month}
              variant="caption"
              align="center"
              weight={month === selected.month ? 'bold' : 'regular'}
              color={month === selected.month ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {formatMonth(month, 'initial')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // `box-only` keeps `locationX` relative to the plot instead of the touched bar or label.
  plot: { gap: spacing.xs, pointerEvents: 'box-only' },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
