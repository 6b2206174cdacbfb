import { groupByKey, indexById } from '../../../../domain/collections';
import type { Hive } from '../../../../domain/records/registry';
import { foldText, sortByName } from '../../../../domain/strings';
import { type Access, loadAccess } from '../../../data/access';
import type { Reader } from '../../../data/reader';

export type PickableHive = Pick<Hive, 'id' | 'name' | 'ownerId' | 'apiaryId' | 'status' | 'isMerged'> & {
  apiaryName: string;
};

export interface ApiaryGroup {
  id: string;
  name: string;
  hives: PickableHive[];
}

type HiveFilter = (hive: Hive, access: Access) => boolean;

const isRecordable: HiveFilter = (hive, access) => hive.status === 'active' && access.canRecordOnHive(hive);

/**
 * Lists the hives that pass `canPick`: by default, the living ones on which the user may record.
 * @param storedIds the hives of a record being edited, which are listed even when deleted
 */
export async function loadPickableHives(
  reader: Reader,
  canPick = isRecordable,
  storedIds: readonly string[] = [],
): Promise<PickableHive[]> {
  const [hives, apiaries, access] = await Promise.all([
    reader.listWithDeleted('hives'),
    reader.listWithDeleted('apiaries'),
    loadAccess(reader),
  ]);
  const apiariesById = indexById(apiaries);
  const storedIdSet = new Set(storedIds);
  return hives
    .filter((hive) => storedIdSet.has(hive.id) || (!hive.deleted && canPick(hive, access)))
    .map((hive) => ({ ...hive, apiaryName: apiariesById.get(hive.apiaryId)?.name ?? '' }));
}

export function groupByApiary(hives: readonly PickableHive[]): ApiaryGroup[] {
  const groups = [...groupByKey(hives, (hive) => hive.apiaryId)];
  return sortByName(groups.map(([id, group]) => ({ id, name: group[0]?.apiaryName ?? '', hives: sortByName(group) })));
}

/** Keeps the apiaries whose name contains `searchText`, and elsewhere the hives whose name does. */
export function filterGroups(groups: readonly ApiaryGroup[], searchText: string): ApiaryGroup[] {
  const foldedText = foldText(searchText);
  const isMatch = ({ name }: { name: string }) => foldText(name).includes(foldedText);
  return groups
    .map((group) => (isMatch(group) ? group : { ...group, hives: group.hives.filter(isMatch) }))
    .filter((group) => group.hives.length > 0);
}

/**
 * Returns the ids of `selected` and `added`, all of one owner. That owner stays the same when `added` has one of
 * their hives. Otherwise the owner of the first added hive replaces them.
 */
export function addToSelection(selected: readonly PickableHive[], added: readonly PickableHive[]): string[] {
  const { ownerId } = added.find((hive) => hive.ownerId === selected[0]?.ownerId) ?? added[0] ?? selected[0] ?? {};
  return [...new Set([...selected, ...added].filter((hive) => hive.ownerId === ownerId).map((hive) => hive.id))];
}
