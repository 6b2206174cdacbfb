import { LINE_FIELD, NAME_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const HIVE_TYPES = ['Dadant', 'Langstroth', 'Warré', 'nucleus', 'other'] as const;
export const HIVE_STATUSES = ['active', 'dead', 'sold'] as const;

export const hives = declareRecord({
  scope: 'hive',
  fields: {
    apiaryId: { kind: 'id', parent: 'apiaries', required: true, indexed: true },
    name: NAME_FIELD,
    type: { kind: 'enum', values: HIVE_TYPES, default: 'other' },
    queenYear: { kind: 'integer', min: 1950, max: 2200 },
    origin: LINE_FIELD,
    status: { kind: 'enum', values: HIVE_STATUSES, default: 'active', stampGroup: 'status' },
    startedOn: { kind: 'day' },
    endedOn: { kind: 'day', stampGroup: 'status' },
    sensorId: { kind: 'id', serverOwned: true },
    hasReadings: { kind: 'boolean', default: false, serverOwned: true },
    // Null applies the default threshold.
    dropThresholdKg: { kind: 'decimal', min: 0.5, max: 50 },
    riseThresholdKg: { kind: 'decimal', min: 0.5, max: 50 },
    notifyWeightDrop: { kind: 'boolean', default: true },
    notifyWeightRise: { kind: 'boolean', default: true },
    notifyTempIn: { kind: 'boolean', default: true },
  },
  findIssue: ({ startedOn, endedOn }) =>
    startedOn && endedOn && endedOn < startedOn ? { field: 'endedOn', code: 'endBeforeStart' } : null,
});
