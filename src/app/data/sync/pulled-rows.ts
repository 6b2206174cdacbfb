import { indexById } from '../../../domain/collections';
import { formatRecordKey, getDeclaration, listFields, type TableName } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import { mergeRows } from '../../../domain/sync/merge';
import { NEW_PHOTO_UPLOAD, pendingChanges, photoUploads } from '../local/local-tables';
import { getPhotoFileName } from '../photo-file-names';
import { purgeSyncedRow, putSyncedRow } from '../synced-rows';
import { deleteRowCopies, type SyncTransaction, settleRefusedChange } from './refused-changes';
import { labelPendingChanges } from './revoked-hives';

/** After a restore, the device's copy of such a field may have the greater stamp, and is still wrong. */
function omitServerOwnedFields(table: TableName, row: Row): Row {
  const { serverOwned, editableFields } = getDeclaration(table);
  const editableRow = { ...row };
  for (const [name, field] of listFields(table)) {
    if (field.serverOwned || (serverOwned && !editableFields?.includes(name))) delete editableRow[name];
  }
  return editableRow;
}

function mergePendingRow({ batch }: SyncTransaction, table: TableName, remote: Row, local: Row): void {
  const merged = mergeRows(remote, omitServerOwnedFields(table, local));
  putSyncedRow(batch, table, merged);
  if (merged === remote) pendingChanges.deleteValue(batch, formatRecordKey({ table, id: remote.id }));
}

async function refuseLocalRow(transaction: SyncTransaction, table: TableName, local: Row, serverRow: Row | null) {
  const [hive] = await transaction.store.database.findRows('hives', { id: String(local.hiveId) });
  const hiveName = hive && String(hive.name);
  await settleRefusedChange(transaction, { table, row: local, hiveName, code: 'forbidden', issues: [] }, serverRow);
}

/** Queues the user's photos whose file the server lacks and this device holds. */
async function queueMissingUploads({ store, photoFiles, batch }: SyncTransaction, photos: Row[]): Promise<void> {
  const photoIds = photos
    .filter((photo) => photo.uploadState === 'pending' && photo.authorId === store.userId)
    .map((photo) => photo.id);
  const uploads = await photoUploads.findValues(store.database, photoIds);
  for (const photoId of photoIds.filter((id) => !uploads.has(id))) {
    if (await photoFiles.getFileUri(getPhotoFileName(photoId))) photoUploads.putValue(batch, photoId, NEW_PHOTO_UPLOAD);
  }
}

export async function applyPulledRows(transaction: SyncTransaction, table: TableName, remoteRows: Row[]) {
  const { store, batch } = transaction;
  const { database } = store;
  const localRows = indexById(await database.findRows(table, { id: remoteRows.map((row) => row.id) }));
  const localIds = [...localRows.keys()];
  const pendingKeys = await pendingChanges.findValues(
    database,
    localIds.map((id) => formatRecordKey({ table, id })),
  );
  const uploads = await photoUploads.findValues(database, table === 'photos' ? localIds : []);
  // The revoked rows that hold no unsent change.
  const droppedRows: Row[] = [];
  const revokedHives: Row[] = [];

  for (const remote of remoteRows) {
    const local = localRows.get(remote.id);
    const isPending = pendingKeys.has(formatRecordKey({ table, id: remote.id }));
    if (!remote.revoked) {
      if (!local || !isPending) putSyncedRow(batch, table, remote);
      // A partial view is read-only and has no stamps, so a merge would drop the edit.
      else if (remote.isPartialView) await refuseLocalRow(transaction, table, local, remote);
      else mergePendingRow(transaction, table, remote, local);
    } else if (local) {
      purgeSyncedRow(batch, table, local);
      if (table === 'hives') revokedHives.push(local);
      if (isPending || uploads.has(local.id)) await refuseLocalRow(transaction, table, local, null);
      else droppedRows.push(local);
    }
  }
  if (table === 'photos') await queueMissingUploads(transaction, remoteRows);
  if (revokedHives.length > 0) await labelPendingChanges(database, batch, revokedHives);
  if (droppedRows.length > 0) await deleteRowCopies(transaction, table, droppedRows);
}
