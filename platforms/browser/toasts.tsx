import { Toaster, toast } from 'sonner';
import type { Device } from '../../src/app/device';
import { RADIUS, TYPOGRAPHY, useColors } from '../../src/app/ui/theme';

const TOAST_DURATIONS_MS = { success: 1800, error: 6000 };

export const showToast: Device['showToast'] = (message, kind) => {
  toast[kind](message, { id: kind, duration: TOAST_DURATIONS_MS[kind] });
};

export function ToastHost() {
  const colors = useColors();
  const style = {
    background: colors.ink,
    color: colors.paper,
    border: 'none',
    borderRadius: RADIUS.md,
    fontSize: TYPOGRAPHY.body.fontSize,
  };
  return <Toaster position="top-center" toastOptions={{ style }} />;
}
