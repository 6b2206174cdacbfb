import type { Reading } from './reading';

/** A null value marks a gap in the readings. */
export type SeriesPoint = [at: number, value: number | null];

/** The response of `GET /hives/{id}/readings`. Each list is sorted by time. */
export interface ReadingSeries {
  from: number;
  to: number;
  weightKg: SeriesPoint[];
  tempInC: SeriesPoint[];
  tempOutC: SeriesPoint[];
  /** At the middle of each local day: its last weight minus that of the day before. */
  dailyChangeKg: SeriesPoint[];
  /** The hive's newest reading, which may lie outside the period. */
  latest: Reading | null;
}
