import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { toPromise } from '@nozbe/watermelondb/utils/fp/Result';
import BlobUtil from 'react-native-blob-util';
import { DATABASE_SCHEMA } from '../../src/app/data/local/schema';
import type { AccountStorage } from '../../src/app/device';
import { EXPORT_DIRECTORY } from './export-file';
import { deletePath, ensureDirectory } from './file-system';
import { createPhotoFileStore } from './photo-file-store';

export async function openStorage(storageName: string): Promise<AccountStorage> {
  // The JSI mode needs RCTCxxBridge, which React Native's new architecture does not run.
  const adapter = new SQLiteAdapter({ ...DATABASE_SCHEMA, dbName: storageName, jsi: false });
  await adapter.initializingPromise;
  // Not CacheDir: the system may empty it while a photo still waits for its upload.
  const photoDirectory = `${BlobUtil.fs.dirs.DocumentDir}/${storageName}_photos`;
  await ensureDirectory(photoDirectory);
  return {
    // SQLite commits each batch before it resolves.
    database: { adapter, flushWrites: async () => undefined },
    photoFiles: createPhotoFileStore(photoDirectory),
    async deleteStorage() {
      await Promise.all([
        toPromise((callback) => adapter.unsafeResetDatabase(callback)),
        deletePath(photoDirectory),
        deletePath(EXPORT_DIRECTORY),
      ]);
    },
  };
}
