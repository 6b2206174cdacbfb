import { indexById } from '../../../domain/collections';
import type { Apiary, Hive, Task } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import { indexUserNames } from '../../../domain/tasks/assignees';
import { mergeGroupedTasks } from '../../../domain/tasks/merge-grouped-tasks';
import { isTaskDue } from '../../../domain/tasks/overdue';
import { getDueDay } from '../../../domain/tasks/schedule';
import type { ListedTask, TaskFilter } from '../../../domain/tasks/task-groups';
import { type Access, loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';

export interface TaskEntry extends ListedTask {
  /** The hive and the apiary may be deleted: their tasks stay until the user closes them. */
  hive: Hive | null;
  apiary: Apiary | null;
  /** Undefined when no share of this user names the assignee. */
  assigneeName: string | undefined;
  access: Access;
  /** Set by `mergeTaskRows`: the entries that this row stands for, itself included. */
  groupEntries?: TaskEntry[];
}

/** Returns one row for the identical tasks that one action planned on several hives. */
export function mergeTaskRows(entries: readonly TaskEntry[]): TaskEntry[] {
  return mergeGroupedTasks(entries, ({ dueAt, status, title, assigneeId }) =>
    [dueAt, status, assigneeId, title].join(),
  );
}

/** Returns the entries in due order, then in the order of their hives' names. */
export async function loadTaskEntries(reader: Reader, tasks: Task[]): Promise<TaskEntry[]> {
  const [hives, apiaries, shares, access] = await Promise.all([
    reader.listWithDeleted('hives', { id: [...new Set(tasks.flatMap((task) => task.hiveId ?? []))] }),
    reader.listWithDeleted('apiaries'),
    reader.listWithDeleted('shares'),
    loadAccess(reader),
  ]);
  const hivesById = indexById(hives);
  const apiariesById = indexById(apiaries);
  const userNames = indexUserNames(shares);
  // Collating each hive's name once costs far less than collating in every comparison of two tasks.
  const hiveRanks = new Map<string | null, number>(sortByName(hives).map((hive, index) => [hive.id, index]));
  const getHiveRank = (task: Task) => hiveRanks.get(task.hiveId) ?? -1;

  return [...tasks]
    .sort((left, right) => left.dueAt - right.dueAt || getHiveRank(left) - getHiveRank(right))
    .map((task) => {
      const hive = hivesById.get(task.hiveId ?? '') ?? null;
      const apiary = apiariesById.get(hive?.apiaryId ?? task.apiaryId ?? '') ?? null;
      return { task, dueDay: getDueDay(task), hive, apiary, assigneeName: userNames.get(task.assigneeId), access };
    });
}

/** Reads only the tasks that `status` can match, so that the list of open tasks does not slow down with the years. */
export async function listTaskEntries(reader: Reader, status: TaskFilter['status']): Promise<TaskEntry[]> {
  const storedStatus = status === 'overdue' ? 'open' : status;
  return loadTaskEntries(
    reader,
    await reader.listRecords('tasks', storedStatus === 'all' ? {} : { status: storedStatus }),
  );
}

export async function findTaskEntry(reader: Reader, taskId: string): Promise<TaskEntry | null> {
  const [entry] = await loadTaskEntries(reader, await reader.listRecords('tasks', { id: taskId }));
  return entry ?? null;
}

/** Lists the open tasks that are overdue or due today. */
export async function listDueTaskEntries(reader: Reader, now: number): Promise<TaskEntry[]> {
  const openTasks = await reader.listRecords('tasks', { status: 'open' });
  return loadTaskEntries(
    reader,
    openTasks.filter((task) => isTaskDue(task, now)),
  );
}

/** Returns the params of the visit form that completes `task`, or null when a visit cannot complete it. */
export function getVisitParams({ task, hive, access }: TaskEntry) {
  const canVisit = hive?.status === 'active' && !hive.deleted && access.canRecordOnHive(hive);
  return canVisit && task.type === 'visit' && task.status === 'open' ? { hiveId: hive.id, taskId: task.id } : null;
}
