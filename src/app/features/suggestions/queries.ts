import type { CalendarDay } from '../../../domain/calendar-day';
import { indexById } from '../../../domain/collections';
import type { ColonyRecords, ObservedVisit, Suggestion } from '../../../domain/health/suggestions';
import { suggestFollowUps } from '../../../domain/health/suggestions';
import { loadProfile } from '../../data/profile';
import type { Reader } from '../../data/reader';
import { listLinkedEvents } from '../colonies/queries';

export async function loadColonyRecords(reader: Reader, hiveId: string): Promise<ColonyRecords> {
  const [visits, varroaCounts, treatments, feedings, events, thresholds] = await Promise.all([
    reader.listRecords('visits', { hiveId }),
    reader.listRecords('varroa_counts', { hiveId }),
    reader.listRecords('treatments', { hiveId }),
    reader.listRecords('feedings', { hiveId }),
    listLinkedEvents(reader, hiveId),
    loadProfile(reader),
  ]);
  return { hiveId, visits, varroaCounts, treatments, feedings, events, thresholds };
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
  const records = await loadColonyRecords(reader, hiveId);
  const visits = unsavedVisit ? [...indexById([...records.visits, unsavedVisit]).values()] : records.visits;
  const suggestions = suggestFollowUps({ ...records, visits }, today);
  const tasksById = indexById(await reader.listRecords('tasks', { id: suggestions.map(({ taskId }) => taskId) }));
  return suggestions.filter(({ taskId }) => !tasksById.has(taskId));
}
