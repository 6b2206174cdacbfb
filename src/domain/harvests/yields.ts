import type { CalendarDay } from '../calendar-day';
import { sumBy } from '../collections';
import type { RecordOf } from '../records/registry';

export type Harvest = RecordOf<'harvests'>;
type Weighing = Pick<Harvest, 'weightKg'>;
type HarvestOrigin = Pick<Harvest, 'apiaryId' | 'hiveApiaryIds'>;

const GRAMS_PER_KILOGRAM = 1000;
const HONEY_GRAMS_PER_LITRE = 1420;

export function getSeason(day: CalendarDay): number {
  return Number(day.slice(0, 4));
}

/** Totals are summed in whole grams, so that they are exact and do not depend on the order of the harvests. */
export function getGrams({ weightKg }: Weighing): number {
  return Math.round(weightKg * GRAMS_PER_KILOGRAM);
}

export function toKilograms(grams: number): number {
  return grams / GRAMS_PER_KILOGRAM;
}

export function estimateLitres(grams: number): number {
  return grams / HONEY_GRAMS_PER_LITRE;
}

export function sumGrams(harvests: readonly Weighing[]): number {
  return sumBy(harvests, getGrams);
}

/** The first parts take one more gram each, so that the `partCount` parts add up to `grams`. */
function getPartGrams(grams: number, partCount: number, index: number): number {
  return Math.floor(grams / partCount) + (index < grams % partCount ? 1 : 0);
}

export function getHiveGrams(harvest: Pick<Harvest, 'weightKg' | 'hiveIds'>, hiveId: string): number {
  const index = harvest.hiveIds.indexOf(hiveId);
  return index < 0 ? 0 : getPartGrams(getGrams(harvest), harvest.hiveIds.length, index);
}

/** Splits each harvest equally over the ids of `listPartIds`. An id that is listed twice takes two parts. */
function sumParts<Item extends Weighing>(
  harvests: readonly Item[],
  listPartIds: (harvest: Item) => readonly string[],
): Map<string, number> {
  const gramsById = new Map<string, number>();
  for (const harvest of harvests) {
    const grams = getGrams(harvest);
    listPartIds(harvest).forEach((id, index, ids) => {
      gramsById.set(id, (gramsById.get(id) ?? 0) + getPartGrams(grams, ids.length, index));
    });
  }
  return gramsById;
}

/** Lists the apiaries stored with the harvest: one, or one per hive when its hives stood in several. */
export function listHarvestApiaryIds({ apiaryId, hiveApiaryIds }: HarvestOrigin): string[] {
  return apiaryId ? [apiaryId] : hiveApiaryIds;
}

export function sumGramsByHive(harvests: readonly Pick<Harvest, 'weightKg' | 'hiveIds'>[]): Map<string, number> {
  return sumParts(harvests, (harvest) => harvest.hiveIds);
}

export function sumGramsByApiary(harvests: readonly (Weighing & HarvestOrigin)[]): Map<string, number> {
  return sumParts(harvests, listHarvestApiaryIds);
}

export function sumGramsByFlow(harvests: readonly Pick<Harvest, 'weightKg' | 'flowId'>[]): Map<string, number> {
  return sumParts(harvests, ({ flowId }) => (flowId ? [flowId] : []));
}
