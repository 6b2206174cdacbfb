import { beforeAll, describe, expect, it } from 'vitest';
import { TABLE_NAMES } from '../../src/domain/records/registry';
import { createId } from '../../src/server/create-id';
import { selectRows } from '../../src/server/features/sync/record-queries';
import { startTestServer } from '../support/test-server';
import { RECORD_ROWS } from './roles/record-rows';
import { createRoleFixture, ROLES, signInRoles } from './roles/role-fixture';

const server = await startTestServer();
const users = await signInRoles(server);

async function findStoredRow(table, id) {
  return (await selectRows(server.context.pool, [{ table, id }]))[0]?.row;
}

async function filterRoles(isAllowed) {
  const allowedRoles = [];
  for (const role of ROLES) if (await isAllowed(users[role])) allowedRoles.push(role);
  return allowedRoles;
}

async function pushForRejection(user, table, row) {
  return (await user.pushRows(table, row)).body.rejected[0];
}

it('has a row in roles/record-rows.ts for every synced table', () => {
  expect(new Set(RECORD_ROWS.map((row) => row.table))).toEqual(new Set(TABLE_NAMES));
});

describe.each(RECORD_ROWS.map((row) => [`${row.table} ${row.variant ?? ''}`, row]))('%s', (_name, row) => {
  const { table, getId = () => createId(), buildFields, change, expected } = row;
  let fixture;
  beforeAll(async () => {
    fixture = await createRoleFixture(server, users);
  });

  const insertRecord = () => fixture.insertRecord(table, { ...buildFields(fixture), deleted: false }, getId(fixture));

  async function isEditStored(user, fields) {
    const id = await insertRecord();
    expect((await user.pushRows(table, { id, ...fields })).status).toBe(200);
    const storedRow = await findStoredRow(table, id);
    return Object.entries(fields).every(([name, value]) => storedRow[name] === value);
  }

  it('is read by the listed roles only', async () => {
    const id = await insertRecord();
    const isPulled = async (user) => (await user.pullRows(table)).some((pulled) => pulled.id === id && !pulled.revoked);
    expect(await filterRoles(isPulled)).toEqual(expected.read);
  });

  it('is created by the listed roles only', async () => {
    async function isCreated(user) {
      const id = getId(fixture);
      const rejection = await pushForRejection(user, table, { id, ...buildFields(fixture), ownerId: users.owner.id });
      return !rejection && (await findStoredRow(table, id))?.ownerId === users.owner.id;
    }
    expect(await filterRoles(isCreated)).toEqual(expected.create);
  });

  it('is edited by the listed roles only', async () => {
    expect(await filterRoles((user) => isEditStored(user, change))).toEqual(expected.edit);
  });

  it('is deleted by the listed roles only', async () => {
    expect(await filterRoles((user) => isEditStored(user, { deleted: true }))).toEqual(expected.delete);
  });

  it('is neither changed nor revealed when a stranger reuses its id under their own hive', async () => {
    const id = await insertRecord();
    const rowBefore = await findStoredRow(table, id);
    const fields = buildFields({ ...fixture, ...(await users.stranger.createApiary()) });
    const rejection = await pushForRejection(users.stranger, table, { id, ...fields, ownerId: users.stranger.id });
    expect(rejection).toMatchObject({ code: 'forbidden', current: null });
    expect(await findStoredRow(table, id)).toEqual(rowBefore);
  });
});

describe('references', () => {
  const harvest = { scope: 'hive', date: '2024-07-01', honeyType: 'chestnut', weightKg: 12 };
  let ids;
  beforeAll(async () => {
    const fixture = await createRoleFixture(server, users);
    const unshared = await users.owner.createApiary('Forest');
    const own = await users.apiaryEditor.createApiary('Garden');
    ids = {
      ...fixture,
      unshared: { ...unshared, visitId: await users.owner.saveRecord('visits', { hiveId: unshared.hiveId, at: 1 }) },
      own: { ...own, visitId: await users.apiaryEditor.saveRecord('visits', { hiveId: own.hiveId, at: 1 }) },
      taskId: await fixture.insertRecord('tasks', { hiveId: fixture.hiveId, title: 'Feed', dueAt: 1 }),
    };
  });

  const buildMove = (toApiaryId) => ({ hiveId: ids.hiveId, fromApiaryId: ids.apiaryId, toApiaryId, at: 1 });

  it.each([
    ['add a visit to an unshared hive', 'visits', () => ({ hiveId: ids.unshared.hiveId, at: 1 })],
    ['add a photo to an unshared visit', 'photos', () => ({ visitId: ids.unshared.visitId, hiveId: ids.hiveId })],
    ['point a shared visit at their own hive', 'visits', () => ({ id: ids.visitId, hiveId: ids.own.hiveId })],
    ['point their own visit at the shared hive', 'visits', () => ({ id: ids.own.visitId, hiveId: ids.hiveId })],
    ['point an unshared visit at the shared hive', 'visits', () => ({ id: ids.unshared.visitId, hiveId: ids.hiveId })],
    ['point a shared task at an unshared hive', 'tasks', () => ({ id: ids.taskId, hiveId: ids.unshared.hiveId })],
    [
      'link a colony event to an unshared hive',
      'colony_events',
      () => ({ hiveId: ids.hiveId, kind: 'merge', date: '2024-05-01', relatedHiveId: ids.unshared.hiveId }),
    ],
    ['detach a shared task from its hive', 'tasks', () => ({ id: ids.taskId, hiveId: null })],
    ['put the shared hive in their own apiary', 'hives', () => ({ id: ids.hiveId, apiaryId: ids.own.apiaryId })],
    ['put their own hive in the shared apiary', 'hives', () => ({ id: ids.own.hiveId, apiaryId: ids.apiaryId })],
    ['put an unshared hive in the shared apiary', 'hives', () => ({ id: ids.unshared.hiveId, apiaryId: ids.apiaryId })],
    ['move the shared hive to an unshared apiary', 'moves', () => buildMove(ids.unshared.apiaryId)],
    ['move the shared hive to their own apiary', 'moves', () => buildMove(ids.own.apiaryId)],
    ['harvest hives of two owners together', 'harvests', () => ({ ...harvest, hiveIds: [ids.own.hiveId, ids.hiveId] })],
    [
      'harvest an unshared hive with a shared one',
      'harvests',
      () => ({ ...harvest, hiveIds: [ids.hiveId, ids.unshared.hiveId] }),
    ],
  ])('an editor may not %s', async (_name, table, buildRow) => {
    const rejection = await pushForRejection(users.apiaryEditor, table, { id: createId(), ...buildRow() });
    expect(rejection).toMatchObject({ code: 'forbidden' });
  });

  it("the owner may not change a visit's hive, which its photos copy for access checks", async () => {
    const rejection = await pushForRejection(users.owner, 'visits', { id: ids.visitId, hiveId: ids.unshared.hiveId });
    expect(rejection).toMatchObject({ code: 'invalid', issues: [{ field: 'hiveId' }] });
  });
});
