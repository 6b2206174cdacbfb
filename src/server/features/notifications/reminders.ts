import { resolveGrants } from '../../../domain/access/grants';
import {
  buildReminderMessage,
  canReadTask,
  createReminder,
  getReminderVersion,
  hasActiveReminder,
  listReminderRecipientIds,
  REMINDER_TTL_MS,
  type Reminder,
} from '../../../domain/notifications/reminders';
import type { TableName, Task } from '../../../domain/records/registry';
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
  ownerId: string;
  remindAt: number;
}

async function findRecord<Table extends TableName>(client: Queryable, table: Table, id: string | null) {
  const [stored] = id ? await selectRows(client, [{ table, id }]) : [];
  return stored && decodeRow(table, stored.row);
}

/** Resolves to null when the task has been finished, deleted or rescheduled since the job was queued. */
async function findReminder(client: Queryable, { taskId, remindAt }: ReminderOccurrence): Promise<Reminder | null> {
  const task = await findRecord(client, 'tasks', taskId);
  if (!task || !hasActiveReminder(task) || task.remindAt !== remindAt) return null;
  const hive = await findRecord(client, 'hives', task.hiveId);
  return createReminder(task, hive, await findRecord(client, 'apiaries', hive?.apiaryId ?? task.apiaryId));
}

async function loadRecipientIds(client: Queryable, task: Task): Promise<string[]> {
  const { shares, hives } = await loadSharingState(client, String(task.ownerId));
  return listReminderRecipientIds(task, (userId) => canReadTask(resolveGrants(userId, shares, hives), task));
}

export const deliverReminderJob = createDeliveryJob<ReminderOccurrence>(
  'deliverReminder',
  async ({ db, pool }, { userId, sessionId, content }) => {
    const reminder = await findReminder(pool, content);
    if (!reminder || !(await loadRecipientIds(pool, reminder.task)).includes(userId)) return null;
    if (await hasLocalReminder(db, sessionId, getReminderVersion(reminder.task))) return null;
    const recipient = await findRecipient(db, userId, 'reminder');
    return recipient && buildReminderMessage(reminder, recipient.language);
  },
);

export const dispatchReminderJob: Job<ReminderOccurrence> = {
  name: 'dispatchReminder',
  async run({ db, pool, services }, occurrence) {
    const reminder = await findReminder(pool, occurrence);
    if (!reminder) return;
    const expiresAt = occurrence.remindAt + REMINDER_TTL_MS;
    for (const userId of await loadRecipientIds(pool, reminder.task)) {
      await db.transaction().execute(async (transaction) => {
        const insertedRow = await transaction
          .insertInto('sent_reminders')
          .values({ user_id: userId, task_id: occurrence.taskId, remind_at: new Date(occurrence.remindAt) })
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

/** Keeps one waiting job per task. The job of a task that is later finished stays queued, and sends nothing. */
export async function scheduleReminders(transaction: WriteTransaction): Promise<void> {
  const tasks = transaction
    .listWrites('tasks')
    .map(({ record }) => record)
    .filter(hasActiveReminder)
    .filter(({ remindAt }) => remindAt + REMINDER_TTL_MS > transaction.now)
    .filter(({ remindAt, updatedAt }) => remindAt + BACKDATING_TOLERANCE_MS > Math.min(updatedAt, transaction.now));
  await Promise.all(
    tasks.map(({ id, ownerId, remindAt }) =>
      enqueueJob(
        transaction.db,
        dispatchReminderJob,
        { taskId: id, ownerId: String(ownerId), remindAt },
        { runAt: new Date(remindAt), jobKey: `reminder:${id}` },
      ),
    ),
  );
}
