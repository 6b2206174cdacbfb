import { isDeepStrictEqual } from 'node:util';
import { type Grants, resolveGrants } from '../../../domain/access/grants';
import { getRowView } from '../../../domain/access/permissions';
import { formatRecordKey } from '../../../domain/records/registry';
import type { FeedEntry, Queryable, RowWrite, StoredRow } from './record-queries';
import type { SharingState } from './sharing-state';

type KeySet = Pick<ReadonlySet<string>, 'has'> & { keys(): Iterable<string> };

function listDifferentKeys(left: KeySet, right: KeySet): string[] {
  return [...left.keys(), ...right.keys()].filter((key) => left.has(key) !== right.has(key));
}

/** Selects the records whose view may differ between the two grants. */
async function selectAffectedRows(client: Queryable, ownerId: string, before: Grants, after: Grants) {
  const hiveIds = listDifferentKeys(before.hiveRoles, after.hiveRoles);
  const apiaryIds = [
    ...listDifferentKeys(before.visibleApiaryIds, after.visibleApiaryIds),
    ...listDifferentKeys(before.apiaryRoles, after.apiaryRoles),
  ];
  if (hiveIds.length === 0 && apiaryIds.length === 0) return [];
  const { rows } = await client.query<StoredRow>(
    `select type as "table", body as "row" from records
     where owner_id = $1 and (hive_id = any($2::text[]) or apiary_id = any($3::text[]) or type = 'harvests')
     order by type not in ('apiaries', 'hives')`,
    [ownerId, hiveIds, apiaryIds],
  );
  return rows;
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

/** Lists a feed entry for each member and record whose view changes, by a write or by a change of access. */
export async function listMemberFeedEntries(
  client: Queryable,
  { ownerId, writes, stateBefore, stateAfter }: OwnerChanges,
): Promise<FeedEntry[]> {
  const memberIds = new Set([...stateBefore.shares, ...stateAfter.shares].map((share) => share.userId));
  const getKey = ({ table, row }: StoredRow) => formatRecordKey({ table, id: row.id });
  const writtenKeys = new Set(writes.map(getKey));
  const entriesByMember: FeedEntry[][] = [];
  for (const memberId of memberIds) {
    const before = resolveGrants(memberId, stateBefore.shares, stateBefore.hives);
    const after = resolveGrants(memberId, stateAfter.shares, stateAfter.hives);
    const unchangedRows = (await selectAffectedRows(client, ownerId, before, after))
      .filter((stored) => !writtenKeys.has(getKey(stored)))
      .map((stored) => ({ ...stored, previous: stored.row }));
    entriesByMember.push([...writes, ...unchangedRows].flatMap((write) => buildFeedEntry(write, before, after) ?? []));
  }
  return entriesByMember.flat();
}
