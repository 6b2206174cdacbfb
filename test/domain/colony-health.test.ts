import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getStartOfDay } from '../../src/domain/calendar-day';
import { deriveHiveChanges, deriveRestoredHiveFields } from '../../src/domain/health/colony-life';
import { sumFeedings } from '../../src/domain/health/feed-totals';
import { suggestFollowUps } from '../../src/domain/health/suggestions';
import { assessVarroaCount, inferVarroaPhase } from '../../src/domain/health/varroa';
import { listWinterLosses } from '../../src/domain/health/winter-losses';
import { HiveHistory } from '../../src/domain/hives/hive-history';
import { isId } from '../../src/domain/id';
import { createValues } from '../../src/domain/records/row';
import { buildRecord } from '../support/build-record';

const THRESHOLDS = createValues('profiles');

describe('feed totals', () => {
  it('keep 500 ml of syrup and 2 kg of fondant apart', () => {
    expect(
      sumFeedings([
        { kind: 'fondant', amount: 2, unit: 'kg' },
        { kind: 'lightSyrup', amount: 500, unit: 'ml' },
      ]),
    ).toEqual([
      { kind: 'lightSyrup', amount: 0.5, unit: 'l' },
      { kind: 'fondant', amount: 2, unit: 'kg' },
    ]);
  });

  it('add millilitres to litres, and never to kilograms of the same feed', () => {
    const amount = fc.integer({ min: 1, max: 5000 });
    const kind = 'heavySyrup';
    fc.assert(
      fc.property(amount, amount, amount, (litres, millilitres, kilograms) => {
        expect(
          sumFeedings([
            { kind, amount: litres, unit: 'l' },
            { kind, amount: kilograms, unit: 'kg' },
            { kind, amount: millilitres, unit: 'ml' },
          ]),
        ).toEqual([
          { kind, amount: (litres * 1000 + millilitres) / 1000, unit: 'l' },
          { kind, amount: kilograms, unit: 'kg' },
        ]);
      }),
    );
  });
});

describe('varroa', () => {
  it.each([
    [{ method: 'wash', miteCount: 9, beeCount: 300, phase: 'beforeTreatment' }, 3, false],
    [{ method: 'wash', miteCount: 10, beeCount: 300, phase: 'beforeTreatment' }, 3.33, true],
    [{ method: 'sugarRoll', miteCount: 6, beeCount: 300, phase: 'spring' }, 2, true],
    [{ method: 'sugarRoll', miteCount: 6, beeCount: 300, phase: 'afterTreatment' }, 2, false],
    [{ method: 'naturalFall', miteCount: 35, dayCount: 7, phase: 'spring' }, 5, false],
    [{ method: 'naturalFall', miteCount: 33, dayCount: 3, phase: 'beforeTreatment' }, 11, true],
    [{ method: 'naturalFall', miteCount: 14, dayCount: 7, phase: 'afterTreatment' }, 2, true],
  ])('%j has the rate %d, over the threshold: %s', (fields, rate, isOverThreshold) => {
    expect(assessVarroaCount(buildRecord('varroa_counts', fields), THRESHOLDS)).toMatchObject({
      rate,
      isOverThreshold,
    });
  });

  it.each([
    ['2025-04-10', [], 45, 'spring'],
    ['2025-08-10', [], null, 'beforeTreatment'],
    ['2025-10-10', [], -37, 'spring'],
    ['2025-11-10', [{ endOn: '2025-10-24' }], 45, 'afterTreatment'],
  ])('a count on %s with treatments %j at latitude %s is in the phase %s', (day, treatments, latitude, expected) => {
    expect(inferVarroaPhase(day, treatments, latitude)).toBe(expected);
  });
});

