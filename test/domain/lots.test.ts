import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getJarUnit } from '../../src/domain/lots/jar-sizes';
import { exceedsMoistureLimit, findLotIssues } from '../../src/domain/lots/lot-rules';
import {
  listAvailableHarvests,
  proposeBestBefore,
  proposeLotContent,
  proposeLotNumber,
} from '../../src/domain/lots/proposals';
import { computeLotStock, countFillableJars, sumDeliveredGrams } from '../../src/domain/lots/stock';
import { listLotOrigins, traceTreatments } from '../../src/domain/lots/trace';
import { findRecordIssues } from '../../src/domain/records/validation';
import { WEIGHT_UNITS } from '../../src/domain/units';

describe('proposals', () => {
  it.each([
    [[], 'L2025-01'],
    [['L2024-07'], 'L2025-01'],
    [['L2025-09', 'L2025-02'], 'L2025-10'],
    [['L2025-99'], 'L2025-100'],
    [['L2025-01', 'M-2025/002'], 'M-2025/003'],
    [['Spring'], 'L2025-01'],
  ])('numbers the lot after %j as %s', (names, expected) => {
    const lots = names.map((name, createdAt) => ({ name, createdAt }));
    expect(proposeLotNumber(2025, lots)).toBe(expected);
  });

  it('proposes a best-before date that exists after a leap day', () => {
    expect(proposeBestBefore('2024-02-29')).toBe('2026-02-28');
  });

  it('proposes the weight that earlier lots left of a harvest', () => {
    const harvests = listAvailableHarvests(
      [{ id: 'a', honeyType: 'lime', weightKg: 40.3 }],
      [{ harvestIds: ['a'], weightKg: 15.1 }],
    );
    expect(proposeLotContent(harvests)).toEqual({ honeyType: 'lime', weightKg: 25.2 });
  });

  it('subtracts a single-harvest lot before a blend', () => {
    const harvests = ['a', 'b'].map((id) => ({ id, weightKg: 10 }));
    const lots = [
      { harvestIds: ['a', 'b'], weightKg: 12 },
      { harvestIds: ['a'], weightKg: 8 },
    ];
    expect(listAvailableHarvests(harvests, lots).map((harvest) => harvest.remainingGrams)).toEqual([0, 0]);
  });

  it('names a blend of two honey types wildflower', () => {
    const harvests = ['lime', 'acacia'].map((honeyType) => ({ honeyType, remainingGrams: 1000 }));
    expect(proposeLotContent(harvests).honeyType).toBe('wildflower');
  });
});

describe('rules', () => {
  it.each([
    ['acacia', 20, false],
    ['acacia', 20.1, true],
    ['heather', 23, false],
    ['Callune', 22, false],
    ['heather', 23.1, true],
    ['acacia', null, false],
  ])('classifies %s at %s percent of water as too wet: %s', (honeyType, moisturePercent, expected) => {
    expect(exceedsMoistureLimit({ honeyType, moisturePercent })).toBe(expected);
  });

  it('refuses a lot number that differs from another only by case', () => {
    expect(findLotIssues({ name: 'l1 ' }, [], [{ name: 'L1' }])).toEqual([{ field: 'name', code: 'lotNumberTaken' }]);
  });

  it('refuses an extraction before one of its harvests', () => {
    const issues = findLotIssues({ name: 'L1', extractedOn: '2025-07-01' }, [{ date: '2025-07-02' }], []);
    expect(issues).toEqual([{ field: 'extractedOn', code: 'beforeHarvest' }]);
  });

  it.each([
    [{}, { field: 'bulkKg', code: 'required' }],
    [{ jarGrams: 500 }, { field: 'jarCount', code: 'required' }],
    [
      { jarGrams: 500, jarCount: 2, bulkKg: 1 },
      { field: 'bulkKg', code: 'invalid' },
    ],
  ])('refuses a delivery of %j', (quantity, expected) => {
    const delivery = { lotId: 'a'.repeat(16), date: '2025-07-01', destination: 'Bakery', ...quantity };
    expect(findRecordIssues('deliveries', delivery)).toEqual([expected]);
  });
});

