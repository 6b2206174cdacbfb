import { sql } from 'kysely';
import type { Grants } from '../../../domain/access/grants';
import { getRowView } from '../../../domain/access/permissions';
import type { WriteTransaction } from '../sync/write-transaction';

/** A finished task keeps the assignee that it had, as history. */
function listWrittenTaskIds(transaction: WriteTransaction): string[] {
  return transaction
    .listWrites('tasks')
    .filter(({ record, previous }) => record.status === 'open' || record.assigneeId !== previous?.assigneeId)
    .map(({ record }) => record.id);
}

/** Lists the assigned open tasks of each owner whose members may have lost access, by a revocation or a move. */
async function listAffectedTaskIds(transaction: WriteTransaction): Promise<string[]> {
  const accessWrites = [
    ...transaction.listWrites('shares').filter(({ record }) => record.status === 'revoked'),
    ...transaction
      .listWrites('hives')
      .filter(({ record, previous }) => previous && previous.apiaryId !== record.apiaryId),
  ];
  if (accessWrites.length === 0) return [];
  const rows = await transaction.db
    .selectFrom('records')
    .select('id')
    .where('owner_id', 'in', [...new Set(accessWrites.map(({ record }) => String(record.ownerId)))])
    .where('type', '=', 'tasks')
    .where(sql`body->>'status'`, '=', 'open')
    .where(sql`body->>'assigneeId'`, 'is not', null)
    .execute();
  return rows.map((row) => row.id);
}

/**
 * An assignee must be the owner or a member who sees the task. Any other is cleared, and the task is never rejected:
 * it may have been saved offline while that person was still a member.
 */
export async function clearInvalidAssignees(transaction: WriteTransaction): Promise<void> {
  const taskIds = new Set([...listWrittenTaskIds(transaction), ...(await listAffectedTaskIds(transaction))]);
  const grantsCache = new Map<string, Grants>();
  for (const task of await transaction.loadRows([...taskIds].map((id) => ({ table: 'tasks', id })))) {
    if (!task?.assigneeId) continue;
    const cacheKey = `${task.assigneeId}.${task.ownerId}`;
    const grants =
      grantsCache.get(cacheKey) ?? (await transaction.loadGrants(String(task.assigneeId), String(task.ownerId)));
    grantsCache.set(cacheKey, grants);
    if (!getRowView(grants, 'tasks', task)) {
      await transaction.editRecord({ table: 'tasks', id: task.id, fields: { assigneeId: null } });
    }
  }
}
