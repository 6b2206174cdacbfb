import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import {
  type AlertCause,
  type Finding,
  findIndexFrom,
  HISTORY_DAY_COUNT,
  hasLittleHistory,
  isUrgentCause,
  sliceByTime,
} from './finding';
import {
  DEFAULT_DROP_THRESHOLD_KG,
  DEFAULT_RISE_THRESHOLD_KG,
  getLoss,
  getUnusualLoss,
  MIN_SWARM_KG,
  type Thresholds,
  type Weighing,
  type WeightEvent,
  type WeightHit,
} from './weight-events';

const MAX_SWARM_KG = 6;
const SWARM_SOLAR_HOURS = { from: 7.5, to: 17 };
const NIGHT_SOLAR_HOURS = { from: 21, to: 4 };
/** A hive that leaves less than this part of its weight on the scale is no longer on it. */
const EMPTY_SCALE_FRACTION = 0.25;
/** Bees cannot add this much between two readings. */
const MIN_RETURN_KG = 0.8;
const RETURN_WINDOW_MS = 2.25 * HOUR_MS;
const SIMILAR_FALL_FRACTION = 0.5;
const MAX_SIMILAR_FALL_SHARE = 0.05;

export interface HiveSite extends Thresholds {
  /** Null when unknown: any hour may then be a swarming hour, and none counts as night. */
  longitude: number | null;
}

function getSolarHour(instant: number, longitude: number): number {
  return ((instant + (longitude / 360) * DAY_MS) % DAY_MS) / HOUR_MS;
}

/** The change happened between the first reading that shows it and the one before. */
function estimateSolarHour(
  weighings: readonly Weighing[],
  event: WeightEvent,
  longitude: number | null,
): number | null {
  const previous = sliceByTime(weighings, event.before.at, event.at - 1).pop() ?? event.before;
  return longitude === null ? null : getSolarHour((previous.at + event.at) / 2, longitude);
}

const isNight = (solarHour: number | null) =>
  solarHour !== null && (solarHour >= NIGHT_SOLAR_HOURS.from || solarHour < NIGHT_SOLAR_HOURS.to);

const isSwarmingHour = (solarHour: number | null) =>
  solarHour === null || (solarHour >= SWARM_SOLAR_HOURS.from && solarHour <= SWARM_SOLAR_HOURS.to);

function isScaleEmptied({ before, after }: WeightEvent): boolean {
  return (
    getLoss(before, after) > MAX_SWARM_KG &&
    before.weightKg > MAX_SWARM_KG &&
    after.weightKg < before.weightKg * EMPTY_SCALE_FRACTION
  );
}

/** A swarm only takes weight away. A step up during or shortly before the event is something being put back. */
function hasWeightReturned(weighings: readonly Weighing[], event: WeightEvent): boolean {
  const recent = sliceByTime(weighings, event.at - RETURN_WINDOW_MS, event.after.at);
  return recent.some((weighing, index) => -getLoss(recent[index - 1] ?? weighing, weighing) > MIN_RETURN_KG);
}

/** A scale that drifts in the sun, or a colony in a heavy flow, often falls as fast as a small swarm. */
function isRecurringDrop(weighings: readonly Weighing[], { before, after }: WeightEvent): boolean {
  const history = sliceByTime(weighings, before.at - HISTORY_DAY_COUNT * DAY_MS, before.at);
  const falls = history.flatMap((start) => {
    const end = history[findIndexFrom(history, start.at + (after.at - before.at) - MINUTE_MS)];
    return end ? getLoss(start, end) : [];
  });
  const similarFalls = falls.filter((fall) => fall > getLoss(before, after) * SIMILAR_FALL_FRACTION);
  return similarFalls.length > falls.length * MAX_SIMILAR_FALL_SHARE;
}

function classifyDrop(weighings: readonly Weighing[], event: WeightEvent, site: HiveSite): AlertCause {
  const loss = getLoss(event.before, event.after);
  const threshold = site.dropThresholdKg ?? DEFAULT_DROP_THRESHOLD_KG;
  const solarHour = estimateSolarHour(weighings, event, site.longitude);
  if (event.isContinuation && loss <= Math.min(MIN_SWARM_KG, threshold)) return 'alreadyReported';
  if (isScaleEmptied(event)) return 'hiveGone';
  if (isNight(solarHour) && loss > threshold) return 'nightChange';
  if (loss > MAX_SWARM_KG || hasWeightReturned(weighings, event) || !isSwarmingHour(solarHour)) return 'handling';
  const unusualLoss = getUnusualLoss(weighings, event.before, event.after) ?? loss;
  return unusualLoss > Math.min(MIN_SWARM_KG, threshold) && !isRecurringDrop(weighings, event) ? 'swarm' : 'dailyCycle';
}

function classifyRise(weighings: readonly Weighing[], event: WeightEvent, site: HiveSite): AlertCause {
  const isLarge = -getLoss(event.before, event.after) > (site.riseThresholdKg ?? DEFAULT_RISE_THRESHOLD_KG);
  return isLarge && isNight(estimateSolarHour(weighings, event, site.longitude)) ? 'nightChange' : 'handling';
}

function classifyBySize({ kind, reference, weighing }: WeightHit): AlertCause {
  return kind === 'weightDrop' && getLoss(reference, weighing) <= MAX_SWARM_KG ? 'swarm' : 'unexplained';
}

export function classifyWeightHit(
  weighings: readonly Weighing[],
  event: WeightEvent,
  hit: WeightHit,
  site: HiveSite,
): Finding {
  const { kind, reference, weighing, isBelowThreshold } = hit;
  const { at } = weighing;
  const finding = { kind, at, isBelowThreshold, value: Math.abs(getLoss(reference, weighing)), evaluatedAt: at };
  if (hasLittleHistory(weighings, at)) return { ...finding, cause: classifyBySize(hit), hasLittleHistory: true };
  if (event.evaluatedAt === null) return { ...finding, cause: 'unsettled', evaluatedAt: event.after.at };
  const isFirstOfKind = hit === event.hits.find((other) => other.kind === kind);
  if (!isFirstOfKind) return { ...finding, cause: 'alreadyReported', evaluatedAt: event.evaluatedAt };

  const cause = kind === 'weightDrop' ? classifyDrop(weighings, event, site) : classifyRise(weighings, event, site);
  const value = isUrgentCause(cause) ? Math.abs(getLoss(event.before, event.after)) : finding.value;
  return { ...finding, cause, value, evaluatedAt: event.evaluatedAt };
}
