import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';
import { pickDocument } from '../../platforms/phone/document-picker';
import { ensureDirectory, toFileUri } from '../../platforms/phone/file-system';
import { ApiUser } from '../support/api-user';

jest.mock('react-native-blob-util', () => require('./support/fake-blob-util'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CACHED_PATH = `${BlobUtil.fs.dirs.CacheDir}/visites été.csv`;

async function pickCsvFile() {
  await ensureDirectory(BlobUtil.fs.dirs.CacheDir);
  await BlobUtil.fs.writeFile(CACHED_PATH, 'Date,Hive\n2024-05-21,H1');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'visites été.csv', size: 23, uri: toFileUri(CACHED_PATH) }],
  });
  return pickDocument();
}

test('a picked document reaches the importer', async () => {
  const user = await ApiUser.signIn(process.env.TEST_SERVER_URL);
  const { uploadFile } = await pickCsvFile();
  const { body } = await uploadFile(`${user.serverUrl}/imports?fileName=visits.csv`, {
    authorization: `Bearer ${user.session.accessToken}`,
  });
  const preview = await user.sendRequest('POST', `/imports/${JSON.parse(body).id}/preview`, { timeZone: 'UTC' });
  expect(preview.body.counts).toEqual({ visits: 1 });
});

test('releasing a document deletes its copy in the cache', async () => {
  await (await pickCsvFile()).releaseFile();
  expect(await BlobUtil.fs.exists(CACHED_PATH)).toBe(false);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});
