import { sumBy } from '../../src/domain/collections';
import type { Finding } from '../../src/domain/sensors/finding';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { Series } from './load-series';
import { listThresholdRings, type Replay } from './replay';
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

function isRingForSwarm({ kind, judgedAt }: Finding, swarmAt: number): boolean {
  return kind === 'weightDrop' && Math.abs(judgedAt - swarmAt) <= LABEL_TOLERANCE_MS;
}

function buildRingRows(ruleName: string, allSeries: Series[], listRings: (series: Series) => Finding[]): ScoreRow[] {
  const ringsBySeries = new Map(allSeries.map((series) => [series, listRings(series)]));
  const getRings = (series: Series) => ringsBySeries.get(series) ?? [];
  const countNeedless = (series: Series) =>
    getRings(series).filter((ring) => !series.swarmTimes.some((swarmAt) => isRingForSwarm(ring, swarmAt))).length;
  const countCaught = (series: Series) =>
    series.swarmTimes.filter((swarmAt) => getRings(series).some((ring) => isRingForSwarm(ring, swarmAt))).length;
  return [
    [`${ruleName}: needless rings`, (group) => sumBy(group, countNeedless)],
    [
      `${ruleName}: labelled swarms rung`,
      (group) => `${sumBy(group, countCaught)} of ${sumBy(group, ({ swarmTimes }) => swarmTimes.length)}`,
    ],
  ];
}

/** Scores all series, and each half of them. Every ring that is not for a labelled swarm counts as needless. */
export function formatScorecard(replay: Replay, seed: number): string {
  const { allSeries } = replay;
  const groups = [allSeries, ...[0, 1].map((parity) => allSeries.filter((_, index) => index % 2 === parity))];
  const rows: ScoreRow[] = [
    ['Hives', (group) => group.length],
    ['Hive-months', (group) => Math.round(sumBy(group, countMonths))],
    ...buildRingRows('Thresholds alone', allSeries, listThresholdRings),
    ...buildRingRows('Hivelog', allSeries, (series) => replay.listRings(series)),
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
