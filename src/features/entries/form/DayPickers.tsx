import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getCalendarWeeks } from '../../../domain/calendarMonth';
import { createRange } from '../../../domain/collections';
import {
  addDays,
  addMonthsToMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonth,
} from '../../../domain/dates';
import { getSeriesEndDate } from '../../../domain/recurrence';
import type { CalendarDate } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../../theme';
import { toggleItem } from './repeatSettings';

/** Any week from Sunday, as a source of weekday names. */
const SAMPLE_WEEK = createRange(DAYS_PER_WEEK).map(weekday => addDays('2023-01-01', weekday));

interface DayToggleProps {
  text: string;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function DayToggle({ text, label, isSelected, onPress }: DayToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.cell}
      onPress={onPress}
    >
      <View style={[styles.circle, isSelected && styles.selected]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function WeekdaysPicker({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}) {
  const { formatDate } = useFormatters();
  return (
    <View style={useStyles().row}>
      {SAMPLE_WEEK.map((date, weekday) => (
        <DayToggle
          key={date}
          text={formatDate(date, 'weekday')}
          label={formatDate(date, 'weekdayName')}
          isSelected={weekdays.includes(weekday)}
          onPress={() => onChange(toggleItem(weekdays, weekday))}
        />
      ))}
    </View>
  );
}

interface DatesPickerProps {
  dates: CalendarDate[];
  startDate: CalendarDate;
  onChange(dates: CalendarDate[]): void;
}

/** A month grid for choosing several dates, from the month of `startDate` to the series limit. */
export function DatesPicker({ dates, startDate, onChange }: DatesPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const [month, setMonth] = useState(getMonth(startDate));
  const firstMonth = getMonth([startDate, ...dates].sort()[0]);
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('previousMonth')}
          disabled={month <= firstMonth}
          onPress={() => setMonth(addMonthsToMonth(month, -1))}
        />
        <Text variant="strong">{formatMonth(month)}</Text>
        <IconButton
          icon="chevron-right"
          label={t('nextMonth')}
          disabled={month >= getMonth(getSeriesEndDate(startDate))}
          onPress={() => setMonth(addMonthsToMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {SAMPLE_WEEK.map(date => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {getCalendarWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, weekday) =>
            date ? (
              <DayToggle
                key={date}
                text={String(getDayOfMonth(date))}
                label={formatDate(date, 'longHeading')}
                isSelected={dates.includes(date)}
                onPress={() => onChange(toggleItem(dates, date))}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The negative margin keeps seven cells at the minimum touch size on a 320 dp screen.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  weekday: { flex: 1 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
