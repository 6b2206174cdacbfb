import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { createJpeg } from '../support/jpeg';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let device;
let photoId;

beforeEach(async () => {
  device = await TestDevice.signIn(server);
  const { hiveId } = await device.createHive();
  photoId = await device.saveRecord('photos', {
    hiveId,
    visitId: await device.saveRecord('visits', { hiveId, at: 1 }),
  });
  device.photoFiles.files.set(`${photoId}.jpg`, await createJpeg());
  await device.account.sync.syncRecords();
});

afterEach(() => vi.useRealTimers());

async function runQueueAfterBackOff(runCount) {
  for (let run = 0; run < runCount; run += 1) {
    vi.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await device.account.photoQueue.uploadPhotos();
  }
}

it('uploads a pending photo', async () => {
  await device.syncAll();
  expect(await device.listRecords('photos')).toMatchObject([{ uploadState: 'uploaded' }]);
  expect((await device.loadUnsentWork()).totalCount).toBe(0);
});

it('waits before the second attempt', async () => {
  const handleUpload = vi.fn(failRequest);
  interceptFetch('/media/', handleUpload);
  await device.syncAll();
  await device.syncAll();
  expect(handleUpload).toHaveBeenCalledOnce();
});

it('marks a photo as failed after five attempts, and stops trying', async () => {
  const handleUpload = vi.fn(failRequest);
  interceptFetch('/media/', handleUpload);
  await runQueueAfterBackOff(7);
  expect(handleUpload).toHaveBeenCalledTimes(5);
  expect((await device.loadUnsentWork()).failedPhotoIds).toEqual([photoId]);
});

it('does not count attempts made without a connection', async () => {
  interceptFetch('/', failRequest);
  await runQueueAfterBackOff(7);
  expect(await device.loadUnsentWork()).toMatchObject({ pendingPhotoCount: 1, failedPhotoIds: [] });
});

it('uploads a failed photo on a manual retry', async () => {
  const restoreFetch = interceptFetch('/media/', failRequest);
  await runQueueAfterBackOff(5);
  restoreFetch();
  await device.account.photoQueue.retryUploads([photoId]);
  expect(await device.listRecords('photos')).toMatchObject([{ uploadState: 'uploaded' }]);
});
