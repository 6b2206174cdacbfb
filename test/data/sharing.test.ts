import { beforeEach, describe, expect, it } from 'vitest';
import { findDraft, saveDraft } from '../../src/app/data/drafts';
import { discardRejectedEntry, resendRejectedEntry } from '../../src/app/data/rejected-changes';
import { listRejectedGroups } from '../../src/app/data/rejected-groups';
import { TABLE_NAMES } from '../../src/domain/records/registry';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { createJpeg } from '../support/jpeg';
import { changeRole, endShare, shareWith } from '../support/sharing';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const jpeg = await createJpeg();
let owner;
let member;
/** The member's device. */
let device;
let apiaryId;
let hiveId;
let hiveIds;

beforeEach(async () => {
  [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
  device = await TestDevice.signIn(server, member.email);
  ({ apiaryId, hiveId, hiveIds } = await owner.createApiary('Orchard', ['H1', 'H2']));
});

async function syncDevice() {
  expect(await device.syncAll()).toBeNull();
}

async function shareAndSync(target) {
  const shareId = await shareWith(owner, member, target);
  await syncDevice();
  return shareId;
}

async function listNames(table) {
  return (await device.listRecords(table)).map((record) => record.name).sort();
}

async function listNonEmptyTables() {
  const rowCounts = await Promise.all(TABLE_NAMES.map((table) => device.store.database.countRows(table)));
  return TABLE_NAMES.filter((_, index) => rowCounts[index] > 0);
}

async function moveToHeath(movedHiveId) {
  const toApiaryId = await owner.saveRecord('apiaries', { name: 'Heath', notes: 'Gate code 1234' });
  await owner.saveRecord('moves', { hiveId: movedHiveId, fromApiaryId: apiaryId, toApiaryId, at: 1 });
  await syncDevice();
}

async function addOwnerHistory(historyHiveId) {
  const visitId = await owner.saveRecord('visits', { hiveId: historyHiveId, at: 1 });
  const photoId = await owner.saveRecord('photos', { visitId });
  await owner.sendRequest('PUT', `/media/${photoId}`, jpeg);
  await owner.saveRecord('tasks', { hiveId: historyHiveId, title: 'Feed', dueAt: 1 });
  return photoId;
}

async function downloadPhoto(photoId) {
  const { url, thumbnailUrl } = await device.account.api.requestJson(`/media/${photoId}`);
  await device.photoFiles.downloadFile(`${photoId}.jpg`, server.url + url);
  await device.photoFiles.downloadFile(`${photoId}.thumbnail.jpg`, server.url + thumbnailUrl);
}

function saveWideHarvest() {
  const fields = { scope: 'hive', hiveIds, date: '2024-07-01', honeyType: 'lime', weightKg: 30, notes: 'Sold to Paul' };
  return owner.saveRecord('harvests', fields);
}

describe('a shared hive', () => {
  it("arrives with its history, and without its neighbour's", async () => {
    for (const id of hiveIds) await addOwnerHistory(id);
    await syncDevice();
    await shareAndSync({ hiveId });
    expect(await listNames('hives')).toEqual(['H1']);
    for (const table of ['visits', 'photos', 'tasks'])
      expect(await device.listRecords(table)).toMatchObject([{ hiveId }]);
  });

  it("brings its apiary's name and pin, but not its notes", async () => {
    await owner.saveRecord('apiaries', { notes: 'Gate code 1234' }, apiaryId);
    await shareAndSync({ hiveId });
    expect(await device.listRecords('apiaries')).toMatchObject([{ name: 'Orchard', lat: 45.76, lon: 4.84, notes: '' }]);
  });

  it("lets the member download the owner's photo", async () => {
    const photoId = await addOwnerHistory(hiveId);
    await shareAndSync({ hiveId });
    await downloadPhoto(photoId);
    expect(device.photoFiles.files.get(`${photoId}.jpg`)).toEqual(jpeg);
  });

  it('leaves no record or file on the device after a revocation', async () => {
    const photoId = await addOwnerHistory(hiveId);
    await saveWideHarvest();
    const shareId = await shareAndSync({ hiveId });
    await moveToHeath(hiveId);
    await downloadPhoto(photoId);
    await endShare(owner, shareId);
    await syncDevice();
    expect(await listNonEmptyTables()).toEqual([]);
    expect(device.photoFiles.files.size).toBe(0);
  });

  it('keeps in "Not saved" an edit whose form was open during a revocation', async () => {
    const shareId = await shareAndSync({ hiveId });
    await endShare(owner, shareId);
    await syncDevice();
    await device.store.saveEdits([
      { table: 'hives', id: hiveId, fields: { origin: 'Split' }, fallbackFields: { apiaryId, name: 'H1' } },
    ]);
    await syncDevice();
    expect(await device.store.runQuery(listRejectedGroups)).toMatchObject([{ entry: { row: { origin: 'Split' } } }]);
    expect(await listNonEmptyTables()).toEqual([]);
  });

  it('replaces the old apiary with a redacted new one when it moves', async () => {
    await shareAndSync({ hiveId });
    await moveToHeath(hiveId);
    expect(await device.listRecords('apiaries')).toMatchObject([{ name: 'Heath', notes: '' }]);
  });

  it('keeps the old apiary while another shared hive stands there', async () => {
    for (const id of hiveIds) await shareAndSync({ hiveId: id });
    await moveToHeath(hiveId);
    expect(await listNames('apiaries')).toEqual(['Heath', 'Orchard']);
  });
});

describe('a draft after a revocation', () => {
  let shareId;

  beforeEach(async () => {
    await owner.saveRecord('hives', { notes: 'Padlock 1234' }, hiveId);
    shareId = await shareAndSync({ hiveId });
  });

  async function revokeWithDraft(draftKey, values) {
    await saveDraft(device.store, draftKey, { values });
    await endShare(owner, shareId);
    await syncDevice();
    return findDraft(device.store.database, draftKey);
  }

  it('stays whole when it is a new record', async () => {
    const values = { hiveId, notes: 'Two queen cells' };
    expect(await revokeWithDraft(`visits.new.${hiveId}`, values)).toEqual({ values });
  });

  it("loses the owner's text, and keeps what only the member entered", async () => {
    const ownValues = { origin: 'Split', queenYear: 2024 };
    const draft = await revokeWithDraft(`hives.${hiveId}`, { ...ownValues, notes: 'Padlock 1234, rusty' });
    expect(draft).toEqual({ values: ownValues });
  });

  it("is deleted when it held only the owner's text", async () => {
    expect(await revokeWithDraft(`hives.${hiveId}`, { notes: 'Padlock 1234, rusty' })).toBeUndefined();
  });

  it('is deleted when the "Not saved" entry of its record is discarded', async () => {
    await device.saveRecord('hives', { origin: 'Split' }, hiveId);
    await revokeWithDraft(`hives.${hiveId}`, { notes: 'Padlock 1234, rusty' });
    const [{ entry }] = await device.store.runQuery(listRejectedGroups);
    await discardRejectedEntry(device.store, device.photoFiles, entry);
    expect(await findDraft(device.store.database, `hives.${hiveId}`)).toBeUndefined();
  });
});

describe('a shared apiary', () => {
  it('includes a hive that is added later', async () => {
    await shareAndSync({ apiaryId });
    await owner.saveRecord('hives', { apiaryId, name: 'H3' });
    await syncDevice();
    expect(await listNames('hives')).toEqual(['H1', 'H2', 'H3']);
  });

  it('brings the history of a hive that moves in', async () => {
    const heath = await owner.createApiary('Heath', ['H3']);
    await addOwnerHistory(heath.hiveId);
    await shareAndSync({ apiaryId });
    await owner.saveRecord('moves', {
      hiveId: heath.hiveId,
      fromApiaryId: heath.apiaryId,
      toApiaryId: apiaryId,
      at: 1,
    });
    await syncDevice();
    expect(await device.listRecords('visits')).toMatchObject([{ hiveId: heath.hiveId }]);
  });

  it('withdraws a hive that moves out, with its history', async () => {
    await addOwnerHistory(hiveId);
    await shareAndSync({ apiaryId });
    await moveToHeath(hiveId);
    expect(await listNames('hives')).toEqual(['H2']);
    expect(await listNonEmptyTables()).toEqual(['apiaries', 'hives', 'shares']);
  });

  it('leaves a hive that is also shared by itself when it is revoked', async () => {
    await shareAndSync({ hiveId });
    await endShare(owner, await shareAndSync({ apiaryId }));
    await syncDevice();
    expect(await listNames('hives')).toEqual(['H1']);
  });

  it('gives the owner a hive and its visit that an editor made offline', async () => {
    await shareAndSync({ apiaryId });
    await device.saveRecord('visits', { hiveId: await device.saveRecord('hives', { apiaryId, name: 'H3' }), at: 1 });
    await syncDevice();
    expect(await owner.pullRows('visits')).toMatchObject([{ ownerId: owner.id, authorId: member.id }]);
  });
});

describe('a harvest over several hives', () => {
  let harvestId;
  beforeEach(async () => {
    harvestId = await saveWideHarvest();
    await shareAndSync({ hiveId });
  });

  it("shows only the shared hive's part", async () => {
    expect(await device.listRecords('harvests')).toMatchObject([{ hiveIds: [hiveId], weightKg: 15, notes: '' }]);
  });

  it('never merges that part back', async () => {
    await device.saveRecord('harvests', { honeyType: 'acacia' }, harvestId);
    await syncDevice();
    expect(await owner.pullRows('harvests')).toMatchObject([{ weightKg: 30, honeyType: 'lime' }]);
    expect(await device.listRecords('harvests')).toMatchObject([{ weightKg: 15, honeyType: 'lime' }]);
  });

  it('becomes whole once every hive is shared', async () => {
    await shareAndSync({ hiveId: hiveIds[1] });
    expect(await device.listRecords('harvests')).toMatchObject([{ weightKg: 30, isPartialView: false }]);
  });
});

describe("an editor's unsent work", () => {
  let shareId;
  let photoId;
  beforeEach(async () => {
    shareId = await shareAndSync({ hiveId });
    const visitId = await device.saveRecord('visits', { hiveId, at: 1, notes: 'Queen cells' });
    photoId = await device.saveRecord('photos', { hiveId, visitId });
    device.photoFiles.files.set(`${photoId}.jpg`, jpeg);
  });

  const listGroups = () => device.store.runQuery(listRejectedGroups);
  const listEntries = async () => (await listGroups()).flatMap((group) => [group.entry, ...group.photoEntries]);

  async function revokeAndSync() {
    await endShare(owner, shareId);
    await syncDevice();
  }

  async function shareAgainAndResend() {
    await shareAndSync({ hiveId });
    for (const entry of await listEntries()) await resendRejectedEntry(device.store, entry);
    await syncDevice();
  }

  it.each([
    ['a revocation', () => endShare(owner, shareId)],
    ['a change to viewer', () => changeRole(owner, shareId, 'viewer')],
  ])('goes to "Not saved" after %s', async (_name, removeAccess) => {
    await removeAccess();
    await syncDevice();
    expect(await listGroups()).toMatchObject([
      {
        entry: { code: 'forbidden', row: { notes: 'Queen cells' } },
        photoEntries: [{ row: { id: photoId } }],
        hiveName: 'H1',
        canResend: false,
      },
    ]);
    expect(device.photoFiles.files.has(`${photoId}.jpg`)).toBe(true);
    expect(await device.loadUnsentWork()).toMatchObject({ changeCount: 0, pendingPhotoCount: 0 });
    expect(await owner.pullRows('visits')).toEqual([]);
  });

  it('keeps a photo whose record was sent but whose file was not', async () => {
    await device.account.sync.syncRecords();
    await revokeAndSync();
    expect(await listGroups()).toMatchObject([{ entry: { table: 'photos' }, hiveName: 'H1' }]);
    expect(device.photoFiles.files.has(`${photoId}.jpg`)).toBe(true);
  });

  it('counts a photo as sent when only the response was lost before a change to viewer', async () => {
    const restoreFetch = interceptFetch('/media/', (sendRequest) => sendRequest().then(failRequest));
    await syncDevice();
    restoreFetch();
    await changeRole(owner, shareId, 'viewer');
    await syncDevice();
    await device.account.photoQueue.retryUploads([photoId]);
    expect((await device.loadUnsentWork()).totalCount).toBe(0);
  });

  it('may be sent again once the role is restored', async () => {
    await revokeAndSync();
    await shareAndSync({ hiveId });
    expect(await listGroups()).toMatchObject([{ canResend: true }]);
  });

  it('reaches the owner, photo included, when it is sent again', async () => {
    await revokeAndSync();
    await shareAgainAndResend();
    expect(await owner.pullRows('visits')).toMatchObject([{ notes: 'Queen cells' }]);
    expect(await owner.pullRows('photos')).toMatchObject([{ uploadState: 'uploaded' }]);
    expect((await device.loadUnsentWork()).totalCount).toBe(0);
  });

  it("does not revert the owner's later edit of another field when it is sent again", async () => {
    await device.saveRecord('hives', { origin: 'Split' }, hiveId);
    await revokeAndSync();
    await owner.saveRecord('hives', { name: 'Blue' }, hiveId);
    await shareAgainAndResend();
    expect(await device.listRecords('hives')).toMatchObject([{ name: 'Blue', origin: 'Split' }]);
  });

  it('leaves no file when it is discarded', async () => {
    await revokeAndSync();
    for (const entry of await listEntries()) await discardRejectedEntry(device.store, device.photoFiles, entry);
    expect(device.photoFiles.files.size).toBe(0);
  });
});
