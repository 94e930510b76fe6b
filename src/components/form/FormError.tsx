import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from '../Banner';

/** Shows a form's `errors.root`, the failure that belongs to no field. */
export function FormError<Values extends FieldValues>({ control }: { control: Control<Values> }) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} /> : null;
}
