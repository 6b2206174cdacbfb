import type { Account } from '../account';

/**
 * Resolves to the absolute URL of a file that the server builds, for an `ExportedFile`. It syncs first, so that the
 * file includes this device's latest edits.
 */
export async function requestDownloadUrl({ api, sync }: Account, path: string, params: object): Promise<string> {
  await sync.syncRecords();
  const { url } = await api.requestJson<{ url: string }>(path, { body: params });
  return api.serverUrl + url;
}
