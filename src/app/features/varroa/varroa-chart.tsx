import { getStartOfDay } from '../../../domain/calendar-day';
import type { VarroaMeasure, VarroaThresholds } from '../../../domain/health/varroa';
import { assessVarroaCount } from '../../../domain/health/varroa';
import type { Treatment, VarroaCount } from '../../../domain/records/registry';
import { DAY_MS } from '../../../domain/time';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { Chart } from '../../ui/chart/chart';
import { buildTimeAxis } from '../../ui/chart/time-axis';
import { buildValueScale } from '../../ui/chart/value-axis';
import { useFormatter } from '../../ui/formatter';
import { getSortInstant } from '../hives/sort-instant';

const AXIS_MARGIN_MS = 10 * DAY_MS;

interface VarroaChartProps {
  measure: VarroaMeasure;
  /** Oldest first. */
  counts: readonly VarroaCount[];
  treatments: readonly Treatment[];
  thresholds: VarroaThresholds;
}

/** Each measure has its own chart, because mites per 100 bees and mites per day do not compare. */
export function VarroaChart({ measure, counts, treatments, thresholds }: VarroaChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const results = counts
    .map((count) => ({ x: getSortInstant(count), ...assessVarroaCount(count, thresholds) }))
    .filter((result) => result.measure === measure);
  if (results.length === 0) return null;

  const starts = treatments.map(({ startOn }) => getStartOfDay(startOn));
  const ends = treatments.flatMap(({ startOn, endOn }) => (endOn && endOn > startOn ? getStartOfDay(endOn) : []));
  const instants = [...results.map(({ x }) => x), ...starts];
  const minX = Math.min(...instants) - AXIS_MARGIN_MS;
  const maxX = Math.max(...instants) + AXIS_MARGIN_MS;
  // Each count's threshold holds until halfway to the next count. One millisecond keeps the points of a step in order.
  const thresholdPoints = results.flatMap(({ x, threshold }, index) => {
    const [previous, next] = [results[index - 1], results[index + 1]];
    return [previous ? (previous.x + x) / 2 + 1 : minX, x, next ? (x + next.x) / 2 : maxX].map((stepX) => ({
      x: stepX,
      y: threshold,
    }));
  });
  const maxY = Math.max(1, ...results.flatMap(({ rate, threshold }) => [rate, threshold]));
  const formatRate = (rate: number) => formatter.formatNumber(rate, 2);

  return (
    <Card>
      <Chart
        title={t(`varroa.measures.${measure}`)}
        series={[
          {
            label: t('varroa.counted'),
            color: 'blue',
            kind: 'markedLine',
            points: results.map(({ x, rate }) => ({ x, y: rate })),
          },
          {
            label: t('varroa.threshold'),
            color: 'red',
            kind: 'referenceLine',
            isBackground: true,
            points: thresholdPoints,
          },
        ]}
        markers={[
          { label: t('varroa.treatmentStart'), color: 'purple', axis: 'x', values: starts },
          { label: t('varroa.treatmentEnd'), color: 'grey', axis: 'x', values: ends },
        ]}
        xAxis={buildTimeAxis(minX, maxX, formatter)}
        yAxis={{ ...buildValueScale([0, maxY], 1), formatTick: formatRate, formatValue: formatRate }}
      />
    </Card>
  );
}
