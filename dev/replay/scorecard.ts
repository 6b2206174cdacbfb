import { sumBy } from '../../src/domain/collections';
import type { Finding } from '../../src/domain/sensors/finding';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { Series } from './load-series';
import { listThresholdAlarms, type Replay } from './replay';
import { describeTrials, runTrials, type Scenario } from './synthetic-swarms';

const MONTH_MS = 30.44 * DAY_MS;
const MAX_COUNTED_GAP_MS = 3 * HOUR_MS;
/** A labelled time is only as exact as the hourly means in which it was found. */
const LABEL_TOLERANCE_MS = 2 * HOUR_MS;
const SCENARIOS: Scenario[] = [
  { swarmKg: 1.5, intervalMinutes: 15 },
  { swarmKg: 2.5, intervalMinutes: 60 },
];

type ScoreRow = [label: string, formatScore: (group: Series[]) => string | number];

function countMonths({ readings }: Series): number {
  const intervals = readings.map(({ at }, index) => at - (readings[index - 1]?.at ?? at));
  return sumBy(intervals, (interval) => (interval <= MAX_COUNTED_GAP_MS ? interval / MONTH_MS : 0));
}

function isAlarmForSwarm({ kind, evaluatedAt }: Finding, swarmAt: number): boolean {
  return kind === 'weightDrop' && Math.abs(evaluatedAt - swarmAt) <= LABEL_TOLERANCE_MS;
}

function buildAlarmRows(ruleName: string, allSeries: Series[], listAlarms: (series: Series) => Finding[]): ScoreRow[] {
  const alarmsBySeries = new Map(allSeries.map((series) => [series, listAlarms(series)]));
  const getAlarms = (series: Series) => alarmsBySeries.get(series) ?? [];
  const countFalsePositives = (series: Series) =>
    getAlarms(series).filter((alarm) => !series.swarmTimes.some((swarmAt) => isAlarmForSwarm(alarm, swarmAt))).length;
  const countTruePositives = (series: Series) =>
    series.swarmTimes.filter((swarmAt) => getAlarms(series).some((alarm) => isAlarmForSwarm(alarm, swarmAt))).length;
  return [
    [`${ruleName}: needless rings`, (group) => sumBy(group, countFalsePositives)],
    [
      `${ruleName}: labelled swarms rung`,
      (group) => `${sumBy(group, countTruePositives)} of ${sumBy(group, ({ swarmTimes }) => swarmTimes.length)}`,
    ],
  ];
}

/** Scores all series, and each half of them. Every alarm that is not for a labelled swarm is a false positive. */
export function formatScorecard(replay: Replay, seed: number): string {
  const { allSeries } = replay;
  const groups = [allSeries, ...[0, 1].map((parity) => allSeries.filter((_, index) => index % 2 === parity))];
  const rows: ScoreRow[] = [
    ['Hives', (group) => group.length],
    ['Hive-months', (group) => Math.round(sumBy(group, countMonths))],
    ...buildAlarmRows('Thresholds alone', allSeries, listThresholdAlarms),
    ...buildAlarmRows('Hivelog', allSeries, (series) => replay.listAlarms(series)),
    ...SCENARIOS.map((scenario): ScoreRow => {
      const trials = runTrials(replay, scenario, seed);
      return [
        `Synthetic ${scenario.swarmKg} kg, read every ${scenario.intervalMinutes} min`,
        (group) => describeTrials(trials.filter(({ series }) => group.includes(series))),
      ];
    }),
  ];
  const formatLine = (label: string, cells: (string | number)[]) =>
    label.padEnd(40) + cells.map((cell) => String(cell).padStart(24)).join('');
  return [
    formatLine('', ['All series', 'Odd rows', 'Even rows']),
    ...rows.map(([label, formatScore]) => formatLine(label, groups.map(formatScore))),
    `\nSynthetic swarms (seed ${seed}): the share that rang, and the median delay.`,
  ].join('\n');
}
