import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  addCalendarDays,
  type CalendarDay,
  getStartOfDay,
  getTimeOfDay,
  setCalendarDay,
  setTimeOfDay,
  toCalendarDay,
} from '../calendar-day';
import type { Task } from '../records/registry';

export type TaskDue = Pick<Task, 'dueAt' | 'dueOn'>;
export type TaskSchedule = TaskDue & Pick<Task, 'remindAt'>;

const DEFAULT_REMINDER_TIME = '08:00';

/** Without `timeOfDay` (`HH:mm`), the task is due at the end of `day` in the local time zone. */
export function buildDue(day: CalendarDay, timeOfDay: string | null = null): TaskDue {
  return timeOfDay === null
    ? { dueOn: day, dueAt: getStartOfDay(addCalendarDays(day, 1)) - 1 }
    : { dueOn: null, dueAt: setTimeOfDay(getStartOfDay(day), timeOfDay) };
}

export function getDueDay({ dueOn, dueAt }: TaskDue): CalendarDay {
  return dueOn ?? toCalendarDay(dueAt);
}

/** Returns `HH:mm`, or null for a task with no hour. */
export function getDueTime({ dueOn, dueAt }: TaskDue): string | null {
  return dueOn ? null : getTimeOfDay(dueAt);
}

export function getDefaultRemindAt({ dueOn, dueAt }: TaskDue): number {
  return dueOn ? setTimeOfDay(getStartOfDay(dueOn), DEFAULT_REMINDER_TIME) : dueAt;
}

export function countDaysBetween(startDay: CalendarDay, endDay: CalendarDay): number {
  return differenceInCalendarDays(getStartOfDay(endDay), getStartOfDay(startDay));
}

/** Moves the due date to `day`, and the reminder by as many days. Both keep their local time across a clock change. */
export function setDueDay(schedule: TaskSchedule, day: CalendarDay): TaskSchedule {
  const { remindAt } = schedule;
  const dayOffset = countDaysBetween(getDueDay(schedule), day);
  return {
    ...buildDue(day, getDueTime(schedule)),
    remindAt: remindAt === null ? null : setCalendarDay(remindAt, addCalendarDays(toCalendarDay(remindAt), dayOffset)),
  };
}

/** Counts `dayCount` from the due day, or from `today` when that is later. */
export function postponeSchedule(schedule: TaskSchedule, dayCount: number, today: CalendarDay): TaskSchedule {
  const dueDay = getDueDay(schedule);
  return setDueDay(schedule, addCalendarDays(dueDay > today ? dueDay : today, dayCount));
}

/** A reminder at its default time follows the new `timeOfDay`. Any other stays as the user set it. */
export function setDueTime(schedule: TaskSchedule, timeOfDay: string | null): TaskSchedule {
  const due = buildDue(getDueDay(schedule), timeOfDay);
  const hasDefaultReminder = schedule.remindAt === getDefaultRemindAt(schedule);
  return { ...due, remindAt: hasDefaultReminder ? getDefaultRemindAt(due) : schedule.remindAt };
}

/** Returns the first day of the series after both the due day and `today`, or null for a task that does not repeat. */
export function findNextDueDay(
  task: TaskDue & Pick<Task, 'repeat' | 'repeatDays'>,
  today: CalendarDay,
): CalendarDay | null {
  const dueDay = getDueDay(task);
  if (task.repeat === 'yearly') {
    let nextDate = addYears(getStartOfDay(dueDay), 1);
    while (toCalendarDay(nextDate) <= today) nextDate = addYears(nextDate, 1);
    return toCalendarDay(nextDate);
  }
  if (task.repeat === null || task.repeatDays === null) return null;
  const missedCount = Math.floor(Math.max(0, countDaysBetween(dueDay, today)) / task.repeatDays);
  return addCalendarDays(dueDay, (missedCount + 1) * task.repeatDays);
}
