import { addYears } from 'date-fns/addYears';
import { type CalendarDay, getStartOfDay, toCalendarDay } from '../calendar-day';
import { sumBy } from '../collections';
import { listDistinctHoneyTypes } from '../harvests/honey-types';
import { getGrams, getSeason, type Harvest, toKilograms } from '../harvests/yields';
import type { Lot } from '../records/registry';

const SHELF_LIFE_YEARS = 2;
export const BLENDED_HONEY_TYPE = 'wildflower';
/** Prefix, year, separator and sequence number, as in `L2025-03`. */
const LOT_NUMBER_PATTERN = /^(\D*)(\d{4})(\D+)(\d{1,6})$/;

type NumberedLot = Pick<Lot, 'name' | 'createdAt'>;

export interface AvailableHarvest extends Harvest {
  /** The weight that no lot has taken. */
  remainingGrams: number;
}

export function proposeBestBefore(day: CalendarDay): CalendarDay {
  return toCalendarDay(addYears(getStartOfDay(day), SHELF_LIFE_YEARS));
}

/** Returns the next number of `year`, in the format of the latest lot that has a year and a sequence number. */
export function proposeLotNumber(year: number, lots: readonly NumberedLot[]): string {
  const matches = [...lots]
    .sort((left, right) => (right.createdAt ?? 0) - (left.createdAt ?? 0))
    .map(({ name }) => LOT_NUMBER_PATTERN.exec(name))
    .filter((match) => match !== null);
  const [, prefix = 'L', , separator = '-', sampleSequence = '01'] = matches[0] ?? [];
  const lastSequence = matches
    .filter((match) => Number(match[2]) === year)
    .reduce((maximum, match) => Math.max(maximum, Number(match[4])), 0);
  return `${prefix}${year}${separator}${String(lastSequence + 1).padStart(sampleSequence.length, '0')}`;
}

/** Returns what the jars of a lot extracted on `extractedOn` would carry. */
export function proposeLotLabel(
  extractedOn: CalendarDay,
  lots: readonly NumberedLot[],
): Pick<Lot, 'name' | 'bestBeforeOn'> {
  return { name: proposeLotNumber(getSeason(extractedOn), lots), bestBeforeOn: proposeBestBefore(extractedOn) };
}

/**
 * Subtracts each lot's weight from its harvests, in their order. A lot does not record how much each harvest gave, so
 * the lots with the fewest harvests, whose shares are the most certain, go first.
 */
export function listAvailableHarvests(
  harvests: readonly Harvest[],
  lots: readonly Pick<Lot, 'harvestIds' | 'weightKg'>[],
): AvailableHarvest[] {
  const harvestsById = new Map(
    harvests.map((harvest) => [harvest.id, { ...harvest, remainingGrams: getGrams(harvest) }]),
  );
  for (const lot of [...lots].sort((left, right) => left.harvestIds.length - right.harvestIds.length)) {
    let unallocatedGrams = getGrams(lot);
    for (const harvest of lot.harvestIds.flatMap((id) => harvestsById.get(id) ?? [])) {
      const allocatedGrams = Math.min(unallocatedGrams, harvest.remainingGrams);
      harvest.remainingGrams -= allocatedGrams;
      unallocatedGrams -= allocatedGrams;
    }
  }
  return [...harvestsById.values()];
}

/** Returns the honey type and the weight of a lot that takes all that is left of `harvests`. */
export function proposeLotContent(harvests: readonly AvailableHarvest[]): Pick<Lot, 'honeyType' | 'weightKg'> {
  const [honeyType = BLENDED_HONEY_TYPE, secondType] = listDistinctHoneyTypes(
    harvests.map((harvest) => harvest.honeyType),
  );
  const grams = sumBy(harvests, (harvest) => harvest.remainingGrams);
  return {
    honeyType: secondType ? BLENDED_HONEY_TYPE : honeyType,
    weightKg: toKilograms(grams),
  };
}
