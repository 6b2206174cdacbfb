import { clear, createStore, delMany, get, set, type UseStore } from 'idb-keyval';
import type { AccountStorage, PhotoFileStore } from '../../src/app/device';
import { fitPhotoSize, PHOTO_JPEG_QUALITY, PHOTO_TRANSFER_TIMEOUT_MS } from '../../src/domain/photos';
import { openLokiConnection } from './loki-connection';

/** Drawing to a canvas applies the EXIF orientation, and drops all metadata, the GPS position included. */
async function drawResizedImage(sourceUri: string): Promise<OffscreenCanvas> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const { width, height } = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

function createPhotoFileStore(blobStore: UseStore): PhotoFileStore {
  const objectUrls = new Map<string, string>();
  return {
    async importImage(fileName, sourceUri) {
      const canvas = await drawResizedImage(sourceUri);
      await set(fileName, await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }), blobStore);
      return { width: canvas.width, height: canvas.height };
    },

    async getFileUri(fileName) {
      const blob = await get<Blob>(fileName, blobStore);
      if (!blob) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },

    async downloadFile(fileName, url) {
      const response = await fetch(url, { cache: 'no-store', signal: AbortSignal.timeout(PHOTO_TRANSFER_TIMEOUT_MS) });
      const blob = await response.blob();
      if (!response.ok || blob.type !== 'image/jpeg') {
        throw new Error(`Download of ${fileName} returned status ${response.status} with type ${blob.type}.`);
      }
      await set(fileName, blob, blobStore);
    },

    async uploadFile(fileName, url, headers) {
      const body = await get<Blob>(fileName, blobStore);
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        body,
        signal: AbortSignal.timeout(PHOTO_TRANSFER_TIMEOUT_MS),
      });
      return { status: response.status, body: await response.text() };
    },

    deleteFiles: (fileNames) => delMany(fileNames, blobStore),
  };
}

export async function openStorage(storageName: string): Promise<AccountStorage> {
  // Without it, the browser may evict unsent records when the disk fills. Not awaited: Firefox asks the user.
  void navigator.storage.persist();
  const database = await openLokiConnection(storageName);
  const blobStore = createStore(`${storageName}_photos`, 'files');
  return {
    database,
    photoFiles: createPhotoFileStore(blobStore),
    async deleteStorage() {
      await Promise.all([database.deleteDatabase(), clear(blobStore)]);
    },
  };
}
