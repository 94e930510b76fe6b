import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isShift } from '../../../domain/calendarMonth';
import { getDayOfMonth } from '../../../domain/dates';
import { getSource, type Ledger } from '../../../domain/ledger';
import type { CalendarDate, Entry } from '../../../domain/types';
import { createStyles, radius, useTheme } from '../../../theme';

export const DAY_CELL_HEIGHT = 48;
const CIRCLE_SIZE = 42;
const DOT_SIZE = 6;
const MAX_DOT_COUNT = 4;
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  date: CalendarDate;
  accessibilityLabel: string;
  ledger: Ledger;
  entries: Entry[];
  isToday: boolean;
  isSelected: boolean;
  onSelect(date: CalendarDate): void;
}

/** A day with a dot per shift and a ring per entry of another type. */
export const DayCell = memo(function DayCellView({
  date,
  accessibilityLabel,
  ledger,
  entries,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps) {
  const styles = useStyles();
  const { colors, sourceColors } = useTheme();
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={() => onSelect(date)}
    >
      {(isToday || isSelected) && <View style={[styles.circle, isSelected && styles.selected]} />}
      <Text
        variant="input"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.number}
      >
        {getDayOfMonth(date)}
      </Text>
      {entries.length > 0 && (
        <View style={styles.dots}>
          {entries.slice(0, MAX_DOT_COUNT).map(entry => {
            const color = isSelected
              ? colors.onPrimary
              : sourceColors[getSource(ledger, entry.sourceId).color];
            return isShift(entry) ? (
              <View
                key={entry.id}
                testID="shift-dot"
                style={[styles.dot, { backgroundColor: color }]}
              />
            ) : (
              <View key={entry.id} style={[styles.dot, styles.ring, { borderColor: color }]} />
            );
          })}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  selected: { backgroundColor: colors.primary },
  number: { position: 'relative', marginBottom: 2 },
  dots: { position: 'absolute', bottom: 8, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round },
  ring: { borderWidth: 1.5 },
}));
