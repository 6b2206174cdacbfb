import { toCalendarDay } from '../../../../domain/calendar-day';
import { LISTED_HONEY_TYPES, listDistinctHoneyTypes } from '../../../../domain/harvests/honey-types';
import { sortNewestFirst } from '../../../../domain/harvests/register';
import type { Harvest } from '../../../../domain/harvests/yields';
import type { HiveHistory } from '../../../../domain/hives/hive-history';
import type { Apiary, RecordValues } from '../../../../domain/records/registry';
import { sortByName } from '../../../../domain/strings';
import { loadAccess } from '../../../data/access';
import { type FormSource, loadFormSource } from '../../../data/form-source';
import { loadHiveHistory } from '../../../data/hive-history';
import type { Reader } from '../../../data/reader';
import type { RouteParams } from '../../../ui/navigation';
import { loadPickableHives, type PickableHive } from '../../hives/picker/pickable-hives';
import { canHarvestApiary } from '../harvest-actions';

type HarvestFormParams = NonNullable<RouteParams['HarvestForm']>;

export interface HarvestFormData {
  source: FormSource<'harvests'>;
  history: HiveHistory;
  scopes: Harvest['scope'][];
  hives: PickableHive[];
  apiaries: Apiary[];
  /** Those in use, the latest first, then the rest of the translated list. */
  honeyTypes: string[];
  userId: string;
}

function getTargetValues({ hiveId, apiaryId }: HarvestFormParams): Partial<RecordValues<'harvests'>> {
  if (hiveId) return { scope: 'hive', hiveIds: [hiveId] };
  return apiaryId ? { scope: 'apiary', apiaryId } : { scope: 'hive' };
}

/** For a form opened from the register: the only living hive, or else the first apiary that has one. */
function findLikelyTarget(hives: PickableHive[], apiaries: Apiary[]): HarvestFormParams {
  const activeHives = hives.filter((hive) => hive.status === 'active');
  if (activeHives.length === 1) return { hiveId: activeHives[0]?.id };
  const occupiedIds = new Set(activeHives.map((hive) => hive.apiaryId));
  return { apiaryId: apiaries.find((apiary) => occupiedIds.has(apiary.id))?.id };
}

export async function loadHarvestForm(reader: Reader, params: HarvestFormParams = {}): Promise<HarvestFormData | null> {
  const [harvests, allApiaries, history, access] = await Promise.all([
    reader.listRecords('harvests'),
    reader.listWithDeleted('apiaries'),
    loadHiveHistory(reader),
    loadAccess(reader),
  ]);
  const usedTypes = sortNewestFirst(harvests).map((harvest) => harvest.honeyType);
  const honeyTypes = listDistinctHoneyTypes([...usedTypes, ...LISTED_HONEY_TYPES]);
  const defaults = { ...getTargetValues(params), date: toCalendarDay(Date.now()), honeyType: honeyTypes[0] };
  const source = await loadFormSource(reader, 'harvests', { id: params.id, defaults });
  if (!source) return null;

  // A stored harvest keeps its owner, and still offers its deleted hives and apiary.
  const { record } = source;
  const hasSameOwner = ({ ownerId }: Pick<Harvest, 'ownerId'>) => !record || ownerId === record.ownerId;
  const hives = await loadPickableHives(
    reader,
    (hive) => hasSameOwner(hive) && access.canRecordOnHive(hive),
    record?.hiveIds,
  );
  if (hives.length === 0 && !record) return null;
  const apiaries = sortByName(allApiaries)
    .filter((apiary) => !apiary.deleted || apiary.id === record?.apiaryId)
    .filter((apiary) => hasSameOwner(apiary) && canHarvestApiary(apiary, access));

  const scopes: Harvest['scope'][] = ['hive'];
  if (apiaries.length > 0) scopes.push('apiary');
  // Honey flows are never shared.
  if (record?.scope === 'flow' || hives.some((hive) => hive.ownerId === reader.userId)) scopes.push('flow');

  const hasTarget = Boolean(params.id ?? params.hiveId ?? params.apiaryId);
  const baseline = { ...source.baseline, ...(!hasTarget && getTargetValues(findLikelyTarget(hives, apiaries))) };
  return { source: { ...source, baseline }, history, scopes, hives, apiaries, honeyTypes, userId: reader.userId };
}
