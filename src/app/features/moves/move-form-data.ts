import type { HiveHistory } from '../../../domain/hives/hive-history';
import type { HiveMove } from '../../../domain/hives/hive-location';
import { planMoves } from '../../../domain/hives/move-plan';
import type { ValidationIssue } from '../../../domain/records/declaration';
import { findFutureDateIssues } from '../../../domain/records/future-dates';
import { sortByName } from '../../../domain/strings';
import { MAX_INSTANT } from '../../../domain/time';
import { type Draft, findDraft } from '../../data/drafts';
import { loadHiveHistory } from '../../data/hive-history';
import { loadHiveSelection } from '../../data/hive-selection';
import type { Reader } from '../../data/reader';
import type { RouteParams } from '../../ui/navigation';
import { getTargetKey } from '../bulk/hive-target';
import { loadPickableHives, type PickableHive } from '../hives/picker/pickable-hives';
import { canMoveHive } from './move-edits';
import { findClashIssues, type RenameValues } from './name-clash-fields';

export interface MoveValues extends RenameValues {
  hiveIds: string[];
  toApiaryId: string | null;
  at: number;
}

export interface MoveFormData {
  /** The one hive that the form was opened for, or the hives of one apiary. */
  hives: [PickableHive, ...PickableHive[]];
  history: HiveHistory;
  baseline: MoveValues;
  draftKey: string;
  draft: Draft<MoveValues> | undefined;
}

export async function loadMoveForm(reader: Reader, params: RouteParams['MoveForm'] = {}): Promise<MoveFormData | null> {
  const { hiveId, apiaryId, selected } = params;
  const chosenIds = new Set(selected ? await loadHiveSelection(reader) : [hiveId]);
  const hives = await loadPickableHives(
    reader,
    (hive, access) =>
      ((selected ?? hiveId) ? chosenIds.has(hive.id) : hive.apiaryId === apiaryId) && canMoveHive(hive, access),
  );
  const [firstHive, ...otherHives] = sortByName(hives);
  if (!firstHive) return null;

  const hiveIds = hives.filter((hive) => hives.length === 1 || hive.status === 'active').map((hive) => hive.id);
  const draftKey = `moves.new.${getTargetKey(params)}`;
  const draft = await findDraft<MoveValues>(reader, draftKey);
  return {
    hives: [firstHive, ...otherHives],
    history: await loadHiveHistory(reader),
    baseline: { hiveIds, toApiaryId: null, at: Date.now(), typedNames: {} },
    draftKey,
    // The hives of a draft belong to an earlier selection.
    draft: draft && selected ? { values: { ...draft.values, hiveIds } } : draft,
  };
}

/** Lists one move per chosen hive that is not already at the destination. `planMoves` corrects a back-dated origin. */
export function listNewMoves(
  { hives, history }: MoveFormData,
  { hiveIds, toApiaryId, at }: MoveValues,
  getMoveId: (hiveId: string) => string,
): HiveMove[] {
  if (!toApiaryId) return [];
  const chosenIds = new Set(hiveIds);
  return hives
    .filter((hive) => chosenIds.has(hive.id) && history.getApiaryIdAt(hive, at) !== toApiaryId)
    .map((hive) => ({
      id: getMoveId(hive.id),
      hiveId: hive.id,
      fromApiaryId: hive.apiaryId,
      toApiaryId,
      at,
      // Orders it after a stored move with the same `at`. The store sets the real value.
      createdAt: MAX_INSTANT,
      deleted: false,
    }));
}

export function findMoveIssues(history: HiveHistory, values: MoveValues, moves: HiveMove[]): ValidationIssue[] {
  const issues = [
    ...findFutureDateIssues('moves', { at: values.at }),
    ...findClashIssues(planMoves(history, moves, values.typedNames).clashes),
  ];
  if (values.hiveIds.length === 0) issues.push({ field: 'hiveIds', code: 'noHiveChosen' });
  if (!values.toApiaryId) issues.push({ field: 'toApiaryId', code: 'required' });
  else if (values.hiveIds.length > 0 && moves.length === 0)
    issues.push({ field: 'toApiaryId', code: 'alreadyInApiary' });
  return issues;
}
