import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Shown before the label, in place of the check mark. */
  adornment?: ReactNode;
  onPress(): void;
}

export function Chip({ label, role, isSelected, adornment, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {adornment ?? (isSelected && role === 'checkbox' && <Icon glyph={Check} color="paper" size={18} />)}
      <Text color={isSelected ? 'paper' : 'ink'}>{label}</Text>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  adornment?: ReactNode;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChipGroup<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row wraps role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          adornment={choice.adornment}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
