import { canWriteRow } from '../../../domain/access/permissions';
import { TABLE_NAMES } from '../../../domain/records/registry';
import { loadAccess } from '../access';
import type { Store } from '../store';
import { markPending } from '../synced-rows';
import { loadSyncState, putSyncState } from './sync-state';

/** The server was restored from a backup: queues every record that this user may write, and resets the cursor. */
export function startRecovery(store: Store): Promise<void> {
  const { database } = store;
  return database.runTransaction(async (batch) => {
    const { grants } = await store.runQuery(loadAccess);
    for (const table of TABLE_NAMES) {
      for (const row of await database.findRows(table)) {
        if (canWriteRow(grants, table, row, row)) markPending(batch, { table, id: row.id });
      }
    }
    putSyncState(batch, { ...(await loadSyncState(database)), cursor: null });
  });
}
