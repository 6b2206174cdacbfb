import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { ImportRequest, ImportStatus } from '../../domain/imports/protocol';
import type { TableName } from '../../domain/records/registry';

export interface ImportTables {
  imports: {
    id: string;
    user_id: string;
    file_name: string;
    byte_count: Generated<number>;
    status: Generated<ImportStatus>;
    /** Null until the import starts. */
    request: ColumnType<ImportRequest | null, never, string>;
    step_count: Generated<number>;
    completed_step_count: Generated<number>;
    added_count: Generated<number>;
    existing_count: Generated<number>;
    problem_count: Generated<number>;
    problems: Generated<string>;
    failure: string | null;
    created_at: Generated<Date>;
    updated_at: Generated<Date>;
  };
  import_batches: { import_id: string; position: number; body: string };
  import_effects: {
    import_id: string;
    position: GeneratedAlways<number>;
    type: TableName | 'readings';
    /** For readings, the hive. */
    record_id: string;
    /** Identifies the rows that made or completed a visit. */
    content_hash: string | null;
    /** JSON: a `VisitChange` or a `ReadingsChange`. Null when the record was created. */
    detail: string | null;
  };
}
