import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_STORAGE_LIMITS } from '../../src/server/settings';
import { createJpeg } from '../support/jpeg';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const storageLimits = { ...DEFAULT_STORAGE_LIMITS };
const server = await startTestServer({ settings: { role: 'api', storageLimits } });
const raiseLimits = () => Object.assign(storageLimits, DEFAULT_STORAGE_LIMITS);
let device;
let photoId;

beforeEach(async () => {
  raiseLimits();
  device = await TestDevice.signIn(server);
  const { hiveId } = await device.createHive();
  photoId = await device.saveRecord('photos', {
    hiveId,
    visitId: await device.saveRecord('visits', { hiveId, at: 1 }),
  });
  device.photoFiles.files.set(`${photoId}.jpg`, await createJpeg());
});

describe('with no room for records', () => {
  beforeEach(async () => {
    storageLimits.recordBytes = 0;
    await device.syncAll();
  });

  it('keeps the changes queued', async () => {
    expect(await device.loadUnsentWork()).toMatchObject({ changeCount: 4, pendingPhotoCount: 1, rejectedCount: 0 });
  });

  it('reports the exceeded quota', () => {
    expect(device.account.sync.isQuotaExceeded.getValue()).toBe(true);
  });

  it('sends everything once there is room', async () => {
    raiseLimits();
    await device.syncAll();
    expect((await device.loadUnsentWork()).totalCount).toBe(0);
    expect(device.account.sync.isQuotaExceeded.getValue()).toBe(false);
  });
});

describe('with no room for photos', () => {
  beforeEach(async () => {
    storageLimits.photoBytes = 0;
    await device.syncAll();
  });

  it('syncs the records, and still reports the cause after a restart', async () => {
    await device.restartApp();
    const expected = { changeCount: 0, failedPhotoIds: [photoId], isPhotoQuotaExceeded: true };
    expect(await device.loadUnsentWork()).toMatchObject(expected);
  });

  it('uploads the photo on a retry once there is room', async () => {
    raiseLimits();
    await device.account.photoQueue.retryUploads([photoId]);
    expect(await device.loadUnsentWork()).toMatchObject({ totalCount: 0, isPhotoQuotaExceeded: false });
  });
});
