import type { CalendarDay } from '../calendar-day';
import { deriveSuccessorId } from '../id';
import type { Task, Treatment } from '../records/registry';
import type { Edit } from '../sync/merge';
import { setDueDay } from '../tasks/schedule';
import { buildRecreateTaskEdit } from '../tasks/task-edits';

export type TreatmentState = Pick<Treatment, 'id' | 'hiveId' | 'groupId' | 'product' | 'plannedEndOn' | 'endOn'>;

export interface TreatmentChange {
  next: TreatmentState;
  /** Null for a new treatment. */
  previous: TreatmentState | null;
}

/** Derived, so that two devices that plan the same removal create one task. */
export function getRemovalTaskId(treatmentId: string): string {
  return deriveSuccessorId(treatmentId);
}

/** A treatment cannot end before its start, so an earlier `day` ends it on `startOn`. */
export function buildTreatmentEndEdit({ id, startOn }: Treatment, day: CalendarDay): Edit<'treatments'> {
  return { table: 'treatments', id, fields: { endOn: day > startOn ? day : startOn } };
}

/**
 * Creates, reschedules, completes or reopens the removal task after `change`. Only what changed in the treatment
 * changes the task, so a task that the user postponed or renamed stays so.
 * @param task the stored removal task, unless it is deleted
 */
export function buildRemovalTaskEdits(
  { next, previous }: TreatmentChange,
  task: Task | undefined,
  { title, now }: { title: string; now: number },
): Edit<'tasks'>[] {
  const id = getRemovalTaskId(next.id);
  const { hiveId, groupId, plannedEndOn, endOn } = next;
  const isRescheduled = plannedEndOn !== previous?.plannedEndOn;
  const isResumed = endOn === null && Boolean(previous?.endOn);

  if (!task) {
    if (plannedEndOn === null || endOn !== null || !(isRescheduled || isResumed)) return [];
    return [
      buildRecreateTaskEdit(id, {
        hiveId,
        groupId,
        treatmentId: next.id,
        type: 'treatment',
        title,
        day: plannedEndOn,
        hasReminder: true,
      }),
    ];
  }

  const fields: Edit<'tasks'>['fields'] = {
    ...(next.product !== previous?.product && { title }),
    ...(isRescheduled && (plannedEndOn === null ? { deleted: true } : setDueDay(task, plannedEndOn))),
    ...(endOn !== null && task.status === 'open' && { status: 'done', doneAt: now }),
    ...(isResumed && { status: 'open', doneAt: null }),
  };
  return [{ table: 'tasks', id, fields }];
}

/** Completing a removal task ends its treatment on `today`, and reopening a completed one resumes it. */
export function buildTreatmentEditsForTask(
  treatment: Treatment,
  task: Task,
  status: Task['status'],
  today: CalendarDay,
): Edit<'treatments'>[] {
  if (status === 'done' && treatment.endOn === null) return [buildTreatmentEndEdit(treatment, today)];
  return status === 'open' && task.status === 'done'
    ? [{ table: 'treatments', id: treatment.id, fields: { endOn: null } }]
    : [];
}
