import type { CalendarDay } from '../calendar-day';
import { addCalendarDays, toCalendarDay } from '../calendar-day';
import { sortNewestFirst } from '../harvests/register';
import { deriveId } from '../id';
import type { ColonyEvent, Feeding, Task, Treatment, VarroaCount, Visit } from '../records/registry';
import type { Edit } from '../sync/merge';
import { buildRecreateTaskEdit } from '../tasks/task-edits';
import type { VarroaThresholds } from './varroa';
import { assessVarroaCount } from './varroa';

export type ObservedVisit = Pick<Visit, 'id' | 'at' | 'swarming' | 'queenSeen' | 'eggsSeen' | 'reserves'>;

/** The records of one hive that the rules read, in any order. */
export interface ColonyRecords {
  visits: readonly ObservedVisit[];
  varroaCounts: readonly VarroaCount[];
  treatments: readonly Treatment[];
  feedings: readonly Feeding[];
  /** Includes the events whose `relatedHiveId` is the hive. */
  events: readonly ColonyEvent[];
  thresholds: VarroaThresholds;
  hiveId: string;
}

/** `idOffset` is an arbitrary base-62 number that gives each kind its own task id. */
const SUGGESTION_KINDS = {
  queenCells: { taskType: 'visit', idOffset: 'q7Kd2mXw9RbT4hZc' },
  swarmed: { taskType: 'visit', idOffset: 'f3Ns8YvB1pLg6WeJ' },
  noQueen: { taskType: 'visit', idOffset: 'U5cH0rDz7kMa2xPt' },
  lowReserves: { taskType: 'other', idOffset: 'y9Ej4GbV6nSq1oCf' },
  varroa: { taskType: 'treatment', idOffset: 'L2wA8tFm3ZiK5dRu' },
} as const;

export type SuggestionKind = keyof typeof SUGGESTION_KINDS;

export interface Suggestion {
  kind: SuggestionKind;
  hiveId: string;
  /** Derived from the record that prompted the suggestion. Once this task exists, the suggestion has been answered. */
  taskId: string;
  observedOn: CalendarDay;
  dueOn: CalendarDay;
}

interface Finding {
  kind: SuggestionKind;
  sourceId: string;
  observedOn: CalendarDay;
  dueOn: CalendarDay;
}

const DAYS_FROM_CELL_TO_EGGS = 20;
const DAYS_FROM_QUEEN_LOSS_TO_EGGS = 24;
const DAYS_TO_ACT = 3;
const MAX_FINDING_AGE_DAYS = 30;
const MAX_LOW_RESERVES_SCORE = 2;

/** Whether the colony was given a queen, or joined by another colony, on `day` or later. */
function hasNewQueenSince({ events, hiveId }: ColonyRecords, day: CalendarDay): boolean {
  return events.some(
    (event) => event.date >= day && (event.hiveId === hiveId ? event.kind === 'requeening' : event.kind === 'merge'),
  );
}

function findQueenCells(records: ColonyRecords, visits: ObservedVisit[]): Finding | null {
  const visit = visits.find(({ swarming }) => swarming === 'queenCells' || swarming === 'swarmed');
  if (!visit || visits.some(({ at, eggsSeen }) => at > visit.at && eggsSeen)) return null;
  const observedOn = toCalendarDay(visit.at);
  if (hasNewQueenSince(records, observedOn)) return null;
  const kind = visit.swarming === 'swarmed' ? 'swarmed' : 'queenCells';
  return { kind, sourceId: visit.id, observedOn, dueOn: addCalendarDays(observedOn, DAYS_FROM_CELL_TO_EGGS) };
}

function findMissingQueen(records: ColonyRecords, visits: ObservedVisit[]): Finding | null {
  const [last, previous] = visits.filter(({ queenSeen, eggsSeen }) => queenSeen !== null || eggsSeen !== null);
  if (!last || !previous || [last, previous].some(({ queenSeen, eggsSeen }) => queenSeen || eggsSeen)) return null;
  const firstMissedOn = toCalendarDay(previous.at);
  if (hasNewQueenSince(records, firstMissedOn)) return null;
  const dueOn = addCalendarDays(firstMissedOn, DAYS_FROM_QUEEN_LOSS_TO_EGGS);
  return { kind: 'noQueen', sourceId: last.id, observedOn: toCalendarDay(last.at), dueOn };
}

function findLowReserves({ feedings }: ColonyRecords, visits: ObservedVisit[]): Finding | null {
  const visit = visits.find(({ reserves }) => reserves !== null);
  if (!visit || Number(visit.reserves) > MAX_LOW_RESERVES_SCORE) return null;
  const observedOn = toCalendarDay(visit.at);
  if (feedings.some(({ date }) => date >= observedOn)) return null;
  const dueOn = addCalendarDays(observedOn, visit.reserves === 1 ? 0 : DAYS_TO_ACT);
  return { kind: 'lowReserves', sourceId: visit.id, observedOn, dueOn };
}

function findHighMiteLoad({ varroaCounts, treatments, thresholds }: ColonyRecords): Finding | null {
  const [count] = sortNewestFirst(varroaCounts);
  if (!count || !assessVarroaCount(count, thresholds).isOverThreshold) return null;
  if (treatments.some(({ startOn, endOn }) => endOn === null || endOn > count.date || startOn >= count.date))
    return null;
  return {
    kind: 'varroa',
    sourceId: count.id,
    observedOn: count.date,
    dueOn: addCalendarDays(count.date, DAYS_TO_ACT),
  };
}

/** Lists what the latest records of a living colony call for. No suggestion is due before `today`. */
export function suggestFollowUps(records: ColonyRecords, today: CalendarDay): Suggestion[] {
  const visits = [...records.visits].sort((left, right) => right.at - left.at);
  const earliestDay = addCalendarDays(today, -MAX_FINDING_AGE_DAYS);
  const isRecent = (finding: Finding | null): finding is Finding =>
    finding !== null && finding.observedOn >= earliestDay;
  // A colony that raises a queen has neither queen nor eggs to show, so the two findings need one visit.
  const queenFinding = [findQueenCells(records, visits), findMissingQueen(records, visits)].find(isRecent) ?? null;

  return [queenFinding, findLowReserves(records, visits), findHighMiteLoad(records)]
    .filter(isRecent)
    .map(({ kind, sourceId, observedOn, dueOn }) => ({
      kind,
      hiveId: records.hiveId,
      taskId: deriveId(sourceId, SUGGESTION_KINDS[kind].idOffset),
      observedOn,
      dueOn: dueOn > today ? dueOn : today,
    }));
}

/** A dismissed suggestion is stored as a cancelled task, so that it is also gone on the user's other devices. */
export function buildSuggestedTaskEdit(
  { kind, hiveId, taskId, dueOn }: Suggestion,
  values: Pick<Task, 'title' | 'notes' | 'status'>,
): Edit<'tasks'> {
  return buildRecreateTaskEdit(taskId, {
    ...values,
    hiveId,
    type: SUGGESTION_KINDS[kind].taskType,
    day: dueOn,
    hasReminder: true,
  });
}
