import { toCalendarDay } from '../../../domain/calendar-day';
import { groupByKey, indexById } from '../../../domain/collections';
import { suggestFollowUps } from '../../../domain/health/suggestions';
import { isBeeSeason } from '../../../domain/hives/hive-condition';
import type { Apiary } from '../../../domain/records/registry';
import type { Round } from '../../../domain/rounds/round';
import { listSupplies, type Supply } from '../../../domain/rounds/supplies';
import type { Reader } from '../../data/reader';
import { type HiveOverview, loadHiveOverviews } from '../hives/queries';
import { listColonyRecords } from '../suggestions/queries';
import { countProgress, listRoundEntries } from './stored-rounds';

/** In display order. */
export const HIVE_GROUPS = ['followUp', 'unvisited', 'visited'] as const;
export type HiveGroup = (typeof HIVE_GROUPS)[number];

export interface SummaryData {
  apiary: Apiary;
  progress: ReturnType<typeof countProgress>;
  supplies: Supply[];
  hivesByGroup: Map<HiveGroup, HiveOverview[]>;
}

/** Returns the suggestions by hive id. Planned ones still call for supplies, and dismissed ones do not. */
async function loadPendingSuggestions(reader: Reader, hiveIds: string[], now: number) {
  const colonies = await listColonyRecords(reader, hiveIds);
  const suggestions = colonies.flatMap((records) => suggestFollowUps(records, toCalendarDay(now)));
  const closedTasks = indexById(
    await reader.listRecords('tasks', { id: suggestions.map(({ taskId }) => taskId), status: ['done', 'cancelled'] }),
  );
  return groupByKey(
    suggestions.filter(({ taskId }) => !closedTasks.has(taskId)),
    ({ hiveId }) => hiveId,
  );
}

export async function loadSummaryData(reader: Reader, round: Round): Promise<SummaryData | null> {
  const now = Date.now();
  const [apiary, entries] = await Promise.all([
    reader.findRecord('apiaries', round.apiaryId),
    listRoundEntries(reader, round),
  ]);
  if (!apiary) return null;

  const visitedEntries = entries.flatMap(({ hive, visit }) => (visit ? { hive, visit } : []));
  const visitedHiveIds = new Set(visitedEntries.map(({ hive }) => hive.id));
  const hives = entries.map(({ hive }) => hive);
  const [overviews, suggestionsByHiveId] = await Promise.all([
    loadHiveOverviews(reader, hives, now),
    loadPendingSuggestions(reader, [...visitedHiveIds], now),
  ]);
  const findings = visitedEntries.map(({ hive, visit }) => ({
    hiveName: hive.name,
    visit,
    suggestionKinds: suggestionsByHiveId.get(hive.id)?.map(({ kind }) => kind) ?? [],
    isInSeason: isBeeSeason(apiary.lat, visit.at),
  }));

  function getGroup({ hive }: HiveOverview): HiveGroup {
    if (!visitedHiveIds.has(hive.id)) return 'unvisited';
    return suggestionsByHiveId.has(hive.id) ? 'followUp' : 'visited';
  }

  return {
    apiary,
    progress: countProgress(entries),
    supplies: listSupplies(findings),
    hivesByGroup: groupByKey(overviews, getGroup),
  };
}
