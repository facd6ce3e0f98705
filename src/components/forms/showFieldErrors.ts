import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../../api/apiError';

/** Shows each of `error.fields` beside its form field, or `error.message` as the form's root error. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: ApiError,
): void {
  const fieldNames = Object.keys(error.fields).filter(
    name => name in form.getValues(),
  );
  // Focus scrolls the first invalid field into view.
  fieldNames.forEach((name, index) =>
    form.setError(
      name as Path<Values>,
      { message: error.fields[name] },
      { shouldFocus: index === 0 },
    ),
  );
  if (fieldNames.length === 0) {
    form.setError('root', { type: error.code, message: error.message });
  }
}
