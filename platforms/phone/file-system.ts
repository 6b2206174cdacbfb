import BlobUtil from 'react-native-blob-util';
import { PHOTO_TRANSFER_TIMEOUT_MS } from '../../src/domain/photos';
import { rejectAfterTimeout } from './reject-after-timeout';

const { fs } = BlobUtil;
const FILE_SCHEME = 'file://';

/** react-native-blob-util takes paths. `<Image>` and the Expo modules take percent-encoded URIs. */
export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** Unlike `fs.mkdir`, accepts an existing directory. */
export async function ensureDirectory(path: string): Promise<void> {
  if (!(await fs.exists(path))) await fs.mkdir(path);
}

/** Deletes a file or a directory tree. Unlike `fs.unlink` on Android, accepts a missing path. */
export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Unlike `fs.mv` on iOS, replaces an existing file. */
export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  await deletePath(targetPath);
  await fs.mv(sourcePath, targetPath);
}

/** Strips parameters such as `charset`. */
function getMediaType(contentType = ''): string {
  return contentType.replace(/\s*;.*/, '').toLowerCase();
}

/** Rejects, and leaves `targetPath` as it was, unless the response is complete, has status 200 and has `mimeType`. */
export async function downloadToPath(
  url: string,
  targetPath: string,
  mimeType: string,
  timeoutMs = PHOTO_TRANSFER_TIMEOUT_MS,
): Promise<void> {
  const request = BlobUtil.config({ fileCache: true }).fetch('GET', url);
  // On Android, the library's `timeout` option does not apply to reading a response into a file.
  const response = await rejectAfterTimeout(request, timeoutMs).catch((error: unknown) => {
    request.cancel();
    throw error;
  });
  const { status, headers } = response.info();
  const contentType = Object.entries<string>(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];
  if (status !== 200 || getMediaType(contentType) !== getMediaType(mimeType)) {
    await deletePath(response.path());
    throw new Error(`Expected status 200 with type ${mimeType}, but received ${status} with type ${contentType}.`);
  }
  await moveFile(response.path(), targetPath);
}
