import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ChangeSet } from '../../dev/change-set';
import { completeDraft, findDraft, saveDraft } from '../../src/app/data/drafts';
import { SCHEMA_VERSION } from '../../src/app/data/local/schema';
import { NewerSchemaError } from '../../src/app/data/local/schema-guard';
import { loadSyncState } from '../../src/app/data/sync/sync-state';
import { MAX_NOTES_LENGTH } from '../../src/domain/limits';
import { interceptFetch } from '../support/intercept-fetch';
import { refuseWrites } from '../support/refuse-writes';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let device;
let user;
let hiveId;

beforeEach(async () => {
  user = await server.signIn();
  ({ hiveId } = await user.createApiary());
  device = await TestDevice.signIn(server, user.email);
  await device.syncAll();
  // A sync logs each storage failure.
  vi.spyOn(console, 'error').mockReturnValue();
});

afterEach(() => vi.restoreAllMocks());

/** Saves a visit as its form does: together with the deletion of its draft. */
function submitVisit(notes) {
  const edit = { table: 'visits', id: device.store.createId(), fields: { hiveId, at: 1, notes } };
  return device.store.saveEdits([edit], (batch) => completeDraft(batch, 'visit', undefined));
}

describe('a save that the storage refuses', () => {
  beforeEach(async () => {
    await saveDraft(device.store, 'visit', { values: { notes: 'Refused' } });
    const allowWrites = await refuseWrites(device);
    await expect(submitVisit('Refused')).rejects.toThrow();
    await expect(device.saveRecord('hives', { name: 'Rose' }, hiveId)).rejects.toThrow();
    await allowWrites();
  });

  it('does not show', async () => {
    expect([await device.listRecords('visits'), await device.listRecords('hives')]).toMatchObject([
      [],
      [{ name: 'H1' }],
    ]);
  });

  it('does not sync', async () => {
    await device.syncAll();
    expect(await user.pullRows('visits')).toEqual([]);
  });

  it('keeps its draft', async () => {
    expect(await findDraft(device.store.database, 'visit')).toEqual({ values: { notes: 'Refused' } });
  });

  it('is not stored by a later save', async () => {
    await submitVisit('Accepted');
    await device.restartApp();
    expect(await device.listRecords('visits', { hiveId })).toMatchObject([{ notes: 'Accepted' }]);
  });

  it('is durable once it is repeated', async () => {
    await device.saveRecord('hives', { name: 'Rose' }, hiveId);
    await device.restartApp();
    await device.syncAll();
    expect(await user.pullRows('hives')).toMatchObject([{ name: 'Rose' }]);
  });
});

describe('a sync on a device whose storage is full', () => {
  let allowWrites;

  beforeEach(async () => {
    await submitVisit('Unsent');
    await user.saveRecord('hives', { name: 'Rose' }, hiveId);
    allowWrites = await refuseWrites(device);
    await device.syncAll();
  });

  it('keeps reporting the storage', async () => {
    expect(await device.syncAll()).toBe('storage');
  });

  it('still sends the unsent work', async () => {
    expect(await user.pullRows('visits')).toMatchObject([{ notes: 'Unsent' }]);
  });

  it('catches up once there is space', async () => {
    await allowWrites();
    expect(await device.syncAll()).toBeNull();
    await device.restartApp();
    expect(await device.listRecords('hives')).toMatchObject([{ name: 'Rose' }]);
    expect((await device.loadUnsentWork()).totalCount).toBe(0);
  });
});

it('holds either the draft or the queued visit, wherever a save is killed', async () => {
  let isSaved = false;
  for (let taskCount = 0; !isSaved; taskCount += 1) {
    await saveDraft(device.store, 'visit', { values: { notes: 'Typed' } });
    const save = Promise.allSettled([submitVisit('Typed')]);
    for (let index = 0; index < taskCount; index += 1) await waitForNextTask();
    // Nothing that a killed process had yet to write reaches the storage.
    const allowWrites = await refuseWrites(device);
    isSaved = (await save)[0].status === 'fulfilled';
    await allowWrites();
    await device.restartApp();

    expect({
      hasDraft: (await findDraft(device.store.database, 'visit')) !== undefined,
      visitCount: (await device.listRecords('visits')).length,
      changeCount: (await device.loadUnsentWork()).changeCount,
    }).toEqual({ hasDraft: !isSaved, visitCount: Number(isSaved), changeCount: Number(isSaved) });
  }
});

it('resumes a first sync that was killed between two pages', async () => {
  const changeSet = new ChangeSet();
  for (let at = 1; at <= 250; at += 1)
    changeSet.addRecord('visits', { hiveId, at, notes: 'x'.repeat(MAX_NOTES_LENGTH) });
  await user.pushChangeSet(changeSet);
  const newDevice = await TestDevice.signIn(server, user.email);
  await new Promise((resolve) => {
    const restoreFetch = interceptFetch('/sync/pull', (sendRequest, { body }) => {
      if (JSON.parse(body).lastPulledAt === null) return sendRequest();
      restoreFetch();
      resolve();
      return new Promise(() => undefined);
    });
    void newDevice.syncAll();
  });

  await newDevice.restartApp();
  expect(await loadSyncState(newDevice.store.database)).toMatchObject({
    cursor: expect.any(Number),
    hasCompletedFirstSync: false,
  });
  await newDevice.syncAll();
  expect(await newDevice.listRecords('visits')).toHaveLength(250);
});

it('refuses to open the storage of a newer app version, and keeps its unsent work', async () => {
  await submitVisit('Unsent');
  const versionKey = `schemaVersion.${device.sessions.getValue().storageName}`;
  const storedVersion = await device.secrets.getSecret(versionKey);
  expect(storedVersion).toBe(String(SCHEMA_VERSION));

  await device.secrets.setSecret(versionKey, String(SCHEMA_VERSION + 1));
  await expect(device.restartApp()).rejects.toThrow(NewerSchemaError);
  await device.secrets.setSecret(versionKey, storedVersion);
  await device.restartApp();
  expect(await device.listRecords('visits')).toMatchObject([{ notes: 'Unsent' }]);
});