describe('suggestions on 10 May', () => {
  const buildVisit = (day, fields) => buildRecord('visits', { at: getStartOfDay(`2025-${day}`), ...fields });
  const buildCount = (date, miteCount) =>
    buildRecord('varroa_counts', { date, miteCount, method: 'wash', beeCount: 300, phase: 'spring' });
  const listSuggestions = (records) =>
    suggestFollowUps(
      {
        hiveId: 'H1',
        visits: [],
        varroaCounts: [],
        treatments: [],
        feedings: [],
        events: [],
        thresholds: THRESHOLDS,
        ...records,
      },
      '2025-05-10',
    );
  const queenless = [
    buildVisit('05-01', { queenSeen: false }),
    buildVisit('05-10', { queenSeen: false, eggsSeen: false }),
  ];
  const queenCells = buildVisit('05-02', { swarming: 'queenCells' });
  const lowReserves = buildVisit('05-10', { reserves: 2 });
  const highCount = buildCount('2025-05-09', 12);

  it.each([
    ['queen cells', { visits: [queenCells] }, 'queenCells', '2025-05-22'],
    ['no queen or eggs twice running', { visits: queenless }, 'noQueen', '2025-05-25'],
    [
      'no queen twice, with a note in between',
      { visits: [...queenless, buildVisit('05-05', {})] },
      'noQueen',
      '2025-05-25',
    ],
    ['no queen while one is being raised', { visits: [...queenless, queenCells] }, 'queenCells', '2025-05-22'],
    ['low reserves', { visits: [lowReserves] }, 'lowReserves', '2025-05-13'],
    ['no reserves last week', { visits: [buildVisit('05-03', { reserves: 1 })] }, 'lowReserves', '2025-05-10'],
    ['mites over the threshold', { varroaCounts: [highCount] }, 'varroa', '2025-05-12'],
  ])('one follows %s', (_name, records, kind, dueOn) => {
    expect(listSuggestions(records)).toMatchObject([{ kind, dueOn }]);
  });

  it.each([
    ['one visit without a queen', { visits: [queenless[1]] }],
    ['eggs without the queen', { visits: [queenless[0], buildVisit('05-10', { queenSeen: false, eggsSeen: true })] }],
    ['eggs after queen cells', { visits: [queenCells, buildVisit('05-10', { eggsSeen: true })] }],
    ['a requeening', { visits: queenless, events: [{ hiveId: 'H1', kind: 'requeening', date: '2025-05-10' }] }],
    ['a feeding', { visits: [lowReserves], feedings: [{ date: '2025-05-10' }] }],
    ['a treatment', { varroaCounts: [highCount], treatments: [{ startOn: '2025-05-10', endOn: null }] }],
    ['a lower count', { varroaCounts: [buildCount('2025-05-10', 1), highCount] }],
    ['a raised threshold', { varroaCounts: [highCount], thresholds: { ...THRESHOLDS, sampleThresholdSpring: 4 } }],
    ['a finding over 30 days old', { visits: [buildVisit('04-01', { reserves: 1 })] }],
  ])('none follows %s', (_name, records) => {
    expect(listSuggestions(records)).toEqual([]);
  });

  it('from one visit have distinct task ids', () => {
    const suggestions = listSuggestions({ visits: [buildVisit('05-10', { swarming: 'swarmed', reserves: 1 })] });
    expect(new Set(suggestions.map(({ taskId }) => taskId).filter(isId)).size).toBe(2);
  });
});

describe('a colony event', () => {
  const hive = buildRecord('hives', { queenYear: 2025 });
  const buildEvent = (fields) => buildRecord('colony_events', { date: '2025-06-01', ...fields });

  it('of an earlier requeening leaves the current queen', () => {
    const earlier = buildEvent({ kind: 'requeening', date: '2023-06-01', queenYear: 2023 });
    expect(deriveHiveChanges(earlier, null, hive, [buildEvent({ kind: 'requeening' })])).toEqual({});
  });

  it('of a requeening restores the previous queen when it is deleted', () => {
    const event = buildEvent({
      kind: 'requeening',
      queenYear: 2025,
      previousQueenYear: 2022,
      previousQueenMark: 'unmarked',
    });
    expect(deriveRestoredHiveFields(event, hive, [])).toEqual({ queenYear: 2022, queenMark: 'unmarked' });
  });

  it('of a death moves the end of the hive when its date is corrected', () => {
    const death = buildEvent({ kind: 'death' });
    expect(deriveHiveChanges({ ...death, date: '2025-05-20' }, death, { ...hive, endedOn: death.date }, [])).toEqual({
      endedOn: '2025-05-20',
    });
  });

  it('of a death leaves a restocked hive alive when it is corrected', () => {
    const death = buildEvent({ kind: 'death' });
    expect(deriveHiveChanges({ ...death, date: '2025-05-20' }, death, hive, [])).toEqual({});
  });
});

