import { findField, formatRecordKey, type TableName } from '../../domain/records/registry';
import { isJsonField, type Row } from '../../domain/records/row';
import { JsonTable, type RowSource } from './local/json-table';
import type { Batch } from './local/local-database';
import { rejectedChanges } from './local/local-tables';
import type { Store } from './store';

/** What has been entered in a form and not saved yet. */
export interface Draft<Values = object> {
  values: Partial<Values>;
  /** The "Not saved" entry that this draft corrects. */
  rejectedChangeId?: string;
}

const drafts = new JsonTable<Draft>('local_values');

const getStorageKey = (draftKey: string) => `draft.${draftKey}`;

export function findDraft<Values>(source: RowSource, draftKey: string): Promise<Draft<Values> | undefined> {
  return drafts.findValue(source, getStorageKey(draftKey));
}

export function deleteDraft(batch: Batch, draftKey: string): void {
  drafts.deleteValue(batch, getStorageKey(draftKey));
}

/** A null `draft` deletes it. */
export function saveDraft(store: Store, draftKey: string, draft: Draft | null): Promise<void> {
  return store.database.runTransaction((batch) =>
    draft ? drafts.putValue(batch, getStorageKey(draftKey), draft) : deleteDraft(batch, draftKey),
  );
}

/** Deletes a draft in the transaction that saves its record, so that it cannot be saved a second time. */
export function completeDraft(batch: Batch, draftKey: string, rejectedChangeId: string | undefined): void {
  deleteDraft(batch, draftKey);
  if (rejectedChangeId) rejectedChanges.deleteValue(batch, rejectedChangeId);
}

/** An edit replaces a number, a date or a choice, but an edited text, list or object keeps part of the stored one. */
function mayContainStoredValue(table: TableName, row: Row, fieldName: string): boolean {
  const field = findField(table, fieldName);
  const hasStoredValue = Boolean(row[fieldName]) && row[fieldName] !== '[]';
  return field !== undefined && hasStoredValue && (field.kind === 'text' || isJsonField(field));
}

/** Removes the owner's data from the drafts that edit `revokedRows`. What only the user entered stays. */
export async function redactDrafts(
  source: RowSource,
  batch: Batch,
  table: TableName,
  revokedRows: Row[],
): Promise<void> {
  const rowsByStorageKey = new Map(
    revokedRows.map((row) => [getStorageKey(formatRecordKey({ table, id: row.id })), row]),
  );
  const draftsByStorageKey = await drafts.findValues(source, [...rowsByStorageKey.keys()]);
  for (const [storageKey, row] of rowsByStorageKey) {
    const draft = draftsByStorageKey.get(storageKey);
    if (!draft) continue;
    const ownEntries = Object.entries(draft.values).filter(([name]) => !mayContainStoredValue(table, row, name));
    if (ownEntries.length > 0) drafts.putValue(batch, storageKey, { ...draft, values: Object.fromEntries(ownEntries) });
    else drafts.deleteValue(batch, storageKey);
  }
}
