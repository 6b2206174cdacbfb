import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { View } from 'react-native';
import { useObservableValue } from '../../src/app/data/contexts';
import { ObservableValue } from '../../src/app/data/observable-value';
import type { Device } from '../../src/app/device';
import { Icon } from '../../src/app/ui/icon';
import { Row } from '../../src/app/ui/layout';
import { Text } from '../../src/app/ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../src/app/ui/theme';

const TOAST_KINDS = {
  success: { icon: CircleCheck, durationMs: 1800 },
  error: { icon: OctagonAlert, durationMs: 6000 },
};

interface Toast {
  message: string;
  kind: keyof typeof TOAST_KINDS;
}

const visibleToasts = new ObservableValue<Toast[]>([]);

function hideToast(toast: Toast): void {
  visibleToasts.setValue(visibleToasts.getValue().filter((other) => other !== toast));
}

/** A toast replaces only the one of its own kind, so that a success never hides an error. */
export const showToast: Device['showToast'] = (message, kind) => {
  const toast = { message, kind };
  visibleToasts.setValue([...visibleToasts.getValue().filter((other) => other.kind !== kind), toast]);
  setTimeout(() => hideToast(toast), TOAST_KINDS[kind].durationMs);
};

export function ToastHost() {
  const styles = useStyles();
  const toasts = useObservableValue(visibleToasts);
  return (
    <View aria-live="polite" style={styles.host}>
      {toasts.map(({ message, kind }) => (
        <Row key={kind} gap="md" style={[styles.toast, styles[kind]]}>
          <Icon glyph={TOAST_KINDS[kind].icon} color="paper" />
          <Text color="paper">{message}</Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    gap: SPACE.sm,
    // A toast must never take a tap meant for the control beneath it.
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    // Covers a header's title and subtitle.
    minHeight: 60,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
  },
  success: { backgroundColor: colors.ink },
  error: { backgroundColor: colors.redText },
}));
