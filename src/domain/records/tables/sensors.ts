import { NAME_FIELD, PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

/** One record per pairing of a scale with a hive. */
export const sensors = declareRecord({
  scope: 'hiveChild',
  serverOwned: true,
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    serial: NAME_FIELD,
    pairedAt: { kind: 'instant', required: true },
    lastReadingAt: { kind: 'instant' },
  },
});
