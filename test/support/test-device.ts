import 'fake-indexeddb/auto';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { inject } from 'vitest';
import { openLokiConnection } from '../../platforms/browser/loki-connection';
import { openAccount } from '../../src/app/data/account';
import { SessionStore } from '../../src/app/data/api/session-store';
import { DATABASE_SCHEMA } from '../../src/app/data/local/schema';
import { loadUnsentWork } from '../../src/app/data/sync/unsent-work';
import { createId } from '../../src/server/create-id';
import { MemoryNotifications } from './memory-notifications';
import { createMemoryPhotoFiles, createMemorySecrets } from './memory-stores';

/** Opens WatermelonDB on the adapter of the current vitest project: LokiJS on IndexedDB, or SQLite on a file. */
export async function openConnection(directory, databaseName, databaseSchema = DATABASE_SCHEMA) {
  if (inject('adapter') === 'loki') return openLokiConnection(databaseName, databaseSchema);
  const { default: SQLiteAdapter } = await import('@nozbe/watermelondb/adapters/sqlite');
  const adapter = new SQLiteAdapter({ ...databaseSchema, dbName: path.join(directory, `${databaseName}.db`) });
  await adapter.initializingPromise;
  return { adapter, flushWrites: async () => undefined };
}

/** The app's real data layer, without screens or background sync. */
export class TestDevice {
  id = createId();
  secrets = createMemorySecrets();
  photoFiles = createMemoryPhotoFiles();
  deletedStorageNames = [];
  notifications = new MemoryNotifications();
  sessions;
  account;

  constructor(readonly server) {}

  static async signIn(server, email?) {
    const device = new TestDevice(server);
    const sessions = await SessionStore.loadSession(device.secrets);
    await sessions.startSession((await server.signIn(email)).session);
    await device.restartApp();
    return device;
  }

  /** Opens the account from what is stored, as after the process was killed. */
  async restartApp() {
    const openStorage = async (storageName) => ({
      database: await openConnection(this.server.dataDirectory, `${storageName}_${this.id}`),
      photoFiles: this.photoFiles,
      deleteStorage: async () => void this.deletedStorageNames.push(storageName),
    });
    this.sessions = await SessionStore.loadSession(this.secrets);
    this.account = await openAccount(
      {
        serverUrl: this.server.url,
        getRandomBytes: randomBytes,
        openStorage,
        secrets: this.secrets,
        notifications: this.notifications,
        languageTags: ['en'],
      },
      this.sessions,
      this.sessions.getValue(),
    );
  }

  get email() {
    return this.account.user.email;
  }

  get store() {
    return this.account.store;
  }

  /** Creates a record, or with `id` updates it. Resolves to its id. */
  async saveRecord(table, fields, id = this.store.createId()) {
    await this.store.saveEdits([{ table, id, fields }]);
    return id;
  }

  async createHive(name = 'H1') {
    const apiaryId = await this.saveRecord('apiaries', { name: 'Orchard' });
    return { apiaryId, hiveId: await this.saveRecord('hives', { apiaryId, name }) };
  }

  listRecords(table, filter?) {
    return this.store.runQuery((reader) => reader.listRecords(table, filter));
  }

  loadUnsentWork() {
    return this.store.runQuery(loadUnsentWork);
  }

  /** Resolves to the sync's failure, or null. */
  async syncAll() {
    await this.account.syncAll();
    return this.account.sync.status.getValue().failure;
  }
}
