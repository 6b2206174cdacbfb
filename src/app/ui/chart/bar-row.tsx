import { View } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { createThemedStyles, SPACE } from '../theme';

interface BarRowProps {
  label: string;
  /** With its unit. */
  value: string;
  detail?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  /** Greys a bar that is shown only for comparison. */
  isMuted?: boolean;
}

/** One bar of a horizontal bar chart. Each carries its label and value, so a chart can be a virtualized list. */
export function BarRow({ label, value, detail, fraction, isMuted }: BarRowProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs" accessible role="group" aria-label={[label, value, detail].filter(Boolean).join(', ')}>
      <Row style={styles.labels}>
        <Text>
          {label}
          {detail ? <Text variant="caption" color="muted">{` · ${detail}`}</Text> : null}
        </Text>
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, isMuted && styles.mutedBar, { width: `${fraction * 100}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labels: { justifyContent: 'space-between', alignItems: 'flex-end' },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: { borderRadius: SPACE.xs, backgroundColor: colors.sunken },
  bar: { height: SPACE.md, minWidth: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: colors.accent },
  mutedBar: { backgroundColor: colors.outline },
}));
