import { Platform } from 'react-native';
import { G, Path, Text } from 'react-native-svg';
import { useColors } from '../theme';
import type { ChartProps } from './chart-types';
import type { PlotScale } from './plot-scale';

const LABEL_FONT = {
  fontFamily: Platform.select({
    ios: 'System',
    android: 'sans-serif',
    default: '-apple-system, "Segoe UI", Roboto, sans-serif',
  }),
  fontSize: 13,
};
const LABEL_GAP = 6;
/** From the middle of a digit to its baseline. */
const LABEL_BASELINE_OFFSET = 4.5;
const TICK_LENGTH = 4;

/** All lines of a colour share one path. VictoryAxis would mount several native views for each tick. */
export function PlotAxes({ xAxis, yAxis, scale }: Pick<ChartProps, 'xAxis' | 'yAxis'> & { scale: PlotScale }) {
  const colors = useColors();
  const { left, right, bottom, scaleX, scaleY } = scale;
  const buildRule = (y: number) => `M${left} ${y}H${right}`;
  const axisLines = [
    buildRule(bottom),
    yAxis.tickValues.includes(0) ? buildRule(scaleY(0)) : '',
    ...xAxis.tickValues.map((value) => `M${scaleX(value)} ${bottom}v${TICK_LENGTH}`),
  ];
  return (
    <>
      <Path d={yAxis.tickValues.map((value) => buildRule(scaleY(value))).join('')} stroke={colors.line} />
      <Path d={axisLines.join('')} stroke={colors.outline} />
      <G {...LABEL_FONT} fill={colors.muted}>
        {yAxis.tickValues.map((value) => (
          <Text key={value} x={left - LABEL_GAP} y={scaleY(value) + LABEL_BASELINE_OFFSET} textAnchor="end">
            {yAxis.formatTick(value)}
          </Text>
        ))}
        {xAxis.tickValues.map((value) => (
          <Text key={value} x={scaleX(value)} y={bottom + LABEL_GAP + LABEL_FONT.fontSize} textAnchor="middle">
            {xAxis.formatTick(value)}
          </Text>
        ))}
      </G>
    </>
  );
}
