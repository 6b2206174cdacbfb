import { groupByKey } from '../collections';
import type { Task } from '../records/registry';

/**
 * Merges the entries whose tasks one action planned on several hives, and that `getKey` does not tell apart. Each
 * result is the first entry of its group, with all of them in `groupEntries`. The order is kept.
 */
export function mergeGroupedTasks<Entry extends { task: Task }>(
  entries: readonly Entry[],
  getKey: (task: Entry['task']) => string,
): (Entry & { groupEntries: Entry[] })[] {
  const groups = groupByKey(entries, ({ task }) => (task.groupId ? `${task.groupId}.${getKey(task)}` : task.id));
  return [...groups.values()].map((groupEntries) => ({ ...(groupEntries[0] as Entry), groupEntries }));
}
