import type { CalendarDay } from '../calendar-day';
import type { Treatment } from '../records/registry';

type TreatmentPeriod = Pick<Treatment, 'startOn' | 'plannedEndOn' | 'endOn'>;

/**
 * A treatment planned to end on its first day is a single application, which ends that day. When `previous` was one
 * and the plan is extended, the treatment runs again.
 */
export function deriveTreatmentEnd(
  { startOn, plannedEndOn, endOn }: TreatmentPeriod,
  previous: TreatmentPeriod | null,
): CalendarDay | null {
  if (plannedEndOn === startOn) return startOn;
  const wasSingleApplication = previous !== null && previous.plannedEndOn === previous.startOn;
  return wasSingleApplication && endOn === previous.startOn ? null : endOn;
}
