import { rewindCursor } from '../../../domain/sync/cursor';
import { HOUR_MS } from '../../../domain/time';
import { JsonTable, type RowSource } from '../local/json-table';
import type { Batch } from '../local/local-database';
import { SCHEMA_VERSION } from '../local/schema';

export interface SyncState {
  /** The user whose feed `cursor` points into. Null before the first pull. */
  userId: string | null;
  /** The `timestamp` of the last page applied. */
  cursor: number | null;
  /** Server clock minus device clock, in milliseconds. */
  clockOffset: number;
  hasCompletedFirstSync: boolean;
  /** Device time of a complete pull, at most `PULL_TIME_RESOLUTION_MS` before the latest one. */
  pulledAt: number;
  /** Device time at which a server restore was detected. Null again once the sync queue is empty. */
  recoveryStartedAt: number | null;
}

/** A pull without changes writes to the database at most this often. */
export const PULL_TIME_RESOLUTION_MS = HOUR_MS;

const STATE_KEY = 'syncState';
const INITIAL_STATE: SyncState = {
  userId: null,
  cursor: null,
  clockOffset: 0,
  hasCompletedFirstSync: false,
  pulledAt: 0,
  recoveryStartedAt: null,
};

const stateTable = new JsonTable<SyncState & { schemaVersion: number }>('local_values');

/** After a schema migration the cursor is rewound: earlier pulls dropped the tables and fields that are known now. */
export async function loadSyncState(source: RowSource): Promise<SyncState> {
  const storedState = await stateTable.findValue(source, STATE_KEY);
  const state = { ...INITIAL_STATE, ...storedState };
  const isMigrated = storedState?.schemaVersion !== SCHEMA_VERSION;
  return isMigrated && state.cursor ? { ...state, cursor: rewindCursor(state.cursor) } : state;
}

export function putSyncState(batch: Batch, state: SyncState): void {
  stateTable.putValue(batch, STATE_KEY, { ...state, schemaVersion: SCHEMA_VERSION });
}

/** Returns the latest instant that this device's records describe: `now` while it syncs, and earlier once it cannot. */
export async function loadSyncHorizon(source: RowSource, now: number): Promise<number> {
  return Math.min(now, (await loadSyncState(source)).pulledAt + PULL_TIME_RESOLUTION_MS);
}
