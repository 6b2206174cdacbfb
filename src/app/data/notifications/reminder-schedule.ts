import type { Language } from '../../../domain/language';
import {
  buildReminderMessage,
  getReminderKey,
  getReminderVersion,
  MAX_REPORTED_REMINDERS,
  MAX_SCHEDULED_REMINDERS,
  REMINDER_TTL_MS,
  type Reminder,
} from '../../../domain/notifications/reminders';
import { JsonTable } from '../local/json-table';
import type { LocalDatabase } from '../local/local-database';
import type { NotificationService } from './notification-service';

const SCHEDULE_ID = 'scheduledReminderKeys';

/** Outlives the process, so that a reminder shown while the app was closed is still reported to the server. */
const scheduledKeysTable = new JsonTable<string[]>('local_values');

/** Mirrors reminders into the system's scheduled notifications. */
export class ReminderSchedule {
  /** Empty at launch, so that everything is scheduled again: Android drops the alarms of a force-stopped app. */
  private messageJsonByKey = new Map<string, string>();

  constructor(
    private readonly service: NotificationService,
    private readonly database: LocalDatabase,
  ) {}

  /**
   * Schedules the nearest of `reminders`, which are sorted by time, and cancels every other notification.
   * Resolves to the versions that the server must not push to this device.
   */
  async applyReminders(reminders: Reminder[], language: Language): Promise<string[]> {
    const now = Date.now();
    const previousKeys = new Set(await scheduledKeysTable.findValue(this.database, SCHEDULE_ID));
    const upcoming = reminders.filter(({ task }) => task.remindAt > now).slice(0, MAX_SCHEDULED_REMINDERS);
    // These are not cancelled: the system may fire an alarm minutes late.
    const elapsed = reminders.filter(
      ({ task }) =>
        task.remindAt <= now && task.remindAt + REMINDER_TTL_MS > now && previousKeys.has(getReminderKey(task)),
    );
    const current = [...elapsed, ...upcoming];
    const currentKeys = current.map(({ task }) => getReminderKey(task));

    for (const key of await this.service.listScheduledKeys()) {
      if (!currentKeys.includes(key)) await this.service.cancelNotification(key);
    }
    // A schedule that is not durable catches up on what elapsed while the app was closed.
    await this.scheduleChangedReminders(this.service.isScheduleDurable ? upcoming : current, language);
    if (currentKeys.join() !== [...previousKeys].join())
      await this.database.runTransaction(async (batch) => scheduledKeysTable.putValue(batch, SCHEDULE_ID, currentKeys));

    const covered = this.service.isScheduleDurable ? current : elapsed;
    return covered.slice(-MAX_REPORTED_REMINDERS).map(({ task }) => getReminderVersion(task));
  }

  private async scheduleChangedReminders(reminders: Reminder[], language: Language): Promise<void> {
    const messageJsonByKey = new Map<string, string>();
    for (const reminder of reminders) {
      const message = buildReminderMessage(reminder, language);
      const messageJson = JSON.stringify(message);
      if (this.messageJsonByKey.get(message.collapseKey) !== messageJson)
        await this.service.scheduleNotification(message, reminder.task.remindAt);
      messageJsonByKey.set(message.collapseKey, messageJson);
    }
    this.messageJsonByKey = messageJsonByKey;
  }
}
