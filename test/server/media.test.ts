import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../src/domain/limits';
import { createJpeg } from '../support/jpeg';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const jpeg = await createJpeg();
let user;
let visitId;
let photoId;

beforeEach(async () => {
  user = await server.signIn();
  visitId = await user.saveRecord('visits', { hiveId: (await user.createApiary()).hiveId, at: 0 });
  photoId = await user.saveRecord('photos', { visitId, width: 640, height: 480 });
});

const uploadPhoto = (uploader, body) =>
  uploader.sendRequest('PUT', `/media/${photoId}`, body, { 'content-type': 'image/jpeg' });

async function uploadAndSign() {
  await uploadPhoto(user, jpeg);
  return (await user.sendRequest('GET', `/media/${photoId}`)).body;
}

it("stores the file under its uploader's directory", async () => {
  await uploadPhoto(user, jpeg);
  const storagePath = `users/${user.id}/visits/${visitId}/${photoId}.jpg`;
  expect(await readFile(path.join(server.dataDirectory, storagePath))).toEqual(jpeg);
  expect(await user.pullRows('photos')).toMatchObject([{ uploadState: 'uploaded', storagePath }]);
});

it.each([
  ['url', 640],
  ['thumbnailUrl', 320],
])('serves %s without a token, %i px wide', async (urlName, width) => {
  const response = await fetch(server.url + (await uploadAndSign())[urlName]);
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width });
});

it('refuses a signed URL with a changed expiry', async () => {
  const { url } = await uploadAndSign();
  expect((await server.sendRequest('GET', url.replace('expires=1', 'expires=2'))).status).toBe(403);
});

it('refuses a signed URL after ten minutes', async () => {
  const { url } = await uploadAndSign();
  vi.setSystemTime(Date.now() + 601_000);
  onTestFinished(() => vi.useRealTimers());
  expect((await server.sendRequest('GET', url)).status).toBe(403);
});

it.each([
  ['an empty body', Buffer.alloc(0)],
  ['a PNG', await sharp(jpeg).png().toBuffer()],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
  ['a JPEG signature followed by text', Buffer.concat([jpeg.subarray(0, 3), Buffer.from('<html>')])],
])('refuses %s', async (_description, body) => {
  expect(await uploadPhoto(user, body)).toMatchObject({ status: 415, body: { code: 'invalidJpeg' } });
});

it('refuses a file over the size limit', async () => {
  const response = await server.router.inject({
    method: 'PUT',
    url: `/media/${photoId}`,
    headers: { authorization: `Bearer ${user.session.accessToken}`, 'content-type': 'image/jpeg' },
    body: Buffer.alloc(MAX_PHOTO_BYTES + 1),
  });
  expect(response.statusCode).toBe(413);
});

it("refuses a stranger's upload", async () => {
  expect((await uploadPhoto(await server.signIn(), jpeg)).status).toBe(404);
});

it('gives a stranger no URL', async () => {
  await uploadPhoto(user, jpeg);
  expect((await (await server.signIn()).sendRequest('GET', `/media/${photoId}`)).status).toBe(404);
});
