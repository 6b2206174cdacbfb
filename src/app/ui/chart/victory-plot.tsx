import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { VictoryBar, VictoryLine } from 'victory-native';
import { useColors } from '../theme';
import { type ChartPoint, type ChartProps, type ChartSeries, PLOT_PADDING } from './chart-types';
import { PlotAxes } from './plot-axes';
import { createPlotScale, type PlotScale } from './plot-scale';

const MAX_BAR_WIDTH = 28;
const MARK_RADIUS = 3.5;

type VictoryPlotProps = Omit<ChartProps, 'title'> & { width: number; height: number };

/** Measured between the closest two bars, so that a missing bar does not widen the others. */
function getBarWidth(points: ChartPoint[], { scaleX }: PlotScale): number {
  const intervals = points.map(({ x }, index) => scaleX(x) - scaleX(points[index - 1]?.x ?? Number.NEGATIVE_INFINITY));
  return Math.max(1, Math.min(MAX_BAR_WIDTH, 0.7 * Math.min(...intervals)));
}

/** A point between two gaps has no line to show it. */
function listMarkedPoints({ kind, points }: ChartSeries): ChartPoint[] {
  const hasValue = (index: number) => typeof points[index]?.y === 'number';
  const isMarked = (index: number) => kind === 'markedLine' || (!hasValue(index - 1) && !hasValue(index + 1));
  return kind === 'bar' ? [] : points.filter((_, index) => hasValue(index) && isMarked(index));
}

/** The only module that imports victory-native. `Chart` loads it on first use. */
export const VictoryPlot = memo(function VictoryPlot({
  series,
  markers = [],
  xAxis,
  yAxis,
  width,
  height,
}: VictoryPlotProps) {
  const colors = useColors();
  const frame = {
    standalone: false,
    width,
    height,
    padding: PLOT_PADDING,
    domain: { x: xAxis.domain, y: yAxis.domain },
  };
  const scale = createPlotScale(xAxis, yAxis, width, height);

  /** The marks of a series share one path. VictoryScatter would mount a native view for each. */
  function buildMarkPath({ x, y }: ChartPoint): string {
    const halfCircle = `a${MARK_RADIUS} ${MARK_RADIUS} 0 1 0`;
    return `M${scale.scaleX(x) - MARK_RADIUS} ${scale.scaleY(Number(y))}${halfCircle} ${2 * MARK_RADIUS} 0${halfCircle} ${-2 * MARK_RADIUS} 0`;
  }

  return (
    <Svg width={width} height={height}>
      <PlotAxes xAxis={xAxis} yAxis={yAxis} scale={scale} />
      {markers.map(({ label, color, axis, values }) => {
        const data = values.flatMap((value) => [
          ...(axis === 'x' ? yAxis.domain.map((y) => ({ x: value, y })) : xAxis.domain.map((x) => ({ x, y: value }))),
          { x: xAxis.domain[1], y: null },
        ]);
        const style = { data: { stroke: colors[color], strokeWidth: 1.5, strokeDasharray: '4,4' } };
        // A constant sort key keeps the segments in the given order.
        return values.length > 0 && <VictoryLine key={label} {...frame} data={data} sortKey={() => 0} style={style} />;
      })}
      {series.map(({ label, color, negativeColor = color, kind, points }) =>
        kind === 'bar' ? (
          <VictoryBar
            key={label}
            {...frame}
            data={points}
            barWidth={getBarWidth(points, scale)}
            style={{ data: { fill: ({ datum }) => colors[datum.y < 0 ? negativeColor : color] } }}
          />
        ) : (
          <VictoryLine
            key={label}
            {...frame}
            data={points}
            style={{ data: { stroke: colors[color], strokeWidth: kind === 'referenceLine' ? 1 : 2.5 } }}
          />
        ),
      )}
      {series
        .map((item) => ({ ...item, points: listMarkedPoints(item) }))
        .filter(({ points }) => points.length > 0)
        .map(({ label, color, points }) => (
          <Path key={label} d={points.map(buildMarkPath).join('')} fill={colors[color]} />
        ))}
    </Svg>
  );
});
