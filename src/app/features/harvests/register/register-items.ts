import type { TFunction } from 'i18next';
import { getMeanHiveGrams, groupByHoneyType, sortNewestFirst } from '../../../../domain/harvests/register';
import {
  type Harvest,
  sumGrams,
  sumGramsByApiary,
  sumGramsByFlow,
  sumGramsByHive,
} from '../../../../domain/harvests/yields';
import { compareNames } from '../../../../domain/strings';
import type { HoneyFormatter } from '../use-honey-formatter';
import { filterSeasons, listHarvests, type Register, type SeasonFilter } from './register-data';

interface Bar {
  key: string;
  label: string;
  grams: number;
  detail?: string;
  isMuted?: boolean;
}

export type HeadingItem = {
  kind: 'heading';
  key: string;
  level: 2 | 3;
  title: string;
  detail?: string;
  grams?: number;
};
export type RegisterItem =
  HeadingItem | ({ kind: 'bar'; fraction: number } & Bar) | { kind: 'harvest'; key: string; harvest: Harvest };

interface ViewContext {
  register: Register;
  filter: SeasonFilter;
  t: TFunction;
  formatter: HoneyFormatter;
}

const toHarvestItem = (harvest: Harvest): RegisterItem => ({ kind: 'harvest', key: harvest.id, harvest });

function buildChart(heading: Pick<HeadingItem, 'title' | 'detail' | 'grams'>, bars: Bar[]): RegisterItem[] {
  if (bars.length === 0) return [];
  const maxGrams = bars.reduce((max, bar) => Math.max(max, bar.grams), 1);
  return [
    { kind: 'heading', key: heading.title, level: 2, ...heading },
    ...bars.map((bar): RegisterItem => ({ kind: 'bar', fraction: bar.grams / maxGrams, ...bar })),
  ];
}

function rankBars(gramsById: Map<string, number>, { names }: Register): Bar[] {
  return [...gramsById]
    .map(([id, grams]) => ({ key: id, label: names.get(id) ?? '', grams }))
    .sort((left, right) => right.grams - left.grams || compareNames(left.label, right.label));
}

function rankHives(harvests: Harvest[], register: Register): Bar[] {
  const getApiaryName = (hiveId: string) => register.names.get(register.hivesById.get(hiveId)?.apiaryId ?? '');
  return rankBars(sumGramsByHive(harvests), register).map((bar) => ({ ...bar, detail: getApiaryName(bar.key) }));
}

function listEntryItems({ register, filter, t, formatter }: ViewContext): RegisterItem[] {
  return filterSeasons(register.ownSeasons, filter).flatMap(({ season, grams, harvests }): RegisterItem[] => {
    const typeItems = groupByHoneyType(harvests).flatMap((group): RegisterItem[] => [
      {
        kind: 'heading',
        key: `${season}.${group.honeyType}`,
        level: 3,
        title: formatter.formatHoneyType(group.honeyType),
        grams: group.grams,
      },
      ...group.harvests.map(toHarvestItem),
    ]);
    if (filter !== 'all') return typeItems;
    return [
      { kind: 'heading', key: String(season), level: 2, title: t('harvests.seasonTotal', { season }), grams },
      ...typeItems,
    ];
  });
}

function listHiveItems({ register, filter, t }: ViewContext): RegisterItem[] {
  const harvests = listHarvests(filterSeasons(register.ownSeasons, filter));
  return buildChart({ title: t('harvestTerms.columns.hiveYield') }, rankHives(harvests, register));
}

function listComparisonItems({ register, filter, t, formatter }: ViewContext): RegisterItem[] {
  const harvests = listHarvests(filterSeasons(register.ownSeasons, filter));
  const detail = filter === 'all' ? t('harvests.allSeasons') : t('harvests.seasonTotal', { season: filter });
  const seasonBars = register.ownSeasons.map((group) => {
    const meanGrams = getMeanHiveGrams([group]);
    return {
      key: String(group.season),
      label: String(group.season),
      grams: group.grams,
      detail: meanGrams === null ? undefined : formatter.formatPerHive(meanGrams),
      isMuted: filter !== 'all' && group.season !== filter,
    };
  });
  return [
    ...buildChart({ title: t('harvests.bySeason') }, seasonBars),
    ...buildChart({ title: t('harvests.byApiary'), detail }, rankBars(sumGramsByApiary(harvests), register)),
    ...buildChart({ title: t('harvests.byFlow'), detail }, rankBars(sumGramsByFlow(harvests), register)),
  ];
}

function listSharedItems({ register, filter, t }: ViewContext): RegisterItem[] {
  const harvests = sortNewestFirst(listHarvests(filterSeasons(register.sharedSeasons, filter)));
  const heading = { title: t('harvests.sharedHives'), detail: t('harvests.sharedNotice'), grams: sumGrams(harvests) };
  return [...buildChart(heading, rankHives(harvests, register)), ...harvests.map(toHarvestItem)];
}

/** Each view of the register is one flat list, so that it can be virtualized. */
export const REGISTER_VIEWS = {
  entries: listEntryItems,
  hives: listHiveItems,
  compare: listComparisonItems,
  shared: listSharedItems,
};

export type RegisterView = keyof typeof REGISTER_VIEWS;

export function listAvailableViews({ ownSeasons, sharedSeasons }: Register, filter: SeasonFilter): RegisterView[] {
  const views: RegisterView[] = filterSeasons(ownSeasons, filter).length > 0 ? ['entries', 'hives', 'compare'] : [];
  return filterSeasons(sharedSeasons, filter).length > 0 ? [...views, 'shared'] : views;
}
