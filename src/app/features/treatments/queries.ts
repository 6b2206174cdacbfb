import { compareCalendarDays } from '../../../domain/calendar-day';
import {
  exposesSupers,
  type HarvestConflict,
  type HarvestOrigin,
  TreatmentIndex,
} from '../../../domain/health/harvest-conflicts';
import type { Treatment, TreatmentPurchase } from '../../../domain/records/registry';
import type { Reader } from '../../data/reader';

export function listRunningTreatments(reader: Reader): Promise<Treatment[]> {
  return reader.listRecords('treatments', { endOn: null });
}

/** Without `hiveIds`, the index covers every hive. */
export async function loadTreatmentIndex(reader: Reader, hiveIds?: string[]): Promise<TreatmentIndex> {
  const treatments = await reader.listRecords('treatments', hiveIds && { hiveId: hiveIds });
  return new TreatmentIndex(treatments, treatments.some(exposesSupers) ? await reader.listRecords('harvests') : []);
}

export async function listHarvestConflicts(reader: Reader, harvest: HarvestOrigin): Promise<HarvestConflict[]> {
  return (await loadTreatmentIndex(reader, harvest.hiveIds)).listConflicts(harvest);
}

/** Latest first. */
export async function listPurchases(reader: Reader): Promise<TreatmentPurchase[]> {
  const purchases = await reader.listRecords('treatment_purchases');
  return purchases.sort((left, right) => compareCalendarDays(right.purchasedOn, left.purchasedOn));
}
