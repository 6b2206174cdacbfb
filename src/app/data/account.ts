import type { SignInResponse, User } from '../../domain/account';
import { SECOND_MS } from '../../domain/time';
import type { Device } from '../device';
import { ApiClient } from './api/api-client';
import { NetworkError } from './api/http';
import type { Session, SessionStore, SignOutReason } from './api/session-store';
import { LocalDatabase } from './local/local-database';
import { openGuardedStorage } from './local/schema-guard';
import { AccountNotifications } from './notifications/account-notifications';
import { Store } from './store';
import { PhotoQueue } from './sync/photo-queue';
import { adoptRecords } from './sync/recovery';
import type { SyncContext } from './sync/sync-context';
import { SyncEngine } from './sync/sync-engine';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** The data layer of the signed-in user. */
export interface Account extends SyncContext {
  user: User;
  sync: SyncEngine;
  photoQueue: PhotoQueue;
  notifications: AccountNotifications;
  /** Syncs the records, then uploads the photos that are due. */
  syncAll(): Promise<void>;
  /** Ends the session and deletes this account's data from the device, unsent work included. */
  signOut(): Promise<void>;
  /** Replaces a session that the server has ended. */
  replaceSession(response: SignInResponse): Promise<void>;
  /** Deletes the account on the server, then its data on this device. */
  deleteAccount(): Promise<void>;
}

export async function openAccount(
  device: Pick<Device, 'serverUrl' | 'getRandomBytes' | 'openStorage' | 'secrets' | 'notifications' | 'languageTags'>,
  sessions: SessionStore,
  { user, storageName }: Pick<Session, 'user' | 'storageName'>,
): Promise<Account> {
  const storage = await openGuardedStorage(device, storageName);
  const context: SyncContext = {
    store: new Store(new LocalDatabase(storage.database), user.id, device.getRandomBytes),
    api: new ApiClient(device.serverUrl, sessions, user.id, () => closeAccount('accountDeleted')),
    photoFiles: storage.photoFiles,
  };
  await adoptRecords(context.store);
  const notifications = new AccountNotifications(context, device, sessions);
  // The server must learn which reminders this device has shown before it receives their tasks.
  const sync = new SyncEngine(context, notifications.syncReminders);
  const photoQueue = new PhotoQueue(context, sync.syncRecords);
  let closing: Promise<void> | undefined;

  async function deleteLocalData(reason: SignOutReason): Promise<void> {
    await notifications.closeNotifications();
    await context.store.database.closeDatabase();
    try {
      await storage.deleteStorage();
    } finally {
      // A late response must not clear the session of an account that has signed in since.
      if (sessions.getValue()?.user.id === user.id) await sessions.clearSession(reason);
    }
  }

  /** Runs once, although a sync may learn of the deletion while the user signs out or deletes the account. */
  function closeAccount(reason: SignOutReason): Promise<void> {
    closing ??= deleteLocalData(reason);
    return closing;
  }

  return {
    ...context,
    user,
    sync,
    photoQueue,
    notifications,
    async syncAll() {
      await sync.syncRecords();
      if (sync.status.getValue().failure) return;
      // Not awaited: the system may take any time to issue a token.
      void notifications.registerPushToken();
      await photoQueue.uploadPhotos();
    },
    async signOut() {
      // Signing out must work offline. The server's session then expires unused, since its tokens are deleted here.
      await Promise.allSettled([
        context.api.requestJson('/auth/sign-out', { body: {}, timeoutMs: SIGN_OUT_TIMEOUT_MS }),
      ]);
      await closeAccount('userRequest');
    },
    async replaceSession(response) {
      if (response.isPreviousAccountDeleted) await closeAccount('accountDeleted');
      await sessions.startSession(response);
    },
    async deleteAccount() {
      const response = await context.api.requestJson<{ isDeleted: true }>('/account', { method: 'DELETE' });
      // A captive portal may return 200 with JSON of its own.
      if (!response?.isDeleted) throw new NetworkError('The response to DELETE /account lacks isDeleted.');
      await closeAccount('accountDeleted');
    },
  };
}
