import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonthsToMonth } from '../domain/dates';
import type { Month } from '../domain/types';
import { useFormatters } from '../hooks/useFormatters';
import { AmountCard, type AmountCardProps } from './AmountCard';
import { MonthSheet } from './MonthSheet';

interface MonthCardProps extends Pick<AmountCardProps, 'cents' | 'caption' | 'details'> {
  month: Month;
  onMonthChange(month: Month): void;
}

/** An `AmountCard` whose arrows step through months and whose title opens a month picker. */
export function MonthCard({ month, onMonthChange, ...props }: PropsWithChildren<MonthCardProps>) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <AmountCard
        {...props}
        title={formatMonth(month)}
        previous={{
          label: t('previousMonth'),
          onPress: () => onMonthChange(addMonthsToMonth(month, -1)),
        }}
        next={{ label: t('nextMonth'), onPress: () => onMonthChange(addMonthsToMonth(month, 1)) }}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthSheet month={month} onSelect={onMonthChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
