import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import BlobUtil from 'react-native-blob-util';
import type { PhotoFileStore } from '../../src/app/device';
import { fitPhotoSize, PHOTO_JPEG_QUALITY, PHOTO_TRANSFER_TIMEOUT_MS } from '../../src/domain/photos';
import { deletePath, downloadToPath, moveFile, toFilePath, toFileUri } from './file-system';

/** Decoding applies the EXIF orientation. Encoding the bitmap drops the metadata, the GPS position included. */
async function encodeResizedJpeg(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    const originalImage = await context.renderAsync();
    nativeObjects.push(originalImage);
    const resizedImage = await context.resize(fitPhotoSize(originalImage)).renderAsync();
    nativeObjects.push(resizedImage);
    return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  } finally {
    // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function createPhotoFileStore(directory: string): PhotoFileStore {
  const getPath = (fileName: string) => `${directory}/${fileName}`;
  return {
    async importImage(fileName, sourceUri) {
      const { uri, width, height } = await encodeResizedJpeg(sourceUri);
      await moveFile(toFilePath(uri), getPath(fileName));
      return { width, height };
    },

    async getFileUri(fileName) {
      const path = getPath(fileName);
      return (await BlobUtil.fs.exists(path)) ? toFileUri(path) : null;
    },

    downloadFile: (fileName, url) => downloadToPath(url, getPath(fileName), 'image/jpeg'),

    async uploadFile(fileName, url, headers) {
      const body = BlobUtil.wrap(getPath(fileName));
      const response = await BlobUtil.config({ timeout: PHOTO_TRANSFER_TIMEOUT_MS }).fetch('PUT', url, headers, body);
      return { status: response.info().status, body: await response.text() };
    },

    async deleteFiles(fileNames) {
      for (const fileName of fileNames) await deletePath(getPath(fileName));
    },
  };
}
