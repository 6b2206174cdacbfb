import { sql } from 'kysely';
import { groupByKey } from '../../../domain/collections';
import type { DailySummary } from '../../../domain/imports/plan-types';
import type { ReadingInput } from '../../../domain/sensors/reading';
import { DAY_MS } from '../../../domain/time';
import type { Database } from '../../db/connection';
import { storeImportedReadings } from '../sensors/reading-storage';
import type { WriteTransaction } from '../sync/write-transaction';
import type { BatchOutcome } from './import-rows';

export interface ReadingsChange {
  instants: number[];
  /** The summaries that those readings became, or will become once they are a year old. */
  days: Pick<DailySummary, 'at' | 'readingCount'>[];
}

const getSummaryInstant = (at: number) => (Math.floor(at / DAY_MS) + 0.5) * DAY_MS;

function buildOutcome(hiveId: string, addedCount: number, totalCount: number, change: ReadingsChange): BatchOutcome {
  const effects =
    addedCount > 0 ? [{ type: 'readings' as const, record_id: hiveId, detail: JSON.stringify(change) }] : [];
  return { addedCount, existingCount: totalCount - addedCount, problems: [], effects };
}

async function findStoredInstants(
  db: Database,
  table: 'readings' | 'daily_summaries',
  hiveId: string,
  instants: number[],
) {
  const rows = await db
    .selectFrom(table)
    .select('at')
    .where('hive_id', '=', hiveId)
    .where('at', '=', sql<number>`any(${instants}::bigint[])`)
    .execute();
  return new Set(rows.map(({ at }) => at));
}

/** Skips an instant that has a reading, and a day that has a summary, so that undoing removes only what was added. */
export async function writeReadings(
  transaction: WriteTransaction,
  hiveId: string,
  readings: ReadingInput[],
): Promise<BatchOutcome> {
  const allInstants = readings.map(({ at }) => at);
  const storedInstants = await findStoredInstants(transaction.db, 'readings', hiveId, allInstants);
  const storedDays = await findStoredInstants(
    transaction.db,
    'daily_summaries',
    hiveId,
    allInstants.map(getSummaryInstant),
  );
  const newReadings = readings.filter(({ at }) => !storedInstants.has(at) && !storedDays.has(getSummaryInstant(at)));
  await storeImportedReadings(transaction, hiveId, newReadings);

  const instants = newReadings.map(({ at }) => at);
  const days = [...groupByKey(instants, getSummaryInstant)].map(([at, { length }]) => ({ at, readingCount: length }));
  return buildOutcome(hiveId, newReadings.length, readings.length, { instants, days });
}

export async function writeSummaries(
  transaction: WriteTransaction,
  { hiveId, ownerId }: { hiveId: string; ownerId: string },
  summaries: DailySummary[],
): Promise<BatchOutcome> {
  const days = await transaction.db
    .insertInto('daily_summaries')
    .values(
      summaries.map((summary) => ({
        owner_id: ownerId,
        hive_id: hiveId,
        at: getSummaryInstant(summary.at),
        reading_count: summary.readingCount,
        weight_kg: summary.weightKg,
        temp_in_c: summary.tempInC,
        temp_out_c: summary.tempOutC,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['at', 'reading_count as readingCount'])
    .execute();
  await transaction.editRecord({ table: 'hives', id: hiveId, fields: { hasReadings: true } });
  return buildOutcome(hiveId, days.length, summaries.length, { instants: [], days });
}

/** A summary whose count differs also covers other readings, and stays. */
export async function undoReadings(
  transaction: WriteTransaction,
  hiveId: string,
  { instants, days }: ReadingsChange,
): Promise<void> {
  const { db } = transaction;
  await sql`delete from readings where hive_id = ${hiveId} and source = ${hiveId} and at = any(${instants}::bigint[])`.execute(
    db,
  );
  await sql`
    delete from daily_summaries where hive_id = ${hiveId} and (at, reading_count) in (
      select * from json_to_recordset(${JSON.stringify(days)}) as day(at bigint, "readingCount" integer))`.execute(db);
  const { rows } = await sql<{ hasReadings: boolean }>`
    select exists (select from readings where hive_id = ${hiveId})
      or exists (select from daily_summaries where hive_id = ${hiveId}) as "hasReadings"`.execute(db);
  if (await transaction.findRecord('hives', hiveId))
    await transaction.editRecord({ table: 'hives', id: hiveId, fields: { ...rows[0] } });
}
