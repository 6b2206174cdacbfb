import { compareCalendarDays } from '../../../domain/calendar-day';
import type { Treatment, TreatmentPurchase } from '../../../domain/records/registry';
import type { Reader } from '../../data/reader';

export function listRunningTreatments(reader: Reader): Promise<Treatment[]> {
  return reader.listRecords('treatments', { endOn: null });
}

/** Latest first. */
export async function listPurchases(reader: Reader): Promise<TreatmentPurchase[]> {
  const purchases = await reader.listRecords('treatment_purchases');
  return purchases.sort((left, right) => compareCalendarDays(right.purchasedOn, left.purchasedOn));
}
