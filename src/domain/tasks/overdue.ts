import { toCalendarDay } from '../calendar-day';
import type { Task } from '../records/registry';
import { getDueDay } from './schedule';

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueAt'>, now: number): boolean {
  return task.status === 'open' && task.dueAt < now;
}

/** Whether `task` is open, and overdue or due today. */
export function isTaskDue(task: Task, now: number): boolean {
  return isTaskOverdue(task, now) || (task.status === 'open' && getDueDay(task) <= toCalendarDay(now));
}
