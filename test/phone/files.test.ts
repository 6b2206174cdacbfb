import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import { EXPORT_DIRECTORY, exportFile } from '../../platforms/phone/export-file';
import { createPhotoFileStore } from '../../platforms/phone/photo-file-store';
import { MAX_PHOTO_EDGE_PIXELS } from '../../src/domain/limits';

jest.mock('react-native-blob-util', () => require('./support/fake-blob-util'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_URL = 'data:image/jpeg,pixels';
const PROTECTED_URL = `${process.env.TEST_SERVER_URL}/media/0123456789abcdef`;

const readUri = (uri) => readFile(fileURLToPath(uri), 'utf8');
let directory;
let photoFiles;

beforeEach(async () => {
  directory = `${BlobUtil.fs.dirs.DocumentDir}/${randomUUID()}`;
  await BlobUtil.fs.mkdir(directory);
  photoFiles = createPhotoFileStore(directory);
});

/** Makes the next decoded image have `initialSize`. Returns the native objects, as they are created. */
function mockDecodedImage(initialSize) {
  let size = initialSize;
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const outputPath = `${directory}/manipulator output.jpg`;
      const saveAsync = async () => {
        await writeFile(outputPath, 'encoded');
        return { ...size, uri: pathToFileURL(outputPath).href };
      };
      const image = { ...size, saveAsync, release: jest.fn() };
      nativeObjects.push(image);
      return image;
    },
  };
  const nativeObjects = [context];
  ImageManipulator.manipulate.mockReturnValue(context);
  return nativeObjects;
}

describe('photo files', () => {
  test('an imported image is scaled down and stored', async () => {
    mockDecodedImage({ width: 3000, height: 6000 });
    const size = await photoFiles.importImage('a.jpg', 'file:///camera.jpg');
    expect(size).toEqual({ width: MAX_PHOTO_EDGE_PIXELS / 2, height: MAX_PHOTO_EDGE_PIXELS });
    expect(await readUri(await photoFiles.getFileUri('a.jpg'))).toBe('encoded');
  });

  test('an import releases every native object', async () => {
    const nativeObjects = mockDecodedImage({ width: 3000, height: 6000 });
    await photoFiles.importImage('a.jpg', 'file:///camera.jpg');
    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  test('a download replaces an existing file', async () => {
    await photoFiles.downloadFile('a.jpg', 'data:image/jpeg,previous');
    await photoFiles.downloadFile('a.jpg', JPEG_URL);
    expect(await readUri(await photoFiles.getFileUri('a.jpg'))).toBe('pixels');
  });

  test.each([
    ["a captive portal's page", 'data:text/html,Sign in'],
    ['an error response', PROTECTED_URL],
  ])('%s is not stored as a photo', async (_description, url) => {
    await expect(photoFiles.downloadFile('a.jpg', url)).rejects.toThrow('Expected status 200 with type image/jpeg');
    expect(await photoFiles.getFileUri('a.jpg')).toBeNull();
  });

  test("a refused upload resolves to the server's response", async () => {
    await photoFiles.downloadFile('a.jpg', JPEG_URL);
    const response = await photoFiles.uploadFile('a.jpg', PROTECTED_URL, { 'content-type': 'image/jpeg' });
    expect(response).toEqual({ status: 401, body: expect.stringContaining('"code"') });
  });

  test('deleting continues past a missing file', async () => {
    await photoFiles.downloadFile('a.jpg', JPEG_URL);
    await photoFiles.deleteFiles(['missing.jpg', 'a.jpg']);
    expect(await photoFiles.getFileUri('a.jpg')).toBeNull();
  });
});

describe('export', () => {
  const getSharedUri = () => shareAsync.mock.lastCall[0];

  test('text is shared as a UTF-8 file', async () => {
    await exportFile({ fileName: 'récoltes #1.csv', mimeType: 'text/csv', content: { text: 'Châtaignier;12' } });
    expect(await readUri(getSharedUri())).toBe('Châtaignier;12');
  });

  test('a slash in the file name does not leave the export directory', async () => {
    await exportFile({ fileName: '../Hive 1/2.csv', mimeType: 'text/csv', content: { text: '' } });
    expect(path.dirname(fileURLToPath(getSharedUri()))).toBe(EXPORT_DIRECTORY);
  });

  test('a stored photo can be shared twice under one name', async () => {
    await photoFiles.downloadFile('a.jpg', JPEG_URL);
    const file = { fileName: 'H1.jpg', mimeType: 'image/jpeg', content: { uri: await photoFiles.getFileUri('a.jpg') } };
    await exportFile(file);
    await exportFile(file);
    expect(await readUri(getSharedUri())).toBe('pixels');
  });

  test('a URL is downloaded, whatever the charset of its response', async () => {
    await exportFile({ fileName: 'a.csv', mimeType: 'text/csv', content: { uri: 'data:text/csv;charset=utf-8,rows' } });
    expect(await readUri(getSharedUri())).toBe('rows');
  });
});
