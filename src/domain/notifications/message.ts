import type { RecordValues } from '../records/registry';

/** The profile field that switches each category on or off. */
export const CATEGORY_PREFERENCES = {
  reminder: 'notifyReminders',
  invitation: 'notifyInvitations',
  alert: 'notifyAlerts',
} as const satisfies Record<string, keyof RecordValues<'profiles'>>;

export type NotificationCategory = keyof typeof CATEGORY_PREFERENCES;

export interface NotificationText {
  title: string;
  body: string;
}

/** What a device shows, whether the server pushed it or the device scheduled it. */
export interface NotificationMessage extends NotificationText {
  category: NotificationCategory;
  /** An urgent notification plays a sound. */
  isUrgent: boolean;
  /** A later notification with the same key replaces this one. At most 64 ASCII characters. */
  collapseKey: string;
  /** The app path that a tap opens, with its leading slash. */
  path: string;
}

export const PUSH_PLATFORMS = ['apns', 'fcm', 'webPush'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The body of `POST /notifications/token`. */
export interface PushRegistration {
  platform: PushPlatform;
  /** For `webPush`, the JSON text of the `PushSubscription`. */
  token: string;
}

/** The app creates these Android channels, and the server names one in each push. */
export function getChannelId({ isUrgent }: Pick<NotificationMessage, 'isUrgent'>): 'urgent' | 'quiet' {
  return isUrgent ? 'urgent' : 'quiet';
}
