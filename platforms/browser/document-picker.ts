import type { PickedDocument } from '../../src/app/device';
import { ARCHIVE_TRANSFER_TIMEOUT_MS } from '../../src/domain/imports/limits';
import { pickFiles } from './file-pickers';

export async function pickDocument(): Promise<PickedDocument | null> {
  const [file] = await pickFiles({ accept: '.csv,.tsv,.txt,.xlsx,.zip' });
  if (!file) return null;
  return {
    fileName: file.name,
    byteCount: file.size,
    async uploadFile(url, headers) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/octet-stream' },
        body: file,
        signal: AbortSignal.timeout(ARCHIVE_TRANSFER_TIMEOUT_MS),
      });
      return { status: response.status, body: await response.text() };
    },
  };
}
