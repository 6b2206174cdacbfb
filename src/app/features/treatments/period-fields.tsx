import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addCalendarDays, isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import { findUsualProduct } from '../../../domain/health/treatment-products';
import { countDaysBetween } from '../../../domain/tasks/schedule';
import { useTranslation } from '../../text/use-translation';
import { DayField } from '../../ui/form/date-field';
import { setFormValues } from '../../ui/form/set-form-values';
import type { TreatmentForm } from './treatment-form-data';
import { findPlannedEnd } from './treatment-form-data';

const COMMON_DAY_COUNTS = [0, 7, 28, 42];
const DAYS_PER_WEEK = 7;

export function PeriodFields({ form, isStored }: { form: TreatmentForm; isStored: boolean }) {
  const { t } = useTranslation();
  const { control } = form;
  const [product, startOn, plannedEndOn, endOn] = useWatch({
    control,
    name: ['product', 'startOn', 'plannedEndOn', 'endOn'],
  });
  // A date input passes through invalid days while the user types.
  const [lastValidStart, setLastValidStart] = useState(startOn);
  const today = toCalendarDay(Date.now());
  const durations = (findUsualProduct(product)?.dayCounts ?? COMMON_DAY_COUNTS).flatMap((dayCount) => {
    const value = findPlannedEnd(startOn, dayCount);
    return value
      ? {
          value,
          label:
            dayCount === 0
              ? t('treatments.singleApplication')
              : t('treatments.weeks', { count: dayCount / DAYS_PER_WEEK }),
        }
      : [];
  });
  const isSingleApplication = plannedEndOn === startOn;
  const mayHaveEnded = isStored || endOn !== null || (plannedEndOn !== null && plannedEndOn <= today);

  function preserveDuration(nextStart: string | null): void {
    if (!nextStart || !isCalendarDay(nextStart)) return;
    const previousStart = findPlannedEnd(startOn, 0) ?? findPlannedEnd(lastValidStart, 0);
    setLastValidStart(nextStart);
    if (previousStart && plannedEndOn && isCalendarDay(plannedEndOn))
      setFormValues(form, { plannedEndOn: addCalendarDays(nextStart, countDaysBetween(previousStart, plannedEndOn)) });
  }

  return (
    <>
      <DayField control={control} name="startOn" label={t('treatments.startOn')} onEdit={preserveDuration} />
      <DayField
        control={control}
        name="plannedEndOn"
        label={t('treatments.plannedEndOn')}
        hint={isSingleApplication ? undefined : t('treatments.plannedEndHint')}
        shortcuts={durations}
      />
      {mayHaveEnded && !isSingleApplication && (
        <DayField
          control={control}
          name="endOn"
          label={t('treatments.endOn')}
          shortcuts={[
            { value: null, label: t('treatments.stillRunning') },
            ...(plannedEndOn && plannedEndOn < today
              ? [{ value: plannedEndOn, label: t('treatments.asPlanned') }]
              : []),
            { value: today, label: t('common.today') },
          ]}
        />
      )}
    </>
  );
}
