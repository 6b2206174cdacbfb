import { roundToDecimals } from '../../../domain/numbers';
import type { ChartAxis } from './chart-types';

const MAX_INTERVAL_COUNT = 4;

/**
 * Returns round ticks that enclose `values`, which must not be empty.
 * @param minSpan keeps the noise of a flat curve from filling the plot
 */
export function buildValueScale(values: readonly number[], minSpan: number): Pick<ChartAxis, 'domain' | 'tickValues'> {
  const margin = Math.max(0, minSpan - (Math.max(...values) - Math.min(...values))) / 2;
  const min = Math.min(...values) - margin;
  const max = Math.max(...values) + margin;
  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const intervalCount = Math.ceil(max / step) - firstIndex;
  const getTick = (index: number) => roundToDecimals((firstIndex + index) * step, 6);
  return {
    domain: [getTick(0), getTick(intervalCount)],
    tickValues: Array.from({ length: intervalCount + 1 }, (_, index) => getTick(index)),
  };
}
