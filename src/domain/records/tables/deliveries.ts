import { LINE_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';
import { JAR_COUNT_FIELD, JAR_GRAMS_FIELD } from './jar-runs';
import { LOT_WEIGHT_FIELD, PARENT_LOT_FIELD } from './lots';

/** Honey that left a lot: `jarCount` jars of `jarGrams`, or `bulkKg` when `jarGrams` is null. */
export const deliveries = declareRecord({
  scope: 'account',
  since: 2,
  fields: {
    lotId: PARENT_LOT_FIELD,
    date: { kind: 'day', required: true, pastOnly: true },
    destination: { ...LINE_FIELD, required: true, searchable: true },
    jarCount: JAR_COUNT_FIELD,
    jarGrams: JAR_GRAMS_FIELD,
    bulkKg: { ...LOT_WEIGHT_FIELD, stampGroup: 'quantity' },
    notes: NOTES_FIELD,
  },
  findIssue(values) {
    const [usedField, unusedField] =
      values.jarGrams === null ? (['bulkKg', 'jarCount'] as const) : (['jarCount', 'bulkKg'] as const);
    if (values[usedField] === null) return { field: usedField, code: 'required' };
    return values[unusedField] === null ? null : { field: unusedField, code: 'invalid' };
  },
});
