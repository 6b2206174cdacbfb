import { roundToDecimals } from '../numbers';
import type { Hive } from '../records/registry';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { COMPARISON_WINDOW_MS, findIndexFrom, HISTORY_DAY_COUNT, sliceByTime } from './finding';
import type { Reading } from './reading';

export const DEFAULT_DROP_THRESHOLD_KG = 2;
export const DEFAULT_RISE_THRESHOLD_KG = 5;
export const MIN_SWARM_KG = 1;
/** A swarm leaves within this time. */
const SWARM_WINDOW_MS = 28 * MINUTE_MS;
/** 15 minutes, less a margin for clock jitter. */
const SETTLING_TIME_MS = 14 * MINUTE_MS;
const SETTLED_RANGE_KG = 0.4;
/** A scale that reports less often is evaluated at once: its next reading would come too late to catch a swarm. */
const MAX_SETTLING_INTERVAL_MS = 25 * MINUTE_MS;
export const SILENCE_TIMEOUT_MS = 35 * MINUTE_MS;
export const MAX_EVENT_DURATION_MS = 2 * HOUR_MS;

export type Thresholds = Pick<Hive, 'dropThresholdKg' | 'riseThresholdKg'>;

export interface Weighing {
  at: number;
  weightKg: number;
}

/** A reading that differs enough from an earlier one, its `reference`. */
export interface WeightHit {
  kind: 'weightDrop' | 'weightRise';
  reference: Weighing;
  weighing: Weighing;
  isBelowThreshold: boolean;
}

/** The hits of one disturbance, from the first until the weight settles. */
export interface WeightEvent {
  /** In time order. A drop over the threshold replaces those below it. */
  hits: WeightHit[];
  at: number;
  /** Whether it begins where the previous event was evaluated. */
  isContinuation: boolean;
  before: Weighing;
  after: Weighing;
  /** Null while the weight has not settled. */
  evaluatedAt: number | null;
}

export function listWeighings(readings: readonly Pick<Reading, 'at' | 'weightKg'>[]): Weighing[] {
  return readings.filter((reading): reading is Weighing => reading.weightKg !== null);
}

/** Rounded to grams, so that 32.2 to 30.2 is exactly 2. */
export function getLoss(earlier: Weighing, later: Weighing): number {
  return roundToDecimals(earlier.weightKg - later.weightKg, 3);
}

export function getMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns null inside a gap in the readings. */
function interpolateWeight(weighings: readonly Weighing[], instant: number): number | null {
  const index = findIndexFrom(weighings, instant);
  const [previous, next] = [weighings[index - 1], weighings[index]];
  if (next?.at === instant) return next.weightKg;
  if (!previous || !next || next.at - previous.at > 2 * COMPARISON_WINDOW_MS) return null;
  return previous.weightKg - (getLoss(previous, next) * (instant - previous.at)) / (next.at - previous.at);
}

/** The loss beyond the hive's usual fall at that time of day, as foragers leave. Null without a day of history. */
export function getUnusualLoss(weighings: readonly Weighing[], earlier: Weighing, later: Weighing): number | null {
  const pastLosses = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => (index + 1) * DAY_MS).flatMap((offset) => {
    const startKg = interpolateWeight(weighings, earlier.at - offset);
    const endKg = interpolateWeight(weighings, later.at - offset);
    return startKg === null || endKg === null ? [] : [startKg - endKg];
  });
  const usualLoss = getMedian(pastLosses);
  return usualLoss === null ? null : getLoss(earlier, later) - Math.max(0, usualLoss);
}

function listRecentWeighings(weighings: readonly Weighing[], { at }: Weighing): Weighing[] {
  return sliceByTime(weighings, at - COMPARISON_WINDOW_MS, at - 1);
}

