import type { RecordValues } from '../records/registry';
import { createValues } from '../records/row';
import { DAY_MS } from '../time';
import { ANSWER_NAMES, type VisitAnswers } from '../visits/visit-summary';

/** A pass through the hives of one apiary. It stays on the device: only its visits sync. */
export interface Round {
  apiaryId: string;
  startedAt: number;
  /** Null once the last hive has been passed. */
  currentHiveId: string | null;
  visitIdsByHiveId: Record<string, string>;
  /** Reserved for the task that plans the next round, so that it is created once. */
  nextRoundTaskId: string;
}

/** After this time a pass through the apiary is a new round, which must not edit the visits of the previous one. */
const ROUND_LIFETIME_MS = 3 * DAY_MS;

export function isRoundExpired(round: Pick<Round, 'startedAt'>, now: number): boolean {
  return now - round.startedAt > ROUND_LIFETIME_MS;
}

/** "Same as last time": returns the previous answers to the unanswered questions. A swarm is an event, never copied. */
export function pickRepeatableAnswers(current: VisitAnswers, previous: VisitAnswers | null): Partial<VisitAnswers> {
  if (!previous) return {};
  const names = ANSWER_NAMES.filter(
    (name) => current[name] === null && previous[name] !== null && previous[name] !== 'swarmed',
  );
  return Object.fromEntries(names.map((name) => [name, previous[name]]));
}

/** Whether `visit` holds only what the app fills in: its hive, date and weather. */
export function isBlankVisit(visit: RecordValues<'visits'>): boolean {
  const { hiveId, at, weather } = visit;
  return (
    JSON.stringify(createValues('visits', visit)) === JSON.stringify(createValues('visits', { hiveId, at, weather }))
  );
}
