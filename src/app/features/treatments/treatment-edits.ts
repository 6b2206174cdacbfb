import type { TFunction } from 'i18next';
import type { CalendarDay } from '../../../domain/calendar-day';
import { groupByKey, indexById } from '../../../domain/collections';
import {
  buildRemovalTaskEdits,
  buildTreatmentEndEdit,
  getRemovalTaskId,
  type TreatmentChange,
} from '../../../domain/health/removal-tasks';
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

/** Resolves to the edits that keep each treatment's removal task in step with it. */
export async function loadRemovalTaskEdits(
  reader: Reader,
  changes: readonly TreatmentChange[],
  t: TFunction,
): Promise<AnyEdit[]> {
  const tasksById = indexById(
    await reader.listRecords('tasks', { id: changes.map(({ next }) => getRemovalTaskId(next.id)) }),
  );
  const now = Date.now();
  return [...groupByKey(changes, ({ next }) => next.product.trim())].flatMap(([product, productChanges]) => {
    const title = t('treatments.removalTitle', { product });
    return productChanges.flatMap((change) =>
      buildRemovalTaskEdits(change, tasksById.get(getRemovalTaskId(change.next.id)), { title, now }),
    );
  });
}
