import { compareCalendarDays } from '../calendar-day';
import { groupByKey } from '../collections';
import type { CsvCell } from '../csv';
import type { Language } from '../language';
import { roundToDecimals } from '../numbers';
import { compareNames } from '../strings';
import { harvestTerms } from '../text/harvest-terms';
import type { Unit } from '../units';
import { getHoneyTypeKey, getHoneyTypeName } from './honey-types';
import {
  estimateLitres,
  getGrams,
  getSeason,
  type Harvest,
  listHarvestApiaryIds,
  sumGrams,
  toKilograms,
} from './yields';

export interface HarvestGroup {
  grams: number;
  harvests: Harvest[];
}

export interface SeasonGroup extends HarvestGroup {
  season: number;
}

export interface HoneyTypeGroup extends HarvestGroup {
  /** One of the spellings in use. */
  honeyType: string;
}

/** Names of hives, apiaries and honey flows by id, deleted ones included. */
export type RecordNames = ReadonlyMap<string, string>;

export function sortNewestFirst<Item extends Pick<Harvest, 'date' | 'createdAt'>>(records: readonly Item[]): Item[] {
  return [...records].sort(
    (left, right) => compareCalendarDays(right.date, left.date) || (right.createdAt ?? 0) - (left.createdAt ?? 0),
  );
}

/** Latest season first. */
export function groupBySeason(harvests: readonly Harvest[]): SeasonGroup[] {
  return [...groupByKey(harvests, (harvest) => getSeason(harvest.date))]
    .map(([season, group]) => ({ season, grams: sumGrams(group), harvests: group }))
    .sort((left, right) => right.season - left.season);
}

/** Heaviest type first, and within a type the newest harvest first. */
export function groupByHoneyType(harvests: readonly Harvest[]): HoneyTypeGroup[] {
  const groups = new Map<string, HoneyTypeGroup>();
  // Grouped by spelling first, because folding the text of every harvest is slow.
  for (const [honeyType, spellingHarvests] of groupByKey(harvests, (harvest) => harvest.honeyType)) {
    const key = getHoneyTypeKey(honeyType);
    const group = groups.get(key) ?? { honeyType, grams: 0, harvests: [] };
    group.grams += sumGrams(spellingHarvests);
    group.harvests = sortNewestFirst(group.harvests.concat(spellingHarvests));
    groups.set(key, group);
  }
  return [...groups.values()].sort((left, right) => right.grams - left.grams);
}

/** Returns the mean yield of a harvested hive in one season, in grams, or null when no harvest names a hive. */
export function getMeanHiveGrams(seasons: readonly SeasonGroup[]): number | null {
  let grams = 0;
  let hiveSeasonCount = 0;
  for (const { harvests } of seasons) {
    grams += sumGrams(harvests.filter((harvest) => harvest.hiveIds.length > 0));
    hiveSeasonCount += new Set(harvests.flatMap((harvest) => harvest.hiveIds)).size;
  }
  return hiveSeasonCount > 0 ? grams / hiveSeasonCount : null;
}

export function joinNames(ids: readonly string[], names: RecordNames): string {
  return [...new Set(ids)]
    .flatMap((id) => names.get(id) ?? [])
    .sort(compareNames)
    .join(', ');
}

interface RegisterTableOptions {
  names: RecordNames;
  language: Language;
  weightUnit: Unit;
  /** Returns the translated treatment warnings of a harvest. */
  listWarnings(harvest: Harvest): string[];
}

/** Returns a header row, then one row per harvest, by season and honey type. */
export function buildRegisterTable(
  harvests: readonly Harvest[],
  { names, language, weightUnit, listWarnings }: RegisterTableOptions,
): CsvCell[][] {
  const titles = harvestTerms[language].columns;
  // Storage in whole grams leaves noise in the third decimal of a weight in pounds.
  const decimalCount = weightUnit.symbol === 'kg' ? 3 : 2;
  const convertGrams = (grams: number) => roundToDecimals(weightUnit.fromMetric(toKilograms(grams)), decimalCount);
  const columns: [title: string, getCell: (harvest: Harvest) => CsvCell][] = [
    [titles.season, ({ date }) => getSeason(date)],
    [titles.honeyType, ({ honeyType }) => getHoneyTypeName(honeyType, language)],
    [titles.date, ({ date }) => date],
    [titles.apiary, (harvest) => joinNames(listHarvestApiaryIds(harvest), names)],
    [titles.flow, ({ flowId }) => flowId && joinNames([flowId], names)],
    [titles.hives, ({ hiveIds }) => joinNames(hiveIds, names)],
    [titles.hiveCount, ({ hiveIds }) => hiveIds.length],
    [`${titles.weight} (${weightUnit.symbol})`, (harvest) => convertGrams(getGrams(harvest))],
    [
      `${titles.hiveYield} (${weightUnit.symbol})`,
      (harvest) => (harvest.hiveIds.length > 0 ? convertGrams(getGrams(harvest) / harvest.hiveIds.length) : null),
    ],
    [titles.volume, (harvest) => roundToDecimals(estimateLitres(getGrams(harvest)), 1)],
    [titles.supers, ({ supers }) => supers],
    [titles.notes, ({ notes }) => notes],
    [titles.warnings, (harvest) => listWarnings(harvest).join('\n')],
  ];
  const rows = groupBySeason(harvests)
    .flatMap((season) => groupByHoneyType(season.harvests))
    .flatMap((group) => group.harvests)
    .map((harvest) => columns.map(([, getCell]) => getCell(harvest)));
  return [columns.map(([title]) => title), ...rows];
}
