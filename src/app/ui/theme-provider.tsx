import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';
import { ColorsContext, DARK_COLORS, LIGHT_COLORS, WIDE_LAYOUT_MIN_WIDTH, WideLayoutContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <ColorsContext value={colors}>
      <WideLayoutContext value={isWide}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <View style={{ flex: 1, backgroundColor: colors.paper }}>{children}</View>
      </WideLayoutContext>
    </ColorsContext>
  );
}
