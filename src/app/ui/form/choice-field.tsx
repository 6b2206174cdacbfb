import type { FieldValues } from 'react-hook-form';
import { Checkbox } from '../checkbox';
import { ChipGroup, type Choice } from '../chip';
import { FieldFrame } from './field-frame';
import { type FieldProps, useField } from './use-field';

type ChoiceFieldProps<Values extends FieldValues, Value> = FieldProps<Values, Value> & {
  choices: readonly Choice<Value>[];
};

export function ChoiceField<Values extends FieldValues, Value>({
  choices,
  ...fieldProps
}: ChoiceFieldProps<Values, Value>) {
  const { value, setValue, frameProps } = useField<Values, Value>(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup label={frameProps.label} choices={choices} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

export function CheckboxField<Values extends FieldValues>(props: FieldProps<Values, boolean>) {
  const { value, setValue } = useField(props);
  return <Checkbox label={props.label} hint={props.hint} isChecked={value === true} onChange={setValue} />;
}
