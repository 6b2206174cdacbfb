import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextBox } from './text-box';
import { type FieldProps, useField } from './use-field';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> & Omit<TextInputProps, 'style'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onEdit,
  ...inputProps
}: TextFieldProps<Values>) {
  const { value, setValue, frameProps } = useField<Values, string>({ control, name, label, hint, onEdit });
  return <TextBox {...inputProps} {...frameProps} value={value ?? ''} onChangeText={setValue} />;
}
