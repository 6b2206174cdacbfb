import { roundToDecimals } from '../numbers';
import type { Feeding } from '../records/registry';
import { FEED_KINDS } from '../records/tables/feedings';

/** Each unit as a multiple of the unit in which its dimension is totalled. */
const TOTAL_UNITS = {
  l: { unit: 'l', factor: 1 },
  ml: { unit: 'l', factor: 0.001 },
  kg: { unit: 'kg', factor: 1 },
  g: { unit: 'kg', factor: 0.001 },
  frames: { unit: 'frames', factor: 1 },
} as const;

export const USUAL_FEED_UNITS: Record<Feeding['kind'], Feeding['unit']> = {
  lightSyrup: 'l',
  heavySyrup: 'l',
  fondant: 'kg',
  honey: 'frames',
  proteinPatty: 'g',
  other: 'kg',
};

export type FeedQuantity = Pick<Feeding, 'kind' | 'amount' | 'unit'>;

/** Returns one total per kind of feed and per dimension: a volume is never added to a weight. */
export function sumFeedings(feedings: readonly FeedQuantity[]): FeedQuantity[] {
  const totals = new Map<string, FeedQuantity>();
  for (const feeding of feedings) {
    const { unit, factor } = TOTAL_UNITS[feeding.unit];
    const key = `${feeding.kind}.${unit}`;
    const amount = roundToDecimals((totals.get(key)?.amount ?? 0) + feeding.amount * factor, 6);
    totals.set(key, { kind: feeding.kind, amount, unit });
  }
  return [...totals.values()].sort((left, right) => FEED_KINDS.indexOf(left.kind) - FEED_KINDS.indexOf(right.kind));
}
