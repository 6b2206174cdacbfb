import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';
import type { PickedDocument } from '../../src/app/device';
import { ARCHIVE_TRANSFER_TIMEOUT_MS } from '../../src/domain/imports/limits';
import { deletePath, toFilePath } from './file-system';

/** Every type is offered, because Android's file providers disagree on the media type of a CSV file. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const cachedPath = toFilePath(asset.uri);
  return {
    fileName: asset.name,
    byteCount: asset.size ?? 0,
    async uploadFile(url, headers) {
      const allHeaders = { ...headers, 'Content-Type': 'application/octet-stream' };
      const response = await BlobUtil.config({ timeout: ARCHIVE_TRANSFER_TIMEOUT_MS }).fetch(
        'POST',
        url,
        allHeaders,
        BlobUtil.wrap(cachedPath),
      );
      return { status: response.info().status, body: await response.text() };
    },
    releaseFile: () => deletePath(cachedPath),
  };
}
