import type { CalendarDay } from '../calendar-day';
import { groupByKey, sumBy } from '../collections';
import { getLastInstant, type HiveHistory } from '../hives/hive-history';
import type { Apiary, Hive } from '../records/registry';
import { compareNames, foldText, sortByName } from '../strings';

export interface ColonyCounts {
  /** Nuclei included. */
  colonyCount: number;
  nucleusCount: number;
}

export interface ApiaryCensus extends ColonyCounts {
  apiary: Apiary;
}

export interface CommuneCensus {
  /** Blank for the apiaries that have none. */
  commune: string;
  colonyCount: number;
  apiaries: ApiaryCensus[];
}

export interface ColonyCensus extends ColonyCounts {
  communes: CommuneCensus[];
  /** Counted hives that have no start date and were recorded after the day. */
  undatedCount: number;
}

function countColonies(hives: readonly Hive[]): ColonyCounts {
  return { colonyCount: hives.length, nucleusCount: hives.filter((hive) => hive.type === 'nucleus').length };
}

function getCommuneKey({ apiary }: ApiaryCensus): string {
  return foldText(apiary.commune).replace(/[\s-]+/g, ' ');
}

/** Counts the living colonies that stood in `apiaries` at the end of `day`. */
export function buildColonyCensus(history: HiveHistory, apiaries: readonly Apiary[], day: CalendarDay): ColonyCensus {
  const instant = getLastInstant(day);
  const hivesByApiary = groupByKey(
    history.hives.filter((hive) => history.isActiveOn(hive, day)),
    (hive) => history.getApiaryIdAt(hive, instant),
  );
  const listHives = (apiary: Apiary) => hivesByApiary.get(apiary.id) ?? [];
  const occupiedApiaries = sortByName(apiaries)
    .map((apiary) => ({ apiary, ...countColonies(listHives(apiary)) }))
    .filter(({ colonyCount }) => colonyCount > 0);
  const communes = [...groupByKey(occupiedApiaries, getCommuneKey).values()].map((group) => ({
    commune: group[0].apiary.commune,
    colonyCount: sumBy(group, ({ colonyCount }) => colonyCount),
    apiaries: group,
  }));
  const countedHives = apiaries.flatMap(listHives);
  return {
    ...countColonies(countedHives),
    communes: communes.sort((left, right) => compareNames(left.commune, right.commune)),
    undatedCount: countedHives.filter(({ startedOn, createdAt }) => !startedOn && (createdAt ?? 0) > instant).length,
  };
}
