import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import type { ClockTime } from '../../domain/types';
import { DateWheelSheet } from './DateWheelSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** The wheel needs a full date. Brazil changed no clocks on this one, so every time exists. */
const REFERENCE_DATE = '2024-01-15';
const INITIAL_TIME = '07:00';

interface TimeFieldProps extends FieldProps {
  value: ClockTime | null;
  trailing?: ReactNode;
  onChange(value: ClockTime): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={value}
        placeholder="--:--"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateWheelSheet
          mode="time"
          title={fieldProps.label}
          initialDate={new Date(`${REFERENCE_DATE}T${value ?? INITIAL_TIME}:00`)}
          onDone={date => onChange(format(date, 'HH:mm'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
