import type { Insertable, Selectable, Updateable } from 'kysely';
import type { ImportProblem, ImportStatus, ImportSummary } from '../../../domain/imports/protocol';
import type { Database } from '../../db/connection';
import type { ImportTables } from '../../db/import-tables';

export type ImportRow = Selectable<ImportTables['imports']>;
export type ImportEffect = Omit<Insertable<ImportTables['import_effects']>, 'import_id'>;

export interface BatchOutcome {
  addedCount: number;
  existingCount: number;
  problems: ImportProblem[];
  effects: ImportEffect[];
}

export function selectImport(db: Database, importId: string) {
  return db.selectFrom('imports').selectAll().where('id', '=', importId);
}

/** Resolves to false, and changes nothing, when the import is in none of `expectedStatuses`. */
export async function updateImport(
  db: Database,
  importId: string,
  expectedStatuses: ImportStatus[],
  changes: Updateable<ImportTables['imports']>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('imports')
    .set({ ...changes, updated_at: new Date() })
    .where('id', '=', importId)
    .where('status', 'in', expectedStatuses)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function toImportSummary(row: ImportRow): ImportSummary {
  return {
    id: row.id,
    fileName: row.file_name,
    createdAt: row.created_at.getTime(),
    status: row.status,
    progress: row.completed_step_count / Math.max(1, row.step_count),
    addedCount: row.added_count,
    existingCount: row.existing_count,
    problemCount: row.problem_count,
    failure: row.failure,
  };
}
