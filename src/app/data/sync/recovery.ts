import { formatRecordKey, listFields, TABLE_NAMES, type TableName } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import type { Batch } from '../local/local-database';
import { pendingChanges } from '../local/local-tables';
import type { Store } from '../store';
import { markPending, putSyncedRow } from '../synced-rows';
import { loadSyncState, putSyncState } from './sync-state';

/** Replaces the owner, the author, the assignee, and the id of a profile. Returns the row as stored. */
function replaceUserId(batch: Batch, table: TableName, row: Row, previousUserId: string, userId: string): Row {
  const idColumns = ['id', ...listFields(table).flatMap(([name, field]) => (field.kind === 'id' ? name : []))];
  const replacements = idColumns.filter((name) => row[name] === previousUserId).map((name) => [name, userId]);
  const adoptedRow: Row = { ...row, ...Object.fromEntries(replacements) };
  if (adoptedRow.id !== row.id) {
    batch.deleteRow(table, row.id);
    pendingChanges.deleteValue(batch, formatRecordKey({ table, id: row.id }));
  }
  putSyncedRow(batch, table, adoptedRow);
  return adoptedRow;
}

/**
 * The server was restored from a backup: queues every record, and resets the cursor. The next pull dequeues what the
 * server still has. The push then sends the rest, and the server's response removes what it rejects.
 */
export function startRecovery({ database, userId }: Store): Promise<void> {
  return database.runTransaction(async (batch) => {
    const state = await loadSyncState(database);
    const previousUserId = state.userId ?? userId;
    for (const table of TABLE_NAMES) {
      for (const row of await database.findRows(table)) {
        const { id } = previousUserId === userId ? row : replaceUserId(batch, table, row, previousUserId, userId);
        markPending(batch, { table, id });
      }
    }
    putSyncState(batch, { ...state, userId, cursor: null, recoveryStartedAt: Date.now() });
  });
}

/** An account made after the backup gets a new user id when its email signs in again. */
export async function adoptRecords(store: Store): Promise<void> {
  const { userId } = await loadSyncState(store.database);
  if (userId !== null && userId !== store.userId) await startRecovery(store);
}

export function endCompletedRecovery({ database }: Store): Promise<void> {
  return database.runTransaction(async (batch) => {
    const state = await loadSyncState(database);
    if (state.recoveryStartedAt === null || (await database.countRows(pendingChanges.name)) > 0) return;
    putSyncState(batch, { ...state, recoveryStartedAt: null });
  });
}
