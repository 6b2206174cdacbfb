import { sql } from 'kysely';
import type { RecordKey } from '../../../domain/records/registry';
import type { Queryable, StoredRow } from '../sync/record-queries';

/** Bounds the memory of the deletion job, and how long it holds other users' locks. */
export const DELETION_BATCH_SIZE = 1000;

const SELECT_BATCH_SQL = `
  select type as "table", body as "row" from records
  where owner_id = $1 and (type, id) > ($2, $3) order by type, id limit ${DELETION_BATCH_SIZE}`;

/** Yields every record of `ownerId`. The caller may edit or delete a batch before it takes the next. */
export async function* iterateRecordBatches(client: Queryable, ownerId: string): AsyncGenerator<StoredRow[]> {
  let cursor = ['', ''];
  while (true) {
    const { rows } = await client.query<StoredRow>(SELECT_BATCH_SQL, [ownerId, ...cursor]);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    cursor = [lastRow.table, lastRow.row.id];
  }
}

export function listRecordKeys(storedRows: StoredRow[]): RecordKey[] {
  return storedRows.map(({ table, row }) => ({ table, id: row.id }));
}

/** Builds a SQL relation named `keys`, with the columns `type` and `id`. */
export function buildKeyRelation(keys: RecordKey[]) {
  const tables = keys.map(({ table }) => table);
  const ids = keys.map(({ id }) => id);
  return sql`unnest(${tables}::text[], ${ids}::text[]) as keys(type, id)`;
}
