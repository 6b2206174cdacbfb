import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_NOTES_LENGTH, MAX_PUSH_RECORDS, MEBIBYTE } from '../../src/domain/limits';
import { DAY_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import { purgeDeletedPhotos } from '../../src/server/features/media/purge-photos-job';
import { DEFAULT_STORAGE_LIMITS } from '../../src/server/settings';
import { createJpeg } from '../support/jpeg';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const storageLimits = { ...DEFAULT_STORAGE_LIMITS };
const server = await startTestServer({ settings: { role: 'api', storageLimits } });
// Decoders ignore what follows the image. The padding makes the thumbnail's size negligible.
const jpeg = Buffer.concat([await createJpeg(), Buffer.alloc(100_000)]);
const ONE_PHOTO_BYTES = jpeg.length * 1.5;
let user;
let hiveId;
let visitId;

beforeEach(async () => {
  Object.assign(storageLimits, DEFAULT_STORAGE_LIMITS);
  user = await server.signIn();
  ({ hiveId } = await user.createApiary());
  visitId = await user.saveRecord('visits', { hiveId, at: 1, notes: 'x'.repeat(MAX_NOTES_LENGTH) });
});

const savePhoto = (author = user) => author.saveRecord('photos', { visitId });
const uploadPhoto = async (photoId, author = user) =>
  (await author.sendRequest('PUT', `/media/${photoId}`, jpeg)).status;
const listPhotoFiles = () => readdir(path.join(server.dataDirectory, 'users', user.id, 'visits', visitId));

async function runPurgeOnDays(...days) {
  for (const day of days) await purgeDeletedPhotos(server.context, Date.now() + day * DAY_MS);
}

describe('the photo limit', () => {
  beforeEach(() => {
    storageLimits.photoBytes = ONE_PHOTO_BYTES;
  });

  it('holds against concurrent uploads', async () => {
    const photoIds = [await savePhoto(), await savePhoto(), await savePhoto()];
    expect((await Promise.all(photoIds.map((id) => uploadPhoto(id)))).sort()).toEqual([200, 413, 413]);
    expect(await listPhotoFiles()).toHaveLength(2);
  });

  it('counts a repeated upload once', async () => {
    const photoId = await savePhoto();
    expect([await uploadPhoto(photoId), await uploadPhoto(photoId)]).toEqual([200, 200]);
  });

  it("counts a member's photo against the member", async () => {
    const editor = await server.signIn();
    await shareWith(user, editor, { hiveId }, 'editor');
    expect([await uploadPhoto(await savePhoto(editor), editor), await uploadPhoto(await savePhoto())]).toEqual([
      200, 200,
    ]);
  });

  it('stops counting a purged photo', async () => {
    const photoId = await savePhoto();
    await uploadPhoto(photoId);
    await user.saveRecord('photos', { deleted: true }, photoId);
    await runPurgeOnDays(0, 30);
    expect(await uploadPhoto(await savePhoto())).toBe(200);
  });
});

describe("a photo's files", () => {
  let photoId;

  beforeEach(async () => {
    photoId = await savePhoto();
    await uploadPhoto(photoId);
  });

  it.each(['photos', 'visits', 'hives'])('are removed 30 days after the deletion of its %s record', async (table) => {
    await user.saveRecord(table, { deleted: true }, { photos: photoId, visits: visitId, hives: hiveId }[table]);
    await runPurgeOnDays(0, 30);
    expect(await listPhotoFiles()).toEqual([]);
    expect(await user.pullRows('photos')).toMatchObject([{ deleted: true, uploadState: 'pending', storagePath: '' }]);
  });

  it('stay for 29 days after a deletion', async () => {
    await user.saveRecord('photos', { deleted: true }, photoId);
    await runPurgeOnDays(0, 29);
    expect(await listPhotoFiles()).toHaveLength(2);
  });

  it('stay when another photo of the visit is deleted', async () => {
    const otherPhotoId = await savePhoto();
    await uploadPhoto(otherPhotoId);
    await user.saveRecord('photos', { deleted: true }, otherPhotoId);
    await runPurgeOnDays(0, 30);
    expect((await listPhotoFiles()).sort()).toEqual([`${photoId}.jpg`, `${photoId}.thumbnail.jpg`]);
  });

  it('get 30 days again after a deletion that was undone', async () => {
    for (const [day, deleted] of [true, false, true].entries()) {
      await user.saveRecord('photos', { deleted }, photoId);
      await runPurgeOnDays(day);
    }
    await runPurgeOnDays(31);
    expect(await listPhotoFiles()).toHaveLength(2);
  });
});

describe('an account at its record limit', () => {
  beforeEach(() => {
    storageLimits.recordBytes = MAX_NOTES_LENGTH;
  });

  const pushVisit = async (author, fields) =>
    (await author.pushRows('visits', { id: createId(), hiveId, at: 2, ...fields })).body;

  it('defers a new record', async () => {
    expect(await pushVisit(user)).toMatchObject({ rejected: [], deferred: [{ code: 'quotaExceeded' }] });
  });

  it("defers a member's new record", async () => {
    const editor = await server.signIn();
    await shareWith(user, editor, { hiveId }, 'editor');
    expect((await pushVisit(editor)).deferred).toMatchObject([{ code: 'quotaExceeded' }]);
  });

  it('takes a deletion', async () => {
    expect(await pushVisit(user, { id: visitId, deleted: true })).toEqual({ rejected: [], deferred: [] });
  });

  it('has room again once a record shrinks', async () => {
    await user.saveRecord('visits', { notes: 'Short' }, visitId);
    expect(await pushVisit(user)).toEqual({ rejected: [], deferred: [] });
  });
});

describe('the response to a push', () => {
  const LONG_TEXT = 'x'.repeat(MEBIBYTE);

  it.each([
    ['id', { id: LONG_TEXT }],
    ['field name', { [LONG_TEXT]: 1 }],
    ['nested field name', { weather: { [LONG_TEXT]: 1 } }],
    ['list of invalid items', { photoIds: Array(500_000).fill(1) }],
    ['set of invalid fields', Object.fromEntries(Array.from({ length: 200_000 }, (_, index) => [`f${index}`, 1e308]))],
    ['set of invalid nested fields', { weather: { ...Array(200_000).fill(1) } }],
  ])('stays small for a very long %s', async (_name, fields) => {
    const { body } = await user.pushRows('visits', { id: createId(), hiveId, at: 1, ...fields });
    expect(body.rejected).toHaveLength(1);
    expect(JSON.stringify(body).length).toBeLessThan(4096);
  });

  it('names every refused record, without a copy of the stored one each time', async () => {
    const { body } = await user.pushRows('visits', ...Array(MAX_PUSH_RECORDS).fill({ id: visitId, updatedAt: -1 }));
    expect(body.rejected.length + body.deferred.length).toBe(MAX_PUSH_RECORDS);
    expect(JSON.stringify(body).length).toBeLessThan(2 * MEBIBYTE);
  });
});
