import { type ChartAxis, PLOT_PADDING } from './chart-types';

/** Converts between the axes' values and the pixels of a plot of `width` by `height`, padding included. */
export function createPlotScale(xAxis: ChartAxis, yAxis: ChartAxis, width: number, height: number) {
  const { left, top } = PLOT_PADDING;
  const right = width - PLOT_PADDING.right;
  const bottom = height - PLOT_PADDING.bottom;
  const [minX, maxX] = xAxis.domain;
  const [minY, maxY] = yAxis.domain;
  return {
    left,
    right,
    bottom,
    scaleX: (x: number) => left + ((x - minX) / (maxX - minX)) * (right - left),
    scaleY: (y: number) => bottom - ((y - minY) / (maxY - minY)) * (bottom - top),
    invertX: (pixel: number) => minX + ((pixel - left) / (right - left)) * (maxX - minX),
  };
}

export type PlotScale = ReturnType<typeof createPlotScale>;
