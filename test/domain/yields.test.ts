import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getHoneyTypeName } from '../../src/domain/harvests/honey-types';
import { getMeanHiveGrams, groupByHoneyType, groupBySeason } from '../../src/domain/harvests/register';
import { getHiveGrams, sumGrams, sumGramsByApiary, sumGramsByHive } from '../../src/domain/harvests/yields';
import { WEIGHT_UNITS } from '../../src/domain/units';

const HIVE_IDS = ['a1', 'a2', 'a3', 'b1', 'b2', 'c1', 'c2'];

const harvestArbitrary = fc
  .record({
    grams: fc.integer({ min: 100, max: 500_000 }),
    hiveIds: fc.shuffledSubarray(HIVE_IDS, { minLength: 1 }),
    date: fc.constantFrom('2025-06-01', '2025-12-31', '2026-01-01'),
    honeyType: fc.constantFrom('acacia', 'Acacia', 'Garrigue'),
  })
  .map((harvest) => ({
    ...harvest,
    weightKg: harvest.grams / 1000,
    apiaryId: null,
    hiveApiaryIds: harvest.hiveIds.map(([apiaryId]) => apiaryId),
  }));

const sumValues = (values) => [...values].reduce((total, value) => total + value, 0);
const checkHarvests = (assertProperty) => fc.assert(fc.property(fc.array(harvestArbitrary), assertProperty));
const sumExactGrams = (harvests) => sumValues(harvests.map((harvest) => harvest.grams));

it('gives hive yields that add up to the total', () => {
  checkHarvests((harvests) => {
    expect(sumValues(sumGramsByHive(harvests).values())).toBe(sumExactGrams(harvests));
  });
});

it('gives every hive of a harvest an equal part, to within one gram', () => {
  checkHarvests((harvests) => {
    for (const harvest of harvests)
      for (const partGrams of sumGramsByHive([harvest]).values())
        expect(Math.abs(partGrams - harvest.grams / harvest.hiveIds.length)).toBeLessThan(1);
  });
});

it('gives the same yields in any order of harvests', () => {
  checkHarvests((harvests) => {
    expect(sumGramsByHive([...harvests].reverse())).toEqual(sumGramsByHive(harvests));
  });
});

it("gives timeline parts that add up to the hive's yield", () => {
  checkHarvests((harvests) => {
    expect(sumValues(harvests.map((harvest) => getHiveGrams(harvest, 'a1')))).toBe(
      sumGramsByHive(harvests).get('a1') ?? 0,
    );
  });
});

it("gives an apiary the sum of its hives' yields", () => {
  checkHarvests((harvests) => {
    const gramsByHive = sumGramsByHive(harvests);
    expect(sumGramsByApiary(harvests).get('b') ?? 0).toBe((gramsByHive.get('b1') ?? 0) + (gramsByHive.get('b2') ?? 0));
  });
});

it('counts each harvest in exactly one season and honey type', () => {
  checkHarvests((harvests) => {
    const groups = groupBySeason(harvests).flatMap((season) => groupByHoneyType(season.harvests));
    expect(sumValues(groups.map((group) => group.grams))).toBe(sumExactGrams(harvests));
  });
});

it('splits 10 kg over three hives without losing a gram', () => {
  expect([...sumGramsByHive([{ weightKg: 10, hiveIds: ['a', 'b', 'c'] }]).values()]).toEqual([3334, 3333, 3333]);
});

it('sums 0.1 kg and 0.2 kg to exactly 300 g', () => {
  expect(sumGrams([{ weightKg: 0.1 }, { weightKg: 0.2 }])).toBe(300);
});

it('counts a hive once per season in the mean yield', () => {
  const seasons = groupBySeason([
    { date: '2025-05-01', weightKg: 20, hiveIds: ['a', 'b'] },
    { date: '2025-07-01', weightKg: 10, hiveIds: ['a'] },
    { date: '2026-07-01', weightKg: 6, hiveIds: ['a'] },
  ]);
  expect(getMeanHiveGrams(seasons)).toBe(12_000);
});

it.each([[['chestnut', 'Chestnut', 'Châtaignier', 'CHATAIGNIER']], [['Miel des Cévennes', 'miel des cevennes']]])(
  'totals the spellings %j as one honey type',
  (spellings) => {
    const harvests = spellings.map((honeyType) => ({ honeyType, weightKg: 1, date: '2026-07-01' }));
    expect(groupByHoneyType(harvests)).toMatchObject([{ grams: spellings.length * 1000 }]);
  },
);

it.each([
  ['chestnut', 'Châtaignier'],
  ['Cévennes', 'Cévennes'],
  ['constructor', 'constructor'],
])('names the honey type %s as %s in French', (honeyType, expectedName) => {
  expect(getHoneyTypeName(honeyType, 'fr')).toBe(expectedName);
});

it('shows any weight in pounds as it was typed, after storage in grams', () => {
  const { toMetric, fromMetric } = WEIGHT_UNITS.lb;
  fc.assert(
    fc.property(fc.integer({ min: 22, max: 110_231 }), (hundredths) => {
      expect(Math.round(fromMetric(toMetric(hundredths / 100)) * 100)).toBe(hundredths);
    }),
  );
});
