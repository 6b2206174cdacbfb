import { PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const moves = declareRecord({
  scope: 'move',
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    fromApiaryId: { kind: 'id', parent: 'apiaries', required: true },
    toApiaryId: { kind: 'id', parent: 'apiaries', required: true },
    at: { kind: 'instant', required: true, pastOnly: true },
  },
});