describe('winter losses', () => {
  const buildHive = (fields = {}) =>
    buildRecord('hives', { apiaryId: 'north', createdAt: getStartOfDay('2024-06-01'), ...fields });
  const buildDeadHive = (endedOn, fields = {}) => buildHive({ status: 'dead', endedOn, ...fields });
  const listLosses = (hives, { events = [], moves = [] } = {}) =>
    listWinterLosses(
      { history: new HiveHistory(hives, moves, events), apiaries: [{ id: 'south', lat: -37 }], ownerId: 'owner' },
      '2025-06-01',
    );

  it('count the deaths from 1 October to 30 April', () => {
    const hives = [
      buildHive(),
      ...['2024-09-30', '2024-10-01', '2025-04-30', '2025-05-01'].map((day) => buildDeadHive(day)),
    ];
    expect(listLosses(hives)).toMatchObject([{ startYear: 2024, colonyCount: 4, lossCount: 2 }]);
  });

  it('do not count a sale or a merge as a loss', () => {
    const hives = [buildDeadHive('2024-11-01', { isMerged: true }), buildDeadHive('2025-03-01', { status: 'sold' })];
    expect(listLosses(hives)).toMatchObject([{ colonyCount: 2, lossCount: 0 }]);
  });

  it("leave out later colonies, deleted hives and other owners' hives", () => {
    const hives = [
      buildHive(),
      buildHive({ startedOn: '2025-04-15' }),
      buildHive({ deleted: true }),
      buildHive({ ownerId: 'other' }),
    ];
    expect(listLosses(hives)).toMatchObject([{ colonyCount: 1 }]);
  });

  it('count a colony in the apiary where it wintered', () => {
    const hive = buildDeadHive('2025-02-01', { apiaryId: 'workshop' });
    const moves = [
      buildRecord('moves', {
        hiveId: hive.id,
        fromApiaryId: 'north',
        toApiaryId: 'workshop',
        at: getStartOfDay('2025-03-01'),
      }),
    ];
    expect(listLosses([hive], { moves })[0].apiaries).toEqual([{ apiaryId: 'north', colonyCount: 1, lossCount: 1 }]);
  });

  it('keep the death of a restocked hive, with its cause', () => {
    const hive = buildHive();
    const events = [{ hiveId: hive.id, kind: 'death', date: '2025-02-01', deathCause: 'starvation' }];
    expect(listLosses([hive], { events })).toMatchObject([
      { lossCount: 1, causes: [{ cause: 'starvation', lossCount: 1 }] },
    ]);
  });

  it.each([
    ['2024-09-20', 2],
    ['2025-05-10', 1],
  ])('with a hive lost in August and restocked on %s, count %i colonies', (restockDay, colonyCount) => {
    const hive = buildHive();
    const events = [
      { hiveId: hive.id, kind: 'death', date: '2024-08-10' },
      { hiveId: hive.id, kind: 'swarm', date: restockDay },
    ];
    expect(listLosses([hive, buildHive()], { events })).toMatchObject([{ colonyCount, lossCount: 0 }]);
  });

  it('use the southern winter south of the equator', () => {
    expect(listLosses([buildDeadHive('2024-07-15', { apiaryId: 'south' })])).toMatchObject([
      { startYear: 2024, lossCount: 1 },
    ]);
  });
});
