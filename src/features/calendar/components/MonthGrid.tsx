import { Activity, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { getCalendarWeeks } from '../../../domain/calendarMonth';
import { addMonthsToMonth, getMonth } from '../../../domain/dates';
import type { CalendarDate } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useLedger } from '../../../store/ledgerStore';
import { spacing } from '../../../theme';
import { MonthGestureArea } from './MonthGestureArea';
import { MonthWeeks } from './MonthWeeks';

interface MonthGridProps {
  selectedDate: CalendarDate;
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
export function MonthGrid({ selectedDate, onSelect, onLongPress, onSwipe }: MonthGridProps) {
  const ledger = useLedger();
  const visibleMonth = getMonth(selectedDate);
  // React renders the two hidden months when idle, so a step to either only has to reveal it.
  const months = [-1, 0, 1].map(monthCount => addMonthsToMonth(visibleMonth, monthCount));

  function handleLongPress(weekIndex: number, weekday: number) {
    const date = getCalendarWeeks(visibleMonth)[weekIndex]?.[weekday];
    if (date) {
      onLongPress(date);
    }
  }

  return (
    <>
      <WeekdayInitials />
      <MonthGestureArea onSwipe={onSwipe} onLongPress={handleLongPress}>
        {months.map(month => (
          <Activity key={month} mode={month === visibleMonth ? 'visible' : 'hidden'}>
            <MonthWeeks
              ledger={ledger}
              month={month}
              selectedDate={month === visibleMonth ? selectedDate : null}
              onSelect={onSelect}
            />
          </Activity>
        ))}
      </MonthGestureArea>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  column: { flex: 1 },
});
