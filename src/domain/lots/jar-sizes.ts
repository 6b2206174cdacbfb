import { type Unit, WEIGHT_UNITS } from '../units';

const GRAMS_PER_OUNCE = 28.349523125;

interface JarUnit extends Unit {
  /** In this unit, most frequent first. */
  usualSizes: readonly [number, ...number[]];
}

const GRAMS: JarUnit = {
  symbol: 'g',
  fromMetric: (grams) => grams,
  toMetric: (grams) => grams,
  usualSizes: [500, 250, 1000, 125],
};

const OUNCES: JarUnit = {
  symbol: 'oz',
  fromMetric: (grams) => grams / GRAMS_PER_OUNCE,
  toMetric: (ounces) => ounces * GRAMS_PER_OUNCE,
  usualSizes: [16, 12, 8, 32],
};

/** Returns the unit of a jar's label that goes with `weightUnit`. Its metric value is in grams. */
export function getJarUnit(weightUnit: Unit): JarUnit {
  return weightUnit === WEIGHT_UNITS.lb ? OUNCES : GRAMS;
}
