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

/** A null `draft` deletes it. */
export function saveDraft(store: Store, draftKey: string, draft: Draft | null): Promise<void> {
  return store.database.runTransaction((batch) =>
    draft ? drafts.putValue(batch, getStorageKey(draftKey), draft) : drafts.deleteValue(batch, getStorageKey(draftKey)),
  );
}

/** Deletes a draft in the transaction that saves its record, so that it cannot be saved a second time. */
export function completeDraft(batch: Batch, draftKey: string, rejectedChangeId: string | undefined): void {
  drafts.deleteValue(batch, getStorageKey(draftKey));
  if (rejectedChangeId) rejectedChanges.deleteValue(batch, rejectedChangeId);
}
