import { getLastInstant, type HiveHistory, hasEndedBy } from '../hives/hive-history';
import type { Hive } from '../records/registry';
import type { Harvest } from './yields';

type HarvestApiaries = Pick<Harvest, 'apiaryId' | 'hiveApiaryIds'>;
export type HarvestSource = HarvestApiaries & Pick<Harvest, 'scope' | 'hiveIds' | 'date'>;

/**
 * Lists the hives that cannot receive `harvest` because they were dead or sold by its date.
 * A hive that `previous` already covers is refused only when the date is postponed to or past its known end, so a
 * stored harvest always stays editable.
 */
export function listEndedHives(harvest: HarvestSource, previous: HarvestSource | null, history: HiveHistory): Hive[] {
  const previousHiveIds = new Set(previous?.hiveIds);
  const isPostponed = previous !== null && harvest.date > previous.date;
  return harvest.hiveIds
    .flatMap((hiveId) => history.hivesById.get(hiveId) ?? [])
    .filter((hive) => hasEndedBy(hive, harvest.date))
    .filter((hive) => !previousHiveIds.has(hive.id) || (isPostponed && hive.endedOn !== null));
}

/**
 * Returns where the hives of `harvest` stood on its date. It is stored with the harvest, so that no later move changes
 * an apiary's total. While the date is unchanged, a hive keeps the apiary that `previous` stored for it.
 */
export function locateHarvest(
  harvest: HarvestSource,
  previous: HarvestSource | null,
  history: HiveHistory,
): HarvestApiaries {
  if (harvest.scope === 'apiary' && harvest.apiaryId) return { apiaryId: harvest.apiaryId, hiveApiaryIds: [] };

  const storedApiaryIds = new Map(
    previous?.date === harvest.date && previous.scope === harvest.scope
      ? previous.hiveIds.map((hiveId, index) => [hiveId, previous.apiaryId ?? previous.hiveApiaryIds[index]])
      : [],
  );
  const instant = getLastInstant(harvest.date);
  const hiveApiaryIds = harvest.hiveIds
    .flatMap((hiveId) => history.hivesById.get(hiveId) ?? [])
    .map((hive) => storedApiaryIds.get(hive.id) ?? history.getApiaryIdAt(hive, instant));
  return new Set(hiveApiaryIds).size > 1
    ? { apiaryId: null, hiveApiaryIds }
    : { apiaryId: hiveApiaryIds[0] ?? null, hiveApiaryIds: [] };
}
