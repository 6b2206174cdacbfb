import { userInfo } from 'node:os';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

// pg reads its default user from $USER, which containers and CI often leave unset.
pg.defaults.user ??= userInfo().username;
// No bigint column here exceeds 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, log: FastifyBaseLogger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, ...config });
  // Without these listeners, a dropped connection would end the process.
  const logConnectionError = (error: Error) => log.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Sends the queries that `startQueries` starts on the pipelined `client` in one write, and so in one round trip. */
export function sendInOneWrite<Result>(client: pg.PoolClient, startQueries: () => Result): Result {
  const { stream } = client.connection;
  stream.cork();
  try {
    return startQueries();
  } finally {
    stream.uncork();
  }
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Returns a query builder that runs on `client`, inside its open transaction. The caller still owns `client`. */
export function createClientDatabase(client: pg.PoolClient): Database {
  const connection: PostgresPoolClient = { query: client.query.bind(client), release: () => undefined };
  return createDatabase({ connect: async () => connection, end: async () => undefined });
}
