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
import { DEVICE_DUMPS } from './device-dumps';
import { createJpeg } from './jpeg';
import { MemoryNotifications } from './memory-notifications';
import { createMemoryPhotoFiles, createMemorySecrets } from './memory-stores';

/** Opens WatermelonDB with LokiJS on IndexedDB, or with SQLite on a file. */
async function openConnection(adapterName, directory, databaseName) {
  if (adapterName === 'loki') return openLokiConnection(databaseName);
  const { default: SQLiteAdapter } = await import('@nozbe/watermelondb/adapters/sqlite');
  const adapter = new SQLiteAdapter({ ...DATABASE_SCHEMA, dbName: path.join(directory, `${databaseName}.db`) });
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
  connection;

  /** `adapterName` defaults to that of the current vitest project. */
  constructor(
    readonly server,
    readonly adapterName = inject('adapter'),
  ) {}

  static async signIn(server, email?, adapterName?) {
    return new TestDevice(server, adapterName).startSession(await server.signIn(email));
  }

  /** Signs `user` in on a device that holds the database in `dump`. */
  static async openDump(server, user, dump) {
    const device = new TestDevice(server);
    await DEVICE_DUMPS[device.adapterName].restoreDatabase(
      server.dataDirectory,
      `hivelog_${user.id}_${device.id}`,
      dump,
    );
    return device.startSession(user);
  }

  async startSession({ session }) {
    await (await SessionStore.loadSession(this.secrets)).startSession(session);
    await this.restartApp();
    return this;
  }

  /** Opens the account from what is stored, as after the process was killed. */
  async restartApp() {
    const openStorage = async (storageName) => {
      this.connection = await openConnection(this.adapterName, this.server.dataDirectory, `${storageName}_${this.id}`);
      return {
        database: this.connection,
        photoFiles: this.photoFiles,
        deleteStorage: async () => void this.deletedStorageNames.push(storageName),
      };
    };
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

  /** Saves a visit with one photo. Resolves to the photo's id. */
  async savePhoto(hiveId) {
    const photoId = await this.saveRecord('photos', {
      hiveId,
      visitId: await this.saveRecord('visits', { hiveId, at: 1 }),
    });
    this.photoFiles.files.set(`${photoId}.jpg`, await createJpeg(64, 48));
    return photoId;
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
