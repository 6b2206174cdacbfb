import { sql } from 'kysely';
import { splitIntoChunks } from '../../../domain/collections';
import { READING_BATCH_SIZE } from '../../../domain/imports/plan-types';
import type { RecordOf, TableName } from '../../../domain/records/registry';
import { decodeRow, type Row } from '../../../domain/records/row';
import { describeTable } from '../../../domain/search/searchable-tables';
import { MIN_INSTANT } from '../../../domain/time';
import type { Database } from '../../db/connection';
import { type Queryable, selectRowsByKey } from '../sync/record-queries';

const RECORD_PAGE_SIZE = 500;

function selectOwnedRecords(db: Database, ownerId: string, table: TableName) {
  return db.selectFrom('records').where('owner_id', '=', ownerId).where('type', '=', table);
}

/** For the tables that fit in memory. Deleted records are included. */
export async function listOwnedRecords<Table extends TableName>(
  db: Database,
  ownerId: string,
  table: Table,
): Promise<RecordOf<Table>[]> {
  const rows = await selectOwnedRecords(db, ownerId, table).select('body').orderBy('id').execute();
  return rows.map(({ body }) => decodeRow(table, body));
}

/**
 * Lists the ids of a table, newest first, with a deleted record only if it is among `referencedIds`.
 * An import relies on this order: with its latest move first, a hive never passes through its earlier apiaries.
 */
export async function listExportedIds(
  db: Database,
  ownerId: string,
  table: TableName,
  referencedIds: string[],
): Promise<string[]> {
  const rows = await selectOwnedRecords(db, ownerId, table)
    .select('id')
    .where(sql<boolean>`(body->>'deleted' is distinct from 'true' or id = any(${referencedIds}::text[]))`)
    .$if(table === 'photos', (query) => query.where(sql`body->>'uploadState'`, '=', 'uploaded'))
    .orderBy(sql`body->${sql.lit(describeTable(table).dateField ?? 'createdAt')}`, 'desc')
    .orderBy(sql`body->'createdAt'`, 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ id }) => id);
}

/** Holds no connection between pages, because a download may be slow. */
export async function* iterateRowPages(pool: Queryable, table: TableName, ids: string[]): AsyncIterable<Row[]> {
  for (const pageIds of splitIntoChunks(ids, RECORD_PAGE_SIZE)) {
    const keys = pageIds.map((id) => ({ table, id }));
    yield [...(await selectRowsByKey(pool, keys)).values()].filter((row) => row !== undefined);
  }
}

export type MeasurementTable = 'readings' | 'daily_summaries';

const EXTRA_COLUMNS: Record<MeasurementTable, string> = {
  readings: 'battery, battery_volts as "batteryVolts"',
  daily_summaries: 'reading_count as "readingCount"',
};

export async function* iterateMeasurementPages(db: Database, table: MeasurementTable, hiveIds: string[]) {
  for (const hiveId of hiveIds) {
    let lastInstant: number | undefined = MIN_INSTANT;
    while (lastInstant !== undefined) {
      const { rows }: { rows: { at: number }[] } = await sql<{ at: number }>`
        select distinct on (at) hive_id as "hiveId", at, weight_kg as "weightKg", temp_in_c as "tempInC",
          temp_out_c as "tempOutC", ${sql.raw(EXTRA_COLUMNS[table])}
        from ${sql.table(table)} where hive_id = ${hiveId} and at > ${lastInstant}
        order by at limit ${READING_BATCH_SIZE}`.execute(db);
      if (rows.length > 0) yield rows;
      lastInstant = rows[READING_BATCH_SIZE - 1]?.at;
    }
  }
}
