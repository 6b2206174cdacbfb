import { getStartOfDay } from '../../../domain/calendar-day';
import { joinDetails } from '../../../domain/strings';
import { isTaskOverdue } from '../../../domain/tasks/overdue';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';
import type { TaskEntry } from './queries';

export const STATE_TONES = { open: 'grey', overdue: 'red', done: 'green', cancelled: 'grey' } as const;

/** The facts of a task in the user's words. A fact that the task lacks is an empty string. */
export function useTaskDescription(
  { task, dueDay, hive, apiary, assigneeName, access, groupEntries = [] }: TaskEntry,
  now: number,
) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const state: keyof typeof STATE_TONES = isTaskOverdue(task, now) ? 'overdue' : task.status;
  const relativeDay = formatRelativeDate(getStartOfDay(dueDay));

  function describeAssignee(): string {
    if (task.assigneeId === access.grants.userId) return t('tasks.assignedToMe');
    return assigneeName ? t('tasks.assignedTo', { name: assigneeName }) : t('tasks.assignedToOther');
  }

  const locationNames =
    groupEntries.length > 1
      ? [
          t('hivePicker.count', { count: groupEntries.length }),
          groupEntries.every((entry) => entry.apiary === apiary) && apiary?.name,
        ]
      : [hive?.name, apiary?.name];

  return {
    state,
    due: task.dueOn ? relativeDay : `${relativeDay}, ${formatTime(task.dueAt)}`,
    location: joinDetails(locationNames),
    repeat: task.repeat ? t(`tasks.repeatSummary.${task.repeat}`, { count: task.repeatDays ?? 1 }) : '',
    assignee: task.assigneeId ? describeAssignee() : '',
  };
}
