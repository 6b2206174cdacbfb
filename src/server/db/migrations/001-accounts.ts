export const ACCOUNTS_MIGRATION = `
  -- Ids are ASCII, and byte order compares much faster than a locale's collation.
  create domain identifier as text collate "C";

  create table users (
    id identifier primary key,
    email text not null unique,
    display_name text not null,
    locale text not null,
    feed_sequence bigint not null default 0,
    created_at timestamptz not null default now()
  );

  create table sessions (
    id identifier primary key,
    user_id identifier not null references users on delete cascade,
    generation integer not null default 0,
    refreshed_at timestamptz not null default now()
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    email text primary key,
    code_hmac text not null,
    attempt_count integer not null,
    expires_at timestamptz not null
  );

  create table rate_counters (
    key text primary key,
    count integer not null,
    expires_at timestamptz not null
  );
`;
