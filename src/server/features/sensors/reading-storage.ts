import { type RawBuilder, sql } from 'kysely';
import { getRetentionCutoff, normalizeReading, type ReadingInput } from '../../../domain/sensors/reading';
import { DAY_MS } from '../../../domain/time';
import type { Job } from '../../context';
import type { Database } from '../../db/connection';
import type { WriteTransaction } from '../sync/write-transaction';

const MONTHS_PER_PARTITION = 3;
const PARTITION_LEAD_MS = 92 * DAY_MS;
const IMPORT_BATCH_SIZE = 10_000;

/** The column definitions with which `json_to_recordset` reads a `Reading`. */
export const READING_RECORD_COLUMNS =
  'at bigint, "weightKg" float8, "tempInC" float8, "tempOutC" float8, battery float8, "batteryVolts" float8';

interface Partition {
  name: string;
  from: number;
  to: number;
}

/** Lists the calendar quarters from the retention cutoff to `PARTITION_LEAD_MS` after `now`. */
function listRequiredPartitions(now: number): Partition[] {
  const partitions: Partition[] = [];
  for (let instant = getRetentionCutoff(now); instant <= now + PARTITION_LEAD_MS;) {
    const year = new Date(instant).getUTCFullYear();
    const quarter = Math.floor(new Date(instant).getUTCMonth() / MONTHS_PER_PARTITION);
    const to = Date.UTC(year, (quarter + 1) * MONTHS_PER_PARTITION);
    partitions.push({
      name: `readings_${year}_q${quarter + 1}`,
      from: Date.UTC(year, quarter * MONTHS_PER_PARTITION),
      to,
    });
    instant = to;
  }
  return partitions;
}

/** `source` selects rows with the columns of `readings`. Of two summaries of one day, the more complete one stays. */
function buildSummaryStatement(source: RawBuilder<unknown>) {
  const mergeColumn = (column: string) =>
    sql.raw(`${column} = case when excluded.reading_count >= stored.reading_count
      then coalesce(excluded.${column}, stored.${column}) else coalesce(stored.${column}, excluded.${column}) end`);
  return sql`
    with source as (${source})
    insert into daily_summaries as stored (owner_id, hive_id, at, reading_count, weight_kg, temp_in_c, temp_out_c)
    select owner_id, hive_id, (floor(at::float8 / ${sql.lit(DAY_MS)}) + 0.5) * ${sql.lit(DAY_MS)} as noon,
      count(*), avg(weight_kg), avg(temp_in_c), avg(temp_out_c)
    from source group by owner_id, hive_id, noon
    on conflict (hive_id, at) do update set
      reading_count = greatest(stored.reading_count, excluded.reading_count),
      ${sql.join(['weight_kg', 'temp_in_c', 'temp_out_c'].map(mergeColumn))}`;
}

export async function createPartitions(db: Database, now: number): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // `if not exists` alone fails when two processes start together.
    await sql`select pg_advisory_xact_lock(hashtext('createPartitions'))`.execute(transaction);
    for (const { name, from, to } of listRequiredPartitions(now)) {
      await sql`create table if not exists ${sql.id(name)} partition of readings
        for values from (${sql.lit(from)}) to (${sql.lit(to)})`.execute(transaction);
    }
  });
}

/** Replaces the readings that are over a year old with daily summaries, and drops the partitions left empty. */
export async function expireReadings(db: Database, now: number): Promise<void> {
  await buildSummaryStatement(sql`delete from readings where at < ${getRetentionCutoff(now)} returning *`).execute(db);
  const { rows: expiredPartitions } = await sql<{ name: string }>`
    select relname as name from pg_inherits join pg_class on pg_class.oid = inhrelid
    where inhparent = 'readings'::regclass and relname <> 'readings_default'
      and relname < ${listRequiredPartitions(now)[0]?.name}`.execute(db);
  for (const { name } of expiredPartitions) await db.schema.dropTable(name).ifExists().execute();
}

export const maintainReadingsJob: Job = {
  name: 'maintainReadings',
  schedule: '23 2 * * *',
  async run({ db }) {
    await createPartitions(db, Date.now());
    await expireReadings(db, Date.now());
  },
};

/**
 * Stores readings from a file on a hive, without an access check. They never raise an alert, a repeated time is stored
 * once, and those before `getRetentionCutoff` become daily summaries: pass the readings of one day in one call.
 */
export async function storeImportedReadings(
  transaction: WriteTransaction,
  hiveId: string,
  inputs: readonly ReadingInput[],
): Promise<void> {
  const hive = await transaction.findRecord('hives', hiveId);
  if (!hive) throw new Error(`Cannot import readings: hive ${hiveId} does not exist.`);
  if (inputs.length === 0) return;

  const { db } = transaction;
  await sql`create temporary table imported_readings (like readings)`.execute(db);
  for (let offset = 0; offset < inputs.length; offset += IMPORT_BATCH_SIZE) {
    const batch = inputs.slice(offset, offset + IMPORT_BATCH_SIZE).map(normalizeReading);
    await sql`
      insert into imported_readings (at, weight_kg, temp_in_c, temp_out_c, battery, battery_volts, owner_id, hive_id, source)
      select item.*, ${hive.ownerId}, ${hiveId}, ${hiveId}
      from json_to_recordset(${JSON.stringify(batch)}) as item(${sql.raw(READING_RECORD_COLUMNS)})`.execute(db);
  }
  const cutoff = getRetentionCutoff(transaction.now);
  await buildSummaryStatement(sql`select * from imported_readings where at < ${cutoff}`).execute(db);
  await sql`
    insert into readings select * from imported_readings as imported
    where at >= ${cutoff} and not exists (select from readings where hive_id = ${hiveId} and at = imported.at)
    on conflict do nothing`.execute(db);
  await sql`drop table imported_readings`.execute(db);
  await transaction.editRecord({ table: 'hives', id: hiveId, fields: { hasReadings: true } });
}
