import { clamp, getDaysInMonth, setDate, setHours, setMinutes, setMonth, setYear } from 'date-fns';
import { padTwoDigits } from '../../../src/domain/dates';
import type { DatePickerProps } from '../../../src/services/types';
import './DatePicker.css';
import { Wheel } from './Wheel';

export function DatePicker({
  mode,
  date,
  minimumDate = new Date(1900, 0, 1),
  maximumDate = new Date(2100, 11, 31),
  locale,
  theme,
  onDateChange,
}: DatePickerProps) {
  const fieldNames = new Intl.DisplayNames(locale, { type: 'dateTimeField' });
  const getWheelProps = (name: string, setField: (date: Date, value: number) => Date) => ({
    name,
    label: fieldNames.of(name) ?? name,
    onChange: (value: number) =>
      onDateChange(clamp(setField(date, value), { start: minimumDate, end: maximumDate })),
  });

  return (
    <div className="date-picker" style={{ colorScheme: theme }}>
      {mode === 'date' ? (
        <>
          <Wheel
            {...getWheelProps('day', setDate)}
            first={1}
            last={getDaysInMonth(date)}
            value={date.getDate()}
          />
          <Wheel
            {...getWheelProps('month', setMonth)}
            first={0}
            last={11}
            value={date.getMonth()}
            formatValue={month => setMonth(date, month).toLocaleString(locale, { month: 'long' })}
          />
          <Wheel
            {...getWheelProps('year', setYear)}
            first={minimumDate.getFullYear()}
            last={maximumDate.getFullYear()}
            value={date.getFullYear()}
          />
        </>
      ) : (
        <>
          <Wheel
            {...getWheelProps('hour', setHours)}
            first={0}
            last={23}
            value={date.getHours()}
            formatValue={padTwoDigits}
          />
          <Wheel
            {...getWheelProps('minute', setMinutes)}
            first={0}
            last={59}
            value={date.getMinutes()}
            formatValue={padTwoDigits}
          />
        </>
      )}
    </div>
  );
}
