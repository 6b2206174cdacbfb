import { QUEEN_COLORS } from '../../hives/queen-color';
import { LINE_FIELD, NOTES_FIELD, PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const COLONY_EVENT_KINDS = ['requeening', 'split', 'swarm', 'merge', 'death', 'sale'] as const;
export const QUEEN_MARKS = [...QUEEN_COLORS, 'unmarked'] as const;
export const DEATH_CAUSES = [
  'unknown',
  'varroa',
  'starvation',
  'queenFailure',
  'disease',
  'hornets',
  'robbing',
  'weather',
  'poisoning',
  'absconded',
  'other',
] as const;

export const colonyEvents = declareRecord({
  scope: 'hiveChild',
  since: 2,
  fields: {
    // The hive that the event changes: for a split or a swarm the new colony, for a merge the one that ends.
    hiveId: PARENT_HIVE_FIELD,
    kind: { kind: 'enum', values: COLONY_EVENT_KINDS, required: true, immutable: true },
    date: { kind: 'day', required: true, pastOnly: true },
    // The hive of the queen's mother, the source of a split or a swarm, or the hive that a merge joins.
    relatedHiveId: { kind: 'id', parent: 'hives', indexed: true },
    queenYear: { kind: 'integer', min: 1950, max: 2200 },
    queenMark: { kind: 'enum', values: QUEEN_MARKS },
    // The replaced queen, whom deleting a requeening restores.
    previousQueenYear: { kind: 'integer', min: 1950, max: 2200 },
    previousQueenMark: { kind: 'enum', values: QUEEN_MARKS },
    // The line or the breeder, when the mother is in none of the owner's hives.
    motherName: { ...LINE_FIELD, searchable: true },
    deathCause: { kind: 'enum', values: DEATH_CAUSES },
    buyer: { ...LINE_FIELD, searchable: true },
    notes: NOTES_FIELD,
  },
  findIssue({ hiveId, kind, relatedHiveId }) {
    // A queen may be the daughter of the one that she replaces.
    if (relatedHiveId === hiveId && kind !== 'requeening') return { field: 'relatedHiveId', code: 'invalid' };
    const needsRelatedHive = kind === 'split' || kind === 'merge';
    return needsRelatedHive && relatedHiveId === null ? { field: 'relatedHiveId', code: 'required' } : null;
  },
});
