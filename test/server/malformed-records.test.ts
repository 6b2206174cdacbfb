import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listFields } from '../../src/domain/records/registry';
import { decodeRow, encodeColumns } from '../../src/domain/records/row';
import { findRecordIssues, getRecordSchema } from '../../src/domain/records/validation';
import { createId } from '../../src/server/create-id';
import { startTestServer } from '../support/test-server';
import { buildSchemaArbitrary, malformedText, malformedValue } from './malformed/arbitraries';
import { RECORD_ROWS } from './roles/record-rows';
import { createRoleFixture, signInRoles } from './roles/role-fixture';

const RUN_COUNT = Number(process.env.TEST_RUNS ?? 5);
const PROTOCOL_COLUMNS = ['id', 'updatedAt', 'stamps', 'rev', 'revoked', 'isPartialView', '_status'];
const UNKNOWN_COLUMNS = ['newerField', 'constructor', 'toString', 'toJSON', 'valueOf', 'then', 'length'];

const server = await startTestServer({ settings: { role: 'api' } });
const users = await signInRoles(server);

/** Generates one `[column, value]` to lay over a valid record. */
function buildMutationArbitrary(table, ids) {
  const getKnownValues = () => [...ids, ...ids.map((id) => [id, id]), ids];
  const fieldMutations = listFields(table).map(([name]) =>
    buildSchemaArbitrary(getRecordSchema(table).extract(name), getKnownValues).map((value) => [
      name,
      encodeColumns({ value }).value,
    ]),
  );
  const columnName = fc.constantFrom(
    ...PROTOCOL_COLUMNS,
    ...UNKNOWN_COLUMNS,
    ...listFields(table).map(([name]) => name),
  );
  const stamps = fc.dictionary(fc.oneof(columnName, fc.constant('*')), malformedValue, { maxKeys: 2 });
  return fc.oneof(
    { arbitrary: fc.oneof(...fieldMutations), weight: 6 },
    { arbitrary: fc.tuple(columnName, malformedValue), weight: 3 },
    fc.tuple(malformedText, malformedValue),
    stamps.map((value) => ['stamps', JSON.stringify(value)]),
  );
}

// role-records.test.ts checks that RECORD_ROWS covers every table.
it.each(RECORD_ROWS.map((row) => [`${row.table} ${row.variant ?? ''}`, row]))(
  'malformed %s fail no push, and only valid ones are stored',
  async (_name, { table, buildFields, getId = () => createId() }) => {
    const fixture = await createRoleFixture(server, users);
    const fields = buildFields(fixture);
    const storedId = await fixture.insertRecord(table, fields, getId(fixture));
    const ids = [storedId, users.editor.id, ...Object.values(fixture).filter((value) => typeof value === 'string')];
    const record = fc
      .tuple(fc.boolean(), fc.array(buildMutationArbitrary(table, ids), { minLength: 1, maxLength: 2 }))
      .map(([isNew, mutations]) => ({
        ...encodeColumns(fields),
        id: isNew ? createId() : storedId,
        ...Object.fromEntries(mutations),
      }));
    const tableChanges = fc.record({
      created: fc.array(malformedValue, { maxLength: 2 }),
      updated: fc.array(record, { minLength: 20, maxLength: 20 }),
      deleted: fc.array(malformedValue, { maxLength: 2 }),
    });

    const property = fc.asyncProperty(fc.constantFrom('owner', 'apiaryEditor'), tableChanges, async (role, changes) => {
      const { status } = await users[role].sendRequest('POST', '/sync/push', { changes: { [table]: changes } });
      // The JSON parser refuses a body with this key.
      const hasPrototypeKey = JSON.stringify(changes).includes('"__proto__":');
      expect(status).toBeOneOf(hasPrototypeKey ? [400] : [200, 409]);
    });
    await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });

    const storedRows = await users.owner.pullRows(table);
    expect(storedRows.flatMap((row) => findRecordIssues(table, decodeRow(table, row)))).toEqual([]);
  },
);
