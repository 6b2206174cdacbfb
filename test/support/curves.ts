import { DAY_MS, MINUTE_MS } from '../../src/domain/time';

/** Readings of 40 kg for `historyMs` before `start`, then `weights` from `start` on. */
export function buildCurve(start, weights, { intervalMinutes = 15, historyMs = 2 * DAY_MS } = {}) {
  const intervalMs = intervalMinutes * MINUTE_MS;
  const history = Array.from({ length: historyMs / intervalMs }, () => 40);
  return [...history, ...weights].map((weightKg, index) => ({
    at: start + (index - history.length) * intervalMs,
    weightKg,
  }));
}

/** 40 kg, then 37 kg half an hour later, at `at`. */
export const buildSwarm = (at) => [
  { at: at - 30 * MINUTE_MS, weightKg: 40 },
  { at, weightKg: 37 },
];
