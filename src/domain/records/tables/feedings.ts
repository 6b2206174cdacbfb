import { GROUP_FIELD, NOTES_FIELD, PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const FEED_KINDS = ['lightSyrup', 'heavySyrup', 'fondant', 'honey', 'proteinPatty', 'other'] as const;
export const FEED_UNITS = ['l', 'ml', 'kg', 'g', 'frames'] as const;

/** One record per fed hive. */
export const feedings = declareRecord({
  scope: 'hiveChild',
  since: 2,
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    groupId: GROUP_FIELD,
    date: { kind: 'day', required: true, pastOnly: true },
    kind: { kind: 'enum', values: FEED_KINDS, required: true, stampGroup: 'feed' },
    // Per hive.
    amount: { kind: 'decimal', min: 0.01, max: 100_000, required: true, stampGroup: 'feed' },
    unit: { kind: 'enum', values: FEED_UNITS, required: true, stampGroup: 'feed' },
    notes: NOTES_FIELD,
  },
});
