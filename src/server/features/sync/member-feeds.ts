import { isDeepStrictEqual } from 'node:util';
import type pg from 'pg';
import { type Grants, resolveGrants } from '../../../domain/access/grants';
import { followsHiveAccess, getRowView } from '../../../domain/access/permissions';
import { formatRecordKey, TABLE_NAMES } from '../../../domain/records/registry';
import type { FeedEntry, Queryable, RowWrite, StoredRow } from './record-queries';
import type { SharingState } from './sharing-state';

const HIVE_CHILD_TABLES = TABLE_NAMES.filter(followsHiveAccess);
const OTHER_TABLES = TABLE_NAMES.filter((table) => !followsHiveAccess(table) && table !== 'harvests');

// A harvest's hives have no index. The `case` keeps the cast away from other tables' unknown fields of that name.
const AFFECTED_ROWS_SQL = `
  select type as "table", body as "row" from (
    select type, body from records
    where owner_id = $1 and type = any($2::text[]) and (hive_id = any($3::text[]) or apiary_id = any($4::text[]))
    union all
    select type, body from records
    where owner_id = $1 and type = 'harvests' and exists (
      select from json_array_elements_text(case type when 'harvests' then (body->>'hiveIds')::json end)
      where value = any($3::text[]))
  ) as affected
  order by type not in ('apiaries', 'hives')`;

// These records are most of an account, so their entries are made without loading them.
const STORE_HIVE_CHILDREN_SQL = `
  with stored_entries as (
    insert into feed (user_id, type, id, sequence, view)
    select $1::text, type, id, (select feed_sequence from users where id = $1::text) + row_number() over (),
      case when hive_id = any($5::text[]) then jsonb_build_object('id', id, 'revoked', true) end
    from records
    where owner_id = $2 and type = any($3::text[]) and hive_id = any($4::text[])
      and (type, id) not in (select * from unnest($6::text[], $7::text[]))
    on conflict (user_id, id, type) do update set sequence = excluded.sequence, view = excluded.view
    returning sequence
  )
  update users set feed_sequence = feed_sequence + (select count(*) from stored_entries) where id = $1::text`;

type KeySet = Pick<ReadonlySet<string>, 'has'> & { keys(): Iterable<string> };

function listDifferentKeys(left: KeySet, right: KeySet): string[] {
  return [...left.keys(), ...right.keys()].filter((key) => left.has(key) !== right.has(key));
}

function buildFeedEntry({ table, row, previous }: RowWrite, before: Grants, after: Grants): FeedEntry | null {
  const previousView = previous ? getRowView(before, table, previous) : null;
  const view = getRowView(after, table, row);
  // Its author's device holds a new record, even if the push that brought it also ended their access.
  const isNewToAuthor = !previous && row.authorId === after.userId;
  if (!isNewToAuthor && isDeepStrictEqual(previousView, view)) return null;
  const revokedStub = { id: row.id, revoked: true };
  return { userId: after.userId, table, id: row.id, view: view === row ? null : (view ?? revokedStub) };
}

interface OwnerChanges {
  ownerId: string;
  writes: RowWrite[];
  stateBefore: SharingState;
  stateAfter: SharingState;
}

export interface MemberFeedUpdate {
  entries: FeedEntry[];
  /** Adds or revokes the records of the hives that the member gains or loses. It must run after every `entries`. */
  hiveChildrenQuery: pg.QueryConfig | null;
}

async function buildMemberFeedUpdate(
  client: Queryable,
  memberId: string,
  { ownerId, writes, stateBefore, stateAfter }: OwnerChanges,
): Promise<MemberFeedUpdate> {
  const before = resolveGrants(memberId, stateBefore.shares, stateBefore.hives);
  const after = resolveGrants(memberId, stateAfter.shares, stateAfter.hives);
  const buildEntries = (rowWrites: RowWrite[]) =>
    rowWrites.flatMap((write) => buildFeedEntry(write, before, after) ?? []);

  const hiveIds = listDifferentKeys(before.hiveRoles, after.hiveRoles);
  const apiaryIds = [
    ...listDifferentKeys(before.visibleApiaryIds, after.visibleApiaryIds),
    ...listDifferentKeys(before.apiaryRoles, after.apiaryRoles),
  ];
  if (hiveIds.length === 0 && apiaryIds.length === 0) return { entries: buildEntries(writes), hiveChildrenQuery: null };

  const getKey = ({ table, row }: StoredRow) => formatRecordKey({ table, id: row.id });
  const writtenKeys = new Set(writes.map(getKey));
  const { rows } = await client.query<StoredRow>(AFFECTED_ROWS_SQL, [ownerId, OTHER_TABLES, hiveIds, apiaryIds]);
  const unchangedRows = rows
    .filter((stored) => !writtenKeys.has(getKey(stored)))
    .map((stored) => ({ ...stored, previous: stored.row }));

  const lostHiveIds = hiveIds.filter((hiveId) => !after.hiveRoles.has(hiveId));
  const writtenTables = writes.map(({ table }) => table);
  const writtenIds = writes.map(({ row }) => row.id);
  return {
    entries: buildEntries([...writes, ...unchangedRows]),
    hiveChildrenQuery: {
      text: STORE_HIVE_CHILDREN_SQL,
      values: [memberId, ownerId, HIVE_CHILD_TABLES, hiveIds, lostHiveIds, writtenTables, writtenIds],
    },
  };
}

/** Lists, for each member, the records whose view changes, by a write or by a change of access. */
export function listMemberFeedUpdates(client: Queryable, changes: OwnerChanges): Promise<MemberFeedUpdate[]> {
  const memberIds = new Set([...changes.stateBefore.shares, ...changes.stateAfter.shares].map((share) => share.userId));
  return Promise.all([...memberIds].map((memberId) => buildMemberFeedUpdate(client, memberId, changes)));
}
