import type { ColorName } from '../theme';

export interface ChartPoint {
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

export interface ChartSeries {
  label: string;
  color: ColorName;
  /** For bars below zero. */
  negativeColor?: ColorName;
  /** `markedLine` also draws each point, for sparse data such as visits. `referenceLine` is thin, for comparison. */
  kind: 'line' | 'markedLine' | 'referenceLine' | 'bar';
  /** The readout never stops at this series' own points, such as the corners of a threshold. */
  isBackground?: boolean;
  /** Sorted by `x`. */
  points: ChartPoint[];
}

/** Dashed lines across the plot: vertical for events (`axis: 'x'`), horizontal for thresholds. */
export interface ChartMarkers {
  label: string;
  color: ColorName;
  axis: 'x' | 'y';
  values: number[];
}

export interface ChartAxis {
  domain: [min: number, max: number];
  tickValues: number[];
  formatTick(value: number): string;
  /** For the readout of the touched point, with the unit. */
  formatValue(value: number): string;
}

export interface ChartProps {
  /** Names the y axis, with its unit. */
  title: string;
  series: ChartSeries[];
  markers?: ChartMarkers[];
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  height?: number;
}

export const PLOT_PADDING = { top: 12, right: 20, bottom: 28, left: 42 };
