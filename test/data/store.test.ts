import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let device;
let hiveId;

beforeEach(async () => {
  device = await TestDevice.signIn(server);
  ({ hiveId } = await device.createHive());
});

it('keeps every kind of value across a restart', async () => {
  const weather = { tempC: -1.5, conditions: 'Fog', windKph: null, humidity: 90 };
  const fields = {
    hiveId,
    at: 1_700_000_000_000,
    brood: 3,
    reserves: null,
    queenSeen: false,
    notes: 'L’été "2"',
    weather,
  };
  await device.saveRecord('visits', fields);
  await device.restartApp();
  expect(await device.listRecords('visits')).toMatchObject([fields]);
});

it('keeps the sync queue across a restart', async () => {
  await device.restartApp();
  expect((await device.loadUnsentWork()).changeCount).toBe(2);
});

it('keeps a table that was never read while another one was saved', async () => {
  await device.saveRecord('visits', { hiveId, at: 1 });
  await device.restartApp();
  await device.saveRecord('apiaries', { name: 'Heath' });
  await device.restartApp();
  expect(await device.listRecords('visits', { hiveId })).toHaveLength(1);
});

it('stores nothing of a transaction that holds an invalid edit', async () => {
  const edits = [3, 9].map((brood) => ({
    table: 'visits',
    id: device.store.createId(),
    fields: { hiveId, at: 1, brood },
  }));
  await expect(device.store.saveEdits(edits)).rejects.toThrow('brood: tooLarge');
  expect(await device.listRecords('visits')).toEqual([]);
});

it('returns the edits that undo a transaction', async () => {
  const undoEdits = await device.store.saveEdits([
    { table: 'hives', id: hiveId, fields: { name: 'Renamed' } },
    { table: 'visits', id: device.store.createId(), fields: { hiveId, at: 1 } },
  ]);
  await device.store.saveEdits(undoEdits);
  expect([await device.listRecords('hives'), await device.listRecords('visits')]).toMatchObject([[{ name: 'H1' }], []]);
});

it('runs an observed query again when a table that it read changes', async () => {
  let hives;
  const stopObserving = device.store.observeQuery(
    (reader) => reader.listRecords('hives'),
    (result) => {
      hives = result;
    },
    expect.unreachable,
  );
  onTestFinished(stopObserving);
  await device.saveRecord('hives', { name: 'Renamed' }, hiveId);
  await expect.poll(() => hives).toMatchObject([{ name: 'Renamed' }]);
});

it('finds each existing record of an id list once', async () => {
  expect(await device.listRecords('hives', { id: [hiveId, 'constructor', hiveId] })).toMatchObject([{ id: hiveId }]);
});

it('applies the other conditions of a filter by id', async () => {
  expect(await device.listRecords('hives', { id: hiveId, status: 'dead' })).toEqual([]);
});

it('finds the visits of a hive that were written before and after the first such query', async () => {
  const listVisitIds = async () => (await device.listRecords('visits', { hiveId })).map(({ id }) => id).sort();
  const firstId = await device.saveRecord('visits', { hiveId, at: 1 });
  await device.restartApp();
  expect(await listVisitIds()).toEqual([firstId]);
  const secondId = await device.saveRecord('visits', { hiveId, at: 2 });
  await device.restartApp();
  expect(await listVisitIds()).toEqual([firstId, secondId].sort());
});
