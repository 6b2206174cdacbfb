import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assessHiveCondition } from '../../src/domain/hives/hive-condition';
import { HiveNameSet, suggestHiveName } from '../../src/domain/hives/hive-names';
import { getQueenColor } from '../../src/domain/hives/queen-color';
import { createValues } from '../../src/domain/records/row';
import { compareNames } from '../../src/domain/strings';
import { DAY_MS } from '../../src/domain/time';
import { summarizeVisits } from '../../src/domain/visits/visit-summary';

const JUNE = Date.UTC(2026, 5, 15);
const JANUARY = Date.UTC(2027, 0, 15);
const createVisit = (fields) => createValues('visits', { at: JUNE, ...fields });

describe('assessHiveCondition', () => {
  it.each([
    [{ swarming: 'queenCells' }, {}, 'red', 'queenCells'],
    [{ reserves: 1, population: 1 }, {}, 'red', 'noReserves'],
    [{}, { hasUrgentAlert: true }, 'red', 'urgentAlert'],
    [{ population: 2 }, {}, 'amber', 'weakPopulation'],
    [{ brood: 2 }, {}, 'amber', 'littleBrood'],
    [{}, { hasOverdueTask: true }, 'amber', 'overdueTask'],
    [{}, { now: JUNE + 21 * DAY_MS }, 'amber', 'visitDue'],
    [{}, { now: JANUARY, latitude: -35 }, 'amber', 'visitDue'],
    [{}, { now: JANUARY }, 'green', 'healthy'],
    [{ notes: 'No score was checked' }, {}, 'green', 'healthy'],
    [{}, { summary: null }, 'grey', 'neverVisited'],
    [{ reserves: 1 }, { status: 'dead' }, 'grey', 'dead'],
  ])('rates visit %j with %j as %s (%s)', (visitFields, overrides, level, reason) => {
    const summary = summarizeVisits([createVisit(visitFields)]);
    expect(assessHiveCondition({ status: 'active', summary, latitude: 45, now: JUNE, ...overrides })).toEqual({
      level,
      reason,
    });
  });
});

describe('summarizeVisits', () => {
  it('keeps a recent answer that the last visit skipped', () => {
    expect(summarizeVisits([createVisit({ reserves: 1 }), createVisit({ at: JUNE + DAY_MS })]).reserves).toBe(1);
  });

  it('keeps the answers after a much later note', () => {
    const note = createVisit({ at: JANUARY, notes: 'Roof strapped down' });
    expect(summarizeVisits([createVisit({ reserves: 1 }), note])).toMatchObject({ reserves: 1, lastVisitAt: JANUARY });
  });

  it('drops an answer given over 30 days before the last visit', () => {
    expect(
      summarizeVisits([createVisit({ reserves: 1 }), createVisit({ at: JUNE + 31 * DAY_MS, brood: 3 })]).reserves,
    ).toBeNull();
  });
});

describe('hive names', () => {
  it('sorts 2 before 10', () => {
    expect(['H10', 'h2', 'H1'].sort(compareNames)).toEqual(['H1', 'h2', 'H10']);
  });

  it.each([
    [['H9', 'H10'], 'H11'],
    [['R07'], 'R08'],
    [['Rose'], ''],
  ])('suggests after %j the name %j', (names, expected) => {
    expect(suggestHiveName(names)).toBe(expected);
  });

  it('reserves distinct names of valid length', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('H1', 'h1', 'H1 (2)', 'x'.repeat(60))), (names) => {
        const nameSet = new HiveNameSet([]);
        const reserved = names.map((name) => nameSet.reserveName(name).toLowerCase());
        expect(new Set(reserved.filter((name) => name.length <= 60)).size).toBe(names.length);
      }),
    );
  });
});

it('gives each year its marking colour', () => {
  expect([2021, 2022, 2023, 2024, 2025, 2026].map(getQueenColor)).toEqual([
    'white',
    'yellow',
    'red',
    'green',
    'blue',
    'white',
  ]);
});
