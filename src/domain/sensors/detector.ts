import { HOUR_MS } from '../time';
import { type Finding, sliceByTime } from './finding';
import type { Reading } from './reading';
import { INSIDE_RANGE_C, listTemperatureFindings } from './temperature-rules';
import { classifyWeightHit, type HiveSite } from './weight-causes';
import { listWeighings, listWeightEvents, MIN_SWARM_KG, type Thresholds } from './weight-events';

export const NEIGHBOR_WINDOW_MS = 3 * HOUR_MS;
const MIN_DISTURBED_NEIGHBORS = 2;
const WORK_WINDOW_MS = HOUR_MS;

export type DetectorReading = Pick<Reading, 'at' | 'weightKg' | 'tempInC' | 'tempOutC'>;

/** Signs, from outside the hive's own readings, that the keeper was at work. */
export interface HandlingEvidence {
  /** The findings of each other scale in the apiary. */
  neighborFindings: Finding[][];
  /** When visits, moves and harvests of this hive were logged. */
  workTimes: number[];
}

export interface ReadingExtremes {
  weightRangeKg: number | null;
  minTempInC: number | null;
  maxTempInC: number | null;
}

/** False when no rule can hit among readings with these extremes, whatever their history. */
export function canHaveFindings(
  { weightRangeKg, minTempInC, maxTempInC }: ReadingExtremes,
  { dropThresholdKg, riseThresholdKg }: Thresholds,
): boolean {
  const minHitKg = Math.min(dropThresholdKg ?? MIN_SWARM_KG, riseThresholdKg ?? MIN_SWARM_KG);
  return (
    (weightRangeKg !== null && weightRangeKg >= minHitKg) ||
    (minTempInC !== null && minTempInC < INSIDE_RANGE_C.min) ||
    (maxTempInC !== null && maxTempInC > INSIDE_RANGE_C.max)
  );
}

/**
 * Applies every rule to the readings of one pairing. Both the readings and the result are sorted by time.
 * @param isSilent whether the scale has sent nothing for `SILENCE_TIMEOUT_MS` since its last reading
 */
export function listFindings(readings: readonly DetectorReading[], site: HiveSite, isSilent = false): Finding[] {
  const weighings = listWeighings(readings);
  const weightFindings = listWeightEvents(weighings, site, isSilent).flatMap((event) =>
    event.hits.map((hit) => classifyWeightHit(weighings, event, hit, site)),
  );
  return [...weightFindings, ...listTemperatureFindings(readings)].sort((left, right) => left.at - right.at);
}

/** Neighbours explain a swarm away, but not an empty scale or a change at night: a thief disturbs several hives too. */
export function applyEvidence(finding: Finding, { neighborFindings, workTimes }: HandlingEvidence): Finding {
  const { kind, cause, at, evaluatedAt } = finding;
  if (kind === 'tempIn' || cause === 'unsettled' || finding.hasLittleHistory) return finding;
  const isDisturbed = (findings: Finding[]) =>
    sliceByTime(findings, at - NEIGHBOR_WINDOW_MS, evaluatedAt - 1).some((other) => other.kind !== 'tempIn');
  const isHandling =
    workTimes.some((workTime) => Math.abs(workTime - at) <= WORK_WINDOW_MS) ||
    (cause === 'swarm' && neighborFindings.filter(isDisturbed).length >= MIN_DISTURBED_NEIGHBORS);
  return isHandling ? { ...finding, cause: 'handling' } : finding;
}
