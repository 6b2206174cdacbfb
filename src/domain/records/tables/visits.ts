import { MAX_PHOTOS_PER_VISIT } from '../../limits';
import { LINE_FIELD, NOTES_FIELD, PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const SCORE_NAMES = ['population', 'brood', 'reserves', 'aggressiveness'] as const;
export const SCORE_VALUES = [1, 2, 3, 4, 5] as const;
export const SWARMING_SIGNS = ['none', 'queenCells', 'swarmed'] as const;

export const DISEASE_SIGNS = [
  'deformedWings',
  'chalkbrood',
  'foulbrood',
  'sacbrood',
  'dysentery',
  'paralysis',
  'other',
] as const;

export type ScoreName = (typeof SCORE_NAMES)[number];

/** Null means "not checked". */
const SCORE_FIELD = { kind: 'integer', min: 1, max: 5 } as const;

export const visits = declareRecord({
  scope: 'hiveChild',
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    at: { kind: 'instant', required: true, pastOnly: true },
    population: SCORE_FIELD,
    brood: SCORE_FIELD,
    reserves: SCORE_FIELD,
    aggressiveness: SCORE_FIELD,
    swarming: { kind: 'enum', values: SWARMING_SIGNS },
    queenSeen: { kind: 'boolean' },
    eggsSeen: { kind: 'boolean', since: 2 },
    // Supers added, or when negative removed.
    supersChange: { kind: 'integer', min: -9, max: 9, since: 2 },
    diseaseSigns: { kind: 'enumList', values: DISEASE_SIGNS, since: 2 },
    hornetsSeen: { kind: 'boolean', since: 2 },
    notes: NOTES_FIELD,
    weather: {
      kind: 'object',
      fields: {
        tempC: { kind: 'decimal', min: -70, max: 60 },
        conditions: LINE_FIELD,
        windKph: { kind: 'decimal', min: 0, max: 400 },
        humidity: { kind: 'decimal', min: 0, max: 100 },
      },
    },
    photoIds: { kind: 'idList', max: MAX_PHOTOS_PER_VISIT },
  },
});
