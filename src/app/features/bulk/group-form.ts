import type { ValidationIssue } from '../../../domain/records/declaration';
import { findFutureDateIssues } from '../../../domain/records/future-dates';
import type { RecordOf, RecordValues } from '../../../domain/records/registry';
import { createValues, encodeColumns } from '../../../domain/records/row';
import { findRecordIssues } from '../../../domain/records/validation';
import type { AnyEdit } from '../../../domain/sync/merge';
import { listFieldsToStamp } from '../../../domain/sync/merge';
import { loadAccess } from '../../data/access';
import type { Draft } from '../../data/drafts';
import type { FormSource } from '../../data/form-source';
import { loadFormSource } from '../../data/form-source';
import type { Reader, RecordFilter } from '../../data/reader';
import type { DraftForm } from '../../ui/form/use-draft-form';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useStableIds } from '../../ui/form/use-stable-ids';
import type { HiveTarget, HiveTargetParams } from './hive-target';
import { getTargetKey, loadHiveTarget, resolveTargetIds } from './hive-target';

/** The tables in which one entry writes one record per hive. */
type GroupTable = 'treatments' | 'feedings';

export interface GroupFormParams extends HiveTargetParams {
  id?: string;
}

export interface GroupFormData<Table extends GroupTable> {
  source: FormSource<Table>;
  target: HiveTarget;
  /** The edited record, and the others of its entry that the user may edit. Empty for a new entry. */
  groupRecords: RecordOf<Table>[];
}

export interface GroupInputs {
  hiveIds: string[];
  appliesToGroup: boolean;
}

export type GroupValues<Table extends GroupTable> = RecordValues<Table> & GroupInputs;

export interface RecordChange<Table extends GroupTable> {
  /** The record as it is saved. */
  next: RecordValues<Table> & { id: string };
  previous: RecordOf<Table> | null;
}

interface GroupFormOptions<Table extends GroupTable> {
  deriveValues?(values: GroupValues<Table>): Partial<RecordValues<Table>>;
  findIssues?(values: RecordValues<Table>): ValidationIssue[];
  buildRelatedEdits?(changes: RecordChange<Table>[]): Promise<AnyEdit[]>;
  getMessage(hiveCount: number): string;
}

export async function loadGroupForm<Table extends GroupTable>(
  reader: Reader,
  table: Table,
  params: GroupFormParams,
  defaults: Partial<RecordValues<Table>>,
): Promise<GroupFormData<Table> | null> {
  const source = await loadFormSource(reader, table, { id: params.id, defaults, draftScope: getTargetKey(params) });
  if (!source) return null;
  const { hiveId, groupId } = source.baseline as RecordValues<GroupTable>;
  const target = await loadHiveTarget(reader, params.id ? { hiveId } : params);
  const access = await loadAccess(reader);
  const records = source.record
    ? await reader.listRecords(table, (groupId ? { groupId } : { id: params.id }) as RecordFilter<Table>)
    : [];
  return target && { source, target, groupRecords: records.filter((record) => access.canEdit(table, record)) };
}

export function listEditedRecords<Table extends GroupTable>(
  { source, groupRecords }: GroupFormData<Table>,
  appliesToGroup: boolean,
): RecordOf<Table>[] {
  return groupRecords.filter(({ id }) => appliesToGroup || id === source.id);
}

/** The form of an entry on one hive or many. A correction saves only the changed fields, on one record or on all. */
export function useGroupForm<Table extends GroupTable>(
  data: GroupFormData<Table>,
  options: GroupFormOptions<Table>,
): DraftForm<GroupValues<Table>> {
  type Values = GroupValues<Table>;
  const getStableId = useStableIds();
  const { source, target } = data;
  const { table, record, baseline } = source;
  const toRecordValues = (values: Values) =>
    createValues<Table>(table, { ...values, ...options.deriveValues?.(values) });

  function listWrites(values: Values) {
    const recordValues = toRecordValues(values);
    if (record) {
      const fields = pickChangedGroups(table, baseline, recordValues);
      return listEditedRecords(data, values.appliesToGroup).map((previous) => ({
        fields,
        previous,
        next: { ...previous, ...fields },
      }));
    }
    const hiveIds = resolveTargetIds(target, values.hiveIds);
    const groupId = hiveIds.length > 1 ? getStableId('group') : null;
    return hiveIds.map((hiveId) => {
      const fields = { ...recordValues, hiveId, groupId };
      return { fields, previous: null, next: { ...fields, id: source.id ?? getStableId(hiveId) } };
    });
  }

  return useDraftForm<Values>({
    draftKey: source.draftKey,
    draft: source.draft as Draft<Values> | undefined,
    baseline: { ...baseline, hiveIds: target.isFixed ? [] : target.hiveIds, appliesToGroup: false },
    isStoredRecord: record !== null,
    findIssues(values) {
      const [hiveId] = resolveTargetIds(target, values.hiveIds);
      if (!hiveId) return [{ field: 'hiveIds', code: 'noHiveChosen' }];
      const recordValues = { ...toRecordValues(values), hiveId };
      const ownIssues = [
        ...findRecordIssues(table, recordValues),
        ...findFutureDateIssues(table, recordValues, record),
        ...(options.findIssues?.(recordValues) ?? []),
      ];
      // Another record of the entry may have its own dates, which the correction contradicts.
      return ownIssues.length > 0 || !record
        ? ownIssues
        : listWrites(values).flatMap(({ next }) => findRecordIssues(table, next));
    },
    async buildEdits(values) {
      const writes = listWrites(values);
      const edits = writes.map(({ next, fields }) => ({ table, id: next.id, fields }) as AnyEdit);
      return [...edits, ...((await options.buildRelatedEdits?.(writes)) ?? [])];
    },
    getFeedback: (values) => ({ message: options.getMessage(listWrites(values).length), offersUndo: true }),
  });
}

/** A changed field brings its `stampGroup` along, so that an amount never reaches another record without its unit. */
function pickChangedGroups<Table extends GroupTable>(
  table: Table,
  baseline: RecordValues<Table>,
  values: RecordValues<Table>,
) {
  const names = listFieldsToStamp(table, encodeColumns(baseline), encodeColumns(values));
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name))) as Partial<
    RecordValues<Table>
  >;
}
