import type { Hive } from '../records/registry';
import { DAY_MS } from '../time';
import type { VisitSummary } from '../visits/visit-summary';

/** Status colours, most severe first. */
export const CONDITION_LEVELS = ['red', 'amber', 'green', 'grey'] as const;
export type ConditionLevel = (typeof CONDITION_LEVELS)[number];

const REASON_LEVELS = {
  urgentAlert: 'red',
  swarmed: 'red',
  queenCells: 'red',
  noReserves: 'red',
  weakPopulation: 'amber',
  littleBrood: 'amber',
  overdueTask: 'amber',
  visitDue: 'amber',
  healthy: 'green',
  neverVisited: 'grey',
  dead: 'grey',
  sold: 'grey',
  merged: 'grey',
} as const satisfies Record<string, ConditionLevel>;

export type ConditionReason = keyof typeof REASON_LEVELS;

export interface HiveCondition {
  level: ConditionLevel;
  reason: ConditionReason;
}

export type DisplayStatus = Hive['status'] | 'merged';

/** A merged colony is stored as dead, which is not what the keeper should read. */
export function getDisplayStatus({ status, isMerged }: Pick<Hive, 'status' | 'isMerged'>): DisplayStatus {
  return status === 'dead' && isMerged ? 'merged' : status;
}

export interface ConditionInput {
  status: DisplayStatus;
  summary: VisitSummary | null;
  hasUrgentAlert: boolean;
  hasOverdueTask: boolean;
  latitude: number | null;
  now: number;
}

const VISIT_INTERVAL_MS = 21 * DAY_MS;
const TROPIC_LATITUDE = 23.5;

/** March to October in the north and without a pin, September to April in the south, all year in the tropics. */
export function isBeeSeason(latitude: number | null, instant: number): boolean {
  const month = new Date(instant).getMonth() + 1;
  if (latitude === null || latitude > TROPIC_LATITUDE) return month >= 3 && month <= 10;
  return latitude >= -TROPIC_LATITUDE || month >= 9 || month <= 4;
}

function findReason({
  status,
  summary,
  hasUrgentAlert,
  hasOverdueTask,
  latitude,
  now,
}: ConditionInput): ConditionReason {
  if (status !== 'active') return status;
  if (hasUrgentAlert) return 'urgentAlert';
  if (!summary) return hasOverdueTask ? 'overdueTask' : 'neverVisited';
  if (summary.swarming === 'swarmed' || summary.swarming === 'queenCells') return summary.swarming;
  if (summary.reserves === 1) return 'noReserves';
  if (summary.population !== null && summary.population <= 2) return 'weakPopulation';
  if (summary.brood !== null && summary.brood <= 2) return 'littleBrood';
  if (hasOverdueTask) return 'overdueTask';
  if (now - summary.lastVisitAt >= VISIT_INTERVAL_MS && isBeeSeason(latitude, now)) return 'visitDue';
  return 'healthy';
}

export function assessHiveCondition(input: ConditionInput): HiveCondition {
  const reason = findReason(input);
  return { level: REASON_LEVELS[reason], reason };
}
