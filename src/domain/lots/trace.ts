import { addCalendarDays, compareCalendarDays } from '../calendar-day';
import { groupByKey } from '../collections';
import type { Harvest } from '../harvests/yields';
import type { Treatment } from '../records/registry';

const TREATMENT_LOOKBACK_DAYS = 365;

export interface LotOrigin {
  apiaryId: string;
  hiveIds: string[];
}

/** Equal treatments of several hives. `treatment` is one of them. */
export interface TracedTreatment {
  treatment: Treatment;
  hiveIds: string[];
}

/** Lists the hives of `harvests` under the apiaries where they stood when they were harvested. */
export function listLotOrigins(harvests: readonly Harvest[]): LotOrigin[] {
  const locations = harvests.flatMap(({ hiveIds, apiaryId, hiveApiaryIds }) =>
    hiveIds.map((hiveId, index) => ({ hiveId, apiaryId: apiaryId ?? hiveApiaryIds[index] ?? '' })),
  );
  return [...groupByKey(locations, ({ apiaryId }) => apiaryId)].map(([apiaryId, group]) => ({
    apiaryId,
    hiveIds: [...new Set(group.map(({ hiveId }) => hiveId))],
  }));
}

/** Lists the treatments that were in a hive at any time in the year before its harvest, latest first. */
export function traceTreatments(harvests: readonly Harvest[], treatments: readonly Treatment[]): TracedTreatment[] {
  const treatmentsByHive = groupByKey(treatments, (treatment) => treatment.hiveId);
  const matches = harvests.flatMap(({ date, hiveIds }) => {
    const firstDay = addCalendarDays(date, -TREATMENT_LOOKBACK_DAYS);
    return hiveIds
      .flatMap((hiveId) => treatmentsByHive.get(hiveId) ?? [])
      .filter(({ startOn, endOn }) => startOn <= date && (endOn === null || endOn >= firstDay));
  });
  const groups = groupByKey(new Set(matches), ({ product, batch, startOn, endOn }) =>
    JSON.stringify([product, batch, startOn, endOn]),
  );
  return [...groups.values()]
    .map((group) => ({ treatment: group[0], hiveIds: group.map(({ hiveId }) => hiveId) }))
    .sort((left, right) => compareCalendarDays(right.treatment.startOn, left.treatment.startOn));
}
