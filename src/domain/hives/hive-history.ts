import { addCalendarDays, type CalendarDay, compareCalendarDays, getStartOfDay } from '../calendar-day';
import { groupByKey, indexById } from '../collections';
import { isEndEvent, isStartEvent } from '../health/colony-life';
import type { ColonyEvent, Hive, Move } from '../records/registry';
import { MAX_INSTANT, MIN_INSTANT } from '../time';
import { sortActiveMoves } from './hive-location';

/** A dead or sold hive without an end date counts as ended on every day. */
export function hasEndedBy({ status, endedOn }: Pick<Hive, 'status' | 'endedOn'>, day: CalendarDay): boolean {
  return status !== 'active' && (endedOn === null || endedOn <= day);
}

export function getLastInstant(day: CalendarDay): number {
  return getStartOfDay(addCalendarDays(day, 1)) - 1;
}

function sortOldestFirst(events: readonly ColonyEvent[]): ColonyEvent[] {
  return [...events].sort((left, right) => compareCalendarDays(left.date, right.date));
}

/** Returns the day of the first split or swarm that the hive received on or after `endDay`. */
function findRestockDay(events: readonly ColonyEvent[], endDay: CalendarDay): CalendarDay | undefined {
  return sortOldestFirst(events).find(({ kind, date }) => isStartEvent(kind) && date >= endDay)?.date;
}

/**
 * Returns the instant from which the records of a restocked hive describe its living colony. Returns `MIN_INSTANT` for
 * a first colony and for an ended hive.
 * @param events the hive's own, deleted ones excluded
 */
export function getColonyStart({ status }: Pick<Hive, 'status'>, events: readonly ColonyEvent[]): number {
  const lastEnd = sortOldestFirst(events.filter(({ kind }) => isEndEvent(kind))).pop();
  if (!lastEnd || status !== 'active') return MIN_INSTANT;
  const restockDay = findRestockDay(events, lastEnd.date);
  if (restockDay && restockDay > lastEnd.date) return getStartOfDay(restockDay);
  // An event has no time of day. When it was entered on its own day, that moment divides the two colonies.
  return Math.min(lastEnd.createdAt ?? MAX_INSTANT, getLastInstant(lastEnd.date));
}

/** Resolves the past locations of hives, and which held a colony. The arguments may include deleted records. */
export class HiveHistory {
  readonly hivesById: ReadonlyMap<string, Hive>;
  private readonly movesByHive: Map<string, Move[]>;
  private readonly eventsByHive: Map<string, ColonyEvent[]>;

  constructor(
    readonly hives: readonly Hive[],
    moves: readonly Move[],
    events: readonly ColonyEvent[] = [],
  ) {
    this.hivesById = indexById(hives);
    this.movesByHive = groupByKey(moves, (move) => move.hiveId);
    this.eventsByHive = groupByKey(
      events.filter((event) => !event.deleted),
      (event) => event.hiveId,
    );
  }

  /** Deleted events excluded. */
  listEvents(hiveId: string): readonly ColonyEvent[] {
    return this.eventsByHive.get(hiveId) ?? [];
  }

  isActiveOn(hive: Hive, day: CalendarDay): boolean {
    const hasStarted = hive.startedOn === null || hive.startedOn <= day;
    return !hive.deleted && hasStarted && !hasEndedBy(hive, day) && !this.isBetweenColonies(hive.id, day);
  }

  /** Restocking clears `endedOn`, so only the events show that the hive was empty on `day`. */
  private isBetweenColonies(hiveId: string, day: CalendarDay): boolean {
    const events = this.listEvents(hiveId);
    return events
      .filter(({ kind, date }) => isEndEvent(kind) && date <= day)
      .flatMap(({ date }) => findRestockDay(events, date) ?? [])
      .some((restockDay) => restockDay > day);
  }

  /** Deleted moves included. */
  listMoves(hiveId: string): readonly Move[] {
    return this.movesByHive.get(hiveId) ?? [];
  }

  getApiaryIdAt(hive: Pick<Hive, 'id' | 'apiaryId'>, instant: number): string {
    const moves = sortActiveMoves(this.listMoves(hive.id));
    const lastMove = moves.filter((move) => move.at <= instant).pop();
    return lastMove?.toApiaryId ?? moves[0]?.fromApiaryId ?? hive.apiaryId;
  }

  /**
   * Lists the living hives that stood in the apiary at the end of `day`. When there is none, lists those of the start
   * of the day, since an apiary is often harvested and then emptied in the evening.
   */
  listActiveHiveIds(apiaryId: string, day: CalendarDay): string[] {
    const activeHives = this.hives.filter((hive) => this.isActiveOn(hive, day));
    const listIdsAt = (instant: number) =>
      activeHives.filter((hive) => this.getApiaryIdAt(hive, instant) === apiaryId).map((hive) => hive.id);
    const hiveIds = listIdsAt(getLastInstant(day));
    return hiveIds.length > 0 ? hiveIds : listIdsAt(getStartOfDay(day));
  }
}
