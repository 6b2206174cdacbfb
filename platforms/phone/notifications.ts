import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationService } from '../../src/app/data/notifications/notification-service';
import { getChannelId } from '../../src/domain/notifications/message';

// Without a handler, a notification that arrives while the app is open is dropped. A quiet one still plays no sound:
// it has none on iOS, and its channel has none on Android.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    // Otherwise the next sign-in would open the same screen again.
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const notificationService: NotificationService = {
  pushPlatform: Platform.OS === 'ios' ? 'apns' : 'fcm',
  isScheduleDurable: true,
  async getPermission() {
    // Before the first dialog, Android 13 reports the status "denied" with `canAskAgain`.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'prompt' : 'denied';
  },
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async setChannelNames({ urgent, quiet }) {
    if (Platform.OS !== 'android') return;
    const { HIGH, LOW } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync('urgent', { name: urgent, importance: HIGH, enableVibrate: true });
    await Notifications.setNotificationChannelAsync('quiet', { name: quiet, importance: LOW, sound: null });
  },
  getPushToken: async () => (await Notifications.getDevicePushTokenAsync()).data,
  deletePushToken: () => Notifications.unregisterForNotificationsAsync(),
  async listScheduledKeys() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  async scheduleNotification(message, instant) {
    const { collapseKey, title, body, path, isUrgent } = message;
    await Notifications.scheduleNotificationAsync({
      identifier: collapseKey,
      content: { title, body, data: { path }, sound: isUrgent },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: instant,
        channelId: getChannelId(message),
      },
    });
  },
  cancelNotification: (key) => Notifications.cancelScheduledNotificationAsync(key),
  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps,
};
