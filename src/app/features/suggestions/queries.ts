import type { CalendarDay } from '../../../domain/calendar-day';
import { groupByKey, indexById } from '../../../domain/collections';
import type { ColonyRecords, ObservedVisit, Suggestion } from '../../../domain/health/suggestions';
import { suggestFollowUps } from '../../../domain/health/suggestions';
import { getColonyStart, getLastInstant } from '../../../domain/hives/hive-history';
import { loadProfile } from '../../data/profile';
import type { Reader } from '../../data/reader';
import { listLinkedEvents } from '../colonies/queries';

/** Returns the records of each hive's current colony, with the same number of queries for any number of hives. */
export async function listColonyRecords(reader: Reader, hiveIds: string[]): Promise<ColonyRecords[]> {
  const groupByHiveId = <Item extends { hiveId: string }>(items: Item[]) => groupByKey(items, ({ hiveId }) => hiveId);
  const [hives, visits, varroaCounts, treatments, feedings, events, thresholds] = await Promise.all([
    reader.listRecords('hives', { id: hiveIds }),
    reader.listRecords('visits', { hiveId: hiveIds }).then(groupByHiveId),
    reader.listRecords('varroa_counts', { hiveId: hiveIds }).then(groupByHiveId),
    reader.listRecords('treatments', { hiveId: hiveIds }).then(groupByHiveId),
    reader.listRecords('feedings', { hiveId: hiveIds }).then(groupByHiveId),
    listLinkedEvents(reader, hiveIds),
    loadProfile(reader),
  ]);
  const ownEvents = groupByHiveId(events);
  const relatedEvents = groupByKey(events, ({ relatedHiveId }) => relatedHiveId);
  const hivesById = indexById(hives);
  return hiveIds.flatMap((hiveId) => {
    const hive = hivesById.get(hiveId);
    if (!hive) return [];
    const colonyStart = getColonyStart(hive, ownEvents.get(hiveId) ?? []);
    return {
      hiveId,
      visits: (visits.get(hiveId) ?? []).filter(({ at }) => at >= colonyStart),
      varroaCounts: (varroaCounts.get(hiveId) ?? []).filter(({ date }) => getLastInstant(date) > colonyStart),
      treatments: treatments.get(hiveId) ?? [],
      feedings: feedings.get(hiveId) ?? [],
      events: [...(ownEvents.get(hiveId) ?? []), ...(relatedEvents.get(hiveId) ?? [])],
      thresholds,
    };
  });
}

/**
 * Lists the suggestions that are neither planned nor dismissed.
 * @param unsavedVisit a visit that is being entered, which replaces the stored one of the same id
 */
export async function listOpenSuggestions(
  reader: Reader,
  hiveId: string,
  today: CalendarDay,
  unsavedVisit?: ObservedVisit,
): Promise<Suggestion[]> {
  const suggestions = (await listColonyRecords(reader, [hiveId])).flatMap((records) => {
    const visits = unsavedVisit ? [...indexById([...records.visits, unsavedVisit]).values()] : records.visits;
    return suggestFollowUps({ ...records, visits }, today);
  });
  const tasksById = indexById(await reader.listRecords('tasks', { id: suggestions.map(({ taskId }) => taskId) }));
  return suggestions.filter(({ taskId }) => !tasksById.has(taskId));
}
