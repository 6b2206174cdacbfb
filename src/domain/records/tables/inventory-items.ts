import { NAME_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const INVENTORY_CATEGORIES = ['body', 'super', 'frame', 'feeder', 'hornetGuard', 'tool', 'other'] as const;
export const INVENTORY_CONDITIONS = ['new', 'used', 'broken'] as const;

export const inventoryItems = declareRecord({
  scope: 'account',
  fields: {
    category: { kind: 'enum', values: INVENTORY_CATEGORIES, default: 'other' },
    name: NAME_FIELD,
    quantity: { kind: 'integer', min: 0, max: 1_000_000, required: true },
    condition: { kind: 'enum', values: INVENTORY_CONDITIONS, default: 'used' },
    apiaryId: { kind: 'id', parent: 'apiaries' },
  },
});
