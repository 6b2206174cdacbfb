export const STORAGE_MIGRATION = `
  alter table users add column record_bytes bigint not null default 0;
  update users set record_bytes = (select coalesce(sum(octet_length(body::text)), 0) from records where owner_id = users.id);

  create table photo_files (
    photo_id identifier primary key,
    owner_id identifier not null references users on delete cascade,
    author_id identifier not null references users on delete cascade,
    hive_id identifier not null,
    visit_id identifier not null,
    byte_count integer not null,
    -- When the daily job first found the photo, its visit or its hive deleted.
    deleted_at timestamptz
  );
  create index on photo_files (owner_id);
  create index on photo_files (author_id);
  create index on photo_files (deleted_at) where deleted_at is not null;

  -- The sizes of earlier uploads were not recorded.
  insert into photo_files
  select records.id, owner_id, users.id, hive_id, body->>'visitId', 0
  from records join users on users.id = body->>'authorId'
  where type = 'photos' and body->>'uploadState' = 'uploaded';
`;
