import type pg from 'pg';
import { COMPARISON_WINDOW_MS } from '../../../domain/sensors/finding';
import type { ScaleCredentials } from '../../../domain/sensors/pairing';
import type { Reading } from '../../../domain/sensors/reading';
import { MINUTE_MS } from '../../../domain/time';
import { claimPeriodsJob } from './detection-jobs';
import { READING_RECORD_COLUMNS } from './reading-storage';
import { hashSecret } from './scale-registry';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface Upload extends ScaleCredentials {
  readings: Reading[];
}

export type UploadOutcome = 'stored' | 'notPaired' | 'wrongSecret' | 'suspended';

const STORE_UPLOADS_SQL = `
  with uploads as (
    select upload.position - 1 as index, serial, sensor_id, owner_id, hive_id,
      case when scales.secret_hash <> upload.secret_hash then 'wrongSecret'
        when suspended_until > now() then 'suspended' else 'stored' end as outcome
    from unnest($1::text[], $2::text[]) with ordinality as upload(serial, secret_hash, position)
    join scales using (serial) join pairings using (serial)
    where ended_at is null
    -- A pairing that is being deleted counts as gone, so that no reading outlives its account.
    for key share of pairings skip locked
  ), stored as (
    insert into readings (at, weight_kg, temp_in_c, temp_out_c, battery, battery_volts, owner_id, source, hive_id, sensor_id)
    select at, "weightKg", "tempInC", "tempOutC", battery, "batteryVolts", owner_id, serial,
      coalesce(earlier.hive_id, uploads.hive_id), coalesce(earlier.sensor_id, uploads.sensor_id)
    from json_to_recordset($3) as item(index integer, ${READING_RECORD_COLUMNS})
    join uploads using (index)
    -- A reading that arrives after the scale was moved stays with the hive that it was taken on.
    left join lateral (
      select hive_id, sensor_id from pairings
      where serial = uploads.serial and owner_id = uploads.owner_id
        and paired_at <= item.at and ended_at > item.at + ${CLOCK_TOLERANCE_MS}
      limit 1
    ) as earlier on true
    where outcome = 'stored'
    -- Both inserts are ordered, which rules out a deadlock between two server processes.
    order by serial, at
    on conflict do nothing
    returning sensor_id, at
  ), pending as (
    insert into pending_detections
    select sensor_id, range_agg(int8range(at, at + ${COMPARISON_WINDOW_MS})), count(*)
    from stored group by sensor_id order by sensor_id
    on conflict (sensor_id) do update set periods = pending_detections.periods + excluded.periods,
      reading_count = pending_detections.reading_count + excluded.reading_count
    -- xmax is 0 on an inserted row. An updated row already has its job.
    returning sensor_id, xmax = 0 as is_new
  ), jobs as (
    select graphile_worker.add_job(
      '${claimPeriodsJob.name}', json_build_object('sensorId', sensor_id), run_at := greatest(now(), next_detection_at))
    from pending join pairings using (sensor_id) where is_new
  )
  -- PostgreSQL evaluates the jobs query only if it is read.
  select index, outcome, (select count(*) from jobs) from uploads`;

/** Authenticates, stores and schedules detection in one statement. Resolves after the commit, in the order of `uploads`. */
export async function storeUploads(pool: pg.Pool, uploads: Upload[]): Promise<UploadOutcome[]> {
  const { rows } = await pool.query<{ index: number; outcome: UploadOutcome }>({
    name: 'storeUploads',
    text: STORE_UPLOADS_SQL,
    values: [
      uploads.map(({ serial }) => serial),
      uploads.map(({ secret }) => hashSecret(secret)),
      JSON.stringify(uploads.flatMap(({ readings }, index) => readings.map((reading) => ({ index, ...reading })))),
    ],
  });
  const outcomes = uploads.map((): UploadOutcome => 'notPaired');
  for (const { index, outcome } of rows) outcomes[index] = outcome;
  return outcomes;
}
