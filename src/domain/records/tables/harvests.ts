import { MAX_HIVES_PER_ACTION } from '../../limits';
import { NAME_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

const HARVEST_SCOPES = ['hive', 'apiary', 'flow'] as const;

export const harvests = declareRecord({
  scope: 'harvest',
  fields: {
    scope: { kind: 'enum', values: HARVEST_SCOPES, required: true, stampGroup: 'source' },
    hiveIds: { kind: 'idList', parent: 'hives', max: MAX_HIVES_PER_ACTION, stampGroup: 'source' },
    // Where the hives stood on `date`, whatever the scope. Null when they stood in several apiaries.
    apiaryId: { kind: 'id', parent: 'apiaries', stampGroup: 'source' },
    // When `apiaryId` is null: the apiary of each hive, in the order of `hiveIds`.
    hiveApiaryIds: {
      kind: 'idList',
      parent: 'apiaries',
      max: MAX_HIVES_PER_ACTION,
      allowsDuplicates: true,
      stampGroup: 'source',
    },
    flowId: { kind: 'id', parent: 'honey_flows', stampGroup: 'source' },
    date: { kind: 'day', required: true, stampGroup: 'date', pastOnly: true },
    season: { kind: 'integer', min: 1950, max: 2200, stampGroup: 'date' },
    honeyType: NAME_FIELD,
    weightKg: { kind: 'decimal', min: 0.1, max: 500, required: true },
    supers: { kind: 'integer', min: 0, max: 10_000 },
    notes: NOTES_FIELD,
    // True on a collaborator's read-only view of a harvest that also covers hives not shared with them.
    isPartialView: { kind: 'boolean', default: false, serverOwned: true },
  },
});
