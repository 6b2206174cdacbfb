import { sql } from 'kysely';
import { toCalendarDay } from '../../../domain/calendar-day';
import type { Hive, RecordOf } from '../../../domain/records/registry';
import { decodeRow } from '../../../domain/records/row';
import {
  applyEvidence,
  canHaveFindings,
  type DetectorReading,
  listFindings,
  NEIGHBOR_WINDOW_MS,
  type ReadingExtremes,
} from '../../../domain/sensors/detector';
import { COMPARISON_WINDOW_MS, type Finding, HISTORY_DAY_COUNT, isUrgentCause } from '../../../domain/sensors/finding';
import { listWeighings, MAX_EVENT_DURATION_MS, SILENCE_TIMEOUT_MS } from '../../../domain/sensors/weight-events';
import { DAY_MS } from '../../../domain/time';
import type { Database } from '../../db/connection';

const LOOKBACK_MS = HISTORY_DAY_COUNT * DAY_MS + 2 * MAX_EVENT_DURATION_MS;
const LOOKAHEAD_MS = MAX_EVENT_DURATION_MS + SILENCE_TIMEOUT_MS;

export interface Period {
  from: number;
  to: number;
}

export interface SensorSubject {
  sensor: RecordOf<'sensors'>;
  hive: Hive;
  longitude: number | null;
}

/** Resolves to null when the hive or its account has been deleted. */
export async function findSensorSubject(db: Database, sensorId: string): Promise<SensorSubject | null> {
  const rows = await db
    .selectFrom('records as sensor')
    .innerJoin('records as hive', (join) => join.onRef('hive.id', '=', 'sensor.hive_id').on('hive.type', '=', 'hives'))
    .innerJoin('records as apiary', (join) =>
      join.onRef('apiary.id', '=', 'hive.apiary_id').on('apiary.type', '=', 'apiaries'),
    )
    .select(['sensor.body as sensor', 'hive.body as hive', 'apiary.body as apiary'])
    .where('sensor.type', '=', 'sensors')
    .where('sensor.id', '=', sensorId)
    .executeTakeFirst();
  if (!rows || rows.hive.deleted) return null;
  return {
    sensor: decodeRow('sensors', rows.sensor),
    hive: decodeRow('hives', rows.hive),
    longitude: decodeRow('apiaries', rows.apiary).lon,
  };
}

/** Keeps the lightest and the heaviest reading of each minute, which bounds the work for a scale that sends more. */
async function selectReadings(db: Database, hiveId: string, sensorId: string, { from, to }: Period) {
  const { rows } = await sql<DetectorReading>`
    select at, weight_kg as "weightKg", temp_in_c as "tempInC", temp_out_c as "tempOutC" from (
      select *, lag(at) over minute is null or lead(at) over minute is null as is_extreme
      from readings where hive_id = ${hiveId} and sensor_id = ${sensorId} and at between ${from - LOOKBACK_MS} and ${to}
      window minute as (partition by at / 60000, weight_kg is null, temp_in_c is null order by weight_kg, temp_in_c)
    ) as ranked where is_extreme order by at`.execute(db);
  return rows;
}

/** Covers `period` and any event that is still open at its start. */
async function selectExtremes(db: Database, hiveId: string, { from, to }: Period): Promise<ReadingExtremes> {
  return db
    .selectFrom('readings')
    .select(({ fn }) => [
      sql<number | null>`max(weight_kg) - min(weight_kg)`.as('weightRangeKg'),
      fn.min('temp_in_c').as('minTempInC'),
      fn.max('temp_in_c').as('maxTempInC'),
    ])
    .where('hive_id', '=', hiveId)
    .where('at', '>=', from - LOOKAHEAD_MS - COMPARISON_WINDOW_MS)
    .where('at', '<=', to)
    .executeTakeFirstOrThrow();
}

async function listWorkTimes(db: Database, hive: Hive, at: number): Promise<number[]> {
  const { rows } = await sql<{ at: number }>`
    select (body->'at')::bigint as at from records
    where type in ('visits', 'moves') and hive_id = ${hive.id} and body->'deleted' = 'false'
    union all
    select (body->'createdAt')::bigint from records
    where type = 'harvests' and owner_id = ${hive.ownerId} and body->'deleted' = 'false'
      and jsonb_typeof(body->'createdAt') = 'number' and strpos(body->>'hiveIds', ${hive.id}) > 0
      and body->>'date' >= ${toCalendarDay(at - DAY_MS)}`.execute(db);
  return rows.map((row) => row.at);
}

async function listNeighborFindings(db: Database, { hive, longitude }: SensorSubject, finding: Finding) {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('type', '=', 'hives')
    .where('apiary_id', '=', hive.apiaryId)
    .execute();
  const period = { from: finding.at - NEIGHBOR_WINDOW_MS, to: finding.evaluatedAt };
  const neighborFindings: Finding[][] = [];
  for (const neighbor of rows.map(({ body }) => decodeRow('hives', body))) {
    if (neighbor.id === hive.id || !neighbor.sensorId) continue;
    const readings = await selectReadings(db, neighbor.id, neighbor.sensorId, period);
    neighborFindings.push(listFindings(readings, { ...neighbor, longitude }));
  }
  return neighborFindings;
}

/** Lists the findings that the readings of `period` may have caused or changed. */
export async function listPeriodFindings(
  db: Database,
  subject: SensorSubject,
  period: Period,
  silentAfter?: number,
): Promise<Finding[]> {
  const { sensor, hive, longitude } = subject;
  // Most periods are flat, and need no history.
  if (!canHaveFindings(await selectExtremes(db, hive.id, period), hive)) return [];
  const readings = await selectReadings(db, hive.id, sensor.id, { from: period.from, to: period.to + LOOKAHEAD_MS });
  const isSilent = listWeighings(readings).at(-1)?.at === silentAfter;
  const findings: Finding[] = [];
  for (const finding of listFindings(readings, { ...hive, longitude }, isSilent)) {
    if (finding.evaluatedAt < period.from || finding.at > period.to) continue;
    // Evidence can only silence a finding, so it is loaded for urgent ones alone.
    const workTimes = isUrgentCause(finding.cause) ? await listWorkTimes(db, hive, finding.at) : [];
    const neighborFindings =
      finding.cause === 'swarm' && !finding.hasLittleHistory ? await listNeighborFindings(db, subject, finding) : [];
    findings.push(applyEvidence(finding, { workTimes, neighborFindings }));
  }
  return findings;
}
