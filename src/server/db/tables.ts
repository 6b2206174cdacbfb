import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { IdentityProviderName } from '../../domain/identity';
import type { Language } from '../../domain/language';
import type { Share, TableName } from '../../domain/records/registry';
import type { Row } from '../../domain/records/row';
import type { ImportTables } from './import-tables';
import type { SensorTables } from './sensor-tables';

export interface Tables extends ImportTables, SensorTables {
  users: {
    id: string;
    email: string;
    display_name: string;
    locale: Language;
    /** The last sequence number given out in this user's feed. */
    feed_sequence: Generated<number>;
    /** The size, as JSON text, of the records that this user owns. */
    record_bytes: Generated<number>;
    created_at: Generated<Date>;
  };
  sessions: {
    id: string;
    user_id: string;
    /** The highest refresh token generation that has been presented. */
    generation: Generated<number>;
    refreshed_at: Generated<Date>;
  };
  sign_in_codes: { email: string; code_hmac: string; attempt_count: number; expires_at: Date };
  identities: {
    provider: IdentityProviderName;
    subject: string;
    user_id: string;
    /** Apple's, kept for revocation. It is unusable without the server's private key. */
    refresh_token: string | null;
  };
  used_nonces: { nonce: string; expires_at: Date };
  deleted_accounts: { user_id_hash: string };
  rate_counters: { key: string; count: number; expires_at: Date };
  records: {
    type: TableName;
    id: string;
    owner_id: string;
    body: ColumnType<Row, string, string>;
    hive_id: GeneratedAlways<string | null>;
    apiary_id: GeneratedAlways<string | null>;
  };
  feed: {
    user_id: string;
    type: TableName;
    id: string;
    sequence: number;
    /** What the user receives in place of the record: a redacted copy or a `revoked` stub. */
    view: ColumnType<Row | null, string | null, string | null>;
  };
  photo_files: {
    photo_id: string;
    owner_id: string;
    author_id: string;
    hive_id: string;
    visit_id: string;
    byte_count: number;
    deleted_at: Date | null;
  };
  push_devices: { session_id: string; platform: string; token: string; registered_at: Date };
  /** The reminders that a session's device shows by itself, as `getReminderVersion` formats them. */
  local_reminders: { session_id: string; versions: string[] };
  sent_reminders: { user_id: string; task_id: string; remind_at: Date };
  sync_epoch: { epoch: number; restored_at: Date | null };
  shares: {
    id: string;
    owner_id: string;
    user_id: string;
    hive_id: string | null;
    apiary_id: string | null;
    role: Share['role'];
    status: Share['status'];
  };
}
