import { ScrollView } from 'react-native';
import type { ChoiceProps } from './chip';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, SPACE } from './theme';
import { Touchable } from './touchable';

/** Switches between the views of one screen. It scrolls sideways when large text makes it wider than the screen. */
export function TabStrip<Value extends string>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Row gap="none" role="tablist" aria-label={label} style={styles.content}>
        {choices.map((choice) => (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={[styles.tab, choice.value === value && styles.selectedTab]}
          >
            <Text variant="label" color={choice.value === value ? 'ink' : 'muted'}>
              {choice.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.ink },
}));
