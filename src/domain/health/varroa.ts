import type { CalendarDay } from '../calendar-day';
import { addCalendarDays } from '../calendar-day';
import { roundToDecimals } from '../numbers';
import type { RecordValues, Treatment, VarroaCount } from '../records/registry';

export type VarroaMeasure = 'sample' | 'fall';

/** The profile field that holds each threshold. */
export const THRESHOLD_FIELDS = {
  sample: {
    spring: 'sampleThresholdSpring',
    beforeTreatment: 'sampleThresholdBefore',
    afterTreatment: 'sampleThresholdAfter',
  },
  fall: { spring: 'fallThresholdSpring', beforeTreatment: 'fallThresholdBefore', afterTreatment: 'fallThresholdAfter' },
} as const;

export const VARROA_MEASURES: VarroaMeasure[] = ['sample', 'fall'];

export type VarroaThresholds = Pick<
  RecordValues<'profiles'>,
  (typeof THRESHOLD_FIELDS)[VarroaMeasure][VarroaCount['phase']]
>;

export type VarroaResult = Pick<VarroaCount, 'method' | 'miteCount' | 'beeCount' | 'dayCount' | 'phase'>;

export interface VarroaAssessment {
  measure: VarroaMeasure;
  /** Mites per 100 bees for a sample, and per day for natural fall. */
  rate: number;
  threshold: number;
  isOverThreshold: boolean;
}

const AFTER_TREATMENT_DAYS = 60;

export function assessVarroaCount(
  { method, miteCount, beeCount, dayCount, phase }: VarroaResult,
  thresholds: VarroaThresholds,
): VarroaAssessment {
  const measure = method === 'naturalFall' ? 'fall' : 'sample';
  // Rounded as it is displayed, so that no rate is shown as both equal to its threshold and over it.
  const rate = roundToDecimals(
    measure === 'fall' ? miteCount / Number(dayCount) : (100 * miteCount) / Number(beeCount),
    2,
  );
  const threshold = thresholds[THRESHOLD_FIELDS[measure][phase]];
  return { measure, rate, threshold, isOverThreshold: rate > threshold };
}

/** Returns the likely phase of a count on `day`. `treatments` are those of the counted hive. */
export function inferVarroaPhase(
  day: CalendarDay,
  treatments: readonly Pick<Treatment, 'endOn'>[],
  latitude: number | null,
): VarroaCount['phase'] {
  const earliestEnd = addCalendarDays(day, -AFTER_TREATMENT_DAYS);
  if (treatments.some(({ endOn }) => endOn !== null && endOn >= earliestEnd && endOn <= day)) return 'afterTreatment';
  const month = Number(day.slice(5, 7));
  const isSpring = latitude !== null && latitude < 0 ? month >= 7 && month <= 11 : month <= 5;
  return isSpring ? 'spring' : 'beforeTreatment';
}
