import type { RecordOf } from '../records/registry';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export type Alert = RecordOf<'alerts'>;
export type AlertKind = Alert['kind'];
export type AlertCause = Alert['cause'];

/** An hour, and a margin for hourly scales that report a little late. */
export const COMPARISON_WINDOW_MS = 65 * MINUTE_MS;
/** No rule looks further back from a reading. */
export const HISTORY_DAY_COUNT = 3;
const MIN_HISTORY_MS = 6 * HOUR_MS;

const URGENT_CAUSES: readonly AlertCause[] = ['swarm', 'hiveGone', 'nightChange', 'unexplained', 'temperatureFault'];

/** What the rules conclude from one event. `mergeFindings` turns findings into alerts. */
export interface Finding {
  kind: AlertKind;
  cause: AlertCause;
  /** Kilograms lost or gained, or the inside temperature in °C. */
  value: number;
  /** The time of the first reading that shows the event. */
  at: number;
  /** When the cause became known. No later reading influences it. */
  evaluatedAt: number;
  /** A drop under the alert threshold, which raises an alert only as a swarm. */
  isBelowThreshold?: boolean;
  /** Classified by its size alone. */
  hasLittleHistory?: boolean;
}

export function isUrgentCause(cause: AlertCause): boolean {
  return URGENT_CAUSES.includes(cause);
}

/** Returns the index of the first item at or after `instant`, or the length of `items`, which are sorted by time. */
export function findIndexFrom(items: readonly { at: number }[], instant: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle]?.at ?? instant) < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Both bounds are inclusive. `items` are sorted by time. */
export function sliceByTime<Item extends { at: number }>(items: readonly Item[], from: number, to: number): Item[] {
  return items.slice(findIndexFrom(items, from), findIndexFrom(items, to + 1));
}

/** With little history no benign cause can be established, so the event is urgent. */
export function hasLittleHistory(items: readonly { at: number }[], instant: number): boolean {
  const oldest = items[findIndexFrom(items, instant - HISTORY_DAY_COUNT * DAY_MS)];
  return !oldest || instant - oldest.at < MIN_HISTORY_MS;
}
