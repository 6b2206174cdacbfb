import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import type { Visit } from '../../../domain/records/registry';
import { SCORE_NAMES, SCORE_VALUES, type ScoreName } from '../../../domain/records/tables/visits';
import { DAY_MS } from '../../../domain/time';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { Chart } from '../../ui/chart/chart';
import type { ChartAxis } from '../../ui/chart/chart-types';
import { buildTimeAxis, insertGaps } from '../../ui/chart/time-axis';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import type { ColorName } from '../../ui/theme';
import type { HiveDetail } from '../hives/queries';
import { describeAnswer } from './answers';
import { PeriodChips } from './period-chips';

const SCORE_COLORS: Record<ScoreName, ColorName> = {
  population: 'blue',
  brood: 'purple',
  reserves: 'amber',
  aggressiveness: 'red',
};
const RECENT_PERIOD_MS = 365 * DAY_MS;
/** A line across a whole winter would suggest scores that nobody observed. */
const MAX_CONNECTED_INTERVAL_MS = 60 * DAY_MS;
const AXIS_MARGIN_MS = 3 * DAY_MS;

async function listScoredVisits(reader: Reader, hiveId: string): Promise<Visit[]> {
  const visits = await reader.listRecords('visits', { hiveId });
  return visits
    .filter((visit) => SCORE_NAMES.some((name) => visit[name] !== null))
    .sort((left, right) => left.at - right.at);
}

function ScoreChart({ name, visits, xAxis }: { name: ScoreName; visits: Visit[]; xAxis: ChartAxis }) {
  const { t } = useTranslation();
  if (visits.every((visit) => visit[name] === null)) return null;
  const label = t(`visitTerms.names.${name}`);
  const points = insertGaps(
    visits.map((visit) => ({ x: visit.at, y: visit[name] })),
    MAX_CONNECTED_INTERVAL_MS,
  );
  return (
    <Card>
      <Chart
        title={t('visits.charts.title', { name: label })}
        height={160}
        series={[{ label, color: SCORE_COLORS[name], kind: 'markedLine', points }]}
        xAxis={xAxis}
        yAxis={{
          domain: [0.6, 5.2],
          tickValues: [...SCORE_VALUES],
          formatTick: String,
          formatValue: (score) => `${score}, ${describeAnswer(t, name, score)}`,
        }}
      />
    </Card>
  );
}

export function ScoreCharts({ detail }: { detail: HiveDetail }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const allVisits = useStoreQuery(listScoredVisits, detail.hive.id);
  const [showsAll, setShowsAll] = useState(false);
  if (!allVisits) return null;
  const lastVisit = allVisits[allVisits.length - 1];
  if (!lastVisit)
    return (
      <EmptyState icon={ChartLine} title={t('visits.charts.emptyTitle')} message={t('visits.charts.emptyMessage')} />
    );

  const recentVisits = allVisits.filter((visit) => lastVisit.at - visit.at <= RECENT_PERIOD_MS);
  const visits = showsAll ? allVisits : recentVisits;
  const xAxis = buildTimeAxis((visits[0] ?? lastVisit).at - AXIS_MARGIN_MS, lastVisit.at + AXIS_MARGIN_MS, formatter);
  return (
    <Stack>
      {recentVisits.length < allVisits.length && <PeriodChips showsAll={showsAll} onChange={setShowsAll} />}
      {SCORE_NAMES.map((name) => (
        <ScoreChart key={name} name={name} visits={visits} xAxis={xAxis} />
      ))}
    </Stack>
  );
}
