import { addCalendarDays, type CalendarDay } from '../calendar-day';
import { indexById } from '../collections';
import { getSeason } from '../harvests/yields';
import { deriveId, deriveSuccessorId } from '../id';
import type { Task } from '../records/registry';
import type { Edit } from '../sync/merge';
import { getDueDay } from '../tasks/schedule';
import { buildRecreateTaskEdit } from '../tasks/task-edits';

/** An arbitrary base-62 number. Added to a user's id, it gives the id of their first declaration task. */
const TASK_ID_OFFSET = 'Dq7cL2aRx9TiN4vb';
const NOTICE_DAYS = 7;

/** Finds the open yearly declaration, whether the app or the keeper created it. */
export function findDeclarationTask(ownTasks: readonly Task[]): Task | undefined {
  return ownTasks.find(
    ({ deleted, type, repeat, status }) =>
      !deleted && type === 'declaration' && repeat === 'yearly' && status === 'open',
  );
}

/** Every device derives the same id, so two devices that add the task offline create one record. */
function deriveTaskId(userId: string, ownTasks: readonly Task[]): string {
  const tasksById = indexById(ownTasks);
  let id = deriveId(userId, TASK_ID_OFFSET);
  while (tasksById.get(id)?.deleted === false || tasksById.has(deriveSuccessorId(id))) id = deriveSuccessorId(id);
  return id;
}

/** Colonies are declared between 1 September and 31 December. */
function proposeDueDay(ownTasks: readonly Task[], today: CalendarDay): CalendarDay {
  const year = getSeason(today);
  const firstDay = `${year}-09-01`;
  const lastDay = `${year}-12-31`;
  if (today < firstDay) return firstDay;
  const isDeclared = ownTasks.some(
    (task) =>
      !task.deleted &&
      task.type === 'declaration' &&
      task.repeat === 'yearly' &&
      task.status === 'done' &&
      getDueDay(task) >= firstDay,
  );
  if (isDeclared) return `${year + 1}-09-01`;
  const dueDay = addCalendarDays(today, NOTICE_DAYS);
  return dueDay < lastDay ? dueDay : lastDay;
}

/**
 * Returns no edit when the task exists.
 * @param ownTasks every task of `userId`, deleted ones included
 */
export function buildDeclarationTaskEdits(
  ownTasks: readonly Task[],
  { userId, title, today }: { userId: string; title: string; today: CalendarDay },
): Edit<'tasks'>[] {
  if (findDeclarationTask(ownTasks)) return [];
  const day = proposeDueDay(ownTasks, today);
  return [
    buildRecreateTaskEdit(deriveTaskId(userId, ownTasks), {
      title,
      day,
      type: 'declaration',
      repeat: 'yearly',
      hasReminder: true,
    }),
  ];
}
