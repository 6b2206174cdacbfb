import { groupByKey } from '../../../domain/collections';
import { formatRecordKey, TABLE_NAMES } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import type { Changes, Deferral, PushResponse } from '../../../domain/sync/protocol';
import { clampStamps } from '../../../domain/sync/stamps';
import { DAY_MS } from '../../../domain/time';
import { NetworkError } from '../api/http';
import { type PendingChange, pendingChanges } from '../local/local-tables';
import { isOwnWork } from '../own-work';
import { findRowsByKey, putSyncedRow } from '../synced-rows';
import { type SyncTransaction, settleRefusedChange } from './refused-changes';
import { postSyncRequest, type SyncRun } from './sync-context';
import { loadSyncState } from './sync-state';

const MAX_BATCH_RECORDS = 1000;
const MAX_BATCH_CHARACTERS = 500_000;
const RECOVERED_PARENT_TIMEOUT_MS = 30 * DAY_MS;

interface PendingRow extends PendingChange {
  row: Row;
}

interface PushOutcome {
  retryCount: number;
  isQuotaExceeded: boolean;
}

function splitBySize(pendingRows: PendingRow[]): PendingRow[][] {
  let totalCharacters = 0;
  const batches = groupByKey(pendingRows, ({ row }) => {
    totalCharacters += JSON.stringify(row).length;
    return Math.floor(totalCharacters / MAX_BATCH_CHARACTERS);
  });
  return [...batches.values()];
}

/** After a restore, the parent may still come back from its owner's device. */
async function shouldWaitForParent({ store, state }: SyncTransaction, { table, row }: PendingRow): Promise<boolean> {
  const { recoveryStartedAt } = state;
  if (recoveryStartedAt === null || Date.now() > recoveryStartedAt + RECOVERED_PARENT_TIMEOUT_MS) return false;
  return isOwnWork(store.database, store.userId, table, row);
}

/** Resolves to whether the record should be sent again at once. */
async function applyDeferral(transaction: SyncTransaction, pending: PendingRow, deferral: Deferral): Promise<boolean> {
  const { table, row, hiveName } = pending;
  if (deferral.code === 'futureStamp') {
    putSyncedRow(transaction.batch, table, clampStamps(row, deferral.maxStamp));
    return true;
  }
  if (deferral.code !== 'missingParent') return deferral.code === 'responseFull';
  const [parent] = await transaction.store.database.findRows(deferral.parent.table, { id: deferral.parent.id });
  if (!parent && !(await shouldWaitForParent(transaction, pending))) {
    await settleRefusedChange(
      transaction,
      { table, row, hiveName, code: 'missingParent', issues: [] },
      deferral.current,
    );
  }
  return parent !== undefined;
}

/** Resolves to the number of records to send again at once. */
async function acknowledgePush(transaction: SyncTransaction, sentRows: PendingRow[], response: PushResponse) {
  const rejections = new Map(response.rejected.map((rejection) => [formatRecordKey(rejection), rejection]));
  const deferrals = new Map(response.deferred.map((deferral) => [formatRecordKey(deferral), deferral]));
  const currentRows = await findRowsByKey(transaction.store.database, sentRows);
  let retryCount = 0;
  for (const sent of sentRows) {
    const { table, row, hiveName } = sent;
    const key = formatRecordKey(sent);
    // A record edited during the request stays pending, and the next push decides.
    if (currentRows.get(key)?.stamps !== row.stamps) continue;
    const rejection = rejections.get(key);
    const deferral = deferrals.get(key);
    if (rejection) {
      const { code, issues, current } = rejection;
      await settleRefusedChange(transaction, { table, row, hiveName, code, issues }, current);
    } else if (!deferral) pendingChanges.deleteValue(transaction.batch, key);
    else if (await applyDeferral(transaction, sent, deferral)) retryCount += 1;
  }
  return retryCount;
}

async function pushBatch(context: SyncRun, pendingRows: PendingRow[]): Promise<PushOutcome> {
  const { database } = context.store;
  const state = await loadSyncState(database);
  const changes: Changes = {};
  for (const [table, tableRows] of groupByKey(pendingRows, (pending) => pending.table)) {
    changes[table] = { created: [], updated: tableRows.map(({ row }) => row), deleted: [] };
  }
  const isRecovery = state.recoveryStartedAt !== null;
  const response = await postSyncRequest<PushResponse>(context, '/sync/push', { changes, isRecovery });
  if (!response?.rejected || !response.deferred)
    throw new NetworkError('The push response lacks rejected or deferred.');
  const retryCount = await database.runTransaction((batch) =>
    acknowledgePush({ ...context, batch, state }, pendingRows, response),
  );
  return { retryCount, isQuotaExceeded: response.deferred.some(({ code }) => code === 'quotaExceeded') };
}

/** Sends every pending record once, parents first. */
export async function pushChanges(context: SyncRun): Promise<PushOutcome & { sentCount: number }> {
  const { database } = context.store;
  const keys = [...(await pendingChanges.findValues(database)).values()].sort(
    (left, right) => TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table),
  );
  let retryCount = 0;
  let isQuotaExceeded = false;
  for (let offset = 0; offset < keys.length; offset += MAX_BATCH_RECORDS) {
    const batchKeys = keys.slice(offset, offset + MAX_BATCH_RECORDS);
    // In a transaction, so that a save which is about to be rolled back is not sent.
    const rows = await database.runTransaction(() => findRowsByKey(database, batchKeys));
    const pendingRows = batchKeys.flatMap((key) => {
      const row = rows.get(formatRecordKey(key));
      return row ? { ...key, row } : [];
    });
    for (const batchRows of splitBySize(pendingRows)) {
      const outcome = await pushBatch(context, batchRows);
      retryCount += outcome.retryCount;
      isQuotaExceeded ||= outcome.isQuotaExceeded;
    }
  }
  return { sentCount: keys.length, retryCount, isQuotaExceeded };
}
