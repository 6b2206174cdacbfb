import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Sets several fields from the program. Their errors refresh once the form has been submitted. */
export function setFormValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  values: Partial<NoInfer<Values>>,
): void {
  for (const [name, value] of Object.entries(values))
    form.setValue(name as FieldPath<Values>, value, { shouldValidate: form.formState.isSubmitted });
}
