import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Values extends FieldValues>
  extends Omit<FieldProps, 'error'>, Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  control: Control<Values>;
  /** The path of a string value. */
  name: FieldPath<Values>;
}

/** A labelled input bound to a react-hook-form value and its error. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        aria-label={label}
        {...inputProps}
        ref={field.ref}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
