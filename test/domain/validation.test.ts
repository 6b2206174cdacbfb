import { expect, it } from 'vitest';
import { listFields, TABLE_NAMES } from '../../src/domain/records/registry';
import { findRecordIssues, validateFields } from '../../src/domain/records/validation';

const visit = { hiveId: 'h'.repeat(16), at: 0 };
const flow = { name: 'Lime', start: '2026-06-10', end: '2026-06-30' };

it.each([
  ['apiaries', { name: '   ' }, 'name', 'required'],
  ['apiaries', { name: 'x'.repeat(61) }, 'name', 'tooLong'],
  ['apiaries', { name: 'A', lat: 45 }, 'lon', 'required'],
  ['apiaries', { name: 'A', lat: 91, lon: 0 }, 'lat', 'tooLarge'],
  ['visits', { ...visit, at: null }, 'at', 'required'],
  ['visits', { ...visit, weather: [] }, 'weather', 'invalid'],
  ['visits', { ...visit, brood: 0 }, 'brood', 'tooSmall'],
  ['visits', { ...visit, brood: 2.5 }, 'brood', 'notInteger'],
  ['visits', { ...visit, swarming: 'maybe' }, 'swarming', 'invalid'],
  ['visits', { ...visit, weather: { tempC: Number.NaN } }, 'weather.tempC', 'notNumber'],
  ['honey_flows', { ...flow, start: '2026-02-30' }, 'start', 'invalid'],
  ['honey_flows', { ...flow, end: '2026-06-09' }, 'end', 'endBeforeStart'],
])('reports %s %j at field %s as %s', (table, fields, field, code) => {
  expect(findRecordIssues(table, fields)).toMatchObject([{ field, code }]);
});

it.each([null, ''])('gives a field that holds %j its default, in a nested object too', (blank) => {
  const fields = { ...visit, brood: blank, notes: blank, deleted: blank, photoIds: blank, weather: { tempC: blank } };
  const expected = { brood: null, notes: '', deleted: false, photoIds: [], weather: { tempC: null } };
  expect(validateFields('visits', fields)).toMatchObject(expected);
});

it.each([
  ['removes NUL', 'a\0b', 'ab'],
  ['replaces an unpaired surrogate', 'a\ud83d', 'a\ufffd'],
  ['keeps a whole emoji', '🐝', '🐝'],
])('%s', (_title, notes, expectedNotes) => {
  expect(validateFields('visits', { ...visit, notes }).notes).toBe(expectedNotes);
});

it.each(TABLE_NAMES)('lists the parents of %s before it, since pushes follow that order', (table) => {
  const parentTables = listFields(table).flatMap(([, field]) => field.parent ?? []);
  expect(TABLE_NAMES.slice(0, TABLE_NAMES.indexOf(table) + 1)).toEqual(expect.arrayContaining(parentTables));
});
