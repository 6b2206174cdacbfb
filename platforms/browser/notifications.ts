import type { NotificationService } from '../../src/app/data/notifications/notification-service';
import type { NotificationMessage } from '../../src/domain/notifications/message';
import { SECOND_MS } from '../../src/domain/time';

/** A timer does not advance while the computer sleeps, so a long wait compares with the clock at this interval. */
const MAX_TIMER_DELAY_MS = 30 * SECOND_MS;

/** A browser cannot schedule a notification, so these timers run for as long as the page is open. */
const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();

async function cancelNotification(key: string): Promise<void> {
  clearTimeout(timersByKey.get(key));
  timersByKey.delete(key);
}

async function scheduleNotification(message: NotificationMessage, instant: number): Promise<void> {
  async function showWhenDue(): Promise<void> {
    if (Date.now() < instant) return scheduleNotification(message, instant);
    timersByKey.delete(message.collapseKey);
    // The service worker also receives the server's push of this reminder, and shows only one of the two.
    (await navigator.serviceWorker.ready).active?.postMessage({ type: 'showReminder', message });
  }
  clearTimeout(timersByKey.get(message.collapseKey));
  timersByKey.set(message.collapseKey, setTimeout(showWhenDue, Math.min(instant - Date.now(), MAX_TIMER_DELAY_MS)));
}

/** Without an open page, the service worker opens the path as an address instead. */
function subscribeToTaps(listener: (path: string) => void): () => void {
  const handleMessage = ({ data }: MessageEvent) => data?.type === 'notificationTap' && listener(data.path);
  navigator.serviceWorker.addEventListener('message', handleMessage);
  return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
}

export const notificationService: NotificationService = {
  pushPlatform: 'webPush',
  isScheduleDurable: false,
  async getPermission() {
    // Safari on iOS has the API only in an app that was added to the home screen.
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'prompt' : Notification.permission;
  },
  async requestPermission() {
    await Notification.requestPermission();
  },
  openSettings: null,
  setChannelNames: async () => undefined,
  async getPushToken({ webPushPublicKey }) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscribe = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushPublicKey });
    const subscription = await subscribe().catch(async (error: Error) => {
      // The existing subscription was made with a key that the server has since replaced.
      if (error.name !== 'InvalidStateError') throw error;
      await notificationService.deletePushToken();
      return subscribe();
    });
    return JSON.stringify(subscription);
  },
  async deletePushToken() {
    const registration = await navigator.serviceWorker.getRegistration();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
  },
  listScheduledKeys: async () => [...timersByKey.keys()],
  scheduleNotification,
  cancelNotification,
  async clearNotifications() {
    await Promise.all([...timersByKey.keys()].map(cancelNotification));
    const registration = await navigator.serviceWorker.getRegistration();
    for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
  },
  subscribeToTaps,
};
