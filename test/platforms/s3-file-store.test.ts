import pLimit from 'p-limit';
import { expect, it } from 'vitest';
import { createFileStore } from '../../platforms/server/create-file-store';
import { createS3FileStore } from '../../platforms/server/s3-file-store';
import { describeFileStoreContract } from '../support/file-store-contract';
import { createJpeg } from '../support/jpeg';
import { startSeaweedFs } from '../support/seaweedfs';
import { startTestServer } from '../support/test-server';

const settings = await startSeaweedFs();
const files = createFileStore({
  S3_BUCKET_URL: settings.bucketUrl,
  S3_REGION: settings.region,
  S3_ACCESS_KEY_ID: settings.accessKeyId,
  S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
});
const server = await startTestServer({ services: { files } });

describeFileStoreContract(files);

it('deletes a directory with more keys than one listing holds', async () => {
  const paths = Array.from({ length: 1001 }, (_, index) => `many/${String(index).padStart(4, '0')}`);
  await pLimit(16).map(paths, (path) => files.writeFile(path, Buffer.alloc(0)));
  await files.deletePath('many');
  expect(await files.readFile(paths.at(-1))).toBeNull();
});

it('rejects when the secret key is wrong', async () => {
  const wrongKeyFiles = createS3FileStore({ ...settings, secretAccessKey: 'wrong' });
  await expect(wrongKeyFiles.readFile('photo.jpg')).rejects.toThrow('403 (SignatureDoesNotMatch)');
});

it('does not take a missing bucket for a missing file', async () => {
  const missingBucketFiles = createS3FileStore({ ...settings, bucketUrl: `${settings.bucketUrl}-missing` });
  await expect(missingBucketFiles.readFile('photo.jpg')).rejects.toThrow('404 (NoSuchBucket)');
});

it('serves an uploaded photo from the bucket', async () => {
  const jpeg = await createJpeg();
  const user = await server.signIn();
  const visitId = await user.saveRecord('visits', { hiveId: (await user.createApiary()).hiveId, at: 0 });
  const mediaPath = `/media/${await user.saveRecord('photos', { visitId })}`;
  await user.sendRequest('PUT', mediaPath, jpeg);
  const response = await fetch(server.url + (await user.sendRequest('GET', mediaPath)).body.url);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(jpeg);
});
