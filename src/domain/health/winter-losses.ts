import type { CalendarDay } from '../calendar-day';
import { getStartOfDay, toCalendarDay } from '../calendar-day';
import { groupByKey } from '../collections';
import { getSeason } from '../harvests/yields';
import type { HiveHistory } from '../hives/hive-history';
import type { Apiary, ColonyEvent, Hive } from '../records/registry';

export interface LossCount {
  /** The colonies alive on the first day of the winter. */
  colonyCount: number;
  lossCount: number;
}

export interface WinterLosses extends LossCount {
  startYear: number;
  apiaries: (LossCount & { apiaryId: string })[];
  causes: { cause: DeathCause; lossCount: number }[];
}

type DeathCause = NonNullable<ColonyEvent['deathCause']>;
type Death = Pick<ColonyEvent, 'date' | 'deathCause'>;

interface WinteredColony {
  apiaryId: string;
  death: Death | undefined;
}

/** 1 October to 30 April, and south of the equator 1 April to 31 October. */
function getWinterPeriod(startYear: number, isSouthern: boolean) {
  const [start, end] = isSouthern
    ? [`${startYear}-04-01`, `${startYear}-10-31`]
    : [`${startYear}-10-01`, `${startYear + 1}-04-30`];
  return { start, end, startInstant: getStartOfDay(start) };
}

/** A death is an event, which stays when the hive is stocked again, or else the status set in the hive's form. */
function listDeaths({ status, isMerged, endedOn }: Hive, events: readonly ColonyEvent[]): Death[] {
  const statusDeaths = status === 'dead' && !isMerged && endedOn ? [{ date: endedOn, deathCause: null }] : [];
  return [...events.filter(({ kind }) => kind === 'death'), ...statusDeaths];
}

function countLosses(colonies: readonly WinteredColony[]): LossCount {
  return { colonyCount: colonies.length, lossCount: colonies.filter(({ death }) => death).length };
}

function summarizeWinter(startYear: number, colonies: readonly WinteredColony[]): WinterLosses {
  const deathsByCause = groupByKey(
    colonies.flatMap(({ death }) => death ?? []),
    ({ deathCause }) => deathCause ?? 'unknown',
  );
  return {
    startYear,
    ...countLosses(colonies),
    apiaries: [...groupByKey(colonies, ({ apiaryId }) => apiaryId)].map(([apiaryId, group]) => ({
      apiaryId,
      ...countLosses(group),
    })),
    causes: [...deathsByCause]
      .map(([cause, deaths]) => ({ cause, lossCount: deaths.length }))
      .sort((left, right) => right.lossCount - left.lossCount),
  };
}

interface LossSources {
  history: HiveHistory;
  apiaries: readonly Pick<Apiary, 'id' | 'lat'>[];
  ownerId: string;
}

/**
 * Lists the winters since the owner's first record, latest first. A colony counts in the apiary where it stood on the
 * winter's first day. A sale or a merge is not a loss.
 */
export function listWinterLosses({ history, apiaries, ownerId }: LossSources, today: CalendarDay): WinterLosses[] {
  const southernApiaryIds = new Set(apiaries.filter(({ lat }) => lat !== null && lat < 0).map(({ id }) => id));
  const colonies = history.hives
    .filter((hive) => !hive.deleted && hive.ownerId === ownerId)
    .map((hive) => ({ hive, deaths: listDeaths(hive, history.listEvents(hive.id)) }));
  const [firstRecordDay = today] = colonies
    .flatMap(({ hive, deaths }) => [
      hive.createdAt === null ? today : toCalendarDay(hive.createdAt),
      ...deaths.map(({ date }) => date),
    ])
    .sort();

  function listWinteredColonies(startYear: number): WinteredColony[] {
    const northernPeriod = getWinterPeriod(startYear, false);
    const southernPeriod = getWinterPeriod(startYear, true);
    return colonies.flatMap(({ hive, deaths }) => {
      const { start, end, startInstant } = southernApiaryIds.has(hive.apiaryId) ? southernPeriod : northernPeriod;
      const death = deaths.find(({ date }) => date >= start && date <= end);
      const wasAlive = (hive.startedOn ?? start) <= start && (death !== undefined || history.isActiveOn(hive, start));
      const isRecorded = start <= today && end >= firstRecordDay;
      return wasAlive && isRecorded ? { apiaryId: history.getApiaryIdAt(hive, startInstant), death } : [];
    });
  }

  const yearCount = getSeason(today) - getSeason(firstRecordDay) + 2;
  return Array.from({ length: yearCount }, (_, age) => getSeason(today) - age)
    .map((startYear) => summarizeWinter(startYear, listWinteredColonies(startYear)))
    .filter(({ colonyCount }) => colonyCount > 0);
}
