import type { CalendarDay } from '../../../domain/calendar-day';
import { buildTreatmentEndEdit, getRemovalTaskId } from '../../../domain/health/removal-tasks';
import type { Treatment } from '../../../domain/records/registry';
import type { AnyEdit } from '../../../domain/sync/merge';
import type { Reader } from '../../data/reader';

/** Resolves to the edits that end `treatments` on `day` and complete their open removal tasks. */
export async function loadTreatmentEndEdits(
  reader: Reader,
  treatments: readonly Treatment[],
  day: CalendarDay,
): Promise<AnyEdit[]> {
  const tasks = await reader.listRecords('tasks', {
    id: treatments.map(({ id }) => getRemovalTaskId(id)),
    status: 'open',
  });
  const doneAt = Date.now();
  return [
    ...treatments.map((treatment) => buildTreatmentEndEdit(treatment, day)),
    ...tasks.map(({ id }): AnyEdit => ({ table: 'tasks', id, fields: { status: 'done', doneAt } })),
  ];
}
