export const SYNC_MIGRATION = `
  -- records and feed have no foreign key to users: every write already holds that user's row lock.
  create table records (
    type identifier not null,
    id identifier not null,
    owner_id identifier not null,
    body jsonb not null,
    hive_id identifier generated always as (case when type = 'hives' then id else body->>'hiveId' end) stored,
    apiary_id identifier generated always as (case when type = 'apiaries' then id else body->>'apiaryId' end) stored,
    primary key (id, type)
  );
  create index on records (owner_id, type, id);
  create index on records (hive_id, type) where hive_id is not null;
  create index on records (apiary_id, type) where apiary_id is not null;

  create table feed (
    user_id identifier not null,
    type identifier not null,
    id identifier not null,
    sequence bigint not null,
    view jsonb,
    primary key (user_id, id, type)
  );
  create index on feed (user_id, sequence);

  create table sync_epoch (epoch integer not null check (epoch between 1 and 2097151));
  insert into sync_epoch values (1);

  create table shares (
    id identifier primary key,
    owner_id identifier not null references users on delete cascade,
    user_id identifier not null references users on delete cascade,
    hive_id identifier,
    apiary_id identifier,
    role text not null check (role in ('editor', 'viewer')),
    status text not null check (status in ('pending', 'accepted', 'revoked')),
    check (num_nonnulls(hive_id, apiary_id) = 1),
    check (owner_id <> user_id)
  );
  create unique index on shares (owner_id, user_id, coalesce(hive_id, ''), coalesce(apiary_id, '')) where status <> 'revoked';
  create index on shares (owner_id);
  create index on shares (user_id);
`;
