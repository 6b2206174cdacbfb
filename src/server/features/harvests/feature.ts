import { listEndedHives, locateHarvest } from '../../../domain/harvests/harvest-rules';
import { getSeason, type Harvest } from '../../../domain/harvests/yields';
import { HiveHistory } from '../../../domain/hives/hive-history';
import type { IssueCode } from '../../../domain/records/declaration';
import { type Columns, decodeRow, encodeColumns, type Row } from '../../../domain/records/row';
import { ValidationError } from '../../../domain/records/validation';
import { getFieldStamp, readStamps } from '../../../domain/sync/stamps';
import type { ServerFeature } from '../../context';
import type { WriteTransaction } from '../sync/write-transaction';

/** A push stores its hives and moves before its harvests, so one history per owner serves all of them. */
const historyCache = new WeakMap<WriteTransaction, Map<string, HiveHistory>>();

async function loadHiveHistory(transaction: WriteTransaction, ownerId: string): Promise<HiveHistory> {
  const historiesByOwner = historyCache.get(transaction) ?? new Map<string, HiveHistory>();
  const history =
    historiesByOwner.get(ownerId) ??
    new HiveHistory(
      await transaction.findRecords('hives', 'owner_id', [ownerId]),
      await transaction.findRecords('moves', 'owner_id', [ownerId]),
      await transaction.findRecords('colony_events', 'owner_id', [ownerId]),
    );
  historyCache.set(transaction, historiesByOwner.set(ownerId, history));
  return history;
}

function rejectHiveList(code: IssueCode): never {
  throw new ValidationError('harvests', [{ field: 'hiveIds', code }]);
}

/** A honey flow's harvest may have no hive: it then counts in the totals and in no yield. */
function resolveHiveIds({ scope, hiveIds, apiaryId, date }: Harvest, history: HiveHistory): string[] {
  if (hiveIds.length > 0 || (scope === 'flow' && !apiaryId)) return hiveIds;
  if (scope === 'hive' || !apiaryId) return rejectHiveList('noHiveChosen');
  const activeHiveIds = history.listActiveHiveIds(apiaryId, date);
  return activeHiveIds.length > 0 ? activeHiveIds : rejectHiveList('noActiveHive');
}

/** Detects a harvest that was valid when it was saved offline, and that arrives after its hive's end was recorded. */
function isEndRecordedLater(hiveRow: Row, harvestRow: Row, now: number): boolean {
  const harvestStamps = readStamps(harvestRow);
  const endStamp = getFieldStamp(readStamps(hiveRow), 'status');
  return endStamp <= now && ['hiveIds', 'date'].every((name) => getFieldStamp(harvestStamps, name) < endStamp);
}

async function deriveHarvestColumns(transaction: WriteTransaction, row: Row, current?: Row): Promise<Columns> {
  const pushedHarvest = decodeRow('harvests', row);
  const season = getSeason(pushedHarvest.date);
  const isChanged = (columnName: string) => row[columnName] !== current?.[columnName];
  const areApiariesChanged = ['apiaryId', 'hiveApiaryIds'].some(isChanged);
  if (!areApiariesChanged && !['scope', 'hiveIds', 'date'].some(isChanged)) return { season };

  const history = await loadHiveHistory(transaction, String(row.ownerId));
  const previous = current ? decodeRow('harvests', current) : null;
  const harvest = { ...pushedHarvest, hiveIds: resolveHiveIds(pushedHarvest, history) };
  const endedHives = listEndedHives(harvest, previous, history);
  const endedRows = await transaction.loadRows(endedHives.map(({ id }) => ({ table: 'hives', id })));
  if (endedRows.some((hiveRow) => hiveRow && !isEndRecordedLater(hiveRow, row, transaction.now)))
    rejectHiveList('hiveEnded');

  // The app sends the apiaries as they were when it saved, in the keeper's time zone.
  const hasApiaries = harvest.apiaryId !== null || harvest.hiveApiaryIds.length === harvest.hiveIds.length;
  const apiaries = areApiariesChanged && hasApiaries ? {} : locateHarvest(harvest, previous, history);
  return encodeColumns({ season, hiveIds: harvest.hiveIds, ...apiaries });
}

export const harvestsFeature: ServerFeature = {
  writeHooks: { beforePush: { harvests: deriveHarvestColumns } },
};
