import type { TFunction } from 'i18next';
import type { CalendarDay } from '../../../domain/calendar-day';
import { addCalendarDays, isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import type { RecordValues, Treatment } from '../../../domain/records/registry';
import { ACTIVE_SUBSTANCES } from '../../../domain/records/tables/treatment-purchases';
import type { Reader } from '../../data/reader';
import type { Choice } from '../../ui/chip';
import type { DraftForm } from '../../ui/form/use-draft-form';
import type { GroupFormParams, GroupValues } from '../bulk/group-form';
import { loadGroupForm } from '../bulk/group-form';

export type TreatmentForm = DraftForm<GroupValues<'treatments'>>;

export function loadTreatmentForm(reader: Reader, params: GroupFormParams = {}) {
  return loadGroupForm(reader, 'treatments', params, { startOn: toCalendarDay(Date.now()) });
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
