import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildHexagonPath } from './hexagon';
import { type Glyph, Icon } from './icon';
import { Stack } from './layout';
import { Heading, Text } from './text';
import { SPACE, useColors } from './theme';

const NEIGHBOR_CELLS = buildHexagonPath(28, 38, 20) + buildHexagonPath(152, 74, 20) + buildHexagonPath(34, 80, 11);

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message: string;
  /** The first step, unless the screen's footer offers it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Stack style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={180} height={112} style={StyleSheet.absoluteFill}>
          <Path d={NEIGHBOR_CELLS} fill="none" stroke={colors.line} strokeWidth={3} strokeLinejoin="round" />
          <Path
            d={buildHexagonPath(90, 56, 42)}
            fill={colors.accentTint}
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
        <Icon glyph={icon} size={36} />
      </View>
      <Heading isCentered>{title}</Heading>
      <Text color="muted" isCentered>
        {message}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingVertical: SPACE.xl },
  illustration: { width: 180, height: 112, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
