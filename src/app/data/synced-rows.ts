import { groupByKey } from '../../domain/collections';
import { formatRecordKey, type RecordKey, type TableName } from '../../domain/records/registry';
import type { Row } from '../../domain/records/row';
import type { RowSource } from './local/json-table';
import type { Batch } from './local/local-database';
import { pendingChanges, photoUploads } from './local/local-tables';
import { deleteCachedCurves } from './reading-curves';
import { invalidateVisitSummary } from './visit-summaries';

/** Returns the rows that exist, by `formatRecordKey`, with one query per table. */
export async function findRowsByKey(source: RowSource, keys: readonly RecordKey[]): Promise<Map<string, Row>> {
  const rows = new Map<string, Row>();
  for (const [table, tableKeys] of groupByKey(keys, (key) => key.table)) {
    for (const row of await source.findRows(table, { id: tableKeys.map((key) => key.id) })) {
      rows.set(formatRecordKey({ table, id: row.id }), row);
    }
  }
  return rows;
}

export function putSyncedRow(batch: Batch, table: TableName, row: Row): void {
  batch.putRow(table, row);
  invalidateVisitSummary(batch, table, row);
}

/** Removes a row that the server does not hold for this user. A user's deletion is an edit of `deleted` instead. */
export function purgeSyncedRow(batch: Batch, table: TableName, row: Row): void {
  batch.deleteRow(table, row.id);
  if (table === 'hives') deleteCachedCurves(batch, row.id);
  invalidateVisitSummary(batch, table, row);
  if (table === 'photos') photoUploads.deleteValue(batch, row.id);
}

export function markPending(batch: Batch, { table, id }: RecordKey): void {
  pendingChanges.putValue(batch, formatRecordKey({ table, id }), { table, id });
}
