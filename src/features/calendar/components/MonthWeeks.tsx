import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCalendarWeeks, isShift, summarizeCalendarMonth } from '../../../domain/calendarMonth';
import type { Ledger } from '../../../domain/ledger';
import type { CalendarDate, Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { DAY_CELL_HEIGHT, DayCell } from './DayCell';

interface MonthWeeksProps {
  ledger: Ledger;
  month: Month;
  selectedDate: CalendarDate | null;
  onSelect(date: CalendarDate): void;
}

export const MonthWeeks = memo(function MonthWeeksView({
  ledger,
  month,
  selectedDate,
  onSelect,
}: MonthWeeksProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  const weeks = useMemo(() => {
    const { entriesByDate } = summarizeCalendarMonth(ledger, month);
    function describeDay(date: CalendarDate) {
      const entries = entriesByDate.get(date) ?? [];
      const shiftCount = entries.filter(isShift).length;
      const accessibilityLabel = [
        formatDate(date, 'longHeading'),
        shiftCount > 0 && t('shiftCount', { count: shiftCount }),
        entries.length > shiftCount && t('entryCount', { count: entries.length }),
      ]
        .filter(Boolean)
        .join(', ');
      return { date, entries, accessibilityLabel };
    }
    return getCalendarWeeks(month).map(week => week.map(date => (date ? describeDay(date) : null)));
  }, [ledger, month, t, formatDate]);

  return weeks.map((week, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {week.map((day, weekday) =>
        day ? (
          <DayCell
            key={weekday}
            {...day}
            ledger={ledger}
            isToday={day.date === today}
            isSelected={day.date === selectedDate}
            onSelect={onSelect}
          />
        ) : (
          <View key={weekday} style={styles.blank} />
        ),
      )}
    </View>
  ));
});

const styles = StyleSheet.create({
  week: { height: DAY_CELL_HEIGHT, flexDirection: 'row' },
  blank: { flex: 1 },
});
