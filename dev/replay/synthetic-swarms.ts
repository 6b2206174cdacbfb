import { listFindings } from '../../src/domain/sensors/detector';
import { HISTORY_DAY_COUNT, sliceByTime } from '../../src/domain/sensors/finding';
import type { Reading } from '../../src/domain/sensors/reading';
import { getMedian, listWeighings } from '../../src/domain/sensors/weight-events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { SeededRandom } from '../random';
import type { Series } from './load-series';
import type { Replay } from './replay';

const TRIALS_PER_SERIES = 40;
const SOLAR_HOURS = { from: 9, to: 16 };
const DEPARTURE_DURATION_MS = 10 * MINUTE_MS;
/** A later urgent push counts as a miss. */
const MAX_DELAY_MS = 2 * HOUR_MS;

export interface Scenario {
  swarmKg: number;
  intervalMinutes: number;
}

export interface Trial {
  series: Series;
  /** From the start of the departure. Null when the swarm caused no urgent push. */
  delayMinutes: number | null;
}

function resampleReadings(readings: Reading[], intervalMs: number): Reading[] {
  const resampled: Reading[] = [];
  for (const reading of readings) {
    const previous = resampled.at(-1);
    if (!previous || reading.at - previous.at >= intervalMs - MINUTE_MS) resampled.push(reading);
  }
  return resampled;
}

function drawSwarmTime({ readings, site }: Series, random: SeededRandom): number {
  const solarMidnight =
    Math.floor(random.drawItem(readings).at / DAY_MS) * DAY_MS - ((site.longitude ?? 0) / 360) * DAY_MS;
  return solarMidnight + random.drawInteger(SOLAR_HOURS.from * HOUR_MS, SOLAR_HOURS.to * HOUR_MS);
}

/** A trial needs a day of history, and weights at the scenario's interval after the swarm. */
function canHoldTrial(readings: Reading[], swarmAt: number, intervalMs: number): boolean {
  const following = listWeighings(sliceByTime(readings, swarmAt, swarmAt + MAX_DELAY_MS));
  const hasHistory = (readings[0]?.at ?? swarmAt) <= swarmAt - DAY_MS;
  return hasHistory && following.length >= Math.max(2, MAX_DELAY_MS / intervalMs - 1);
}

function subtractSwarm(reading: Reading, swarmAt: number, swarmKg: number): Reading {
  if (reading.weightKg === null || reading.at <= swarmAt) return reading;
  const departedFraction = Math.min(1, (reading.at - swarmAt) / DEPARTURE_DURATION_MS);
  return { ...reading, weightKg: reading.weightKg - swarmKg * departedFraction };
}

/** Lays one swarm at a time over each real curve, on random days, whatever else happened on them. */
export function runTrials(replay: Replay, { swarmKg, intervalMinutes }: Scenario, seed: number): Trial[] {
  const random = new SeededRandom(seed);
  const intervalMs = intervalMinutes * MINUTE_MS;
  const trials: Trial[] = [];
  for (const series of replay.allSeries.filter(({ readings }) => readings.length > 0)) {
    const resampled = resampleReadings(series.readings, intervalMs);
    for (let index = 0; index < TRIALS_PER_SERIES; index++) {
      const swarmAt = drawSwarmTime(series, random);
      const readings = sliceByTime(resampled, swarmAt - (HISTORY_DAY_COUNT + 1) * DAY_MS, swarmAt + MAX_DELAY_MS);
      if (!canHoldTrial(readings, swarmAt, intervalMs)) continue;
      const findings = listFindings(
        readings.map((reading) => subtractSwarm(reading, swarmAt, swarmKg)),
        series.site,
      );
      const alarm = replay
        .listAlarms(series, findings)
        .find(({ kind, evaluatedAt }) => kind === 'weightDrop' && evaluatedAt > swarmAt);
      trials.push({ series, delayMinutes: alarm ? (alarm.evaluatedAt - swarmAt) / MINUTE_MS : null });
    }
  }
  return trials;
}

export function describeTrials(trials: Trial[]): string {
  const delays = trials.flatMap(({ delayMinutes }) => delayMinutes ?? []);
  const medianDelay = getMedian(delays);
  if (medianDelay === null) return `0 of ${trials.length}`;
  return `${((100 * delays.length) / trials.length).toFixed(1)}% of ${trials.length}, ${Math.round(medianDelay)} min`;
}
