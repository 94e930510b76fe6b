import { useLayoutEffect, useRef } from 'react';

interface WheelProps {
  name: string;
  label: string;
  first: number;
  last: number;
  value: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

/** One column of the date picker: a list box that keeps its selection in the middle row. */
export function Wheel({
  name,
  label,
  first,
  last,
  value,
  formatValue = String,
  onChange,
}: WheelProps) {
  const selectRef = useRef<HTMLSelectElement>(null);
  useLayoutEffect(() => {
    const select = selectRef.current!;
    select.scrollTop = select.selectedIndex * select.options[0]!.offsetHeight;
  }, [value]);

  const values = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return (
    <select
      ref={selectRef}
      data-testid={`date-picker-${name}`}
      aria-label={label}
      size={5}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    >
      {values.map(optionValue => (
        <option key={optionValue} value={optionValue}>
          {formatValue(optionValue)}
        </option>
      ))}
    </select>
  );
}
