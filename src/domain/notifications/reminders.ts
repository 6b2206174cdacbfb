import type { Grants } from '../access/grants';
import { getRowView } from '../access/permissions';
import type { Language } from '../language';
import type { Apiary, Hive, Task } from '../records/registry';
import { encodeColumns } from '../records/row';
import { mergeGroupedTasks } from '../tasks/merge-grouped-tasks';
import { notificationTerms } from '../text/notification-terms';
import { DAY_MS } from '../time';
import type { NotificationMessage } from './message';

/** iOS keeps 64 pending notifications per app. */
export const MAX_SCHEDULED_REMINDERS = 60;
/** Bounds what a device reports: the scheduled reminders, and those that it showed within `REMINDER_TTL_MS`. */
export const MAX_REPORTED_REMINDERS = 500;
/** How long after `remindAt` a reminder is still delivered. */
export const REMINDER_TTL_MS = DAY_MS;

export type ReminderTask = Task & { remindAt: number };

export interface Reminder {
  task: ReminderTask;
  /** The names of the task's hive and apiary, where it has them. */
  targetNames: string[];
  /** Above 1 when the reminder stands for the tasks of one group. `task` is then the first of them. */
  hiveCount: number;
}

export function hasActiveReminder(task: Task): task is ReminderTask {
  return task.remindAt !== null && task.status === 'open' && !task.deleted;
}

/** Returns null when `hive` or `apiary` is deleted. For a hive's task, `apiary` is where the hive stands. */
export function createReminder(task: ReminderTask, hive?: Hive, apiary?: Apiary): Reminder | null {
  const targets = [hive, apiary].filter((target) => target !== undefined);
  return targets.some(({ deleted }) => deleted)
    ? null
    : { task, targetNames: targets.map(({ name }) => name), hiveCount: 1 };
}

/** Returns one reminder for the tasks that one action planned on several hives. */
export function mergeGroupReminders(reminders: readonly Reminder[]): Reminder[] {
  return mergeGroupedTasks(reminders, getReminderKey).map(({ task, targetNames, groupEntries }) => ({
    task,
    targetNames,
    hiveCount: groupEntries.length,
  }));
}

export function describeReminderTargets({ targetNames, hiveCount }: Reminder, language: Language): string[] {
  return hiveCount > 1 ? [`${hiveCount} ${notificationTerms[language].hives}`] : targetNames;
}

export function canReadTask(grants: Grants, task: Task): boolean {
  return getRowView(grants, 'tasks', { ...encodeColumns(task), id: task.id }) !== null;
}

/** Returns the assignee. Without one who can still read the task, returns its owner and its author. */
export function listReminderRecipientIds(
  { assigneeId, ownerId, authorId }: Pick<Task, 'assigneeId' | 'ownerId' | 'authorId'>,
  hasAccess: (userId: string) => boolean,
): string[] {
  const isReader = (userId: string | null): userId is string => userId !== null && hasAccess(userId);
  return isReader(assigneeId) ? [assigneeId] : [...new Set([ownerId, authorId])].filter(isReader);
}

/** Identifies one occurrence: a new `remindAt` is a new reminder. */
export function getReminderKey({ id, groupId, remindAt }: ReminderTask): string {
  return `reminder-${groupId ?? id}-${remindAt}`;
}

/**
 * Changes with every edit of the task that changes the time or the text of its reminder. That of a group depends on
 * none of its tasks, because the server and a device may each hold a different one first.
 */
export function getReminderVersion({ id, groupId, remindAt, title, hiveId, apiaryId }: ReminderTask): string {
  return JSON.stringify(groupId ? [groupId, remindAt] : [id, remindAt, title, hiveId ?? apiaryId]);
}

export function getReminderPath({ task, hiveCount }: Reminder): string {
  return hiveCount > 1 ? `/tasks/${task.id}/group` : `/tasks/${task.id}`;
}

export function buildReminderMessage(reminder: Reminder, language: Language): NotificationMessage {
  const { task } = reminder;
  return {
    category: 'reminder',
    isUrgent: true,
    collapseKey: getReminderKey(task),
    path: getReminderPath(reminder),
    title: task.title,
    body: [notificationTerms[language].reminder, ...describeReminderTargets(reminder, language)].join(' · '),
  };
}
