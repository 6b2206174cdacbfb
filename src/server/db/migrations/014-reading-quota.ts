export const READING_QUOTA_MIGRATION = `
  alter table pending_detections add column reading_count integer not null default 0;
  alter table pairings add column suspended_until timestamptz;
`;
