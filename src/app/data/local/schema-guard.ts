import type { AccountStorage, Device } from '../../device';
import { SCHEMA_VERSION } from './schema';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`The stored schema version is ${storedVersion}; this app supports up to ${SCHEMA_VERSION}.`);
  }
}

/**
 * WatermelonDB erases a database whose schema is newer than the app's, as after a rolled-back release. So the version
 * is also kept outside the database, and checked first.
 * @throws NewerSchemaError
 */
export async function openGuardedStorage(
  device: Pick<Device, 'openStorage' | 'secrets'>,
  storageName: string,
): Promise<AccountStorage> {
  const versionKey = `schemaVersion.${storageName}`;
  const storedVersion = Number(await device.secrets.getSecret(versionKey));
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion);

  const storage = await device.openStorage(storageName);
  // Written after the migration, so that the previous release still opens a database whose migration failed.
  if (storedVersion < SCHEMA_VERSION) await device.secrets.setSecret(versionKey, String(SCHEMA_VERSION));
  return {
    ...storage,
    async deleteStorage() {
      await storage.deleteStorage();
      await device.secrets.deleteSecret(versionKey);
    },
  };
}
