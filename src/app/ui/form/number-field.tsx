import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { parseDecimal } from '../../../domain/numbers';
import type { Unit } from '../../../domain/units';
import { useFormatter } from '../formatter';
import { TextBox } from './text-box';
import { type FieldProps, useField } from './use-field';

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric pads of iOS, Safari included, have no minus sign.
  signed: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' } as const),
} as const;

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values, number | null> {
  keyboard?: keyof typeof KEYBOARD_TYPES;
  /** The form holds the metric value. It is converted only when the user types, so reopening never makes it drift. */
  unit?: Unit;
}

export function NumberField<Values extends FieldValues>({
  keyboard = 'decimal',
  unit,
  ...fieldProps
}: NumberFieldProps<Values>) {
  const { formatEditableNumber } = useFormatter();
  const formatValue = (metricValue: number) => formatEditableNumber(unit ? unit.fromMetric(metricValue) : metricValue);
  const { value, setValue, frameProps } = useField<Values, number | null>(fieldProps, formatValue);
  // The typed text stays as it is ("12," or "abc") for as long as the form holds the value that it gave.
  const [typed, setTyped] = useState<{ text: string; value: number | null }>({ text: '', value: null });
  const storedText = value === null ? '' : formatValue(value);

  function changeText(text: string): void {
    const number = parseDecimal(text);
    const metricValue = unit && number !== null ? unit.toMetric(number) : number;
    setTyped({ text, value: metricValue });
    setValue(metricValue);
  }

  return (
    <TextBox
      {...frameProps}
      label={unit ? `${frameProps.label} (${unit.symbol})` : frameProps.label}
      keyboardType={KEYBOARD_TYPES[keyboard]}
      value={Object.is(typed.value, value) ? typed.text : storedText}
      onChangeText={changeText}
    />
  );
}
