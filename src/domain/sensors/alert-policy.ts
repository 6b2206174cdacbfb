import type { Hive } from '../records/registry';
import { DAY_MS } from '../time';
import type { Alert, AlertKind, Finding } from './finding';

const QUIET_ALERT_LIFETIME_MS = DAY_MS;

/** The hive field that switches each kind of alert on or off. */
const ALERT_SWITCHES = {
  weightDrop: 'notifyWeightDrop',
  weightRise: 'notifyWeightRise',
  tempIn: 'notifyTempIn',
} as const satisfies Record<AlertKind, keyof Hive>;

/** A muted alert is still recorded and marked on the curve, but sends no push and needs no acknowledgement. */
export function isAlertMuted(hive: Hive, kind: AlertKind): boolean {
  const hasNoColony = kind === 'tempIn' && hive.status !== 'active';
  return hasNoColony || !hive[ALERT_SWITCHES[kind]];
}

/** An event that precedes its hive's last urgent push is part of a backlog, which gets only one urgent push. */
export function isPartOfNotifiedBacklog(
  finding: Finding,
  alerts: readonly Pick<Alert, 'kind' | 'rungAt'>[],
  now: number,
): boolean {
  return alerts.some(
    ({ kind, rungAt }) => kind === finding.kind && rungAt !== null && rungAt >= Math.min(finding.evaluatedAt, now),
  );
}

/** An urgent alert stays on Home until it is acknowledged. A quiet one leaves by itself. */
export function isAlertActive({ acknowledged, urgent, createdAt, at }: Alert, now: number): boolean {
  return !acknowledged && (urgent || now - (createdAt ?? at) < QUIET_ALERT_LIFETIME_MS);
}
