import { LINE_FIELD, NAME_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';
import { QUEEN_MARKS } from './colony-events';

export const HIVE_TYPES = ['Dadant', 'Langstroth', 'Warré', 'nucleus', 'other'] as const;
export const HIVE_STATUSES = ['active', 'dead', 'sold'] as const;

export const hives = declareRecord({
  scope: 'hive',
  fields: {
    apiaryId: { kind: 'id', parent: 'apiaries', required: true, indexed: true },
    name: NAME_FIELD,
    type: { kind: 'enum', values: HIVE_TYPES, default: 'other' },
    queenYear: { kind: 'integer', min: 1950, max: 2200 },
    // Null is the colour of `queenYear`.
    queenMark: { kind: 'enum', values: QUEEN_MARKS, since: 2 },
    origin: LINE_FIELD,
    status: { kind: 'enum', values: HIVE_STATUSES, default: 'active', stampGroup: 'status' },
    startedOn: { kind: 'day', pastOnly: true },
    endedOn: { kind: 'day', stampGroup: 'status', pastOnly: true },
    // With the status `dead`: the colony was joined to another, and is not a loss.
    isMerged: { kind: 'boolean', default: false, stampGroup: 'status', since: 2 },
    notes: { ...NOTES_FIELD, since: 2 },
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
