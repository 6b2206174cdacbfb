import { memo } from 'react';
import type { SeriesPoint } from '../../../domain/sensors/reading-series';
import { DAY_MS } from '../../../domain/time';
import type { Unit } from '../../../domain/units';
import type { Reader } from '../../data/reader';
import type { Curves } from '../../data/reading-curves';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Chart } from '../../ui/chart/chart';
import type { ChartProps, ChartSeries } from '../../ui/chart/chart-types';
import { buildTimeAxis } from '../../ui/chart/time-axis';
import { buildValueScale } from '../../ui/chart/value-axis';
import { useFormatter } from '../../ui/formatter';

/** Keeps a step that has just happened clear of the plot's edge. */
const END_MARGIN_FRACTION = 0.03;

interface QuantityChartProps extends Pick<ChartProps, 'title' | 'markers' | 'xAxis' | 'height'> {
  /** In metric units. */
  series: (Omit<ChartSeries, 'points'> & { points: SeriesPoint[] })[];
  unit: Unit;
  decimalCount: number;
  /** The least range of the y axis, in `unit`. */
  minSpan: number;
}

function QuantityChart({ series, unit, decimalCount, minSpan, ...chartProps }: QuantityChartProps) {
  const { formatNumber } = useFormatter();
  const chartSeries = series
    .filter(({ points }) => points.length > 0)
    .map((item) => ({
      ...item,
      points: item.points.map(([x, y]) => ({ x, y: y === null ? null : unit.fromMetric(y) })),
    }));
  if (chartSeries.length === 0) return null;

  const hasBars = chartSeries.some(({ kind }) => kind === 'bar');
  const values = chartSeries.flatMap(({ points }) => points.flatMap(({ y }) => y ?? []));
  const yAxis = {
    ...buildValueScale(hasBars ? [0, ...values] : values, minSpan),
    formatTick: (value: number) => formatNumber(value, 2),
    formatValue: (value: number) =>
      `${hasBars && value > 0 ? '+' : ''}${formatNumber(value, decimalCount)}\u00a0${unit.symbol}`,
  };
  return (
    <Card>
      <Chart {...chartProps} series={chartSeries} yAxis={yAxis} />
    </Card>
  );
}

async function loadMarkerTimes(reader: Reader, hiveId: string) {
  const [visits, alerts] = await Promise.all([
    reader.listRecords('visits', { hiveId }),
    reader.listRecords('alerts', { hiveId }),
  ]);
  return { visits: visits.map(({ at }) => at), alerts: alerts.map(({ at, eventAt }) => eventAt ?? at) };
}

export const CurveCharts = memo(function CurveCharts({ hiveId, curves }: { hiveId: string; curves: Curves }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const markerTimes = useStoreQuery(loadMarkerTimes, hiveId);
  const { weightUnit, temperatureUnit, formatDate, formatTime } = formatter;
  const { from, to, weightKg, previousYearWeightKg, dailyChangeKg, tempInC, tempOutC } = curves;
  if (weightKg.length + tempInC.length + tempOutC.length === 0)
    return <Banner message={t('sensors.charts.emptyPeriod')} />;

  const timeAxis = {
    ...buildTimeAxis(from, to + (to - from) * END_MARGIN_FRACTION, formatter),
    formatValue: (at: number) => `${formatDate(at)}, ${formatTime(at)}`,
  };
  // A bar is a day wide, and the last day is not over.
  const lastBarAt = dailyChangeKg[dailyChangeKg.length - 1]?.[0] ?? to;
  const dayAxis = buildTimeAxis(from - DAY_MS / 2, Math.max(to, lastBarAt + DAY_MS / 2), formatter);
  const noonTicks = dayAxis.tickValues
    .map((midnight) => midnight + DAY_MS / 2)
    .filter((noon) => noon < dayAxis.domain[1]);
  return (
    <>
      <QuantityChart
        title={t('sensors.charts.weight', { unit: weightUnit.symbol })}
        unit={weightUnit}
        decimalCount={2}
        minSpan={1}
        height={220}
        xAxis={timeAxis}
        series={[
          { label: t('sensors.weight'), color: 'amber', kind: 'line', points: weightKg },
          { label: t('sensors.charts.yearBefore'), color: 'grey', kind: 'referenceLine', points: previousYearWeightKg },
        ]}
        markers={[
          { label: t('sensors.charts.visits'), color: 'blue', axis: 'x', values: markerTimes?.visits ?? [] },
          { label: t('sensors.alerts.title'), color: 'red', axis: 'x', values: markerTimes?.alerts ?? [] },
        ]}
      />
      {to - from > DAY_MS && (
        <QuantityChart
          title={t('sensors.charts.dailyChange', { unit: weightUnit.symbol })}
          unit={weightUnit}
          decimalCount={2}
          minSpan={0.4}
          height={170}
          xAxis={{ ...dayAxis, tickValues: noonTicks }}
          series={[
            {
              label: t('sensors.charts.change'),
              color: 'green',
              negativeColor: 'red',
              kind: 'bar',
              points: dailyChangeKg,
            },
          ]}
        />
      )}
      <QuantityChart
        title={t('sensors.charts.temperature', { unit: temperatureUnit.symbol })}
        unit={temperatureUnit}
        decimalCount={1}
        minSpan={4}
        xAxis={timeAxis}
        series={[
          { label: t('sensors.inside'), color: 'red', kind: 'line', points: tempInC },
          { label: t('sensors.outside'), color: 'blue', kind: 'line', points: tempOutC },
        ]}
      />
    </>
  );
});
