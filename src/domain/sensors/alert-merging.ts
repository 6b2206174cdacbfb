import { HOUR_MS } from '../time';
import { type Alert, type AlertCause, type Finding, isUrgentCause } from './finding';

/** A hive gets at most one alert of each kind in this time. */
export const ALERT_INTERVAL_MS = 6 * HOUR_MS;

/** An alert to create, or to update when it has an `id`. */
export interface AlertChange {
  id: string | null;
  at: number;
  /** The finding that the alert now reports. It may be later than `at`. */
  finding: Finding;
}

type AlertState = Pick<Alert, 'kind' | 'at' | 'cause'> & { id: string | null; finding?: Finding };

function rankCause(cause: AlertCause): number {
  if (cause === 'unsettled') return 0;
  if (cause === 'alreadyReported') return 1;
  if (cause === 'hiveGone') return 4;
  return isUrgentCause(cause) ? 3 : 2;
}

/**
 * A finding within 6 hours of an alert of its kind joins that alert, which can gain a cause or turn urgent but never
 * turns quiet again. Only `hiveGone` replaces an urgent cause. Merging the same findings a second time changes nothing.
 */
export function mergeFindings(
  storedAlerts: readonly Pick<Alert, 'id' | 'kind' | 'at' | 'cause'>[],
  findings: readonly Finding[],
): AlertChange[] {
  const alerts: AlertState[] = storedAlerts.map((alert) => ({ ...alert }));
  for (const finding of findings) {
    const { kind, at, cause } = finding;
    if (finding.isBelowThreshold && cause !== 'swarm') continue;
    const alert = alerts.find((other) => other.kind === kind && Math.abs(other.at - at) < ALERT_INTERVAL_MS);
    if (!alert) alerts.push({ id: null, kind, at, cause, finding });
    else if (rankCause(cause) > rankCause(alert.cause)) Object.assign(alert, { cause, finding });
  }
  return alerts.flatMap(({ id, at, finding }) => (finding ? [{ id, at, finding }] : []));
}
