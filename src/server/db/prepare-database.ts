import type { FastifyBaseLogger } from 'fastify';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { SECOND_MS } from '../../domain/time';
import { describeError } from '../describe-error';
import { createDatabase, createPool } from './connection';
import { migrateDatabase } from './migrate';

const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { host, port, database, user } = new pg.Client(databaseUrl);
  const lines = [
    `Cannot connect to PostgreSQL at ${host}:${port}, database "${database}", role "${user}": ${describeError(cause)}`,
    'Check that PostgreSQL is running, and that the database and role in DATABASE_URL exist.',
  ];
  return new Error(lines.join('\n'), { cause });
}

/** Applies our migrations and the job queue's. Processes that start together take turns. */
export async function prepareDatabase(databaseUrl: string, log: FastifyBaseLogger): Promise<void> {
  const pool = createPool(databaseUrl, log, { max: 2, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const lockClient = await pool.connect().catch((cause: unknown) => {
    throw createConnectionError(databaseUrl, cause);
  });
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('prepareDatabase'))");
    await migrateDatabase(createDatabase(pool));
    await runMigrations({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release();
    await pool.end();
  }
}
