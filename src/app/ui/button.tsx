import { ActivityIndicator } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { type ColorName, createThemedStyles, RADIUS, SPACE, TARGET, useColors } from './theme';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'ink',
  tinted: 'ink',
  plain: 'link',
  danger: 'redText',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** For a label that repeats in a list, such as "Visit". It must contain the visible label. */
  accessibleLabel?: string;
  /** A screen has one `primary` button: its main action. */
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof TARGET;
  icon?: Glyph;
  fills?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'regular',
  icon,
  isBusy,
  isDisabled,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={props.accessibleLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={props.onPress}
      style={[
        styles.button,
        styles[variant],
        size === 'glove' && styles.glove,
        props.fills && styles.fill,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={20} />
      )}
      <Text variant="strong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'size' | 'isDisabled' | 'onPress'> & { icon: Glyph };

export function IconButton({ label, icon, variant, size, isDisabled, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.iconButton,
        variant && styles[variant],
        size === 'glove' && styles.glove,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} color={variant && LABEL_COLORS[variant]} size={24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    maxWidth: '100%',
  },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.md },
  primary: { backgroundColor: colors.accent, minHeight: 56 },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  tinted: { backgroundColor: colors.accentTint },
  plain: { paddingHorizontal: SPACE.sm },
  danger: { borderWidth: 1, borderColor: colors.red },
  glove: { minHeight: TARGET.glove, minWidth: TARGET.glove },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
}));
