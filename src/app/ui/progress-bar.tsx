import { View } from 'react-native';
import { createThemedStyles, RADIUS } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 12, borderRadius: RADIUS.sm, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', minWidth: 12, borderRadius: RADIUS.sm, backgroundColor: colors.accent },
}));
