import { GROUP_FIELD, LINE_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const TASK_TYPES = ['visit', 'treatment', 'declaration', 'transhumance', 'other'] as const;
const TASK_STATUSES = ['open', 'done', 'cancelled'] as const;
export const TASK_REPEATS = ['days', 'yearly'] as const;

export const tasks = declareRecord({
  scope: 'task',
  fields: {
    hiveId: { kind: 'id', parent: 'hives', stampGroup: 'target' },
    apiaryId: { kind: 'id', parent: 'apiaries', stampGroup: 'target' },
    type: { kind: 'enum', values: TASK_TYPES, default: 'other' },
    title: { ...LINE_FIELD, required: true },
    dueAt: { kind: 'instant', required: true, stampGroup: 'schedule' },
    // Set only on a task with no hour. `dueAt` is then the end of that day.
    dueOn: { kind: 'day', stampGroup: 'schedule' },
    remindAt: { kind: 'instant', stampGroup: 'schedule' },
    status: { kind: 'enum', values: TASK_STATUSES, default: 'open', indexed: true, stampGroup: 'status' },
    doneAt: { kind: 'instant', stampGroup: 'status' },
    repeat: { kind: 'enum', values: TASK_REPEATS, stampGroup: 'repeat' },
    repeatDays: { kind: 'integer', min: 1, max: 3650, stampGroup: 'repeat' },
    assigneeId: { kind: 'id' },
    groupId: { ...GROUP_FIELD, since: 2 },
    // Set on a removal task: the treatment that completing it ends.
    treatmentId: { kind: 'id', indexed: true, since: 2 },
    notes: NOTES_FIELD,
  },
  findIssue: ({ repeat, repeatDays }) =>
    repeat === 'days' && repeatDays === null ? { field: 'repeatDays', code: 'required' } : null,
});
