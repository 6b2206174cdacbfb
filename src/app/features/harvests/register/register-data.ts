import { indexById } from '../../../../domain/collections';
import { groupBySeason, type RecordNames, type SeasonGroup } from '../../../../domain/harvests/register';
import type { Hive } from '../../../../domain/records/registry';
import { type Access, loadAccess } from '../../../data/access';
import type { Reader } from '../../../data/reader';
import { loadRecordNames } from '../../../data/record-names';

export interface Register {
  /** The user's own harvests: the only ones that totals and the export count. */
  ownSeasons: SeasonGroup[];
  /** Other owners' harvests, reduced to the part of the hives shared with the user. */
  sharedSeasons: SeasonGroup[];
  names: RecordNames;
  hivesById: Map<string, Hive>;
  access: Access;
  canAddHarvest: boolean;
}

export type SeasonFilter = number | 'all';

export async function loadRegister(reader: Reader): Promise<Register> {
  const [harvests, hives, names, access] = await Promise.all([
    reader.listRecords('harvests'),
    reader.listWithDeleted('hives'),
    loadRecordNames(reader, ['apiaries', 'hives', 'honey_flows']),
    loadAccess(reader),
  ]);
  return {
    ownSeasons: groupBySeason(harvests.filter((harvest) => harvest.ownerId === reader.userId)),
    sharedSeasons: groupBySeason(harvests.filter((harvest) => harvest.ownerId !== reader.userId)),
    names,
    hivesById: indexById(hives),
    access,
    canAddHarvest: hives.some((hive) => !hive.deleted && access.canRecordOnHive(hive)),
  };
}

export function filterSeasons(seasons: SeasonGroup[], filter: SeasonFilter): SeasonGroup[] {
  return seasons.filter(({ season }) => filter === 'all' || season === filter);
}

export function listHarvests(seasons: SeasonGroup[]) {
  return seasons.flatMap((season) => season.harvests);
}
