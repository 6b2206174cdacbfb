export const SENSORS_MIGRATION = `
  create table scales (
    serial identifier primary key,
    secret_hash text not null,
    -- The operator's scales have a pairing code. A keeper's own scale has its keeper instead.
    pairing_code_hash text,
    keeper_id identifier references users on delete cascade,
    check (num_nonnulls(pairing_code_hash, keeper_id) = 1)
  );
  create index on scales (keeper_id);

  -- Instants are epoch milliseconds, as in the records.
  create table pairings (
    sensor_id identifier primary key,
    serial identifier not null references scales on delete cascade,
    owner_id identifier not null references users on delete cascade,
    hive_id identifier not null,
    paired_at bigint not null,
    ended_at bigint,
    last_reading_at bigint,
    next_detection_at timestamptz not null default now()
  );
  create index on pairings (owner_id);
  create index on pairings (serial, ended_at);
  create unique index on pairings (serial) where ended_at is null;
  create unique index on pairings (hive_id) where ended_at is null;

  -- No foreign key: its check would lock the owner's row at every reading.
  create table readings (
    at bigint not null,
    weight_kg double precision,
    temp_in_c double precision,
    temp_out_c double precision,
    battery double precision,
    battery_volts double precision,
    owner_id identifier not null,
    hive_id identifier not null,
    -- The scale's serial, or the hive's id for a reading imported from a file.
    source identifier not null,
    sensor_id identifier,
    primary key (owner_id, source, at)
  ) partition by range (at);
  create index on readings (hive_id, at);
  create table readings_default partition of readings default;

  -- The means of one UTC day, dated at its noon.
  create table daily_summaries (
    owner_id identifier not null references users on delete cascade,
    hive_id identifier not null,
    at bigint not null,
    reading_count integer not null,
    weight_kg double precision,
    temp_in_c double precision,
    temp_out_c double precision,
    primary key (hive_id, at)
  );
  create index on daily_summaries (owner_id);

  -- The periods with new readings that no detection job has claimed yet.
  create table pending_detections (
    sensor_id identifier primary key references pairings on delete cascade,
    periods int8multirange not null
  );
`;
