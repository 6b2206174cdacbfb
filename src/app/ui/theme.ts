import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

/** Every text colour keeps a contrast of 7:1 on `paper`, `card`, `sunken` and the tints. */
export const LIGHT_COLORS = {
  paper: '#FBF7EF',
  card: '#FFFFFF',
  sunken: '#F3ECDD',
  ink: '#221B10',
  muted: '#534835',
  line: '#E6DCC8',
  outline: '#94866C',
  accent: '#F2A900',
  accentTint: '#FDEFC6',
  onAccent: '#221B10',
  link: '#624000',
  red: '#C8321F',
  redText: '#8E1A10',
  redTint: '#FCE9E4',
  amber: '#D47500',
  amberText: '#6A3F00',
  amberTint: '#FDEFD5',
  green: '#3A8749',
  greenText: '#1A5228',
  greenTint: '#E6F2E2',
  grey: '#8A8272',
  greyText: '#534835',
  greyTint: '#F3ECDD',
  blue: '#2B6CB0',
  purple: '#8245A8',
  backdrop: 'rgba(23, 19, 12, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  paper: '#16120B',
  card: '#231D13',
  sunken: '#2E271A',
  ink: '#F6EEDD',
  muted: '#D2C5AC',
  line: '#3B3222',
  outline: '#85785F',
  accent: '#F2A900',
  accentTint: '#3B2D08',
  onAccent: '#221B10',
  link: '#FFCB57',
  red: '#F2705C',
  redText: '#FFB4A8',
  redTint: '#3D1A14',
  amber: '#F09A36',
  amberText: '#FFC987',
  amberTint: '#3A280D',
  green: '#67BB76',
  greenText: '#A6DFAE',
  greenTint: '#17301C',
  grey: '#9C937F',
  greyText: '#D2C5AC',
  greyTint: '#2E271A',
  blue: '#74AEEB',
  purple: '#C497E3',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const QUEEN_MARK_COLORS = {
  white: '#FFFFFF',
  yellow: '#F7D117',
  red: '#D8301F',
  green: '#2E9447',
  blue: '#2563C9',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16 } as const;

/** Minimum touch targets: `glove` inside a visit, `regular` elsewhere. */
export const TARGET = { regular: 48, glove: 64 } as const;

export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const CONTENT_MAX_WIDTH = { narrow: 640, wide: 1120 } as const;

/** Each entry point loads the bold face of this family under this name. Body text uses the system font. */
export const HEADING_FONT_FAMILY = 'Bitter';

export const TYPOGRAPHY = StyleSheet.create({
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 20, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 15, lineHeight: 20 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export const ColorsContext = createContext(LIGHT_COLORS);
export const WideLayoutContext = createContext(false);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function useIsWideLayout(): boolean {
  return useContext(WideLayoutContext);
}

/** Returns a hook that gives the style sheet of the current colour scheme, which is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
