import { createId } from '../../src/server/create-id';
import { describeError } from '../../src/server/describe-error';
import type { FileStore } from '../../src/server/services';
import { createDiskFileStore } from './disk-file-store';
import type { Environment } from './environment';
import { createS3FileStore } from './s3-file-store';

/** `parseEnvironment` guarantees either `DATA_DIR` or the whole S3 group. */
export function createFileStore(environment: Environment): FileStore {
  const {
    S3_BUCKET_URL: bucketUrl,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = environment;
  return bucketUrl && accessKeyId && secretAccessKey
    ? createS3FileStore({ bucketUrl, accessKeyId, secretAccessKey, region: environment.S3_REGION })
    : createDiskFileStore(String(environment.DATA_DIR));
}

/** Fails at start-up, instead of at the first photo. */
export async function checkFileStore(files: FileStore): Promise<void> {
  const path = `write-check-${createId()}`;
  try {
    await files.writeFile(path, Buffer.from('ok'));
    await files.deletePath(path);
  } catch (cause) {
    throw new Error(`Cannot store files. Check DATA_DIR or the S3_ variables: ${describeError(cause)}`, { cause });
  }
}
