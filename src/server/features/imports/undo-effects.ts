import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { RECORD_BATCH_SIZE } from '../../../domain/imports/plan-types';
import { listFields, TABLE_NAMES, type TableName } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';
import { type ImportEffect, type ImportRow, selectImport, updateImport } from './import-rows';
import { undoReadings } from './write-readings';
import type { VisitChange } from './write-records';

/** Finds those of `ids` that a record which is not deleted has as a parent. */
async function findReferencedIds(
  db: Database,
  ownerId: string,
  parentTable: TableName,
  ids: string[],
): Promise<Set<string>> {
  const selections = TABLE_NAMES.flatMap((table) =>
    listFields(table)
      .filter(([, field]) => 'parent' in field && field.parent === parentTable)
      .map(([name, { kind }]) => {
        const column = sql`body->>${sql.lit(name)}`;
        return sql`
          select ${kind === 'idList' ? sql`jsonb_array_elements_text((${column})::jsonb)` : column} as id from records
          where owner_id = ${ownerId} and type = ${table} and body->>'deleted' is distinct from 'true'`;
      }),
  );
  if (selections.length === 0) return new Set();
  const { rows } = await sql<{ id: string }>`
    select distinct id from (${sql.join(selections, sql` union all `)}) as parents where id = any(${ids}::text[])`.execute(
    db,
  );
  return new Set(rows.map(({ id }) => id));
}

/** A field that has been edited since the import keeps that edit. */
async function revertVisit(transaction: WriteTransaction, id: string, { before, after }: VisitChange): Promise<void> {
  const visit: Record<string, unknown> = { ...(await transaction.findRecord('visits', id)) };
  const entries = Object.entries(before).filter(([name]) => isDeepStrictEqual(visit[name], after[name]));
  await transaction.editRecord({ table: 'visits', id, fields: Object.fromEntries(entries) });
}

/** A record stays when something else now depends on it, such as a hive that has been visited since. */
async function undoRecords(
  transaction: WriteTransaction,
  ownerId: string,
  table: TableName,
  effects: ImportEffect[],
): Promise<void> {
  const ids = effects.map((effect) => effect.record_id);
  const rows = await transaction.loadRows(ids.map((id) => ({ table, id })));
  const referencedIds = await findReferencedIds(transaction.db, ownerId, table, ids);
  for (const [index, { record_id: id, detail }] of effects.entries()) {
    const row = rows[index];
    if (row?.ownerId !== ownerId || row.deleted) continue;
    if (detail) await revertVisit(transaction, id, JSON.parse(detail));
    else if (!referencedIds.has(id) && !row.hasReadings)
      await transaction.editRecord({ table, id, fields: { deleted: true } });
  }
}

/** Undoes the latest effects on one table. Children were written after their parents, so they go first. */
export function undoNextEffects(context: ServerContext, { id: importId, user_id: userId }: ImportRow): Promise<void> {
  return runWrite(context, [userId], async (transaction) => {
    const { db } = transaction;
    const lockedRow = await selectImport(db, importId).forUpdate().executeTakeFirst();
    const latestEffects = await db
      .selectFrom('import_effects')
      .selectAll()
      .where('import_id', '=', importId)
      .orderBy('position', 'desc')
      .limit(RECORD_BATCH_SIZE)
      .execute();
    const [latest] = latestEffects;
    if (!latest || !lockedRow) return;

    const otherTypeIndex = latestEffects.findIndex(({ type }) => type !== latest.type);
    const sameTypeEffects = otherTypeIndex < 0 ? latestEffects : latestEffects.slice(0, otherTypeIndex);
    const effects = latest.type === 'readings' ? [latest] : sameTypeEffects;
    if (latest.type === 'readings')
      await undoReadings(transaction, latest.record_id, JSON.parse(String(latest.detail)));
    else await undoRecords(transaction, userId, latest.type, effects);

    const positions = effects.map(({ position }) => position);
    await db
      .deleteFrom('import_effects')
      .where('import_id', '=', importId)
      .where('position', 'in', positions)
      .execute();
    await updateImport(db, importId, ['undoing'], {
      completed_step_count: lockedRow.completed_step_count + effects.length,
    });
  });
}
