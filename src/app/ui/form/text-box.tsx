import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { type Colors, createThemedStyles, RADIUS, SPACE, TYPOGRAPHY, useColors } from '../theme';
import { FieldFrame, type FieldFrameProps } from './field-frame';

export type TextBoxProps = FieldFrameProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

/** A labelled text input that is not bound to a form. */
export function TextBox({ label, hint, error, ...inputProps }: TextBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, error ? styles.invalid : null]}
      />
    </FieldFrame>
  );
}

/** The style that the platforms' date and time inputs share with text inputs. */
export function getInputAppearance(colors: Colors) {
  return {
    minHeight: 52,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  };
}

const useStyles = createThemedStyles((colors) => ({
  input: { ...getInputAppearance(colors), color: colors.ink, fontSize: TYPOGRAPHY.body.fontSize },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  invalid: { borderWidth: 2, borderColor: colors.red },
}));
