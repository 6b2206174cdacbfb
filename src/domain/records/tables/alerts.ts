import { PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

const ALERT_KINDS = ['weightDrop', 'weightRise', 'tempIn'] as const;
const ALERT_CAUSES = [
  'swarm',
  'hiveGone',
  'nightChange',
  'unexplained',
  'temperatureFault',
  'unsettled',
  'handling',
  'dailyCycle',
  'briefTemperature',
  'alreadyReported',
] as const;

export const alerts = declareRecord({
  scope: 'hiveChild',
  serverOwned: true,
  editableFields: ['acknowledged'],
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    sensorId: { kind: 'id', required: true },
    kind: { kind: 'enum', values: ALERT_KINDS, required: true },
    value: { kind: 'decimal', min: -10_000, max: 10_000, required: true },
    at: { kind: 'instant', required: true },
    // The event that `value` and `cause` describe. It is later than `at` when a second event made the alert urgent.
    eventAt: { kind: 'instant' },
    cause: { kind: 'enum', values: ALERT_CAUSES, default: 'unexplained' },
    // When the urgent push was queued. Null for an alert without one.
    rungAt: { kind: 'instant' },
    urgent: { kind: 'boolean', default: false },
    acknowledged: { kind: 'boolean', default: false },
  },
});
