import { toCalendarDay } from '../../domain/calendar-day';
import { indexById } from '../../domain/collections';
import { buildTreatmentEditsForTask } from '../../domain/health/removal-tasks';
import { deriveSuccessorId } from '../../domain/id';
import type { Task } from '../../domain/records/registry';
import type { AnyEdit } from '../../domain/sync/merge';
import { buildTaskStatusEdits } from '../../domain/tasks/task-edits';
import type { Reader } from './reader';

/**
 * Resolves to the edits that give `status` to the stored tasks of `taskIds`. Missing and deleted ones are skipped.
 * A removal task also ends or resumes its treatment.
 */
export async function loadTaskStatusEdits(
  reader: Reader,
  taskIds: string[],
  status: Task['status'],
): Promise<AnyEdit[]> {
  const tasks = await reader.listRecords('tasks', { id: taskIds });
  const successors = await reader.listRecords('tasks', { id: tasks.map((task) => deriveSuccessorId(task.id)) });
  const successorIds = new Set(successors.map((successor) => successor.id));
  const treatmentsById = indexById(
    await reader.listRecords('treatments', { id: tasks.flatMap((task) => task.treatmentId ?? []) }),
  );
  const now = Date.now();
  const today = toCalendarDay(now);
  return tasks.flatMap((task) => {
    const treatment = treatmentsById.get(task.treatmentId ?? '');
    return [
      ...buildTaskStatusEdits(task, status, { now, hasSuccessor: successorIds.has(deriveSuccessorId(task.id)) }),
      ...(treatment?.hiveId === task.hiveId ? buildTreatmentEditsForTask(treatment, task, status, today) : []),
    ];
  });
}
