import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/errors';

export interface Problem {
  path: string;
  message: string;
}

/** Flattens react-hook-form's tree of errors. */
export function problemsIn(errors: unknown, path = ''): Problem[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ path, message: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, inner]) =>
    key === 'ref' ? [] : problemsIn(inner, path ? `${path}.${key}` : key),
  );
}

/** Puts the backend's objections beside their fields. False if it named no field. */
export function showServerProblems<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): boolean {
  const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
  fields.forEach(([path, message], index) =>
    form.setError(
      path as Path<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
  return fields.length > 0;
}
