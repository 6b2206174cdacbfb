import { addCalendarDays, type CalendarDay, getStartOfDay } from '../calendar-day';
import { groupByKey, indexById } from '../collections';
import type { Hive, Move } from '../records/registry';
import { sortActiveMoves } from './hive-location';

/** A dead or sold hive without an end date counts as ended on every day. */
export function hasEndedBy({ status, endedOn }: Pick<Hive, 'status' | 'endedOn'>, day: CalendarDay): boolean {
  return status !== 'active' && (endedOn === null || endedOn <= day);
}

export function isActiveOn(hive: Hive, day: CalendarDay): boolean {
  return !hive.deleted && (hive.startedOn === null || hive.startedOn <= day) && !hasEndedBy(hive, day);
}

export function getLastInstant(day: CalendarDay): number {
  return getStartOfDay(addCalendarDays(day, 1)) - 1;
}

/** Answers where hives stood in the past. `hives` and `moves` may include deleted records. */
export class HiveHistory {
  readonly hivesById: ReadonlyMap<string, Hive>;
  private readonly movesByHive: Map<string, Move[]>;

  constructor(
    readonly hives: readonly Hive[],
    moves: readonly Move[],
  ) {
    this.hivesById = indexById(hives);
    this.movesByHive = groupByKey(moves, (move) => move.hiveId);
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
    const activeHives = this.hives.filter((hive) => isActiveOn(hive, day));
    const listIdsAt = (instant: number) =>
      activeHives.filter((hive) => this.getApiaryIdAt(hive, instant) === apiaryId).map((hive) => hive.id);
    const hiveIds = listIdsAt(getLastInstant(day));
    return hiveIds.length > 0 ? hiveIds : listIdsAt(getStartOfDay(day));
  }
}
