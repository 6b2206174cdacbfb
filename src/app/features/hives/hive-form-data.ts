import { groupByKey } from '../../../domain/collections';
import { HiveNameSet, suggestHiveName } from '../../../domain/hives/hive-names';
import type { Hive } from '../../../domain/records/registry';
import { loadAccess } from '../../data/access';
import { type FormSource, loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import type { RouteParams } from '../../ui/navigation';

export interface HiveFormData {
  source: FormSource<'hives'>;
  /** The names of the apiary's other hives. */
  takenNames: HiveNameSet;
  canDelete: boolean;
}

function findMostFrequentType(hives: Hive[]): Hive['type'] {
  const groups = [...groupByKey(hives, (hive) => hive.type)].sort(([, left], [, right]) => right.length - left.length);
  return groups[0]?.[0] ?? 'Dadant';
}

export async function loadHiveForm(
  reader: Reader,
  { id, apiaryId = '' }: RouteParams['HiveForm'] = {},
): Promise<HiveFormData | null> {
  const apiaryHives = await reader.listRecords('hives', { apiaryId });
  const name = suggestHiveName(apiaryHives.map((hive) => hive.name));
  const type = findMostFrequentType(apiaryHives);
  const source = await loadFormSource(reader, 'hives', { id, defaults: { apiaryId, name, type } });
  if (!source) return null;

  const otherHives = (await reader.listRecords('hives', { apiaryId: source.baseline.apiaryId })).filter(
    (hive) => hive.id !== id,
  );
  return {
    source,
    takenNames: new HiveNameSet(otherHives.map((hive) => hive.name)),
    canDelete: source.record !== null && (await loadAccess(reader)).canEdit('hives', source.record, { deleted: true }),
  };
}
