import { groupByKey } from '../../../domain/collections';
import { formatRecordKey, TABLE_NAMES } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import type { Changes, Deferral, PushResponse, Rejection } from '../../../domain/sync/protocol';
import { clampStamps } from '../../../domain/sync/stamps';
import { NetworkError } from '../api/http';
import type { Batch, LocalDatabase } from '../local/local-database';
import { type PendingChange, pendingChanges } from '../local/local-tables';
import { recordRejection } from '../rejected-changes';
import { findRowsByKey, purgeSyncedRow, putSyncedRow } from '../synced-rows';
import { SYNC_TIMEOUT_MS, type SyncContext } from './sync-context';

const MAX_BATCH_RECORDS = 1000;
const MAX_BATCH_CHARACTERS = 500_000;

interface PendingRow extends PendingChange {
  row: Row;
}

function splitBySize(pendingRows: PendingRow[]): PendingRow[][] {
  let totalCharacters = 0;
  const batches = groupByKey(pendingRows, ({ row }) => {
    totalCharacters += JSON.stringify(row).length;
    return Math.floor(totalCharacters / MAX_BATCH_CHARACTERS);
  });
  return [...batches.values()];
}

function applyRejection(
  batch: Batch,
  { table, row, hiveName }: PendingRow,
  rejection: Pick<Rejection, 'code' | 'issues' | 'current'>,
) {
  recordRejection(batch, { table, row, hiveName, code: rejection.code, issues: rejection.issues });
  if (rejection.current) putSyncedRow(batch, table, rejection.current);
  else purgeSyncedRow(batch, table, row);
}

async function applyDeferral(database: LocalDatabase, batch: Batch, pending: PendingRow, deferral: Deferral) {
  if (deferral.code === 'futureStamp') {
    putSyncedRow(batch, pending.table, clampStamps(pending.row, deferral.maxStamp));
    return;
  }
  // A parent that this device does not hold either will never arrive.
  const [parent] = await database.findRows(deferral.parent.table, { id: deferral.parent.id });
  if (!parent) applyRejection(batch, pending, { code: 'missingParent', issues: [], current: null });
}

function acknowledgePush(database: LocalDatabase, sentRows: PendingRow[], response: PushResponse): Promise<void> {
  const rejections = new Map(response.rejected.map((rejection) => [formatRecordKey(rejection), rejection]));
  const deferrals = new Map(response.deferred.map((deferral) => [formatRecordKey(deferral), deferral]));
  return database.runTransaction(async (batch) => {
    const currentRows = await findRowsByKey(database, sentRows);
    for (const sent of sentRows) {
      const key = formatRecordKey(sent);
      // A record edited during the request stays pending, and the next push decides.
      if (currentRows.get(key)?.stamps !== sent.row.stamps) continue;
      const rejection = rejections.get(key);
      const deferral = deferrals.get(key);
      if (rejection) applyRejection(batch, sent, rejection);
      else if (deferral) await applyDeferral(database, batch, sent, deferral);
      else pendingChanges.deleteValue(batch, key);
    }
  });
}

async function pushBatch({ store, api }: SyncContext, pendingRows: PendingRow[]): Promise<PushResponse> {
  const changes: Changes = {};
  for (const [table, tableRows] of groupByKey(pendingRows, (pending) => pending.table)) {
    changes[table] = { created: [], updated: tableRows.map(({ row }) => row), deleted: [] };
  }
  const response = await api.requestJson<PushResponse>('/sync/push', { body: { changes }, timeoutMs: SYNC_TIMEOUT_MS });
  if (!response?.rejected || !response.deferred)
    throw new NetworkError('The push response lacks rejected or deferred.');
  await acknowledgePush(store.database, pendingRows, response);
  return response;
}

/** Sends every pending record once, parents first. */
export async function pushChanges(context: SyncContext): Promise<{ sentCount: number; deferredCount: number }> {
  const { database } = context.store;
  const keys = [...(await pendingChanges.findValues(database)).values()].sort(
    (left, right) => TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table),
  );
  let deferredCount = 0;
  for (let offset = 0; offset < keys.length; offset += MAX_BATCH_RECORDS) {
    const batchKeys = keys.slice(offset, offset + MAX_BATCH_RECORDS);
    const rows = await findRowsByKey(database, batchKeys);
    const pendingRows = batchKeys.flatMap((key) => {
      const row = rows.get(formatRecordKey(key));
      return row ? { ...key, row } : [];
    });
    for (const batchRows of splitBySize(pendingRows))
      deferredCount += (await pushBatch(context, batchRows)).deferred.length;
  }
  return { sentCount: keys.length, deferredCount };
}
