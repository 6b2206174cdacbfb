import { addCalendarDays, type CalendarDay } from '../calendar-day';
import { LINE_FIELD } from '../records/common-fields';
import type { Fields, FieldValues, ValidationIssue } from '../records/declaration';
import { findFieldIssues } from '../records/validation';
import type { Edit } from '../sync/merge';
import { buildCreateTaskEdit } from './task-edits';

export const FOLLOW_UP_TYPES = ['visit', 'treatment', 'other'] as const;
export const FOLLOW_UP_DAY_COUNTS = [3, 7, 14, 21];
const DEFAULT_DAY_COUNT = 7;

/** The inputs of the visit form that plan a task on the visited hive. */
const FOLLOW_UP_FIELDS = {
  hasFollowUp: { kind: 'boolean', required: true },
  followUpType: { kind: 'enum', values: FOLLOW_UP_TYPES, required: true },
  followUpTitle: LINE_FIELD,
  followUpOn: { kind: 'day', required: true },
} as const satisfies Fields;

export type FollowUpValues = FieldValues<typeof FOLLOW_UP_FIELDS>;

export function createFollowUpValues(today: CalendarDay): FollowUpValues {
  return {
    hasFollowUp: false,
    followUpType: 'visit',
    followUpTitle: '',
    followUpOn: addCalendarDays(today, DEFAULT_DAY_COUNT),
  };
}

export function findFollowUpIssues(values: FollowUpValues): ValidationIssue[] {
  return values.hasFollowUp ? findFieldIssues(FOLLOW_UP_FIELDS, values) : [];
}

/** The task has no hour, and a reminder on the morning of its day. */
export function buildFollowUpEdits(
  { hasFollowUp, followUpType, followUpTitle, followUpOn }: FollowUpValues,
  { id, hiveId, defaultTitle }: { id: string; hiveId: string; defaultTitle: string },
): Edit<'tasks'>[] {
  if (!hasFollowUp) return [];
  const title = followUpTitle.trim() || defaultTitle;
  return [buildCreateTaskEdit(id, { hiveId, title, type: followUpType, day: followUpOn, hasReminder: true })];
}
