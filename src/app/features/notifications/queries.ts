import { getReminderKey, REMINDER_TTL_MS, type Reminder } from '../../../domain/notifications/reminders';
import { JsonTable } from '../../data/local/json-table';
import { listReminders } from '../../data/notifications/reminder-queries';
import type { Reader } from '../../data/reader';
import type { Store } from '../../data/store';

const DISMISSED_ID = 'dismissedReminderKeys';
const dismissedKeysTable = new JsonTable<string[]>('local_values');

/** Lists the reminders that were not dismissed on this device, latest first. */
export async function listUndismissedReminders(reader: Reader): Promise<Reminder[]> {
  const dismissedKeys = new Set(await dismissedKeysTable.findValue(reader, DISMISSED_ID));
  return (await listReminders(reader)).filter(({ task }) => !dismissedKeys.has(getReminderKey(task))).reverse();
}

/** A reminder stays due until its task is, and for at least `REMINDER_TTL_MS`. Home then lists the task as overdue. */
export function isReminderDue({ task }: Reminder, now: number): boolean {
  return task.remindAt <= now && now < Math.max(task.dueAt, task.remindAt + REMINDER_TTL_MS);
}

/** Also forgets the dismissals of reminders that no longer exist. */
export async function dismissReminder(store: Store, { task }: Reminder): Promise<void> {
  const existingKeys = new Set((await store.runQuery(listReminders)).map((reminder) => getReminderKey(reminder.task)));
  await store.database.runTransaction(async (batch) => {
    const dismissedKeys = (await dismissedKeysTable.findValue(store.database, DISMISSED_ID)) ?? [];
    const keptKeys = dismissedKeys.filter((key) => existingKeys.has(key));
    dismissedKeysTable.putValue(batch, DISMISSED_ID, [...keptKeys, getReminderKey(task)]);
  });
}
