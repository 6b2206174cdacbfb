import type { RecordOf } from '../records/registry';
import { DAY_MS, HOUR_MS } from '../time';

const READING_RETENTION_MS = 365 * DAY_MS;
export const MAX_READING_WEIGHT_KG = 2000;
const OFFLINE_TIMEOUT_MS = 12 * HOUR_MS;
const MIN_TEMPERATURE_C = -70;
const PROBE_RESET_TEMPERATURE_C = 85;

/** Null is a value that the scale did not measure. */
export interface Reading {
  at: number;
  weightKg: number | null;
  tempInC: number | null;
  tempOutC: number | null;
  /** Percent. */
  battery: number | null;
  batteryVolts: number | null;
}

export type ReadingInput = Pick<Reading, 'at'> & Partial<Reading>;

/** The error codes of probes (-127, 85, 99.9) all lie outside the range that a hive can reach. */
function normalizeTemperature(celsius: number | null = null): number | null {
  return celsius !== null && celsius >= MIN_TEMPERATURE_C && celsius < PROBE_RESET_TEMPERATURE_C ? celsius : null;
}

export function normalizeReading(input: ReadingInput): Reading {
  return {
    at: input.at,
    weightKg: input.weightKg ?? null,
    tempInC: normalizeTemperature(input.tempInC),
    tempOutC: normalizeTemperature(input.tempOutC),
    battery: input.battery ?? null,
    batteryVolts: input.batteryVolts ?? null,
  };
}

/** Readings before this instant, which starts a UTC day, are kept as daily summaries only. */
export function getRetentionCutoff(now: number): number {
  return Math.floor((now - READING_RETENTION_MS) / DAY_MS) * DAY_MS;
}

export function isSensorOffline(
  { pairedAt, lastReadingAt }: Pick<RecordOf<'sensors'>, 'pairedAt' | 'lastReadingAt'>,
  now: number,
): boolean {
  return now - (lastReadingAt ?? pairedAt) >= OFFLINE_TIMEOUT_MS;
}
