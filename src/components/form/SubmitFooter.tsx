import type { FieldValues } from 'react-hook-form';
import type { OnlineForm } from '../../hooks/useOnlineForm';
import { Button, type ButtonProps } from '../Button';
import { FormError } from './FormError';

interface SubmitFooterProps<Values extends FieldValues> extends Pick<
  ButtonProps,
  'label' | 'variant'
> {
  form: OnlineForm<Values>;
}

/** An online form's submit button, below the failure of its last attempt. */
export function SubmitFooter<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitFooterProps<Values>) {
  return (
    <>
      <FormError control={form.control} />
      <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
