import { toCalendarDay } from '../../../domain/calendar-day';
import { getReminderKey, type Reminder } from '../../../domain/notifications/reminders';
import { getDueDay } from '../../../domain/tasks/schedule';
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

/** A reminder stays due until its task's day, from which Home lists the task itself. */
export function isReminderDue({ task }: Reminder, now: number): boolean {
  return task.remindAt <= now && toCalendarDay(now) < getDueDay(task);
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
