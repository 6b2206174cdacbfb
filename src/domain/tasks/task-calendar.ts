import { addCalendarDays, getStartOfDay, getTimeOfDay } from '../calendar-day';
import { groupByKey } from '../collections';
import { escapeText, formatContentLines, formatUtcDateTime, toBasicFormat } from '../icalendar';
import type { Task } from '../records/registry';
import { MINUTE_MS } from '../time';
import { getDueDay } from './schedule';

interface TaskCalendarOptions {
  now: number;
  /** Names the hives and apiaries of the tasks that share one event. */
  describeLocation(tasks: readonly Task[]): string;
}

function listTimeLines(task: Task): string[] {
  const { dueOn, dueAt, repeat } = task;
  if (dueOn) {
    return [
      `DTSTART;VALUE=DATE:${toBasicFormat(dueOn)}`,
      `DTEND;VALUE=DATE:${toBasicFormat(addCalendarDays(dueOn, 1))}`,
    ];
  }
  // A series in UTC would shift by an hour at each clock change, so it takes a floating local time.
  const start = repeat ? toBasicFormat(`${getDueDay(task)}T${getTimeOfDay(dueAt)}:00`) : formatUtcDateTime(dueAt);
  return [`DTSTART:${start}`, 'DURATION:PT1H'];
}

function listRepeatLines(task: Task): string[] {
  if (task.repeat === null) return [];
  if (task.repeat === 'days') return [`RRULE:FREQ=DAILY;INTERVAL=${task.repeatDays}`];
  // A plain yearly rule skips the years that have no 29 February.
  return [getDueDay(task).endsWith('-02-29') ? 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'RRULE:FREQ=YEARLY'];
}

/** The trigger is relative to the start, so that it applies to every occurrence. */
function listAlarmLines({ title, dueOn, dueAt, remindAt }: Task): string[] {
  if (remindAt === null) return [];
  const offsetMinutes = Math.round((remindAt - (dueOn ? getStartOfDay(dueOn) : dueAt)) / MINUTE_MS);
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escapeText(title)}`,
    `TRIGGER:${offsetMinutes < 0 ? '-' : ''}PT${Math.abs(offsetMinutes)}M`,
    'END:VALARM',
  ];
}

function listEventLines(task: Task, location: string, now: number): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${task.id}@hivelog`,
    `DTSTAMP:${formatUtcDateTime(now)}`,
    // A calendar replaces an event that it already has when the sequence number has grown.
    `SEQUENCE:${Math.floor(task.updatedAt / MINUTE_MS)}`,
    `SUMMARY:${escapeText(task.title)}`,
    ...(location ? [`LOCATION:${escapeText(location)}`] : []),
    ...(task.notes ? [`DESCRIPTION:${escapeText(task.notes)}`] : []),
    ...listTimeLines(task),
    ...listRepeatLines(task),
    'TRANSP:TRANSPARENT',
    ...listAlarmLines(task),
    'END:VEVENT',
  ];
}

/** The tasks of one group share an event, and so an alarm, for as long as they differ only by their hive. */
function getEventKey({ id, groupId, title, notes, dueAt, remindAt, repeat, repeatDays }: Task): string {
  return groupId ? JSON.stringify([groupId, title, notes, dueAt, remindAt, repeat, repeatDays]) : id;
}

/** Returns an iCalendar file. Tasks become events, because many calendar apps ignore VTODO. */
export function formatTaskCalendar(tasks: readonly Task[], { now, describeLocation }: TaskCalendarOptions): string {
  // Sorted, so that a group has the same UID in every export.
  const sortedTasks = [...tasks].sort((left, right) => (left.id < right.id ? -1 : 1));
  const groups = [...groupByKey(sortedTasks, getEventKey).values()];
  return formatContentLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Hivelog//Tasks//EN',
    ...groups.flatMap((group) => listEventLines(group[0], describeLocation(group), now)),
    'END:VCALENDAR',
  ]);
}
