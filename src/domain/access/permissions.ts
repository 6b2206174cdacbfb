import { roundToDecimals } from '../numbers';
import type { AccessScope } from '../records/declaration';
import { getDeclaration, type TableName } from '../records/registry';
import { type Columns, decodeRow, encodeColumns, parseIdList, type Row, type Scalar } from '../records/row';
import { isFieldName } from '../sync/merge';
import type { Grants } from './grants';

/** How a user who is not the owner may read and write the records of one scope. */
interface MemberRules {
  /** Returns `row` itself, a redacted copy, or null when the member may not see it. */
  getView(row: Row, grants: Grants): Row | null;
  /** `current` is undefined when the record is new. */
  canWrite(next: Row, current: Row | undefined, grants: Grants): boolean;
}

type IdColumn = Scalar | undefined;

const canReadHive = (grants: Grants, hiveId: IdColumn) => grants.hiveRoles.has(String(hiveId));
const canEditHive = (grants: Grants, hiveId: IdColumn) => grants.hiveRoles.get(String(hiveId)) === 'editor';
const canEditApiary = (grants: Grants, apiaryId: IdColumn) => grants.apiaryRoles.get(String(apiaryId)) === 'editor';

/** Redacted views list what they keep, so that a field added later stays private. */
function pickColumns(row: Row, fieldNames: string[]): Row {
  const columnNames = ['ownerId', 'createdAt', 'updatedAt', 'deleted', 'rev', ...fieldNames];
  return { id: row.id, ...Object.fromEntries(columnNames.map((name) => [name, row[name]])) };
}

/** Requires the same right before and after the edit, so that a record cannot be pulled into or out of reach. */
function requireBeforeAndAfter(canEdit: (row: Columns, grants: Grants) => boolean): MemberRules['canWrite'] {
  return (next, current, grants) => canEdit(next, grants) && (!current || canEdit(current, grants));
}

function getHarvestView(row: Row, grants: Grants): Row | null {
  const hiveIds = parseIdList(row.hiveIds);
  const sharedHiveIds = hiveIds.filter((hiveId) => canReadHive(grants, hiveId));
  if (sharedHiveIds.length === 0) return null;
  if (sharedHiveIds.length === hiveIds.length) return row;
  return {
    ...pickColumns(row, ['date', 'season', 'honeyType', 'authorId', 'authorName']),
    scope: 'hive',
    hiveIds: JSON.stringify(sharedHiveIds),
    weightKg: roundToDecimals((Number(row.weightKg) * sharedHiveIds.length) / hiveIds.length, 3),
    isPartialView: true,
  };
}

function canEditHarvest(row: Columns, grants: Grants): boolean {
  const hiveIds = parseIdList(row.hiveIds);
  const canUseScope = row.scope === 'apiary' ? canEditApiary(grants, row.apiaryId) : hiveIds.length > 0;
  return !row.isPartialView && !row.flowId && canUseScope && hiveIds.every((hiveId) => canEditHive(grants, hiveId));
}

function canWriteHive(next: Row, current: Row | undefined, grants: Grants): boolean {
  if (!current) return canEditApiary(grants, next.apiaryId);
  const canSetApiary =
    next.apiaryId === current.apiaryId ||
    (canEditApiary(grants, current.apiaryId) && canEditApiary(grants, next.apiaryId));
  return canEditHive(grants, current.id) && canSetApiary && Boolean(next.deleted) === Boolean(current.deleted);
}

/** A record also shows in the timeline of its `relatedHiveId`, so a member may link it only to a hive that they see. */
function canWriteHiveChild(next: Row, current: Row | undefined, grants: Grants): boolean {
  const { relatedHiveId } = next;
  const canLink = !relatedHiveId || relatedHiveId === current?.relatedHiveId || canReadHive(grants, relatedHiveId);
  return canLink && canEditHive(grants, next.hiveId) && (!current || canEditHive(grants, current.hiveId));
}

const getHiveChildView: MemberRules['getView'] = (row, grants) => (canReadHive(grants, row.hiveId) ? row : null);

const MEMBER_RULES: Record<AccessScope, MemberRules> = {
  account: { getView: () => null, canWrite: () => false },
  share: {
    getView: (row, grants) => (row.userId === grants.userId && row.status !== 'revoked' ? row : null),
    canWrite: () => false,
  },
  apiary: {
    getView: (row, grants) => (grants.visibleApiaryIds.has(row.id) ? pickColumns(row, ['name', 'lat', 'lon']) : null),
    canWrite: () => false,
  },
  hive: { getView: (row, grants) => (canReadHive(grants, row.id) ? row : null), canWrite: canWriteHive },
  hiveChild: {
    getView: getHiveChildView,
    canWrite: canWriteHiveChild,
  },
  move: {
    getView: getHiveChildView,
    canWrite: requireBeforeAndAfter(
      (row, grants) =>
        grants.movableHiveIds.has(String(row.hiveId)) &&
        canEditApiary(grants, row.fromApiaryId) &&
        canEditApiary(grants, row.toApiaryId),
    ),
  },
  harvest: { getView: getHarvestView, canWrite: requireBeforeAndAfter(canEditHarvest) },
  task: {
    getView: (row, grants) =>
      (row.hiveId ? canReadHive(grants, row.hiveId) : grants.apiaryRoles.has(String(row.apiaryId))) ? row : null,
    canWrite: requireBeforeAndAfter((row, grants) =>
      row.hiveId ? canEditHive(grants, row.hiveId) : canEditApiary(grants, row.apiaryId),
    ),
  },
};

/** Returns what `grants.userId` may see of `row`: the row itself, a redacted copy, or null. */
export function getRowView(grants: Grants, table: TableName, row: Row): Row | null {
  return row.ownerId === grants.userId ? row : MEMBER_RULES[getDeclaration(table).scope].getView(row, grants);
}

/** Whether a member sees each record of `table` in full exactly when they see the hive of its `hiveId`. */
export function followsHiveAccess(table: TableName): boolean {
  return MEMBER_RULES[getDeclaration(table).scope].getView === getHiveChildView;
}

function changesEditableFieldsOnly(table: TableName, next: Row, current: Row | undefined): boolean {
  const { editableFields } = getDeclaration(table);
  if (!editableFields || !current) return false;
  const stored: Columns = { ...current, ...encodeColumns(decodeRow(table, current)) };
  return Object.keys(next).every(
    (name) => !isFieldName(name) || editableFields.includes(name) || next[name] === stored[name],
  );
}

/** Decides whether `grants.userId` may replace `current` (undefined for a new record) with `next`. */
export function canWriteRow(grants: Grants, table: TableName, next: Row, current: Row | undefined): boolean {
  const { scope, serverOwned } = getDeclaration(table);
  if (serverOwned && !changesEditableFieldsOnly(table, next, current)) return false;
  if (table === 'profiles' && next.id !== grants.userId) return false;
  return next.ownerId === grants.userId || MEMBER_RULES[scope].canWrite(next, current, grants);
}
