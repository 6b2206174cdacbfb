import { type Grants, resolveGrants, type ShareGrant } from '../../../domain/access/grants';
import { getRowView } from '../../../domain/access/permissions';
import { groupByKey } from '../../../domain/collections';
import type { Hive, RecordOf, TableName } from '../../../domain/records/registry';
import { decodeRow } from '../../../domain/records/row';
import { HttpError } from '../../http/http-error';
import { type Queryable, selectRows } from './record-queries';

export type HivePosition = Pick<Hive, 'id' | 'apiaryId' | 'deleted'>;

/** All that decides who may see one owner's records. */
export interface SharingState {
  /** Pending and accepted shares. */
  shares: ShareGrant[];
  /** The hives that those shares cover, directly or through their apiary. */
  hives: HivePosition[];
}

async function selectHivePositions(client: Queryable, shares: ShareGrant[]): Promise<HivePosition[]> {
  const { rows } = await client.query<HivePosition>({
    name: 'selectHivePositions',
    text: `select id, apiary_id as "apiaryId", (body->'deleted')::boolean as deleted
           from records where type = 'hives' and (id = any($1::text[]) or apiary_id = any($2::text[]))`,
    values: [shares.flatMap((share) => share.hiveId ?? []), shares.flatMap((share) => share.apiaryId ?? [])],
  });
  return rows;
}

/** Resolves to the state of each of `ownerIds`. */
export async function loadSharingStates(client: Queryable, ownerIds: string[]): Promise<Map<string, SharingState>> {
  const { rows } = await client.query<ShareGrant & { ownerId: string }>({
    name: 'selectShares',
    text: `select owner_id as "ownerId", user_id as "userId", hive_id as "hiveId", apiary_id as "apiaryId", role, status
           from shares where owner_id = any($1::text[]) and status <> 'revoked'`,
    values: [ownerIds],
  });
  const states = new Map<string, SharingState>(ownerIds.map((ownerId) => [ownerId, { shares: [], hives: [] }]));
  for (const [ownerId, shares] of groupByKey(rows, (share) => share.ownerId))
    states.set(ownerId, { shares, hives: await selectHivePositions(client, shares) });
  return states;
}

export async function loadSharingState(client: Queryable, ownerId: string): Promise<SharingState> {
  return (await loadSharingStates(client, [ownerId])).get(ownerId) as SharingState;
}

/** Loads what `userId` holds on the records of `ownerId`. */
export async function loadGrants(client: Queryable, userId: string, ownerId: string): Promise<Grants> {
  if (userId === ownerId) return resolveGrants(userId, [], []);
  const { shares, hives } = await loadSharingState(client, ownerId);
  return resolveGrants(userId, shares, hives);
}

/**
 * Returns the record as `userId` may see it. Every route that reads a record goes through this check.
 * @throws HttpError 404, the same for a missing record and a hidden one
 */
export async function getVisibleRecord<Table extends TableName>(
  client: Queryable,
  userId: string,
  table: Table,
  id: string,
): Promise<RecordOf<Table>> {
  const [stored] = await selectRows(client, [{ table, id }]);
  const view = stored && getRowView(await loadGrants(client, userId, String(stored.row.ownerId)), table, stored.row);
  if (!view) throw new HttpError(404, 'notFound', `No ${table} record with id ${id} is visible to this user.`);
  return decodeRow(table, view);
}

/**
 * Returns the record for an action that only its owner may take.
 * @throws HttpError 404 for a hidden or deleted record, 403 for one that is only shared with `userId`
 */
export async function getOwnedRecord<Table extends TableName>(
  client: Queryable,
  userId: string,
  table: Table,
  id: string,
): Promise<RecordOf<Table>> {
  const record = await getVisibleRecord(client, userId, table, id);
  if (record.ownerId !== userId)
    throw new HttpError(403, 'forbidden', `Only the owner of ${table} record ${id} may do this.`);
  if (record.deleted) throw new HttpError(404, 'notFound', `The ${table} record ${id} is deleted.`);
  return record;
}
