import { describe, expect, it, vi } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/app/ui/theme';

// Node cannot parse React Native's Flow source.
vi.mock('react-native', () => ({ StyleSheet: { create: (styles) => styles } }));

const SURFACES = ['paper', 'card', 'sunken', 'accentTint', 'redTint', 'amberTint', 'greenTint', 'greyTint'];
const TEXT_COLORS = ['ink', 'muted', 'link', 'redText', 'amberText', 'greenText', 'greyText'];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = Array.from(Buffer.from(color.slice(1), 'hex'), (byte) => byte / 255).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each([...TEXT_COLORS.map((textColor) => [textColor, SURFACES]), ['onAccent', ['accent']], ['paper', ['ink']]])(
    'gives %s text a contrast of 7:1',
    (textColor, surfaces) => {
      for (const surface of surfaces)
        expect(getContrastRatio(colors[textColor], colors[surface]), surface).toBeGreaterThanOrEqual(7);
    },
  );
});
