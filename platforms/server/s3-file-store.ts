import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../../src/domain/time';
import type { FileStore } from '../../src/server/services';

/** It includes the time that a slow device takes to download the object through the server. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_RETRIES = 3;
const DELETE_CONCURRENCY = 8;

export interface S3Settings {
  /** `https://bucket.host` or `https://host/bucket` */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

class S3Error extends Error {
  constructor(
    method: string,
    status: number,
    readonly code = 'Unknown',
  ) {
    super(`S3 answered ${method} with status ${status} (${code}).`);
  }
}

/** Enough for S3's error codes and URL-encoded keys, which hold no markup. */
function listElementTexts(xml: string, elementName: string): string[] {
  return xml.match(new RegExp(`(?<=<${elementName}>)[^<]+`, 'g')) ?? [];
}

export function createS3FileStore({ bucketUrl, ...credentials }: S3Settings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: MAX_RETRIES });
  const baseUrl = bucketUrl.replace(/\/$/, '');
  const getObjectUrl = (key: string) => `${baseUrl}/${key.split('/').map(encodeURIComponent).join('/')}`;

  /** Resolves to null when the object does not exist. A missing bucket is an error. */
  async function sendRequest(method: string, url: string, body?: Buffer): Promise<Response | null> {
    // Signing the hash makes the store refuse a body that was damaged in transit.
    const bodyHash = createHash('sha256')
      .update(body ?? '')
      .digest('hex');
    const response = await client.fetch(url, {
      method,
      body,
      headers: { 'x-amz-content-sha256': bodyHash },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const [code] = listElementTexts(await response.text(), 'Code');
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new S3Error(method, response.status, code);
  }

  /** Lists at most 1,000 keys. */
  async function listFirstKeys(prefix: string): Promise<string[]> {
    const query = `list-type=2&encoding-type=url&prefix=${encodeURIComponent(prefix)}`;
    const response = await sendRequest('GET', `${baseUrl}/?${query}`);
    const encodedKeys = listElementTexts((await response?.text()) ?? '', 'Key');
    return encodedKeys.map((key) => decodeURIComponent(key.replaceAll('+', ' ')));
  }

  const deleteObject = (key: string) => sendRequest('DELETE', getObjectUrl(key));

  return {
    async writeFile(path, content) {
      await sendRequest('PUT', getObjectUrl(path), content);
    },

    async readFile(path) {
      const response = await sendRequest('GET', getObjectUrl(path));
      return response?.body ? Readable.fromWeb(response.body) : null;
    },

    async deletePath(path) {
      let keys = [path];
      while (keys.length > 0) {
        await pLimit(DELETE_CONCURRENCY).map(keys, deleteObject);
        keys = await listFirstKeys(`${path}/`);
      }
    },
  };
}
