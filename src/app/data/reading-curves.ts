import type { ReadingSeries, SeriesPoint } from '../../domain/sensors/reading-series';
import { DAY_MS } from '../../domain/time';
import { getLocalTimeZone } from '../../domain/time-zone';
import type { ApiClient } from './api/api-client';
import { JsonTable, type RowSource } from './local/json-table';
import type { Batch, LocalDatabase } from './local/local-database';

export const PERIOD_NAMES = ['day', 'week', 'month', 'year'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

export const PERIOD_DURATIONS_MS: Record<PeriodName, number> = {
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 30 * DAY_MS,
  year: 365 * DAY_MS,
};

export interface Curves extends ReadingSeries {
  /** Shifted forward by a year. Empty for a shorter period. */
  previousYearWeightKg: SeriesPoint[];
}

/** By hive, then by period name: the last curves that the server sent, for use offline. */
const cachedCurves = new JsonTable<Record<string, Curves>>('local_values');

const getStorageKey = (hiveId: string) => `curves.${hiveId}`;

export async function loadCachedCurves(source: RowSource, hiveId: string): Promise<Record<string, Curves>> {
  return (await cachedCurves.findValue(source, getStorageKey(hiveId))) ?? {};
}

function saveCachedCurves(database: LocalDatabase, hiveId: string, periodName: string, curves: Curves): Promise<void> {
  return database.runTransaction(async (batch) => {
    // The hive may have been revoked while the request was in flight.
    const [hive] = await database.findRows('hives', { id: hiveId });
    if (!hive) return;
    cachedCurves.putValue(batch, getStorageKey(hiveId), {
      ...(await loadCachedCurves(database, hiveId)),
      [periodName]: curves,
    });
  });
}

export function deleteCachedCurves(batch: Batch, hiveId: string): void {
  cachedCurves.deleteValue(batch, getStorageKey(hiveId));
}

export interface CurvePeriod {
  name: PeriodName;
  /** Null follows the newest readings. */
  end: number | null;
}

export async function fetchCurves(
  { api, store }: { api: ApiClient; store: { database: LocalDatabase } },
  hiveId: string,
  { name, end }: CurvePeriod,
): Promise<Curves> {
  const durationMs = PERIOD_DURATIONS_MS[name];
  const timeZone = encodeURIComponent(getLocalTimeZone());
  const fetchSeries = (to: number) =>
    api.requestJson<ReadingSeries>(`/hives/${hiveId}/readings?from=${to - durationMs}&to=${to}&timeZone=${timeZone}`);

  let series = await fetchSeries(end ?? Date.now());
  const { latest, from, to } = series;
  if (end === null && latest && (latest.at < from || latest.at > to)) series = await fetchSeries(latest.at);

  const previousYear = name === 'year' ? (await fetchSeries(series.from)).weightKg : [];
  const curves: Curves = {
    ...series,
    previousYearWeightKg: previousYear.map(([at, weightKg]) => [at + durationMs, weightKg]),
  };
  if (end === null) await saveCachedCurves(store.database, hiveId, name, curves);
  return curves;
}
