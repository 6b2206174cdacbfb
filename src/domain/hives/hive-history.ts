import { addCalendarDays, type CalendarDay, getStartOfDay } from '../calendar-day';
import { groupByKey, indexById } from '../collections';
import { isEndEvent, isStartEvent } from '../health/colony-life';
import type { ColonyEvent, Hive, Move } from '../records/registry';
import { sortActiveMoves } from './hive-location';

/** A dead or sold hive without an end date counts as ended on every day. */
export function hasEndedBy({ status, endedOn }: Pick<Hive, 'status' | 'endedOn'>, day: CalendarDay): boolean {
  return status !== 'active' && (endedOn === null || endedOn <= day);
}

export function getLastInstant(day: CalendarDay): number {
  return getStartOfDay(addCalendarDays(day, 1)) - 1;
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
    const startDays = events.flatMap(({ kind, date }) => (isStartEvent(kind) ? date : [])).sort();
    return events
      .filter(({ kind, date }) => isEndEvent(kind) && date <= day)
      .flatMap(({ date }) => startDays.find((startDay) => startDay >= date) ?? [])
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
