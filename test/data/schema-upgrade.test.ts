import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { SessionStore } from '../../src/app/data/api/session-store';
import { findDraft } from '../../src/app/data/drafts';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const readFixture = (fileName) => readFile(path.join('test/fixtures/schema-1', fileName), 'utf8');
const { userId, serverChanges, deviceRecords } = JSON.parse(await readFixture(`${inject('adapter')}-account.json`));

async function restoreIndexedDb(databaseName) {
  const { version, storeName, keyPath, entries } = JSON.parse(await readFixture('loki.json'));
  const request = indexedDB.open(databaseName, version);
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore(storeName, { keyPath });
    for (const entry of entries) store.put(entry);
  };
  await new Promise((resolve, reject) => Object.assign(request, { onsuccess: resolve, onerror: reject }));
  request.result.close();
}

async function restoreSqliteFile(databaseName) {
  const { default: SqliteDatabase } = await import('better-sqlite3');
  new SqliteDatabase(path.join(server.dataDirectory, `${databaseName}.db`))
    .exec(await readFixture('sqlite.sql'))
    .close();
}

await server.context.db
  .insertInto('users')
  .values({ id: userId, email: 'keeper@example.org', display_name: 'keeper', locale: 'en' })
  .execute();
const user = await server.signIn('keeper@example.org');
await user.pushChangeSet({ changes: serverChanges });

/** Opens today's app on the database that schema version 1 left on a device. */
async function openUpgradedDevice() {
  const device = new TestDevice(server);
  const restoreDatabase = inject('adapter') === 'loki' ? restoreIndexedDb : restoreSqliteFile;
  await restoreDatabase(`hivelog_${userId}_${device.id}`);
  await (await SessionStore.loadSession(device.secrets)).startSession(user.session);
  await device.restartApp();
  return device;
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
