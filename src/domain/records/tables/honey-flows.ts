import { LINE_FIELD, NAME_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const honeyFlows = declareRecord({
  scope: 'account',
  fields: {
    name: NAME_FIELD,
    start: { kind: 'day', required: true, stampGroup: 'period' },
    end: { kind: 'day', required: true, stampGroup: 'period' },
    floralSource: LINE_FIELD,
  },
  findIssue: ({ start, end }) => (end < start ? { field: 'end', code: 'endBeforeStart' } : null),
});
