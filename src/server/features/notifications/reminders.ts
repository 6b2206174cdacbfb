import type { Grants } from '../../../domain/access/grants';
import { resolveGrants } from '../../../domain/access/grants';
import { groupByKey, indexById } from '../../../domain/collections';
import {
  buildReminderMessage,
  canReadTask,
  createReminder,
  getReminderVersion,
  hasActiveReminder,
  listReminderRecipientIds,
  mergeGroupReminders,
  REMINDER_TTL_MS,
  type Reminder,
} from '../../../domain/notifications/reminders';
import type { TableName, Task } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import { decodeRow } from '../../../domain/records/row';
import { MINUTE_MS } from '../../../domain/time';
import type { Job } from '../../context';
import { enqueueJob } from '../../job-queue';
import { type Queryable, selectRows } from '../sync/record-queries';
import { loadSharingState } from '../sync/sharing-state';
import type { WriteTransaction } from '../sync/write-transaction';
import { createDeliveryJob, enqueueDeliveries } from './delivery';
import { hasLocalReminder } from './devices';
import { findRecipient } from './recipient';

/** A `remindAt` that was further in the past than this when the task was saved is not sent. */
const BACKDATING_TOLERANCE_MS = 5 * MINUTE_MS;

interface ReminderOccurrence {
  taskId: string;
  /** When set, the occurrence covers every task of this group that has its `remindAt`. */
  groupId?: string | null;
  ownerId: string;
  remindAt: number;
}

async function findRecordsById<Table extends TableName>(client: Queryable, table: Table, ids: (string | null)[]) {
  const keys = ids.flatMap((id) => (id ? { table, id } : []));
  return indexById((await selectRows(client, keys)).map(({ row }) => decodeRow(table, row)));
}

async function listOccurrenceTasks(
  client: Queryable,
  { taskId, groupId, ownerId }: ReminderOccurrence,
): Promise<Task[]> {
  if (!groupId) return [...(await findRecordsById(client, 'tasks', [taskId])).values()];
  const { rows } = await client.query<{ body: Row }>(
    "select body from records where owner_id = $1 and type = 'tasks' and body->>'groupId' = $2",
    [ownerId, groupId],
  );
  return rows.map(({ body }) => decodeRow('tasks', body));
}

/** Returns each recipient's reminder by user id, without the tasks finished, deleted or rescheduled since the job was queued. */
async function loadRemindersByRecipient(
  client: Queryable,
  occurrence: ReminderOccurrence,
): Promise<Map<string, Reminder>> {
  const tasks = (await listOccurrenceTasks(client, occurrence))
    .filter(hasActiveReminder)
    .filter(({ remindAt }) => remindAt === occurrence.remindAt);
  const hivesById = await findRecordsById(
    client,
    'hives',
    tasks.map(({ hiveId }) => hiveId),
  );
  const apiariesById = await findRecordsById(
    client,
    'apiaries',
    [...tasks, ...hivesById.values()].map(({ apiaryId }) => apiaryId),
  );
  const { shares, hives } = await loadSharingState(client, occurrence.ownerId);
  const grantsByUser = new Map<string, Grants>();

  function getGrants(userId: string): Grants {
    const grants = grantsByUser.get(userId) ?? resolveGrants(userId, shares, hives);
    grantsByUser.set(userId, grants);
    return grants;
  }

  const deliveries = tasks.flatMap((task) => {
    const hive = hivesById.get(task.hiveId ?? '');
    const reminder = createReminder(task, hive, apiariesById.get(hive?.apiaryId ?? task.apiaryId ?? ''));
    const userIds = listReminderRecipientIds(task, (userId) => canReadTask(getGrants(userId), task));
    return reminder ? userIds.map((userId) => ({ ...reminder, userId })) : [];
  });
  return new Map(
    [...groupByKey(deliveries, ({ userId }) => userId)].flatMap(([userId, reminders]) =>
      mergeGroupReminders(reminders).map((reminder) => [userId, reminder] as const),
    ),
  );
}

export const deliverReminderJob = createDeliveryJob<ReminderOccurrence>(
  'deliverReminder',
  async ({ db, pool }, { userId, sessionId, content }) => {
    const reminder = (await loadRemindersByRecipient(pool, content)).get(userId);
    if (!reminder) return null;
    if (await hasLocalReminder(db, sessionId, getReminderVersion(reminder.task))) return null;
    const recipient = await findRecipient(db, userId, 'reminder');
    return recipient && buildReminderMessage(reminder, recipient.language);
  },
);

export const dispatchReminderJob: Job<ReminderOccurrence> = {
  name: 'dispatchReminder',
  async run({ db, pool, services }, occurrence) {
    const expiresAt = occurrence.remindAt + REMINDER_TTL_MS;
    for (const userId of (await loadRemindersByRecipient(pool, occurrence)).keys()) {
      await db.transaction().execute(async (transaction) => {
        const insertedRow = await transaction
          .insertInto('sent_reminders')
          .values({
            user_id: userId,
            task_id: occurrence.groupId ?? occurrence.taskId,
            remind_at: new Date(occurrence.remindAt),
          })
          .onConflict((conflict) => conflict.doNothing())
          .returning('task_id')
          .executeTakeFirst();
        const delivery = { userId, expiresAt, content: occurrence };
        if (insertedRow) await enqueueDeliveries(transaction, services.push, deliverReminderJob, delivery);
      });
    }
  },
};

export const purgeSentRemindersJob: Job = {
  name: 'purgeSentReminders',
  schedule: '40 3 * * *',
  async run({ db }) {
    await db
      .deleteFrom('sent_reminders')
      .where('remind_at', '<', new Date(Date.now() - REMINDER_TTL_MS))
      .execute();
  },
};

/**
 * Keeps one waiting job per task, or per group and time. The job of a task that is later finished stays queued, and
 * sends nothing.
 */
export async function scheduleReminders(transaction: WriteTransaction): Promise<void> {
  const tasks = transaction
    .listWrites('tasks')
    .map(({ record }) => record)
    .filter(hasActiveReminder)
    .filter(({ remindAt }) => remindAt + REMINDER_TTL_MS > transaction.now)
    .filter(({ remindAt, updatedAt }) => remindAt + BACKDATING_TOLERANCE_MS > Math.min(updatedAt, transaction.now));
  const tasksByJobKey = new Map(
    tasks.map((task) => [
      task.groupId ? `reminder:${task.ownerId}:${task.groupId}:${task.remindAt}` : `reminder:${task.id}`,
      task,
    ]),
  );
  await Promise.all(
    [...tasksByJobKey].map(([jobKey, { id, groupId, ownerId, remindAt }]) =>
      enqueueJob(
        transaction.db,
        dispatchReminderJob,
        { taskId: id, groupId, ownerId: String(ownerId), remindAt },
        { runAt: new Date(remindAt), jobKey },
      ),
    ),
  );
}
