import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MonthSheet } from '../../../components/MonthSheet';
import { useMonthSteps } from '../../../components/periodSteps';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { CalendarMonth } from '../../../domain/calendarMonth';
import type { Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { MIN_TOUCH_SIZE } from '../../../theme';

interface MonthHeadingProps {
  month: Month;
  summary: CalendarMonth;
  onMonthChange(month: Month): void;
}

export function MonthHeading({ month, summary, onMonthChange }: MonthHeadingProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { previous, next } = useMonthSteps(month, onMonthChange);
  const { shiftCount, shiftMinutes } = summary;
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" {...previous} />
      <Touchable testID="calendar-month" style={styles.title} onPress={() => setIsPickerOpen(true)}>
        <Text variant="heading" align="center">
          {formatMonth(month)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('shiftCount', { count: shiftCount })}
          {shiftMinutes > 0 && ` · ${formatDuration(shiftMinutes)}`}
        </Text>
      </Touchable>
      <IconButton icon="chevron-right" {...next} />
      {isPickerOpen && (
        <MonthSheet month={month} onSelect={onMonthChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
