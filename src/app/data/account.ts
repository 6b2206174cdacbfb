import type { User } from '../../domain/account';
import { SECOND_MS } from '../../domain/time';
import type { Device } from '../device';
import { ApiClient } from './api/api-client';
import type { Session, SessionStore } from './api/session-store';
import { LocalDatabase } from './local/local-database';
import { Store } from './store';
import { PhotoQueue } from './sync/photo-queue';
import type { SyncContext } from './sync/sync-context';
import { SyncEngine } from './sync/sync-engine';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** The data layer of the signed-in user. */
export interface Account extends SyncContext {
  user: User;
  sync: SyncEngine;
  photoQueue: PhotoQueue;
  /** Syncs the records, then uploads the photos that are due. */
  syncAll(): Promise<void>;
  /** Ends the session and deletes this account's data from the device, unsent work included. */
  signOut(): Promise<void>;
}

export async function openAccount(
  device: Pick<Device, 'serverUrl' | 'getRandomBytes' | 'openStorage'>,
  sessions: SessionStore,
  { user, storageName }: Pick<Session, 'user' | 'storageName'>,
): Promise<Account> {
  const storage = await device.openStorage(storageName);
  const context: SyncContext = {
    store: new Store(new LocalDatabase(storage.database), user.id, device.getRandomBytes),
    api: new ApiClient(device.serverUrl, sessions, user.id),
    photoFiles: storage.photoFiles,
  };
  const sync = new SyncEngine(context);
  const photoQueue = new PhotoQueue(context, sync.syncRecords);

  return {
    ...context,
    user,
    sync,
    photoQueue,
    async syncAll() {
      await sync.syncRecords();
      if (!sync.status.getValue().failure) await photoQueue.uploadPhotos();
    },
    async signOut() {
      // Signing out must work offline. The server's session then expires unused, since its tokens are deleted here.
      await Promise.allSettled([
        context.api.requestJson('/auth/sign-out', { body: {}, timeoutMs: SIGN_OUT_TIMEOUT_MS }),
      ]);
      await context.store.database.closeDatabase();
      await storage.deleteStorage().finally(() => sessions.clearSession());
    },
  };
}
