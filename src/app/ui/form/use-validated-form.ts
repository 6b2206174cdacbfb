import { useEffect } from 'react';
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
  const form = useForm<Values>({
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

  // react-hook-form refreshes only the edited field's error, but a rule that spans fields can be met from another one.
  // Reading `formState.errors` here instead would render the whole form twice at each save.
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => Object.keys(errors).length > 0 && void trigger(),
      }),
    [subscribe, trigger],
  );
  return form;
}