describe('stock', () => {
  const lot = { weightKg: 30, isFinished: false };
  const buildJars = (jarCount, jarGrams = 500) => ({ jarCount, jarGrams, bulkKg: null });
  const buildBulk = (bulkKg) => ({ jarCount: null, jarGrams: null, bulkKg });

  it('counts bulk honey and each jar size apart', () => {
    expect(computeLotStock(lot, [buildJars(20), buildJars(8, 250)], [buildJars(5), buildBulk(3)])).toEqual({
      bulkGrams: 15_000,
      jars: [
        { jarCount: 8, jarGrams: 250 },
        { jarCount: 15, jarGrams: 500 },
      ],
      totalGrams: 24_500,
      excessGrams: 0,
    });
  });

  it("reports the jars filled beyond the lot's weight", () => {
    expect(computeLotStock(lot, [buildJars(62)], [])).toMatchObject({ bulkGrams: 0, excessGrams: 1000 });
  });

  it('leaves nothing of a finished lot', () => {
    expect(computeLotStock({ ...lot, isFinished: true }, [buildJars(20)], []).totalGrams).toBe(0);
  });

  it('empties a lot of 600 lb into 600 jars of 16 oz', () => {
    const jarRun = buildJars(600, getJarUnit(WEIGHT_UNITS.lb).toMetric(16));
    const stock = computeLotStock({ ...lot, weightKg: WEIGHT_UNITS.lb.toMetric(600) }, [jarRun], []);
    expect(stock).toMatchObject({ bulkGrams: 0, excessGrams: 0 });
  });

  it('counts one fillable 16 oz jar per pound', () => {
    const jarGrams = getJarUnit(WEIGHT_UNITS.lb).toMetric(16);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), (pounds) => {
        const stock = computeLotStock({ ...lot, weightKg: WEIGHT_UNITS.lb.toMetric(pounds) }, [], []);
        expect(countFillableJars(stock, jarGrams)).toBe(pounds);
      }),
    );
  });

  it('accounts for every gram', () => {
    const jars = fc
      .tuple(fc.integer({ min: 1, max: 40 }), fc.constantFrom(250, 500))
      .map(([count, grams]) => buildJars(count, grams));
    const bulk = fc.integer({ min: 1, max: 200 }).map((tenths) => buildBulk(tenths / 10));
    fc.assert(
      fc.property(fc.array(jars), fc.array(fc.oneof(jars, bulk)), (jarRuns, deliveries) => {
        const { totalGrams, excessGrams } = computeLotStock(lot, jarRuns, deliveries);
        expect(totalGrams + sumDeliveredGrams(deliveries) - excessGrams).toBe(30_000);
      }),
    );
  });
});

describe('trace', () => {
  it('lists each hive under the apiary of its harvest', () => {
    const harvests = [
      { hiveIds: ['h1'], apiaryId: 'orchard', hiveApiaryIds: [] },
      { hiveIds: ['h1', 'h2'], apiaryId: null, hiveApiaryIds: ['orchard', 'heath'] },
    ];
    expect(listLotOrigins(harvests)).toEqual([
      { apiaryId: 'orchard', hiveIds: ['h1'] },
      { apiaryId: 'heath', hiveIds: ['h2'] },
    ]);
  });

  it("lists the harvested hives' treatments of the year before, latest first", () => {
    const treatments = [
      ['h1', 'Too old', '2023-08-01', '2023-10-01'],
      ['h1', 'Never removed', '2023-08-01', null],
      ['h1', 'Autumn', '2024-08-01', '2024-10-01'],
      ['h2', 'Autumn', '2024-08-01', '2024-10-01'],
      ['h3', 'Other hive', '2024-08-01', '2024-10-01'],
      ['h1', 'Later', '2025-07-02', null],
    ].map(([hiveId, product, startOn, endOn]) => ({ hiveId, product, startOn, endOn }));
    const traced = traceTreatments([{ date: '2025-07-01', hiveIds: ['h1', 'h2'] }], treatments);
    expect(traced.map(({ treatment, hiveIds }) => `${treatment.product}: ${hiveIds}`)).toEqual([
      'Autumn: h1,h2',
      'Never removed: h1',
    ]);
  });
});
