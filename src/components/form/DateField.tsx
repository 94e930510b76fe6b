import { useState } from 'react';
import { toCalendarDate, toLocalDate } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { CalendarDate } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateStyle } from '../../i18n/formatters';
import { Icon } from '../Icon';
import { DateWheelSheet } from './DateWheelSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  dateStyle?: DateStyle;
  hasIcon?: boolean;
  onChange(value: CalendarDate): void;
}

export function DateField({
  value,
  dateStyle = 'medium',
  hasIcon,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={formatDate(value, dateStyle)}
        leading={hasIcon && <Icon name="calendar-outline" color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateWheelSheet
          mode="date"
          title={fieldProps.label}
          initialDate={toLocalDate(value)}
          minimumDate={toLocalDate(MIN_DATE)}
          maximumDate={toLocalDate(MAX_DATE)}
          onDone={date => onChange(toCalendarDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
