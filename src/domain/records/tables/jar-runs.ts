import { NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';
import { PARENT_LOT_FIELD } from './lots';

export const JAR_COUNT_FIELD = { kind: 'integer', min: 1, max: 1_000_000, stampGroup: 'quantity' } as const;
/** The net weight of one container. The maximum allows for a drum. */
export const JAR_GRAMS_FIELD = { kind: 'decimal', min: 5, max: 500_000, stampGroup: 'quantity' } as const;

/** Containers of one size, filled from one lot on one day. */
export const jarRuns = declareRecord({
  scope: 'account',
  since: 2,
  fields: {
    lotId: PARENT_LOT_FIELD,
    date: { kind: 'day', required: true, pastOnly: true },
    jarCount: { ...JAR_COUNT_FIELD, required: true },
    jarGrams: { ...JAR_GRAMS_FIELD, required: true },
    // Null is the lot's date.
    bestBeforeOn: { kind: 'day' },
    notes: NOTES_FIELD,
  },
  findIssue: ({ date, bestBeforeOn }) =>
    bestBeforeOn && bestBeforeOn < date ? { field: 'bestBeforeOn', code: 'beforeJarRun' } : null,
});
