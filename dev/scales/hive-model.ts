import { roundToDecimals } from '../../src/domain/numbers';
import type { ReadingInput } from '../../src/domain/sensors/reading';
import { DAY_MS } from '../../src/domain/time';

const BASE_WEIGHT_KG = 33;
/** Days of the year. A flow is harvested on `harvestDay`, at noon. */
const FLOWS = [
  { startDay: 100, endDay: 140, harvestDay: 146, gainKg: 21, harvestKg: 14 },
  { startDay: 168, endDay: 205, harvestDay: 213, gainKg: 27, harvestKg: 19 },
  { startDay: 255, endDay: 280, harvestDay: 281, gainKg: 5, harvestKg: 0 },
];
const YEARLY_CONSUMPTION_KG = FLOWS.reduce((sum, { gainKg, harvestKg }) => sum + gainKg - harvestKg, 0);

/** Rises smoothly from 0 at `start` to 1 at `end`. */
function getProgress(value: number, start: number, end: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, (value - start) / (end - start))))) / 2;
}

/** The reading of a healthy colony in the south of France. Each `variant` is a slightly different hive. */
export function simulateReading(at: number, variant = 0): ReadingInput & { weightKg: number } {
  const day = (at - Date.UTC(new Date(at).getUTCFullYear(), 0, 1)) / DAY_MS;
  const seasonStrength = new Date(at).getUTCFullYear() % 2 === 0 ? 1 : 0.7;
  const hour = (day % 1) * 24;
  const summer = (1 - Math.cos((2 * Math.PI * (day - 18)) / 365)) / 2;
  const weather = Math.sin(at / DAY_MS / 1.3) + Math.sin(at / DAY_MS / 0.47);
  const afternoon = Math.cos((2 * Math.PI * (hour - 14)) / 24);
  const storedKg = FLOWS.reduce(
    (sum, flow) =>
      sum +
      flow.gainKg * getProgress(day, flow.startDay, flow.endDay) -
      (day > flow.harvestDay + 0.5 ? flow.harvestKg : 0),
    (-YEARLY_CONSUMPTION_KG * day) / 365,
  );
  const foragersKg = (0.08 + 0.6 * summer) * (getProgress(hour, 6, 11) - getProgress(hour, 12, 19));
  return {
    at,
    weightKg: roundToDecimals(
      BASE_WEIGHT_KG + 2.7 * variant + seasonStrength * storedKg - foragersKg + (0.04 + 0.2 * summer) * weather,
      2,
    ),
    tempInC: roundToDecimals(Math.min(34.7, 22 + 45 * summer) + 0.3 * afternoon, 1),
    tempOutC: roundToDecimals(4 + 19 * summer + (3 + 3 * summer) * afternoon + 1.5 * weather, 1),
    battery: Math.round(84 + 10 * summer - 6 * variant),
  };
}

export function simulateReadings(from: number, to: number, intervalMs: number, variant = 0) {
  const readingCount = Math.max(0, Math.floor((to - from) / intervalMs) + 1);
  return Array.from({ length: readingCount }, (_, index) => simulateReading(from + index * intervalMs, variant));
}
