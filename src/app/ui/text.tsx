import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { mapValues } from '../../domain/collections';
import { type ColorName, createThemedStyles, TYPOGRAPHY } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', isCentered, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      // The native `Text`, unlike `View`, does not read `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
      style={[styles.text, TYPOGRAPHY[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant={level === 1 ? 'title' : 'heading'} role="heading" aria-level={level} {...props} />;
}

const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  // In a row, native text overflows instead of wrapping unless it may shrink.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
