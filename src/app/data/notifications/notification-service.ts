import type { NotificationMessage, PushPlatform } from '../../../domain/notifications/message';
import type { ServerConfig } from '../../../domain/server-config';

/** `prompt`: the system will show its dialog. `denied`: only the system's settings can change it. */
export type PermissionState = 'granted' | 'prompt' | 'denied';

/** The system's notifications. A scheduled notification is identified by its `collapseKey`. */
export interface NotificationService {
  pushPlatform: PushPlatform;
  /** Whether a scheduled notification is shown even after the app has been closed. */
  isScheduleDurable: boolean;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** Null where an app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  /** Creates or renames the channels that Android lists in its settings. */
  setChannelNames(names: { urgent: string; quiet: string }): Promise<void>;
  /** Needs the permission and a connection. */
  getPushToken(config: Pick<ServerConfig, 'webPushPublicKey'>): Promise<string>;
  deletePushToken(): Promise<void>;
  listScheduledKeys(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same key. */
  scheduleNotification(message: NotificationMessage, instant: number): Promise<void>;
  cancelNotification(key: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses those that are shown. */
  clearNotifications(): Promise<void>;
  /** Also reports a tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
