import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ConditionLevel } from '../../domain/hives/hive-condition';
import { useColors } from './theme';

/** Returns the SVG path of a point-up hexagon. */
export function buildHexagonPath(centerX: number, centerY: number, radius: number): string {
  const halfWidth = (radius * Math.sqrt(3)) / 2;
  const halfRadius = radius / 2;
  return `M${centerX} ${centerY - radius}l${halfWidth} ${halfRadius}v${radius}l${-halfWidth} ${halfRadius}l${-halfWidth} ${-halfRadius}v${-radius}z`;
}

/** Relative to the centre of a hexagon of radius 10. Each level has its own shape, so that colour is never the only cue. */
const LEVEL_SYMBOLS: Record<ConditionLevel, string> = {
  red: 'm0 -4.8v5m0 4.2v0.1',
  amber: 'm-4 0h8',
  green: 'm-4.2 0.3l2.9 2.9l5.5 -6',
  grey: '',
};

/** Draws any number of status hexagons of one level as two SVG paths. Each takes a 24-unit square around its centre. */
export function ConditionPaths({ level, centers }: { level: ConditionLevel; centers: [x: number, y: number][] }) {
  const colors = useColors();
  const strokeProps = { strokeWidth: 2.2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const outlines = centers.map(([x, y]) => buildHexagonPath(x, y, 10)).join('');
  const symbols = centers.map(([x, y]) => `M${x} ${y}${LEVEL_SYMBOLS[level]}`).join('');
  return (
    <>
      <Path d={outlines} fill={level === 'grey' ? 'none' : colors[level]} stroke={colors[level]} {...strokeProps} />
      <Path d={symbols} fill="none" stroke={colors.card} {...strokeProps} />
    </>
  );
}

export function ConditionMark({ level, size = 24 }: { level: ConditionLevel; size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <ConditionPaths level={level} centers={[[12, 12]]} />
      </Svg>
    </View>
  );
}

/** The app's mark: a comb cell ruled like a notebook page. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d={buildHexagonPath(32, 32, 27)}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Path d="M20 22h24M20 32h24M20 42h13" stroke={colors.onAccent} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
