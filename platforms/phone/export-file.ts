import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import type { ExportedFile } from '../../src/app/device';
import { deletePath, downloadToPath, ensureDirectory, isFileUri, toFilePath, toFileUri } from './file-system';

/** A file stays here until sign-out, because the receiving app may read it after the share sheet has closed. */
export const EXPORT_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/exports`;

async function writeContent(path: string, { content, mimeType, downloadTimeoutMs }: ExportedFile): Promise<void> {
  if ('text' in content) await BlobUtil.fs.writeFile(path, content.text, 'utf8');
  else if (isFileUri(content.uri)) await BlobUtil.fs.cp(toFilePath(content.uri), path);
  else await downloadToPath(content.uri, path, mimeType, downloadTimeoutMs);
}

export async function exportFile(file: ExportedFile): Promise<void> {
  // `fileName` may contain a name that the user typed.
  const path = `${EXPORT_DIRECTORY}/${file.fileName.replace(/[/\\:*?"<>|]/g, '-')}`;
  await ensureDirectory(EXPORT_DIRECTORY);
  await deletePath(path);
  await writeContent(path, file);
  await shareAsync(toFileUri(path), { mimeType: file.mimeType });
}
