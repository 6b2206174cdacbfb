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

const visibleToast = new ObservableValue<Toast | null>(null);

export const showToast: Device['showToast'] = (message, kind) => {
  const toast = { message, kind };
  visibleToast.setValue(toast);
  setTimeout(() => visibleToast.getValue() === toast && visibleToast.setValue(null), TOAST_KINDS[kind].durationMs);
};

export function ToastHost() {
  const styles = useStyles();
  const toast = useObservableValue(visibleToast);
  return (
    <View aria-live="polite" style={styles.host}>
      {toast && (
        <Row gap="md" style={[styles.toast, styles[toast.kind]]}>
          <Icon glyph={TOAST_KINDS[toast.kind].icon} color="paper" />
          <Text color="paper">{toast.message}</Text>
        </Row>
      )}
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
