import type { FieldValues } from 'react-hook-form';
import { useFormatters } from '../../hooks/useFormatters';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the amount as typed. The form's schema reads it with `parseMoney`. */
export function MoneyField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { formatAmount } = useFormatters();
  return (
    <TextField
      prefix="R$"
      inputMode="decimal"
      placeholder={formatAmount(0)}
      selectTextOnFocus
      {...props}
    />
  );
}
