import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each glyph from `lucide-react-native/icons/<name>`: the package's index puts every icon in the phone bundle. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ glyph: GlyphComponent, color = 'ink', size = 22 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} />
    </View>
  );
});
