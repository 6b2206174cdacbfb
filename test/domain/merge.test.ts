import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeRow } from '../../src/domain/records/row';
import { applyEdit } from '../../src/domain/sync/apply-edit';
import { mergeRows } from '../../src/domain/sync/merge';

const ID = 'a'.repeat(16);
const editVisit = (row, fields, now) => applyEdit(row, { table: 'visits', id: ID, fields }, now);
const editApiary = (row, fields, now) => applyEdit(row, { table: 'apiaries', id: ID, fields }, now);
const original = editVisit(undefined, { hiveId: 'h'.repeat(16), at: 0 }, 1000);

const score = fc.integer({ min: 1, max: 5 });
const visitFields = fc.record({ population: score, brood: score, notes: fc.lorem() }, { requiredKeys: [] });
const concurrentVersions = fc
  .uniqueArray(fc.record({ fields: visitFields, now: fc.integer({ min: 2000, max: 9000 }) }), {
    selector: (edit) => edit.now,
  })
  .map((edits) => edits.map(({ fields, now }) => editVisit(original, fields, now)));

describe('mergeRows', () => {
  it('gives the same record in any order of arrival', () => {
    fc.assert(
      fc.property(concurrentVersions, (versions) => {
        const forward = versions.reduce(mergeRows, original);
        const backward = versions.reduceRight(mergeRows, original);
        expect(decodeRow('visits', forward)).toEqual(decodeRow('visits', backward));
      }),
    );
  });

  it('changes nothing on a replay', () => {
    fc.assert(
      fc.property(concurrentVersions, (versions) => {
        const merged = versions.reduce(mergeRows, original);
        expect(versions.reduce(mergeRows, merged)).toBe(merged);
      }),
    );
  });

  it('never mixes the latitude of one edit with the longitude of another', () => {
    const apiary = editApiary(undefined, { name: 'A', lat: 1, lon: 1 }, 1000);
    const merged = mergeRows(editApiary(apiary, { lat: 2 }, 2000), editApiary(apiary, { lon: 3 }, 3000));
    expect(merged).toMatchObject({ lat: 1, lon: 3 });
  });
});

describe('applyEdit', () => {
  it('wins over what its author saw, whatever the clock says', () => {
    fc.assert(
      fc.property(visitFields, fc.nat(), (fields, now) => {
        expect(mergeRows(original, editVisit(original, fields, now))).toMatchObject(fields);
      }),
    );
  });

  it('returns the same row when no value changes', () => {
    expect(editVisit(original, { notes: '  ' }, 5000)).toBe(original);
  });
});
