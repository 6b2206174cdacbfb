import { tz } from '@date-fns/tz';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { sql } from 'kysely';
import { roundToDecimals } from '../../../domain/numbers';
import type { Reading } from '../../../domain/sensors/reading';
import type { ReadingSeries, SeriesPoint } from '../../../domain/sensors/reading-series';
import { getMedian } from '../../../domain/sensors/weight-events';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import type { Database } from '../../db/connection';

const BUCKET_COUNT = 183;
const MIN_GAP_MS = 3 * HOUR_MS;
const MAX_CONNECTED_INTERVAL_MS = 1.5 * DAY_MS;

export interface SeriesRequest {
  from: number;
  to: number;
  timeZone: string;
}

type WeightAndTime = [weightKg: number, at: number];

interface Bucket {
  firstAt: number;
  lastAt: number;
  lightest: WeightAndTime | null;
  heaviest: WeightAndTime | null;
  tempInC: number | null;
  tempOutC: number | null;
  hasSummary: boolean;
}

function buildMeasurementsSql(hiveId: string) {
  return sql`(
    select at, weight_kg, temp_in_c, temp_out_c, battery, battery_volts, hive_id, false as is_summary from readings
    union all select at, weight_kg, temp_in_c, temp_out_c, null::float8, null::float8, hive_id, true from daily_summaries
  ) as measurements where hive_id = ${hiveId}`;
}

async function selectBuckets(db: Database, hiveId: string, { from, to }: SeriesRequest): Promise<Bucket[]> {
  const { rows } = await sql<Bucket>`
    select min(at) as "firstAt", max(at) as "lastAt", bool_or(is_summary) as "hasSummary",
      min(array[weight_kg, at]) filter (where weight_kg is not null) as lightest,
      max(array[weight_kg, at]) filter (where weight_kg is not null) as heaviest,
      avg(temp_in_c) as "tempInC", avg(temp_out_c) as "tempOutC"
    from ${buildMeasurementsSql(hiveId)} and at between ${from} and ${to}
    group by (at - ${from}) / ${Math.ceil((to - from) / BUCKET_COUNT)} order by 1`.execute(db);
  return rows;
}

/** Both extremes of a bucket, at their own times. A mean would flatten the step that a swarm makes. */
function listWeightPoints({ lightest, heaviest }: Bucket): SeriesPoint[] {
  if (!lightest || !heaviest) return [];
  const extremes = lightest[1] === heaviest[1] ? [lightest] : [lightest, heaviest];
  return extremes
    .map(([weightKg, at]): SeriesPoint => [at, roundToDecimals(weightKg, 3)])
    .sort(([left], [right]) => left - right);
}

function listMeanPoints({ firstAt, lastAt }: Bucket, mean: number | null): SeriesPoint[] {
  return mean === null ? [] : [[Math.round((firstAt + lastAt) / 2), roundToDecimals(mean, 1)]];
}

/** Marks a gap wherever the scale was silent for much longer than its usual interval. */
function buildPoints(buckets: Bucket[], listPoints: (bucket: Bucket) => SeriesPoint[]): SeriesPoint[] {
  const filled = buckets.filter((bucket) => listPoints(bucket).length > 0);
  const intervals = filled.map(({ firstAt }, index) => firstAt - (filled[index - 1]?.lastAt ?? firstAt));
  const maxInterval = Math.min(MAX_CONNECTED_INTERVAL_MS, Math.max(MIN_GAP_MS, 2.5 * (getMedian(intervals) ?? 0)));
  return filled.flatMap((bucket, index): SeriesPoint[] => {
    const isGap = (intervals[index] ?? 0) > (filled[index - 1]?.hasSummary ? MAX_CONNECTED_INTERVAL_MS : maxInterval);
    return isGap ? [[bucket.firstAt - 1, null], ...listPoints(bucket)] : listPoints(bucket);
  });
}

async function selectDailyChanges(db: Database, hiveId: string, { from, to, timeZone }: SeriesRequest) {
  const midnights = eachDayOfInterval({ start: from - DAY_MS, end: to + 2 * DAY_MS }, { in: tz(timeZone) }).map(Number);
  const { rows } = await sql<{ at: number; change: number | null }>`
    select (day_start + day_end) / 2 as at, weight_kg - lag(weight_kg) over (order by day_start) as change
    from unnest(${midnights.slice(0, -1)}::bigint[], ${midnights.slice(1)}::bigint[]) as days(day_start, day_end)
    left join lateral (
      select weight_kg from ${buildMeasurementsSql(hiveId)} and at >= day_start and at < day_end and weight_kg is not null
      order by at desc limit 1
    ) as last_weighing on true
    where day_start < ${to} order by day_start`.execute(db);
  return rows.flatMap(({ at, change }): SeriesPoint[] =>
    change === null || at < from ? [] : [[at, roundToDecimals(change, 3)]],
  );
}

async function selectLatestReading(db: Database, hiveId: string): Promise<Reading | undefined> {
  const { rows } = await sql<Reading>`
    select at, weight_kg as "weightKg", temp_in_c as "tempInC", temp_out_c as "tempOutC",
      battery, battery_volts as "batteryVolts"
    from ${buildMeasurementsSql(hiveId)} order by at desc limit 1`.execute(db);
  return rows[0];
}

export async function loadReadingSeries(db: Database, hiveId: string, request: SeriesRequest): Promise<ReadingSeries> {
  const [buckets, dailyChangeKg, latest = null] = await Promise.all([
    selectBuckets(db, hiveId, request),
    selectDailyChanges(db, hiveId, request),
    selectLatestReading(db, hiveId),
  ]);
  return {
    from: request.from,
    to: request.to,
    weightKg: buildPoints(buckets, listWeightPoints),
    tempInC: buildPoints(buckets, (bucket) => listMeanPoints(bucket, bucket.tempInC)),
    tempOutC: buildPoints(buckets, (bucket) => listMeanPoints(bucket, bucket.tempOutC)),
    dailyChangeKg,
    latest,
  };
}
