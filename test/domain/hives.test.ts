import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getStartOfDay } from '../../src/domain/calendar-day';
import { assessHiveCondition } from '../../src/domain/hives/hive-condition';
import { getColonyStart, getLastInstant } from '../../src/domain/hives/hive-history';
import { HiveNameSet, suggestHiveName } from '../../src/domain/hives/hive-names';
import { getQueenColor } from '../../src/domain/hives/queen-color';
import { createValues } from '../../src/domain/records/row';
import { compareNames } from '../../src/domain/strings';
import { DAY_MS, HOUR_MS, MIN_INSTANT } from '../../src/domain/time';
import { summarizeVisits } from '../../src/domain/visits/visit-summary';
import { buildRecord } from '../support/build-record';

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

describe('getColonyStart', () => {
  const activeHive = { status: 'active' };
  const buildEvent = (kind, date, createdAt = JANUARY) => buildRecord('colony_events', { kind, date, createdAt });
  const death = buildEvent('death', '2026-02-10');
  const swarm = buildEvent('swarm', '2026-05-01');

  it('sets no limit when a swarm joins the first colony', () => {
    expect(getColonyStart(activeHive, [swarm])).toBe(MIN_INSTANT);
  });

  it('sets no limit for a dead hive', () => {
    expect(getColonyStart({ status: 'dead' }, [death])).toBe(MIN_INSTANT);
  });

  it('is the day of the first restocking after the last end', () => {
    const events = [
      buildEvent('split', '2026-06-01'),
      swarm,
      death,
      buildEvent('sale', '2025-04-01'),
      buildEvent('split', '2025-05-01'),
    ];
    expect(getColonyStart(activeHive, events)).toBe(getStartOfDay(swarm.date));
  });

  it('is the end of the day of the death when only the status was set back to active', () => {
    expect(getColonyStart(activeHive, [death])).toBe(getLastInstant(death.date));
  });

  it('is the time at which the death was entered when the hive was restocked that day', () => {
    const enteredAt = getStartOfDay(swarm.date) + 10 * HOUR_MS;
    expect(getColonyStart(activeHive, [buildEvent('death', swarm.date, enteredAt), swarm])).toBe(enteredAt);
  });
});

describe('hive names', () => {
  it('sorts 2 before 10', () => {
    expect(['H10', 'h2', 'H1'].sort(compareNames)).toEqual(['H1', 'h2', 'H10']);
  });

  it('sorts a letter with a stroke with its base letter', () => {
    expect(['Pré', 'Øst', 'Łąka', 'Mare'].sort(compareNames)).toEqual(['Łąka', 'Mare', 'Øst', 'Pré']);
  });

  it('sorts an accented initial with its letter', () => {
    expect(['Forêt', 'Étang', 'œillet', 'Pré', 'Dune'].sort(compareNames)).toEqual([
      'Dune',
      'Étang',
      'Forêt',
      'œillet',
      'Pré',
    ]);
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
