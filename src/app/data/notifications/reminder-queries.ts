import { resolveGrants } from '../../../domain/access/grants';
import { indexById } from '../../../domain/collections';
import {
  canReadTask,
  createReminder,
  hasActiveReminder,
  listReminderRecipientIds,
  mergeGroupReminders,
  type Reminder,
  type ReminderTask,
} from '../../../domain/notifications/reminders';
import { loadProfile } from '../profile';
import type { Reader } from '../reader';

/** Lists the reminders addressed to the signed-in user, past ones included, earliest first. */
export async function listReminders(reader: Reader): Promise<Reminder[]> {
  if (!(await loadProfile(reader)).notifyReminders) return [];
  const tasks = (await reader.listRecords('tasks', { status: 'open' })).filter(hasActiveReminder);
  if (tasks.length === 0) return [];

  const shares = await reader.listRecords('shares', { ownerId: reader.userId });
  const hiveIds = new Set(tasks.flatMap((task) => task.hiveId ?? []));
  const hives = await reader.listWithDeleted('hives', { id: [...hiveIds] });
  const hivesById = indexById(hives);
  const apiariesById = indexById(await reader.listWithDeleted('apiaries'));
  const memberIds = new Set(shares.map((share) => share.userId));
  const grantsByMember = new Map([...memberIds].map((userId) => [userId, resolveGrants(userId, shares, hives)]));

  function hasAccess(task: ReminderTask, userId: string): boolean {
    // A member does not receive the other members' shares. The server clears an assignee who loses access.
    if (userId === reader.userId || task.ownerId !== reader.userId) return true;
    const grants = grantsByMember.get(userId);
    return grants !== undefined && canReadTask(grants, task);
  }

  const reminders = tasks
    .filter((task) => listReminderRecipientIds(task, (userId) => hasAccess(task, userId)).includes(reader.userId))
    .sort((left, right) => left.remindAt - right.remindAt)
    .flatMap((task) => {
      const hive = hivesById.get(task.hiveId ?? '');
      return createReminder(task, hive, apiariesById.get(hive?.apiaryId ?? task.apiaryId ?? '')) ?? [];
    });
  return mergeGroupReminders(reminders);
}
