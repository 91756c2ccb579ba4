import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, errorMessage } from '@/api';
import { haptics } from '@/platform/haptics';

/** Puts a failed save beside the field that the server named, or else in `errors.root`. */
export function showRefusal<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  const name = field && field in form.getValues() ? (field as Path<Values>) : 'root';
  haptics.refuse();
  form.setError(name, { message: errorMessage(error) }, { shouldFocus: true });
}
