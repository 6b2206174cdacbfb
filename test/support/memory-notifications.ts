/** A phone's `NotificationService`, in memory. Its dialog answers `dialogAnswer`. */
export class MemoryNotifications {
  pushPlatform = 'fcm';
  isScheduleDurable = true;
  permission = 'prompt';
  dialogAnswer = 'granted';
  pushToken = null;
  channelNames = null;
  scheduledByKey = new Map();
  tapListeners = new Set();

  getPermission = async () => this.permission;
  openSettings = async () => undefined;
  listScheduledKeys = async () => [...this.scheduledByKey.keys()];
  cancelNotification = async (key) => this.scheduledByKey.delete(key);
  clearNotifications = async () => this.scheduledByKey.clear();
  scheduleNotification = async (message, instant) =>
    this.scheduledByKey.set(message.collapseKey, { ...message, instant });

  requestPermission = async () => {
    this.permission = this.dialogAnswer;
  };

  setChannelNames = async (names) => {
    this.channelNames = names;
  };

  getPushToken = async () => {
    this.pushToken ??= crypto.randomUUID();
    return this.pushToken;
  };

  deletePushToken = async () => {
    this.pushToken = null;
  };

  subscribeToTaps = (listener) => {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  };

  listScheduled() {
    return [...this.scheduledByKey.values()].sort((left, right) => left.instant - right.instant);
  }
}
