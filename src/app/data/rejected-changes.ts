import { formatRecordKey } from '../../domain/records/registry';
import type { Row } from '../../domain/records/row';
import { createValues, decodeRow } from '../../domain/records/row';
import type { AnyEdit } from '../../domain/sync/merge';
import { getFieldStamp, readStamps } from '../../domain/sync/stamps';
import type { PhotoFileStore } from '../device';
import { deleteDraft, saveDraft } from './drafts';
import type { Batch } from './local/local-database';
import { pendingChanges, type RejectedChange, rejectedChanges } from './local/local-tables';
import { listPhotoFileNames } from './photo-file-names';
import type { Reader } from './reader';
import type { Store } from './store';

export type RejectedEntry = RejectedChange & { id: string };

/** Moves a change from the sync queue to the "Not saved" list. An earlier rejection of the same record stays. */
export function recordRejection(batch: Batch, change: RejectedChange): void {
  const recordKey = formatRecordKey({ table: change.table, id: change.row.id });
  // Two versions share `updatedAt` when someone else made the newest edit of both.
  rejectedChanges.putValue(batch, `${recordKey}.${change.row.updatedAt}.${change.row.stamps}`, change);
  pendingChanges.deleteValue(batch, recordKey);
}

export async function listRejectedEntries(reader: Reader): Promise<RejectedEntry[]> {
  return [...(await rejectedChanges.findValues(reader))].map(([id, change]) => ({ ...change, id }));
}

export function getRejectedValues({ table, row }: RejectedChange) {
  return createValues(table, decodeRow(table, row));
}

/** A field that the last rejected edit left alone, and that someone has changed since, must not be reverted. */
function isFieldOutdated(name: string, rejected: Row, current: Row): boolean {
  const stamp = getFieldStamp(readStamps(rejected), name);
  return stamp < Number(rejected.updatedAt) && stamp < getFieldStamp(readStamps(current), name);
}

export async function resendRejectedEntry(store: Store, entry: RejectedEntry): Promise<void> {
  const [current] = await store.database.findRows(entry.table, { id: entry.row.id });
  const values = Object.entries({ ...getRejectedValues(entry), deleted: Boolean(entry.row.deleted) });
  const fields = Object.fromEntries(values.filter(([name]) => !current || !isFieldOutdated(name, entry.row, current)));
  const edit = { table: entry.table, id: entry.row.id, fields } as AnyEdit;
  await store.saveEdits([edit], (batch) => rejectedChanges.deleteValue(batch, entry.id));
}

/** Makes the rejected values the draft of the record's form. Saving that form removes the entry. */
export function prepareCorrection(store: Store, entry: RejectedEntry): Promise<void> {
  const draftKey = formatRecordKey({ table: entry.table, id: entry.row.id });
  return saveDraft(store, draftKey, { values: getRejectedValues(entry), rejectedChangeId: entry.id });
}

export async function discardRejectedEntry(
  store: Store,
  photoFiles: PhotoFileStore,
  entry: RejectedEntry,
): Promise<void> {
  const { table, row } = entry;
  const [storedRow] = await store.database.findRows(table, { id: row.id });
  await store.database.runTransaction((batch) => {
    rejectedChanges.deleteValue(batch, entry.id);
    if (!storedRow) deleteDraft(batch, formatRecordKey({ table, id: row.id }));
  });
  if (table === 'photos' && !storedRow) await photoFiles.deleteFiles(listPhotoFileNames(row.id));
}
