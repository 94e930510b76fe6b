import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { getCalendarWeeks, isShift, type CalendarMonth } from '../../../domain/calendarMonth';
import { getMonth } from '../../../domain/dates';
import type { CalendarDate } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useLedger } from '../../../store/ledgerStore';
import { spacing } from '../../../theme';
import { DAY_CELL_HEIGHT, DayCell } from './DayCell';
import { MonthGestureArea } from './MonthGestureArea';

interface MonthGridProps {
  selectedDate: CalendarDate;
  entriesByDate: CalendarMonth['entriesByDate'];
  onSelect(date: CalendarDate): void;
  onLongPress(date: CalendarDate): void;
  onSwipe(monthCount: number): void;
}

const WeekdayInitials = memo(function WeekdayInitialsView() {
  const { formatDate } = useFormatters();
  // The second week of any month is complete.
  const week = getCalendarWeeks(getMonth(useToday()))[1];
  const weekdayInitials = week.map(date => date && formatDate(date, 'weekdayInitial'));
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdayInitials.map((initial, weekday) => (
        <Text
          key={weekday}
          variant="caption"
          weight="semibold"
          color="textSecondary"
          align="center"
          style={styles.column}
        >
          {initial}
        </Text>
      ))}
    </View>
  );
});

/** The days of the month of `selectedDate`. */
export function MonthGrid({
  selectedDate,
  entriesByDate,
  onSelect,
  onLongPress,
  onSwipe,
}: MonthGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const ledger = useLedger();
  const today = useToday();
  const weeks = getCalendarWeeks(getMonth(selectedDate));

  function describeDay(date: CalendarDate): string {
    const entries = entriesByDate.get(date) ?? [];
    const shiftCount = entries.filter(isShift).length;
    return [
      formatDate(date, 'longHeading'),
      shiftCount > 0 && t('shiftCount', { count: shiftCount }),
      entries.length > shiftCount && t('entryCount', { count: entries.length }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function handleLongPress(weekIndex: number, weekday: number) {
    const date = weeks[weekIndex]?.[weekday];
    if (date) {
      onLongPress(date);
    }
  }

  // Cells are keyed by position, so that changing month updates them instead of remounting them.
  return (
    <>
      <WeekdayInitials />
      <MonthGestureArea onSwipe={onSwipe} onLongPress={handleLongPress}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, weekday) =>
              date ? (
                <DayCell
                  key={weekday}
                  date={date}
                  accessibilityLabel={describeDay(date)}
                  ledger={ledger}
                  entries={entriesByDate.get(date)}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              ) : (
                <View key={weekday} style={styles.column} />
              ),
            )}
          </View>
        ))}
      </MonthGestureArea>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  week: { height: DAY_CELL_HEIGHT, flexDirection: 'row' },
  column: { flex: 1 },
});
