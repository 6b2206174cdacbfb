import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { findDraft } from '../../src/app/data/drafts';
import { DEVICE_DUMPS } from '../support/device-dumps';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const readFixture = (fileName) => readFile(path.join('test/fixtures/schema-1', fileName), 'utf8');
const { userId, serverChanges, deviceRecords } = JSON.parse(await readFixture(`${inject('adapter')}-account.json`));

await server.context.db
  .insertInto('users')
  .values({ id: userId, email: 'keeper@example.org', display_name: 'keeper', locale: 'en' })
  .execute();
const user = await server.signIn('keeper@example.org');
await user.pushChangeSet({ changes: serverChanges });

/** Opens today's app on the database that schema version 1 left on a device. */
async function openUpgradedDevice() {
  return TestDevice.openDump(server, user, await readFixture(DEVICE_DUMPS[inject('adapter')].fileName));
}

describe('before any sync', () => {
  let device;
  beforeAll(async () => {
    device = await openUpgradedDevice();
  });

  test('every record is intact', async () => {
    const records = {};
    for (const table of Object.keys(deviceRecords))
      records[table] = await device.store.runQuery((reader) => reader.listWithDeleted(table));
    expect(records).toMatchObject(deviceRecords);
  });

  test('the unsent changes are still queued', async () => {
    expect(await device.loadUnsentWork()).toMatchObject({ changeCount: 3, rejectedCount: 0 });
  });

  test('the draft is intact', async () => {
    expect(await device.store.runQuery(findDraft, 'apiaries.new.')).toEqual({ values: { name: 'Mead' } });
  });

  test('older records read the defaults of the new fields', async () => {
    expect((await device.listRecords('visits'))[0]).toMatchObject({ eggsSeen: null, diseaseSigns: [] });
    expect(await device.listRecords('hives')).toMatchObject([{ isMerged: false, queenMark: null }]);
    expect(await device.listRecords('profiles')).toMatchObject([{ weightUnit: 'lb', sampleThresholdBefore: 3 }]);
  });
});

test('new tables and new fields are written, and survive a restart', async () => {
  const device = await openUpgradedDevice();
  const [{ id, hiveId }] = deviceRecords.visits;
  await device.saveRecord('treatments', { hiveId, product: 'Apivar', startOn: '2024-08-15' });
  await device.saveRecord('visits', { diseaseSigns: ['chalkbrood'] }, id);
  await device.restartApp();
  expect(await device.listRecords('treatments', { hiveId })).toMatchObject([{ product: 'Apivar' }]);
  expect(await device.listRecords('visits', { id })).toMatchObject([{ diseaseSigns: ['chalkbrood'] }]);
});

test('an index added by the upgrade finds older and newer records', async () => {
  const device = await openUpgradedDevice();
  const treatmentId = device.store.createId();
  await device.saveRecord('tasks', { title: 'Remove Apivar', dueAt: 1, treatmentId });
  expect(await device.listRecords('tasks', { treatmentId })).toMatchObject([{ title: 'Remove Apivar' }]);
  expect(await device.listRecords('tasks', { treatmentId: null })).toMatchObject([{ title: 'Add a super' }]);
});

test('the unsent creation, edit and deletion reach the server', async () => {
  const device = await openUpgradedDevice();
  expect(await device.syncAll()).toBeNull();
  expect((await user.pullRows('visits')).map(({ notes }) => notes).sort()).toEqual(['Très calme', 'Written offline']);
  expect(await user.pullRows('hives')).toMatchObject([{ name: 'H1', queenYear: 2024 }]);
  expect(await user.pullRows('inventory_items')).toMatchObject([{ deleted: true }]);
  expect((await device.loadUnsentWork()).totalCount).toBe(0);
});
