import { groupByKey } from '../../../domain/collections';
import type { Apiary } from '../../../domain/records/registry';
import { sortByName } from '../../../domain/strings';
import { type Access, loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';
import { type HiveOverview, loadHiveOverviews } from '../hives/queries';

export interface ApiaryOverview {
  apiary: Apiary;
  hives: HiveOverview[];
}

export interface ApiaryDetail extends ApiaryOverview {
  access: Access;
}

export async function listApiaryOverviews(reader: Reader, now: number): Promise<ApiaryOverview[]> {
  const [apiaries, hives] = await Promise.all([reader.listRecords('apiaries'), reader.listRecords('hives')]);
  const hivesByApiary = groupByKey(await loadHiveOverviews(reader, hives, now), ({ hive }) => hive.apiaryId);
  return sortByName(apiaries).map((apiary) => ({ apiary, hives: hivesByApiary.get(apiary.id) ?? [] }));
}

/** Hives are sorted by name, with dead and sold ones last. */
export async function loadApiaryDetail(reader: Reader, apiaryId: string, now: number): Promise<ApiaryDetail | null> {
  const [apiary, hives, access] = await Promise.all([
    reader.findRecord('apiaries', apiaryId),
    reader.listRecords('hives', { apiaryId }),
    loadAccess(reader),
  ]);
  const sortedHives = sortByName(hives).sort(
    (left, right) => Number(right.status === 'active') - Number(left.status === 'active'),
  );
  return apiary && { apiary, access, hives: await loadHiveOverviews(reader, sortedHives, now) };
}
