import { PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const ALERT_KINDS = ['weightDrop', 'weightRise', 'tempIn'] as const;

export const alerts = declareRecord({
  scope: 'hiveChild',
  serverOwned: true,
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    sensorId: { kind: 'id', required: true },
    kind: { kind: 'enum', values: ALERT_KINDS, required: true },
    value: { kind: 'decimal', min: -10_000, max: 10_000, required: true },
    at: { kind: 'instant', required: true },
    urgent: { kind: 'boolean', default: false },
    acknowledged: { kind: 'boolean', default: false },
  },
});
