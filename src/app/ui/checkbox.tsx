import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  hint?: string;
  /** Shows the box alone, for a row whose text stands beside it. */
  isLabelHidden?: boolean;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, hint, isLabelHidden, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon glyph={Check} color="paper" size={20} />}
      </View>
      {!isLabelHidden && (
        <Stack gap="none" fills>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checkedBox: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
