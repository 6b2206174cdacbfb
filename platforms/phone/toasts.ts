import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform } from 'react-native';
import type { Device } from '../../src/app/device';

const TOAST_DURATION_SECONDS = 2;

export const showToast: Device['showToast'] = (message, kind) => {
  if (kind === 'error') {
    // A native toast truncates its text to one or two lines, and an error ends with what to do next.
    Alert.alert('', message);
    return;
  }
  toast({ title: message, preset: 'done', haptic: 'success', duration: TOAST_DURATION_SECONDS });
  // Android announces its own toasts.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
};
