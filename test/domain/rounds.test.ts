import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createValues } from '../../src/domain/records/row';
import { isBlankVisit, isRoundExpired, pickRepeatableAnswers } from '../../src/domain/rounds/round';
import { listSupplies } from '../../src/domain/rounds/supplies';
import { DAY_MS } from '../../src/domain/time';

const createVisit = (fields = {}) => createValues('visits', { hiveId: 'aB3dE6gH9jK2mN5p', at: 1, ...fields });

describe('pickRepeatableAnswers', () => {
  const score = fc.constantFrom(null, 1, 2, 3, 4, 5);
  const answers = fc.record({
    population: score,
    brood: score,
    reserves: score,
    aggressiveness: score,
    swarming: fc.constantFrom(null, 'none', 'queenCells'),
    queenSeen: fc.constantFrom(null, true, false),
  });

  it('fills only the unanswered questions', () => {
    fc.assert(
      fc.property(answers, answers, (current, previous) => {
        const merged = { ...current, ...pickRepeatableAnswers(current, previous) };
        for (const name of Object.keys(current)) expect(merged[name]).toBe(current[name] ?? previous[name]);
      }),
    );
  });

  it('copies neither a swarm nor extras', () => {
    const previous = createVisit({ brood: 3, swarming: 'swarmed', supersChange: 1, notes: 'Calm' });
    expect(pickRepeatableAnswers(createVisit(), previous)).toEqual({ brood: 3 });
  });
});

describe('isBlankVisit', () => {
  it('ignores the weather', () => {
    expect(isBlankVisit(createVisit({ weather: { tempC: 20 } }))).toBe(true);
  });

  it.each([{ queenSeen: false }, { notes: 'Calm' }, { diseaseSigns: ['other'] }])('is false with %j', (fields) => {
    expect(isBlankVisit(createVisit(fields))).toBe(false);
  });
});

it.each([
  [1, false],
  [4, true],
])('isRoundExpired after %i days is %s', (dayCount, expected) => {
  expect(isRoundExpired({ startedAt: 0 }, dayCount * DAY_MS)).toBe(expected);
});

describe('listSupplies', () => {
  const createFindings = ({ hiveName = 'H1', suggestionKinds = [], isInSeason = true, ...fields }) => ({
    hiveName,
    suggestionKinds,
    isInSeason,
    visit: createVisit(fields),
  });

  it.each([
    [{ population: 4, reserves: 4 }, []],
    [{ population: 4, reserves: 5 }, ['honeySuper']],
    [{ population: 4, reserves: 5, supersChange: 1 }, []],
    [{ population: 4, reserves: 5, isInSeason: false }, []],
    [{ swarming: 'queenCells' }, ['spareHive']],
    [{ suggestionKinds: ['varroa', 'noQueen', 'lowReserves'] }, ['feed', 'queen', 'varroaTreatment']],
    [{ diseaseSigns: ['foulbrood', 'deformedWings'] }, ['varroaTest', 'foulbroodTest']],
  ])('maps %j to %j', (findings, expected) => {
    expect(listSupplies([createFindings(findings)]).map(({ kind }) => kind)).toEqual(expected);
  });

  it('groups the hives that need one supply', () => {
    const findings = [{ hiveName: 'H1', hornetsSeen: true }, { hiveName: 'H2' }, { hiveName: 'H3', hornetsSeen: true }];
    expect(listSupplies(findings.map(createFindings))).toEqual([{ kind: 'hornetProtection', hiveNames: ['H1', 'H3'] }]);
  });
});
