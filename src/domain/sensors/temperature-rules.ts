import { DAY_MS, MINUTE_MS } from '../time';
import { type AlertCause, type Finding, hasLittleHistory } from './finding';
import type { Reading } from './reading';

export const INSIDE_RANGE_C = { min: 10, max: 40 };
/** In colder weather the cluster shrinks away from the probe, whose value then says nothing. */
const MIN_OUTSIDE_C = 5;
/** An hour, less a margin for clock jitter. */
const LASTING_FAULT_MS = 55 * MINUTE_MS;
/** A fault that persists, or that recurs every afternoon, is urgent only the first time. */
const RECURRENCE_WINDOW_MS = 2 * DAY_MS;

interface TemperaturePair {
  at: number;
  tempInC: number;
  tempOutC: number;
}

function isOutOfRange({ tempInC, tempOutC }: TemperaturePair): boolean {
  return tempOutC > MIN_OUTSIDE_C && (tempInC < INSIDE_RANGE_C.min || tempInC > INSIDE_RANGE_C.max);
}

export function listTemperatureFindings(readings: readonly Pick<Reading, keyof TemperaturePair>[]): Finding[] {
  const pairs = readings.filter(
    (reading): reading is TemperaturePair => reading.tempInC !== null && reading.tempOutC !== null,
  );
  const findings: Finding[] = [];
  let faultStart: number | null = null;
  let lastPersistentFaultAt = Number.NEGATIVE_INFINITY;
  for (const pair of pairs) {
    if (!isOutOfRange(pair)) {
      faultStart = null;
      continue;
    }
    const { at, tempInC } = pair;
    faultStart ??= at;
    let cause: AlertCause = 'briefTemperature';
    if (at - faultStart >= LASTING_FAULT_MS) {
      cause = at - lastPersistentFaultAt > RECURRENCE_WINDOW_MS ? 'temperatureFault' : 'alreadyReported';
      lastPersistentFaultAt = at;
    }
    findings.push({
      kind: 'tempIn',
      cause: hasLittleHistory(pairs, at) ? 'temperatureFault' : cause,
      value: tempInC,
      at,
      evaluatedAt: at,
    });
  }
  return findings;
}
