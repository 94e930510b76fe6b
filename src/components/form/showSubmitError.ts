import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../api/errors';
import { getErrorMessage, getFieldErrorMessage } from '../../i18n/errorMessages';

/** Puts each refused field's message beside that field, and any other failure in `errors.root`. */
export function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const visibleErrors = fieldErrors.filter(({ path }) => path[0] in form.getValues());
  for (const { path, code } of visibleErrors) {
    form.setError(path[0] as Path<Values>, { message: getFieldErrorMessage(code) });
  }
  if (visibleErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
