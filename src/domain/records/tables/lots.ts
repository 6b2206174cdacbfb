import { NAME_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

const MAX_HARVESTS_PER_LOT = 5000;

export const LOT_WEIGHT_FIELD = { kind: 'decimal', min: 0.01, max: 100_000 } as const;
export const PARENT_LOT_FIELD = { kind: 'id', parent: 'lots', required: true, indexed: true, immutable: true } as const;

export const lots = declareRecord({
  scope: 'account',
  since: 2,
  fields: {
    // The lot number.
    name: NAME_FIELD,
    // A harvest may feed several lots, so a lot has a weight of its own.
    harvestIds: { kind: 'idList', parent: 'harvests', max: MAX_HARVESTS_PER_LOT },
    honeyType: NAME_FIELD,
    extractedOn: { kind: 'day', required: true, pastOnly: true },
    weightKg: { ...LOT_WEIGHT_FIELD, required: true },
    moisturePercent: { kind: 'decimal', min: 10, max: 35 },
    bestBeforeOn: { kind: 'day' },
    // Writes off whatever the jar runs and deliveries leave.
    isFinished: { kind: 'boolean', default: false },
    notes: NOTES_FIELD,
  },
  findIssue: ({ extractedOn, bestBeforeOn }) =>
    bestBeforeOn && bestBeforeOn < extractedOn ? { field: 'bestBeforeOn', code: 'beforeExtraction' } : null,
});
