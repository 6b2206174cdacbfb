import { addCalendarDays, type CalendarDay, toCalendarDay } from '../calendar-day';
import { groupByKey } from '../collections';
import type { Task } from '../records/registry';
import { isTaskOverdue } from './overdue';

/** In display order. */
const TASK_GROUP_NAMES = ['overdue', 'today', 'week', 'later', 'done', 'cancelled'] as const;
export const STATUS_FILTERS = ['open', 'overdue', 'done', 'cancelled', 'all'] as const;

export type TaskGroupName = (typeof TASK_GROUP_NAMES)[number];

export interface ListedTask {
  task: Task;
  dueDay: CalendarDay;
  /** For a hive's task, the apiary where the hive stands now. */
  apiary: { id: string } | null;
}

/** Null matches every value. */
export interface TaskFilter {
  status: (typeof STATUS_FILTERS)[number];
  type: Task['type'] | null;
  apiaryId: string | null;
  assigneeId: string | null;
}

export const DEFAULT_TASK_FILTER: TaskFilter = { status: 'open', type: null, apiaryId: null, assigneeId: null };

export function matchesTaskFilter({ task, apiary }: ListedTask, filter: TaskFilter, now: number): boolean {
  const { status, type, apiaryId, assigneeId } = filter;
  return (
    (status === 'overdue' ? isTaskOverdue(task, now) : status === 'all' || status === task.status) &&
    (type === null || type === task.type) &&
    (apiaryId === null || apiaryId === apiary?.id) &&
    (assigneeId === null || assigneeId === task.assigneeId)
  );
}

/** Returns the groups that are not empty. `entries` are in due order, which the groups of closed tasks reverse. */
export function groupTasks<Entry extends ListedTask>(entries: readonly Entry[], now: number) {
  const today = toCalendarDay(now);
  const lastDayOfWeek = addCalendarDays(today, 7);
  const groups = groupByKey(entries, ({ task, dueDay }): TaskGroupName => {
    if (task.status !== 'open') return task.status;
    if (isTaskOverdue(task, now)) return 'overdue';
    if (dueDay <= today) return 'today';
    return dueDay <= lastDayOfWeek ? 'week' : 'later';
  });
  groups.get('done')?.reverse();
  groups.get('cancelled')?.reverse();
  return TASK_GROUP_NAMES.map((name) => ({ name, entries: groups.get(name) ?? [] })).filter(
    (group) => group.entries.length > 0,
  );
}
