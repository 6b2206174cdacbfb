import { LINE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const TASK_TYPES = ['visit', 'treatment', 'declaration', 'transhumance', 'other'] as const;
export const TASK_STATUSES = ['open', 'done', 'cancelled'] as const;

export const tasks = declareRecord({
  scope: 'task',
  fields: {
    hiveId: { kind: 'id', parent: 'hives', stampGroup: 'target' },
    apiaryId: { kind: 'id', parent: 'apiaries', stampGroup: 'target' },
    type: { kind: 'enum', values: TASK_TYPES, default: 'other' },
    title: { ...LINE_FIELD, required: true },
    dueAt: { kind: 'instant', required: true, stampGroup: 'schedule' },
    remindAt: { kind: 'instant', stampGroup: 'schedule' },
    status: { kind: 'enum', values: TASK_STATUSES, default: 'open', indexed: true, stampGroup: 'status' },
    doneAt: { kind: 'instant', stampGroup: 'status' },
    assigneeId: { kind: 'id' },
  },
});
