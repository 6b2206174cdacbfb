import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from '../../src/domain/coordinates';
import { parseDecimal } from '../../src/domain/numbers';

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    ['-1', -1],
    [',5', 0.5],
    ['', null],
    ['1,2,3', Number.NaN],
    ['1e3', Number.NaN],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

describe('parseCoordinates', () => {
  it.each([
    '45.5, -4.25',
    '45,5 -4,25',
    '45,5; -4,25',
    '45,5, -4,25',
    `45°30'00"N 4°15'00"W`,
    '45.5° N, 4.25° O',
    'https://maps.example.org/@45.5,-4.25,15z',
    'geo:45.5,-4.25',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 45.5, lon: -4.25 });
  });

  it.each(['45,5', '45,5,4', '95, 4', '45.5', 'Lyon'])('refuses %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('reads back what formatCoordinates writes', () => {
    const createAngle = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(fc.record({ lat: createAngle(90), lon: createAngle(180) }), (pin) => {
        expect(parseCoordinates(formatCoordinates(pin))).toEqual(pin);
      }),
    );
  });
});
