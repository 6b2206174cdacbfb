import { addCalendarDays, type CalendarDay, isCalendarDay, toCalendarDay } from '../calendar-day';
import { deriveSuccessorId } from '../id';
import type { RecordValues, Task } from '../records/registry';
import { createValues } from '../records/row';
import type { Edit } from '../sync/merge';
import { buildDue, findNextDueDay, getDefaultRemindAt, setDueDay } from './schedule';

export interface NewTask extends Partial<Omit<RecordValues<'tasks'>, 'dueAt' | 'dueOn' | 'remindAt'>> {
  title: string;
  day: CalendarDay;
  /** `HH:mm`. Omit it for a task with no hour. */
  timeOfDay?: string;
  /** Sets a reminder at `timeOfDay`, or on the morning of `day`. */
  hasReminder?: boolean;
}

/** A hive's task takes `hiveId` and no `apiaryId`, so that it follows the hive when that moves. */
export function buildCreateTaskEdit(id: string, { day, timeOfDay, hasReminder, ...values }: NewTask): Edit<'tasks'> {
  const due = buildDue(day, timeOfDay);
  return { table: 'tasks', id, fields: { ...values, ...due, remindAt: hasReminder ? getDefaultRemindAt(due) : null } };
}

/** Like `buildCreateTaskEdit`, for a derived `id`, under which a deleted task may be stored. */
export function buildRecreateTaskEdit(id: string, task: NewTask): Edit<'tasks'> {
  const { fields } = buildCreateTaskEdit(id, task);
  return { table: 'tasks', id, fields: { ...createValues('tasks', fields), deleted: false } };
}

/** Every device derives the same id, so two devices that close `task` offline create one record. */
function buildSuccessorEdits(task: Task, now: number): Edit<'tasks'>[] {
  const nextDay = findNextDueDay(task, toCalendarDay(now));
  // The series ends with the last day whose end is a storable instant.
  if (nextDay === null || !isCalendarDay(addCalendarDays(nextDay, 1))) return [];
  const values = { ...createValues('tasks', task), ...setDueDay(task, nextDay) };
  return [
    {
      table: 'tasks',
      id: deriveSuccessorId(task.id),
      fields: { ...values, status: 'open', doneAt: null, deleted: false },
      sourceStamp: task.updatedAt,
    },
  ];
}

/**
 * Completes, cancels or reopens `task`. Closing an open, repeating task also creates its next occurrence.
 * @param hasSuccessor whether a task with the id `deriveSuccessorId(task.id)` exists and is not deleted
 */
export function buildTaskStatusEdits(
  task: Task,
  status: Task['status'],
  { now, hasSuccessor }: { now: number; hasSuccessor: boolean },
): Edit<'tasks'>[] {
  if (task.status === status) return [];
  return [
    { table: 'tasks', id: task.id, fields: { status, doneAt: status === 'done' ? now : null } },
    ...(task.status === 'open' && !hasSuccessor ? buildSuccessorEdits(task, now) : []),
  ];
}
