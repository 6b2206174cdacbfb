import type { TFunction } from 'i18next';
import type { CalendarDay } from '../../../domain/calendar-day';
import { addCalendarDays, isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import { groupByKey, indexById } from '../../../domain/collections';
import type { TreatmentChange } from '../../../domain/health/removal-tasks';
import { buildRemovalTaskEdits, getRemovalTaskId } from '../../../domain/health/removal-tasks';
import { USUAL_PRODUCTS } from '../../../domain/health/treatment-products';
import type { RecordValues, Treatment } from '../../../domain/records/registry';
import { ACTIVE_SUBSTANCES } from '../../../domain/records/tables/treatment-purchases';
import type { AnyEdit } from '../../../domain/sync/merge';
import type { Reader } from '../../data/reader';
import type { Choice } from '../../ui/chip';
import type { DraftForm } from '../../ui/form/use-draft-form';
import type { GroupFormParams, GroupValues } from '../bulk/group-form';
import { loadGroupForm } from '../bulk/group-form';

export type TreatmentForm = DraftForm<GroupValues<'treatments'>>;

export function loadTreatmentForm(reader: Reader, params: GroupFormParams = {}) {
  return loadGroupForm(reader, 'treatments', params, { startOn: toCalendarDay(Date.now()) });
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

/** Returns the day `dayCount` after `startOn`, or null while the date input holds no valid day. */
export function findPlannedEnd(startOn: string | null, dayCount: number): CalendarDay | null {
  return startOn && isCalendarDay(startOn) ? addCalendarDays(startOn, dayCount) : null;
}

export function pickProductFields({ product, substance, batch, supplier }: RecordValues<'treatment_purchases'>) {
  return { product, substance, batch, supplier };
}

export function listSubstanceChoices(t: TFunction): Choice<Treatment['substance']>[] {
  return ACTIVE_SUBSTANCES.map((value) => ({ value, label: t(`healthTerms.substances.${value}`) }));
}

export const USUAL_PRODUCT_CHOICES = USUAL_PRODUCTS.map(({ name }) => ({ value: name, label: name }));
