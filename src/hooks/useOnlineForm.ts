import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, ObjectSchema } from 'yup';
import { showSubmitError } from '../components/form/showSubmitError';

interface OnlineFormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<Values>;
  /** Calls the server. A rejection is shown on the form. */
  onSubmit(values: Values): Promise<unknown>;
}

export type OnlineForm<Values extends FieldValues> = UseFormReturn<Values> & {
  isSubmitting: boolean;
  submit(): Promise<void>;
};

/** A form whose values go straight to the server instead of through the outbox. */
export function useOnlineForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: OnlineFormOptions<Values>): OnlineForm<Values> {
  const form = useForm<Values>({
    defaultValues,
    resolver: yupResolver(schema as AnyObjectSchema),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: onSubmit,
    onError: error => showSubmitError(form, error),
  });
  const submit = form.handleSubmit(values => {
    if (!isPending) {
      mutate(values);
    }
  });
  return { ...form, isSubmitting: isPending, submit: () => submit() };
}
