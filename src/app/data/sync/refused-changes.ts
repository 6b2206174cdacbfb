import { formatRecordKey, type TableName } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import { redactDrafts } from '../drafts';
import type { Batch } from '../local/local-database';
import { pendingChanges, type RejectedChange } from '../local/local-tables';
import { isOwnWork } from '../own-work';
import { listPhotoFileNames } from '../photo-file-names';
import { recordRejection } from '../rejected-changes';
import { purgeSyncedRow, putSyncedRow } from '../synced-rows';
import type { SyncContext } from './sync-context';
import type { SyncState } from './sync-state';

/** One transaction of a pull or a push. */
export interface SyncTransaction extends SyncContext {
  batch: Batch;
  state: SyncState;
}

/** Deletes what the device holds of `purgedRows` outside their table: values in drafts, and photo files. */
export async function deleteRowCopies(
  { store, photoFiles, batch }: SyncTransaction,
  table: TableName,
  purgedRows: Row[],
): Promise<void> {
  await redactDrafts(store.database, batch, table, purgedRows);
  if (table === 'photos') await photoFiles.deleteFiles(purgedRows.flatMap(({ id }) => listPhotoFileNames(id)));
}

/**
 * Moves a change that the server will not take to "Not saved", and replaces its row with `serverRow`.
 * A recovery also queues copies of what others wrote. Those are dropped instead: the user has nothing to decide.
 */
export async function settleRefusedChange(
  transaction: SyncTransaction,
  change: RejectedChange,
  serverRow: Row | null,
): Promise<void> {
  const { store, batch, state } = transaction;
  const { table, row } = change;
  if (serverRow) putSyncedRow(batch, table, serverRow);
  else purgeSyncedRow(batch, table, row);

  if (state.recoveryStartedAt === null || (await isOwnWork(store.database, store.userId, table, row))) {
    recordRejection(batch, change);
    return;
  }
  pendingChanges.deleteValue(batch, formatRecordKey({ table, id: row.id }));
  if (!serverRow) await deleteRowCopies(transaction, table, [row]);
}
