import { indexById } from '../../../domain/collections';
import { formatRecordKey, TABLE_NAMES, type TableName } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import { mergeRows } from '../../../domain/sync/merge';
import type { PullResponse } from '../../../domain/sync/protocol';
import { SECOND_MS } from '../../../domain/time';
import { NetworkError } from '../api/http';
import type { Batch } from '../local/local-database';
import { pendingChanges, photoUploads } from '../local/local-tables';
import { listPhotoFileNames } from '../photo-file-names';
import { recordRejection } from '../rejected-changes';
import { purgeSyncedRow, putSyncedRow } from '../synced-rows';
import { labelPendingChanges } from './revoked-hives';
import { SYNC_TIMEOUT_MS, type SyncContext } from './sync-context';
import { loadSyncState, putSyncState } from './sync-state';

const CLOCK_TOLERANCE_MS = SECOND_MS;

async function applyPulledRows({ store, photoFiles }: SyncContext, batch: Batch, table: TableName, remoteRows: Row[]) {
  const { database } = store;
  const localRows = indexById(await database.findRows(table, { id: remoteRows.map((row) => row.id) }));
  const localIds = [...localRows.keys()];
  const pendingKeys = await pendingChanges.findValues(
    database,
    localIds.map((id) => formatRecordKey({ table, id })),
  );
  const uploads = await photoUploads.findValues(database, table === 'photos' ? localIds : []);
  const revokedPhotoIds: string[] = [];
  const revokedHives: Row[] = [];

  for (const remote of remoteRows) {
    const local = localRows.get(remote.id);
    const isPending = pendingKeys.has(formatRecordKey({ table, id: remote.id }));
    if (!remote.revoked) {
      putSyncedRow(batch, table, local && isPending ? mergeRows(remote, local) : remote);
    } else if (local) {
      purgeSyncedRow(batch, table, local);
      if (table === 'hives') revokedHives.push(local);
      if (isPending || uploads.has(local.id)) {
        const [hive] = await database.findRows('hives', { id: String(local.hiveId) });
        recordRejection(batch, {
          table,
          row: local,
          hiveName: hive && String(hive.name),
          code: 'forbidden',
          issues: [],
        });
      } else if (table === 'photos') revokedPhotoIds.push(local.id);
    }
  }
  if (revokedHives.length > 0) await labelPendingChanges(database, batch, revokedHives);
  if (revokedPhotoIds.length > 0) await photoFiles.deleteFiles(revokedPhotoIds.flatMap(listPhotoFileNames));
}

/** The server read its clock between `sentAt` and now. The offset changes only when that interval rules it out. */
function estimateClockOffset(currentOffset: number, serverTime: number, sentAt: number): number {
  const minOffset = serverTime - Date.now();
  const maxOffset = serverTime - sentAt;
  const isPlausible =
    currentOffset >= minOffset - CLOCK_TOLERANCE_MS && currentOffset <= maxOffset + CLOCK_TOLERANCE_MS;
  return isPlausible ? currentOffset : Math.round((minOffset + maxOffset) / 2);
}

/** Pulls one page, and stores it in one transaction with its cursor. */
async function pullPage(context: SyncContext): Promise<PullResponse> {
  const { database } = context.store;
  const state = await loadSyncState(database);
  const sentAt = Date.now();
  const page = await context.api.requestJson<PullResponse>('/sync/pull', {
    body: { lastPulledAt: state.cursor },
    timeoutMs: SYNC_TIMEOUT_MS,
  });
  if (!page?.changes || !page.timestamp) throw new NetworkError('The pull response lacks changes or timestamp.');

  const clockOffset = estimateClockOffset(state.clockOffset, page.serverTime, sentAt);
  if (page.timestamp === state.cursor && clockOffset === state.clockOffset) return page;
  await database.runTransaction(async (batch) => {
    for (const table of TABLE_NAMES) {
      const rows = page.changes[table]?.updated;
      if (rows) await applyPulledRows(context, batch, table, rows);
    }
    const hasCompletedFirstSync = state.hasCompletedFirstSync || !page.hasMore;
    putSyncState(batch, { cursor: page.timestamp, clockOffset, hasCompletedFirstSync });
  });
  return page;
}

export async function pullChanges(context: SyncContext, onProgress: (fraction: number) => void): Promise<void> {
  for (let page = await pullPage(context); page.hasMore; page = await pullPage(context)) onProgress(page.progress);
}
