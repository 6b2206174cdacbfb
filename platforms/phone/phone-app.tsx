import { Bitter_700Bold } from '@expo-google-fonts/bitter/700Bold';
import { useFonts } from 'expo-font';
import { App } from '../../src/app/app';
import { HEADING_FONT_FAMILY } from '../../src/app/ui/theme';
import { phoneDevice } from './phone-device';

export function PhoneApp() {
  const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Bitter_700Bold });
  // Text that is laid out before its font loads keeps the system font. After an error, that font is acceptable.
  if (!isFontLoaded && !fontError) return null;
  return <App device={phoneDevice} />;
}
