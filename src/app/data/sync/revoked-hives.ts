import { indexById } from '../../../domain/collections';
import type { Row } from '../../../domain/records/row';
import type { Batch, LocalDatabase } from '../local/local-database';
import { pendingChanges } from '../local/local-tables';
import { findRowsByKey } from '../synced-rows';

/** Copies the name of each hive that is about to be purged onto its pending changes, for "Not saved" to show. */
export async function labelPendingChanges(database: LocalDatabase, batch: Batch, revokedHives: Row[]): Promise<void> {
  const hivesById = indexById(revokedHives);
  const changes = await pendingChanges.findValues(database);
  const rows = await findRowsByKey(database, [...changes.values()]);
  for (const [key, change] of changes) {
    const hive = hivesById.get(String(rows.get(key)?.hiveId));
    if (hive) pendingChanges.putValue(batch, key, { ...change, hiveName: String(hive.name) });
  }
}
