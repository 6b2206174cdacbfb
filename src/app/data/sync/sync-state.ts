import { JsonTable, type RowSource } from '../local/json-table';
import type { Batch } from '../local/local-database';
import { SCHEMA_VERSION } from '../local/schema';

export interface SyncState {
  /** The `timestamp` of the last page applied. */
  cursor: number | null;
  /** Server clock minus device clock, in milliseconds. */
  clockOffset: number;
  hasCompletedFirstSync: boolean;
}

const STATE_KEY = 'syncState';
const INITIAL_STATE: SyncState = { cursor: null, clockOffset: 0, hasCompletedFirstSync: false };

const stateTable = new JsonTable<SyncState & { schemaVersion: number }>('local_values');

/** After a schema migration the cursor is null: earlier pulls dropped the tables and fields that are known now. */
export async function loadSyncState(source: RowSource): Promise<SyncState> {
  const state = await stateTable.findValue(source, STATE_KEY);
  return state?.schemaVersion === SCHEMA_VERSION ? state : { ...INITIAL_STATE, ...state, cursor: null };
}

export function putSyncState(batch: Batch, state: SyncState): void {
  stateTable.putValue(batch, STATE_KEY, { ...state, schemaVersion: SCHEMA_VERSION });
}
