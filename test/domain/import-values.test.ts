import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deriveSuccessorId, encodeId, translateId } from '../../src/domain/id';
import { guessField } from '../../src/domain/imports/headers';
import { inferDateOrder, parseDate, toInstant } from '../../src/domain/imports/parse-date';
import { parseNumber } from '../../src/domain/imports/parse-number';
import { parseScore } from '../../src/domain/imports/parse-words';

describe('dates', () => {
  test.each([
    '2024-03-21',
    '2024/3/21',
    '21/03/2024',
    '21.3.24',
    '21-Mar-24',
    'March 21st, 2024',
    'Thu, 21 Mar 2024',
    'jeudi 21 mars 2024',
    '21 MARS 2024 à 9h30',
    '20240321',
    45372,
    '21Mar2024',
  ])('%s is 21 March 2024', (cell) => expect(parseDate(cell, 'dmy').dayStart).toBe(Date.UTC(2024, 2, 21)));

  test.each(['31/02/2024', '24-May', '2024', '2024-03-21 25:00', 'soon', '12', '2024-13-01'])('%s is no date', (cell) =>
    expect(parseDate(cell, 'dmy')).toBeNull(),
  );

  test.each([
    ['2024-07-01 14:30', '2024-07-01T12:30:00.000Z'],
    ['2024-01-15 14h30', '2024-01-15T13:30:00.000Z'],
    ['1 July 2024 12:05 AM', '2024-06-30T22:05:00.000Z'],
    ['2024-07-01 14:30:09.450267-04:00', '2024-07-01T18:30:09.450Z'],
    ['1719844200', '2024-07-01T14:30:00.000Z'],
  ])('%s in Paris is %s', (cell, expected) => {
    const { dayStart, time } = parseDate(cell, 'dmy');
    expect(new Date(toInstant(dayStart, time, 'Europe/Paris')).toISOString()).toBe(expected);
  });

  test('one day past the 12th settles the order of a column', () =>
    expect(inferDateOrder(['3/8/22', '3/26/22'])).toEqual({ order: 'mdy' }));

  test('a column that proves both orders stays ambiguous', () =>
    expect(inferDateOrder(['3/8/22', '3/26/22', '26/3/22']).ambiguousCell).toBe('3/8/22'));
});

test.each([
  ['12,5', 12.5],
  ['1 234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['−3', -3],
  ['1.5E+1', 15],
  ['.5', 0.5],
  ['1,2,3', null],
  ['3-4', null],
])('the number %s reads as %s', (cell, expected) => expect(parseNumber(cell)).toBe(expected));

test.each([
  ['N° de la ruche', 'hive'],
  ['HIVE_ID', 'hive'],
  ['Date de visite', 'date'],
  ['Réserves (1-5)', 'reserves'],
  ['Œufs vus ?', 'eggsSeen'],
  ['weightKg', 'weight'],
  ['Brood frames', undefined],
  ['Couvain (cadres)', undefined],
  ['Population (nb)', undefined],
])('the header %s means %s', (header, expected) => expect(guessField(header)).toBe(expected));

test('a rescaled score keeps its order, between 1 and 5', () => {
  const numbers = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(numbers, (unsorted) => {
      const [min, lower, higher, max] = unsorted.toSorted((left, right) => left - right);
      fc.pre(min < max);
      const scores = [min, lower, higher, max].map((cell) => parseScore(cell, 'brood', { scale: { min, max } }));
      expect(scores).toEqual([1, ...scores.slice(1, 3).toSorted(), 5]);
    }),
  );
});

describe('translating an id between accounts', () => {
  const id = fc.uint8Array({ minLength: 16, maxLength: 16 }).map(encodeId);
  const assertForIds = (predicate) => fc.assert(fc.property(id, id, id, predicate));

  test('is reversible', () =>
    assertForIds(
      (recordId, source, target) => translateId(translateId(recordId, source, target), target, source) === recordId,
    ));

  test('keeps a repeating task linked to its next occurrence', () =>
    assertForIds(
      (taskId, source, target) =>
        translateId(deriveSuccessorId(taskId), source, target) ===
        deriveSuccessorId(translateId(taskId, source, target)),
    ));
});
