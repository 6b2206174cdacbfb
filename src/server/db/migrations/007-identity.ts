export const IDENTITY_MIGRATION = `
  create table identities (
    provider text not null,
    subject text not null,
    user_id identifier not null references users on delete cascade,
    refresh_token text,
    primary key (provider, subject)
  );
  create index on identities (user_id);

  create table used_nonces (
    nonce text primary key,
    expires_at timestamptz not null
  );

  create table deleted_accounts (user_id_hash text primary key);
`;
