export const NOTIFICATIONS_MIGRATION = `
  create table push_devices (
    session_id identifier not null unique references sessions on delete cascade,
    platform text not null,
    token text not null,
    registered_at timestamptz not null,
    primary key (platform, token)
  );

  create table local_reminders (
    session_id identifier primary key references sessions on delete cascade,
    versions text[] not null
  );

  create table sent_reminders (
    user_id identifier not null references users on delete cascade,
    task_id identifier not null,
    remind_at timestamptz not null,
    primary key (user_id, task_id, remind_at)
  );
`;
