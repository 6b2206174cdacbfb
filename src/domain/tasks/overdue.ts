import type { Task } from '../records/registry';

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueAt'>, now: number): boolean {
  return task.status === 'open' && task.dueAt < now;
}
