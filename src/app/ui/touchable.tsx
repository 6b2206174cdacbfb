import { Pressable, type PressableProps, type Role, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** The base of every control: a required role, the minimum target size, and feedback while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  // react-native-web activates only buttons with the space bar. Radios, checkboxes and tabs need it too.
  const keyboardProps: object = {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ' || props.role === 'button' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboardProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET.regular, minWidth: TARGET.regular, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
