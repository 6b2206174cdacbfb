import { describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/domain/calendar-day';
import { TreatmentIndex } from '../../src/domain/health/harvest-conflicts';
import { buildRemovalTaskEdits } from '../../src/domain/health/removal-tasks';
import { deriveTreatmentEnd } from '../../src/domain/health/treatment-period';
import { findUsualProduct } from '../../src/domain/health/treatment-products';
import { validateFields } from '../../src/domain/records/validation';
import { buildDue } from '../../src/domain/tasks/schedule';
import { createId } from '../../src/server/create-id';
import { buildRecord } from '../support/build-record';

const buildTreatment = (fields = {}) =>
  buildRecord('treatments', {
    hiveId: 'H1',
    product: 'Apiguard',
    startOn: '2025-08-15',
    plannedEndOn: '2025-09-12',
    ...fields,
  });

describe('the removal task', () => {
  const options = { title: 'Remove', now: 5 };
  const previous = buildTreatment();
  const task = buildRecord('tasks', { title: 'Renamed', ...buildDue('2025-09-14') });
  const getChangedFields = (changes) =>
    buildRemovalTaskEdits({ previous, next: { ...previous, ...changes } }, task, options)[0].fields;

  it('of a 70-day treatment from 15 August is due on 24 October', () => {
    const next = buildTreatment({
      plannedEndOn: addCalendarDays('2025-08-15', findUsualProduct('apivar').dayCounts[0]),
    });
    expect(buildRemovalTaskEdits({ next, previous: null }, undefined, options)).toMatchObject([
      { fields: { dueOn: '2025-10-24', remindAt: new Date(2025, 9, 24, 8).getTime(), treatmentId: next.id } },
    ]);
  });

  it('is not created for a treatment that has ended', () => {
    expect(
      buildRemovalTaskEdits({ next: buildTreatment({ endOn: '2025-09-12' }), previous: null }, undefined, options),
    ).toEqual([]);
  });

  it('follows a new planned end', () => {
    expect(getChangedFields({ plannedEndOn: '2025-09-20' })).toMatchObject({ dueOn: '2025-09-20' });
  });

  it('is completed by an actual end', () => {
    expect(getChangedFields({ endOn: '2025-09-10' })).toEqual({ status: 'done', doneAt: 5 });
  });

  it('keeps its own title and date when the dose is corrected', () => {
    expect(getChangedFields({ dose: 2 })).toEqual({});
  });

  it('stays deleted when the dose is corrected', () => {
    expect(buildRemovalTaskEdits({ previous, next: { ...previous, dose: 2 } }, undefined, options)).toEqual([]);
  });
});

describe('a single application', () => {
  const period = { startOn: '2025-12-20', plannedEndOn: '2025-12-20', endOn: '2025-12-20' };

  it('ends on its first day', () => {
    expect(deriveTreatmentEnd({ ...period, endOn: null }, null)).toBe('2025-12-20');
  });

  it('runs again when its plan is extended', () => {
    expect(deriveTreatmentEnd({ ...period, plannedEndOn: '2025-12-27' }, period)).toBeNull();
  });
});

it.each([
  [0, 0],
  [null, null],
  ['', null],
])('stores a withdrawal period of %j as %j', (withdrawalDays, expected) => {
  const fields = { hiveId: createId(), product: 'Apivar', startOn: '2025-08-15', withdrawalDays };
  expect(validateFields('treatments', fields).withdrawalDays).toBe(expected);
});

describe('a harvest', () => {
  const ended = { endOn: '2025-09-12' };
  const amitraz = { product: 'Apivar', withdrawalDays: 0, ...ended };

  it.each([
    ['before the start', {}, '2025-08-14', undefined],
    ['on the first day', {}, '2025-08-15', 'treatment'],
    ['on the first day, with the supers off', { hasSupers: false }, '2025-08-15', undefined],
    ['past the planned end of a treatment that still runs', {}, '2025-10-01', 'treatment'],
    ['on the last day', { ...ended, withdrawalDays: 0 }, '2025-09-12', 'treatment'],
    ['the day after a zero withdrawal period', { ...ended, withdrawalDays: 0 }, '2025-09-13', undefined],
    ['on the last day of withdrawal', { ...ended, withdrawalDays: 14 }, '2025-09-26', 'withdrawal'],
    ['after the withdrawal period', { ...ended, withdrawalDays: 14 }, '2025-09-27', undefined],
    ['during amitraz, known by its name', amitraz, '2025-09-01', 'amitraz'],
    ['during amitraz, known by its substance', { product: 'Strips', substance: 'amitraz' }, '2025-09-01', 'amitraz'],
    ['after amitraz with supers on', { ...amitraz, hasSupers: true }, '2025-10-01', 'amitraz'],
    ['of exposed supers left on all winter', { ...amitraz, hasSupers: true }, '2026-05-01', 'amitraz'],
    ['after amitraz with no supers', { ...amitraz, hasSupers: false }, '2025-10-01', undefined],
    ['of another hive', { hiveId: 'H2' }, '2025-09-01', undefined],
  ])('%s', (_name, fields, date, expectedReason) => {
    const [conflict] = new TreatmentIndex([buildTreatment(fields)], []).listConflicts({ date, hiveIds: ['H1'] });
    expect(conflict?.reason).toBe(expectedReason);
  });

  it('is clear the year after exposed supers were harvested', () => {
    const index = new TreatmentIndex(
      [buildTreatment({ ...amitraz, hasSupers: true })],
      [{ date: '2025-10-01', hiveIds: ['H1'] }],
    );
    expect(index.listConflicts({ date: '2026-05-01', hiveIds: ['H1'] })).toEqual([]);
  });

  it('of several hives names only the treated ones', () => {
    const index = new TreatmentIndex([buildTreatment(), buildTreatment({ hiveId: 'H3' })], []);
    expect(index.listConflicts({ date: '2025-09-01', hiveIds: ['H1', 'H2', 'H3'] })).toEqual([
      { reason: 'treatment', product: 'Apiguard', hiveIds: ['H1', 'H3'] },
    ]);
  });
});
