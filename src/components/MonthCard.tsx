import { useState, type PropsWithChildren } from 'react';
import type { Month } from '../domain/types';
import { useFormatters } from '../hooks/useFormatters';
import { AmountCard, type AmountCardProps } from './AmountCard';
import { MonthSheet } from './MonthSheet';
import { useMonthSteps } from './periodSteps';

interface MonthCardProps extends Pick<AmountCardProps, 'cents' | 'caption' | 'details'> {
  month: Month;
  onMonthChange(month: Month): void;
}

/** An `AmountCard` whose arrows step through months and whose title opens a month picker. */
export function MonthCard({ month, onMonthChange, ...props }: PropsWithChildren<MonthCardProps>) {
  const steps = useMonthSteps(month, onMonthChange);
  const { formatMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <AmountCard
        {...props}
        {...steps}
        title={formatMonth(month)}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthSheet month={month} onSelect={onMonthChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
