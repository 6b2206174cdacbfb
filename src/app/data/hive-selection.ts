import type { RowSource } from './local/json-table';
import { JsonTable } from './local/json-table';
import type { Store } from './store';

const SELECTION_ID = 'hiveSelection';
const selectionTable = new JsonTable<readonly string[]>('local_values');

/** Resolves to the hive ids that the last action on several hives was opened for. */
export async function loadHiveSelection(source: RowSource): Promise<readonly string[]> {
  return (await selectionTable.findValue(source, SELECTION_ID)) ?? [];
}

/** Durable, so that a form reloaded by its address never opens on an earlier selection. */
export function saveHiveSelection({ database }: Store, hiveIds: readonly string[]): Promise<void> {
  return database.runTransaction((batch) => selectionTable.putValue(batch, SELECTION_ID, hiveIds));
}
