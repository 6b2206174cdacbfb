import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  set,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type { ValidationIssue } from '../../../domain/records/declaration';

/** A react-hook-form whose rules come from the domain. Use it directly only for a form that stores no record. */
export function useValidatedForm<Values extends FieldValues>(
  initialValues: Values,
  findIssues: (values: Values) => ValidationIssue[],
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver(values) {
      const issues = findIssues(values);
      if (issues.length === 0) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      // Reversed, so that a field shows the first of its issues.
      for (const { field, code, limit } of issues.reverse())
        set(errors, field, { type: code, message: String(limit ?? 0) });
      return { values: {}, errors };
    },
  });
}