/** Compares `weighing` with the highest and the lowest reading of the previous 65 minutes. */
export function listThresholdHits(
  weighings: readonly Weighing[],
  weighing: Weighing,
  thresholds: Thresholds,
): WeightHit[] {
  const recent = listRecentWeighings(weighings, weighing);
  if (recent.length === 0) return [];
  const highest = recent.reduce((best, other) => (other.weightKg >= best.weightKg ? other : best));
  const lowest = recent.reduce((best, other) => (other.weightKg <= best.weightKg ? other : best));
  const hits: WeightHit[] = [];
  if (getLoss(highest, weighing) > (thresholds.dropThresholdKg ?? DEFAULT_DROP_THRESHOLD_KG)) {
    hits.push({ kind: 'weightDrop', reference: highest, weighing, isBelowThreshold: false });
  }
  if (-getLoss(lowest, weighing) > (thresholds.riseThresholdKg ?? DEFAULT_RISE_THRESHOLD_KG)) {
    hits.push({ kind: 'weightRise', reference: lowest, weighing, isBelowThreshold: false });
  }
  return hits;
}

/** Returns the last reading from before a swarm that ends at `weighing` would have begun. */
function findSwarmReference(weighings: readonly Weighing[], weighing: Weighing): Weighing | undefined {
  const recent = listRecentWeighings(weighings, weighing);
  return recent[Math.max(0, findIndexFrom(recent, weighing.at - SWARM_WINDOW_MS) - 1)];
}

function listHits(weighings: readonly Weighing[], weighing: Weighing, thresholds: Thresholds): WeightHit[] {
  const hits = listThresholdHits(weighings, weighing, thresholds);
  // A keeper who sets a threshold wants no alert below it.
  if (hits.length > 0 || thresholds.dropThresholdKg !== null) return hits;
  const reference = findSwarmReference(weighings, weighing);
  const isSwarmSized =
    reference &&
    getLoss(reference, weighing) > MIN_SWARM_KG &&
    (getUnusualLoss(weighings, reference, weighing) ?? 0) > MIN_SWARM_KG;
  return isSwarmSized ? [{ kind: 'weightDrop', reference, weighing, isBelowThreshold: true }] : [];
}

function hasSettled(weighings: readonly Weighing[], index: number, weighing: Weighing): boolean {
  const previous = weighings[index - 1];
  if (!previous || weighing.at - previous.at > MAX_SETTLING_INTERVAL_MS) return true;
  const startIndex = findIndexFrom(weighings, weighing.at - SETTLING_TIME_MS) - 1;
  return (
    startIndex >= 0 &&
    weighings.slice(startIndex, index).every((other) => Math.abs(getLoss(other, weighing)) <= SETTLED_RANGE_KG)
  );
}

function addHit(event: WeightEvent, hit: WeightHit): void {
  if (hit.isBelowThreshold && event.hits.some(({ kind }) => kind === hit.kind)) return;
  event.hits = [...event.hits.filter((other) => !other.isBelowThreshold || other.kind !== hit.kind), hit];
}

/** @param isSilent whether the scale has sent nothing for `SILENCE_TIMEOUT_MS` since its last reading */
export function listWeightEvents(
  weighings: readonly Weighing[],
  thresholds: Thresholds,
  isSilent: boolean,
): WeightEvent[] {
  const events: WeightEvent[] = [];
  for (const [index, weighing] of weighings.entries()) {
    const hits = listHits(weighings, weighing, thresholds);
    let event = events[events.length - 1];
    if (!event || event.evaluatedAt !== null) {
      const reference = hits.length > 0 && findSwarmReference(weighings, weighing);
      if (!reference) continue;
      // A step keeps hitting for 65 minutes. Only the change since it was evaluated is new.
      const before = event && event.after.at > reference.at ? event.after : reference;
      event = {
        hits: [],
        at: weighing.at,
        isContinuation: before === event?.after,
        before,
        after: weighing,
        evaluatedAt: null,
      };
      events.push(event);
    }
    for (const hit of hits) addHit(event, hit);
    event.after = weighing;

    const next = weighings[index + 1];
    if (hasSettled(weighings, index, weighing) || weighing.at - event.at >= MAX_EVENT_DURATION_MS) {
      event.evaluatedAt = weighing.at;
    } else if (next ? next.at - weighing.at > SILENCE_TIMEOUT_MS : isSilent) {
      event.evaluatedAt = weighing.at + SILENCE_TIMEOUT_MS;
    }
  }
  return events;
}
