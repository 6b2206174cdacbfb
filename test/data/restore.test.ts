import { beforeEach, describe, expect, it } from 'vitest';
import { loadProfile } from '../../src/app/data/profile';
import { listRejectedEntries } from '../../src/app/data/rejected-changes';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import { createBackup, restoreBackup } from '../support/backups';
import { downloadPhoto } from '../support/download-photo';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { endShare, shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let owner;
let member;
let ownerPhone;
let memberPhone;
let apiaryId;
let hiveId;
let backup;

async function syncDevices(...devices) {
  for (const device of devices) expect(await device.syncAll()).toBeNull();
}

async function updateSyncState({ store: { database } }, changes) {
  const [{ id, json }] = await database.findRows('local_values', { id: 'syncState' });
  const row = { id, json: JSON.stringify({ ...JSON.parse(json), ...changes }) };
  await database.runTransaction((batch) => batch.putRow('local_values', row));
}

beforeEach(async () => {
  [owner, member] = [await server.signIn(), await server.signIn()];
  ({ apiaryId, hiveId } = await owner.createApiary());
  await shareWith(owner, member, { apiaryId });
  ownerPhone = await TestDevice.signIn(server, owner.email);
  memberPhone = await TestDevice.signIn(server, member.email);
  await syncDevices(ownerPhone, memberPhone);
  backup = await createBackup(server);
});

describe('work synced after the backup', () => {
  beforeEach(async () => {
    await ownerPhone.saveRecord('visits', { hiveId, at: 1, notes: 'Today' });
    await ownerPhone.saveRecord('hives', { name: 'Rose' }, hiveId);
    await syncDevices(ownerPhone);
    await restoreBackup(server, backup);
  });

  async function expectRecoveredWork() {
    await syncDevices(ownerPhone);
    expect([await owner.pullRows('visits'), await owner.pullRows('hives')]).toMatchObject([
      [{ notes: 'Today' }],
      [{ name: 'Rose' }],
    ]);
    expect((await ownerPhone.loadUnsentWork()).totalCount).toBe(0);
  }

  it('comes back', expectRecoveredWork);

  it('comes back when the app is killed during the recovery', async () => {
    const restoreFetch = interceptFetch('/sync/push', failRequest);
    await ownerPhone.syncAll();
    restoreFetch();
    await ownerPhone.restartApp();
    await expectRecoveredWork();
  });

  it('comes back when the same backup is restored again', async () => {
    await syncDevices(ownerPhone);
    await restoreBackup(server, backup);
    await expectRecoveredWork();
  });

  it("comes back when the device's schema was migrated meanwhile", async () => {
    await updateSyncState(ownerPhone, { schemaVersion: 1 });
    await expectRecoveredWork();
  });
});

describe('authors', () => {
  async function pushForgedVisit(isRecovery) {
    const visit = { id: createId(), hiveId, at: 1, rev: 3, authorId: owner.id, authorName: '' };
    await member.sendRequest('POST', '/sync/push', { changes: { visits: { updated: [visit] } }, isRecovery });
    return (await owner.pullRows('visits'))[0];
  }

  const setRestoreTime = (date) => server.context.db.updateTable('sync_epoch').set({ restored_at: date }).execute();

  it("keeps a member's name on a visit that the owner brings back", async () => {
    await memberPhone.saveRecord('visits', { hiveId, at: 1 });
    await syncDevices(memberPhone, ownerPhone);
    await restoreBackup(server, backup);
    await syncDevices(ownerPhone);
    expect(await owner.pullRows('visits')).toMatchObject([
      { authorId: member.id, authorName: member.session.user.displayName },
    ]);
  });

  it('ignores the author of an ordinary push after a restore', async () => {
    await restoreBackup(server, backup);
    expect((await pushForgedVisit(false)).authorId).toBe(member.id);
  });

  it.each([
    ['was never restored', null],
    ['was restored long ago', new Date(Date.now() - 181 * DAY_MS)],
  ])('ignores the author of a recovery push to a server that %s', async (_description, restoreTime) => {
    await setRestoreTime(restoreTime);
    expect((await pushForgedVisit(true)).authorId).toBe(member.id);
  });
});

describe('a photo that a device still holds is uploaded again', () => {
  async function expectRecoveredPhoto(photoId) {
    await server.context.services.files.deletePath(`users/${member.id}`);
    await restoreBackup(server, backup);
    await syncDevices(ownerPhone, memberPhone);
    expect(await downloadPhoto(ownerPhone, photoId)).toEqual(memberPhone.photoFiles.files.get(`${photoId}.jpg`));
  }

  it('when the backup lacks its record', async () => {
    const photoId = await memberPhone.savePhoto(hiveId);
    await syncDevices(memberPhone, ownerPhone);
    await expectRecoveredPhoto(photoId);
  });

  it('when the backup was made before its upload', async () => {
    const photoId = await memberPhone.savePhoto(hiveId);
    await memberPhone.account.sync.syncRecords();
    backup = await createBackup(server);
    await syncDevices(memberPhone);
    await expectRecoveredPhoto(photoId);
  });

  it('when the backup lacks only its file', async () => {
    const photoId = await memberPhone.savePhoto(hiveId);
    await syncDevices(memberPhone);
    backup = await createBackup(server);
    await expectRecoveredPhoto(photoId);
  });
});

it('gives an account made after the backup its records, profile and photos under its new user id', async () => {
  const phone = await TestDevice.signIn(server);
  await phone.saveRecord('profiles', { weightUnit: 'lb' }, phone.store.userId);
  await phone.savePhoto((await phone.createHive()).hiveId);
  await syncDevices(phone);
  await restoreBackup(server, backup);
  expect(await phone.syncAll()).toBe('sessionEnded');

  const user = await server.signIn(phone.email);
  await phone.account.replaceSession(user.session);
  await phone.restartApp();
  expect((await phone.store.runQuery(loadProfile)).weightUnit).toBe('lb');
  await syncDevices(phone);
  expect(await user.pullRows('profiles')).toMatchObject([{ id: user.id, weightUnit: 'lb' }]);
  expect(await user.pullRows('photos')).toMatchObject([
    { ownerId: user.id, authorId: user.id, uploadState: 'uploaded' },
  ]);
  expect((await phone.loadUnsentWork()).totalCount).toBe(0);
});

it('removes a scale that was paired after the backup', async () => {
  await owner.sendRequest('POST', '/sensors/own', { hiveId });
  await syncDevices(ownerPhone);
  expect(await ownerPhone.listRecords('sensors')).toHaveLength(1);
  await restoreBackup(server, backup);
  await syncDevices(ownerPhone);
  expect([await ownerPhone.listRecords('sensors'), await ownerPhone.listRecords('hives')]).toMatchObject([
    [],
    [{ sensorId: null }],
  ]);
  expect((await ownerPhone.loadUnsentWork()).totalCount).toBe(0);
});

it("lets a newer app restore a field that an older app's copy lacks", async () => {
  await ownerPhone.saveRecord('visits', { hiveId, at: 1, eggsSeen: true });
  await syncDevices(ownerPhone);
  const [{ eggsSeen, ...olderCopy }] = await owner.pullRows('visits');
  await restoreBackup(server, backup);
  await owner.sendRequest('POST', '/sync/push', { changes: { visits: { updated: [olderCopy] } }, isRecovery: true });
  await syncDevices(ownerPhone);
  expect(await owner.pullRows('visits')).toMatchObject([{ eggsSeen }]);
});

it('keeps an earlier "Not saved" edit of a record that the recovery refuses again', async () => {
  await memberPhone.saveRecord('hives', { origin: 'Swarm' }, hiveId);
  const shareId = await shareWith(owner, member, { apiaryId }, 'viewer');
  await owner.pushRows('hives', { id: hiveId, name: 'Rose', updatedAt: Date.now() + MINUTE_MS });
  await syncDevices(memberPhone);
  await restoreBackup(server, backup);
  await endShare(owner, shareId);
  await syncDevices(memberPhone);
  const entries = await memberPhone.store.runQuery(listRejectedEntries);
  expect(entries.map(({ row }) => row.origin)).toContain('Swarm');
});

describe('a share made after the backup', () => {
  beforeEach(async () => {
    const heath = await owner.createApiary('Heath', ['H2']);
    await owner.saveRecord('visits', { hiveId: heath.hiveId, at: 1, notes: 'By the owner' });
    await shareWith(owner, member, { hiveId: heath.hiveId });
    await syncDevices(memberPhone);
    await memberPhone.saveRecord('visits', { hiveId: heath.hiveId, at: 2, notes: 'By the member' });
    await memberPhone.saveRecord('hives', { origin: 'Swarm' }, heath.hiveId);
    await syncDevices(memberPhone);
    await restoreBackup(server, backup);
    await owner.saveRecord('apiaries', { name: 'Heath' }, heath.apiaryId);
    await owner.saveRecord('hives', { apiaryId: heath.apiaryId, name: 'H2' }, heath.hiveId);
    await syncDevices(memberPhone);
  });

  it("is removed from the member's device, with the records that it gave access to", async () => {
    const [shares, apiaries, hives, visits] = await Promise.all(
      ['shares', 'apiaries', 'hives', 'visits'].map((table) => memberPhone.listRecords(table)),
    );
    expect({ shares, apiaries, hives, visits }).toMatchObject({
      shares: [{ apiaryId }],
      apiaries: [{ id: apiaryId }],
      hives: [{ id: hiveId }],
      visits: [],
    });
  });

  it('leaves only the member\'s own work under "Not saved"', async () => {
    const entries = await memberPhone.store.runQuery(listRejectedEntries);
    expect(entries.map(({ row }) => row.origin ?? row.notes).sort()).toEqual(['By the member', 'Swarm']);
  });
});

describe("a member's move to an apiary that only the owner can bring back", () => {
  let heathId;

  beforeEach(async () => {
    await shareWith(owner, member, { hiveId });
    backup = await createBackup(server);
    heathId = await owner.saveRecord('apiaries', { name: 'Heath' });
    await shareWith(owner, member, { apiaryId: heathId });
    await syncDevices(ownerPhone, memberPhone);
    await memberPhone.saveRecord('moves', { hiveId, fromApiaryId: apiaryId, toApiaryId: heathId, at: 1 });
    await syncDevices(memberPhone);
    await restoreBackup(server, backup);
    await syncDevices(memberPhone);
  });

  it("does not make that apiary the member's", async () => {
    expect(await member.pullRows('apiaries')).toMatchObject([{ id: apiaryId }]);
  });

  it('waits for the owner', async () => {
    expect(await memberPhone.loadUnsentWork()).toMatchObject({ changeCount: 1, rejectedCount: 0 });
    await syncDevices(ownerPhone);
    await shareWith(owner, member, { apiaryId: heathId });
    await syncDevices(memberPhone);
    expect(await owner.pullRows('hives')).toMatchObject([{ apiaryId: heathId }]);
  });

  it('goes to "Not saved" after 30 days', async () => {
    await updateSyncState(memberPhone, { recoveryStartedAt: Date.now() - 31 * DAY_MS });
    await syncDevices(memberPhone);
    expect(await memberPhone.store.runQuery(listRejectedEntries)).toMatchObject([
      { table: 'moves', code: 'missingParent' },
    ]);
  });
});
