export const RESTORE_MIGRATION = `
  alter table sync_epoch add column restored_at timestamptz;
`;
