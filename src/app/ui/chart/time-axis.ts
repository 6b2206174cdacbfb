import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { DAY_MS } from '../../../domain/time';
import type { Formatter } from '../formatter';
import type { ChartAxis, ChartPoint } from './chart-types';

const MAX_TICK_COUNT = 4;

interface TickScale {
  listTicks(interval: { start: number; end: number }): Date[];
  format: Intl.DateTimeFormatOptions;
}

function selectTickScale(dayCount: number): TickScale {
  if (dayCount <= 2) return { listTicks: eachHourOfInterval, format: { hour: 'numeric', minute: '2-digit' } };
  if (dayCount <= 90) return { listTicks: eachDayOfInterval, format: { day: 'numeric', month: 'short' } };
  if (dayCount <= 1100) return { listTicks: eachMonthOfInterval, format: { month: 'numeric', year: 'numeric' } };
  return { listTicks: eachYearOfInterval, format: { year: 'numeric' } };
}

/** Builds an x axis of instants, with ticks on round local hours, days, months or years. */
export function buildTimeAxis(start: number, end: number, { formatInstant, formatDate }: Formatter): ChartAxis {
  const { listTicks, format } = selectTickScale((end - start) / DAY_MS);
  const ticks = listTicks({ start, end })
    .map(Number)
    .filter((tick) => tick >= start);
  const step = Math.ceil(ticks.length / MAX_TICK_COUNT);
  return {
    domain: [start, end],
    tickValues: ticks.filter((_, index) => index % step === 0),
    formatTick: (instant) => formatInstant(instant, format),
    formatValue: formatDate,
  };
}

/** Breaks the line between neighbouring points that are more than `maxInterval` apart. */
export function insertGaps(points: ChartPoint[], maxInterval: number): ChartPoint[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous && point.x - previous.x > maxInterval
      ? [{ x: (previous.x + point.x) / 2, y: null }, point]
      : [point];
  });
}
