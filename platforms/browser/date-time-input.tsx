import { useState } from 'react';
import type { DateTimeInputProps } from '../../src/app/device';
import { getInputAppearance } from '../../src/app/ui/form/text-box';
import { TYPOGRAPHY, useColors } from '../../src/app/ui/theme';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const colors = useColors();
  // Typing a year passes through values such as 0002, which the form ignores and must not overwrite.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={typedValue ?? value ?? ''}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={({ target }) => {
        setTypedValue(target.value);
        onChange(target.value || null);
      }}
      onBlur={() => setTypedValue(null)}
      style={{
        ...getInputAppearance(colors),
        boxSizing: 'border-box',
        width: '100%',
        borderStyle: 'solid',
        color: colors.ink,
        font: `${TYPOGRAPHY.body.fontSize}px -apple-system, "Segoe UI", Roboto, sans-serif`,
      }}
    />
  );
}
