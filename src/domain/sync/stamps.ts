import type { Columns } from '../records/row';

/** The key of the stamp that applies to every field without one of its own. */
export const BASE_STAMP_KEY = '*';

/** When each field of a record was last edited, in epoch milliseconds on the server's clock. */
export type Stamps = Map<string, number>;

/** A row without `stamps` takes its `updatedAt` for every field. */
export function readStamps(row: Columns): Stamps {
  const stored = typeof row.stamps === 'string' ? (JSON.parse(row.stamps) as Record<string, number>) : {};
  return new Map([[BASE_STAMP_KEY, Number(row.updatedAt)], ...Object.entries(stored)]);
}

export function getFieldStamp(stamps: Stamps, fieldName: string): number {
  return stamps.get(fieldName) ?? stamps.get(BASE_STAMP_KEY) ?? 0;
}

function getNewestStamp(stamps: Stamps): number {
  return Math.max(...stamps.values());
}

/** Returns a stamp that wins over every field of `row`, even if the clock is behind. */
export function getNextStamp(row: Columns | undefined, now: number): number {
  return row ? Math.max(now, getNewestStamp(readStamps(row)) + 1) : now;
}

export function encodeStamps(stamps: Stamps): { stamps: string; updatedAt: number } {
  return { stamps: JSON.stringify(Object.fromEntries(stamps)), updatedAt: getNewestStamp(stamps) };
}

/** Lowers the stamps that a fast clock placed after `maxStamp`. */
export function clampStamps<Stamped extends Columns>(row: Stamped, maxStamp: number): Stamped {
  const clamped = [...readStamps(row)].map(([name, stamp]) => [name, Math.min(stamp, maxStamp)] as const);
  return { ...row, ...encodeStamps(new Map(clamped)) };
}
