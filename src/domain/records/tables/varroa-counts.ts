import { NOTES_FIELD, PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const VARROA_METHODS = ['naturalFall', 'sugarRoll', 'wash'] as const;
export const VARROA_PHASES = ['spring', 'beforeTreatment', 'afterTreatment'] as const;

export const varroaCounts = declareRecord({
  scope: 'hiveChild',
  since: 2,
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    date: { kind: 'day', required: true, pastOnly: true },
    method: { kind: 'enum', values: VARROA_METHODS, required: true, stampGroup: 'count' },
    miteCount: { kind: 'integer', min: 0, max: 100_000, required: true, stampGroup: 'count' },
    // The size of the sample, for a sugar roll or a wash.
    beeCount: { kind: 'integer', min: 1, max: 10_000, stampGroup: 'count' },
    // How long the board collected mites, for natural fall.
    dayCount: { kind: 'integer', min: 1, max: 90, stampGroup: 'count' },
    // Selects the threshold that applies.
    phase: { kind: 'enum', values: VARROA_PHASES, default: 'beforeTreatment' },
    notes: NOTES_FIELD,
  },
  findIssue(count) {
    const field = count.method === 'naturalFall' ? 'dayCount' : 'beeCount';
    return count[field] === null ? { field, code: 'required' } : null;
  },
});
