export const IMPORTS_MIGRATION = `
  create table imports (
    id identifier primary key,
    user_id identifier not null references users on delete cascade,
    file_name text not null,
    byte_count bigint not null default 0,
    status text not null default 'draft',
    request jsonb,
    step_count integer not null default 0,
    completed_step_count integer not null default 0,
    added_count integer not null default 0,
    existing_count integer not null default 0,
    problem_count integer not null default 0,
    -- JSON that quotes a file is stored as text, because jsonb refuses NUL and unpaired surrogates.
    problems text not null default '[]',
    failure text,
    created_at timestamptz not null default now(),
    updated_at timestamptz not null default now()
  );
  create index on imports (user_id, created_at);

  -- The work that remains. A batch is deleted in the transaction that applies it.
  create table import_batches (
    import_id identifier not null references imports on delete cascade,
    position integer not null,
    body text not null,
    primary key (import_id, position)
  );

  -- What an import changed, in order, so that it can be undone in reverse.
  create table import_effects (
    import_id identifier not null references imports on delete cascade,
    position bigint generated always as identity,
    type identifier not null,
    record_id identifier not null,
    content_hash identifier,
    detail text,
    primary key (import_id, position)
  );
  create index on import_effects (content_hash) where content_hash is not null;
`;
