import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildValueScale } from '../../src/app/ui/chart/value-axis';

it('encloses any values, negative or all equal, in 2 to 7 ticks', () => {
  const valueArbitrary = fc.integer({ min: -200_000, max: 200_000 }).map((grams) => grams / 1000);
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1 }), (values) => {
      const { domain, tickValues } = buildValueScale(values, 0.4);
      expect(values.filter((value) => value < domain[0] || value > domain[1])).toEqual([]);
      expect(tickValues.length).toBeGreaterThanOrEqual(2);
      expect(tickValues.length).toBeLessThanOrEqual(7);
    }),
  );
});
