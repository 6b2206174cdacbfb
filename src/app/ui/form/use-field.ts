import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { IssueCode } from '../../../domain/records/declaration';
import { useTranslation } from '../../text/use-translation';

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value | null | undefined>;
  label: string;
  hint?: string;
  /** Called after the user, and not the program, changes the value. */
  onEdit?(value: Value): void;
}

/** Binds a control to a form field, and translates the field's validation issue. */
export function useField<Values extends FieldValues, Value>(
  { control, name, label, hint, onEdit }: FieldProps<Values, Value>,
  formatLimit: (limit: number) => string = String,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const issue = fieldState.error;
  // `useValidatedForm` stores an issue's code as the error's type, and its limit as the message.
  const error = issue && t(`validation.${issue.type as IssueCode}`, { limit: formatLimit(Number(issue.message)) });
  return {
    value: (field.value ?? null) as Value | null,
    frameProps: { label, hint, error, ref: field.ref },
    setValue(value: Value) {
      field.onChange(value);
      onEdit?.(value);
    },
  };
}
