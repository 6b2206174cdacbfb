import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { describeError } from '../src/server/describe-error';
// Sets pg's default user.
import '../src/server/db/connection';

const MISSING_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

export function getConfiguredDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://localhost:5432/hivelog';
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const lines = [
      `Cannot use PostgreSQL at ${client.host}:${client.port} as role "${client.user}": ${describeError(cause)}`,
      'Start PostgreSQL, and set DATABASE_URL to a role that may create databases. For example:',
      '  export DATABASE_URL=postgres://hivelog:password@localhost:5432/hivelog',
    ];
    throw new Error(lines.join('\n'), { cause });
  } finally {
    await client.end();
  }
}

/** Runs `statement` from the maintenance database, with `$name` replaced by the name in `databaseUrl`. */
function runMaintenance(databaseUrl: string, statement: string): Promise<void> {
  const { database = '' } = new pg.Client(databaseUrl);
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    statement.replace('$name', () => pg.escapeIdentifier(database)),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'select 1').catch((error: Error) => {
    if (!(error.cause instanceof pg.DatabaseError && error.cause.code === MISSING_DATABASE_CODE)) throw error;
    return runMaintenance(databaseUrl, 'create database $name');
  });
}

/** Creates a database on the configured PostgreSQL server, for a test or a benchmark. By default it is empty. */
export async function createTemporaryDatabase(templateName = 'template1') {
  const databaseName = `hivelog_tmp_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getConfiguredDatabaseUrl(), databaseName);
  await runMaintenance(databaseUrl, `create database $name template ${pg.escapeIdentifier(templateName)}`);
  return { databaseName, databaseUrl, dropDatabase: () => runMaintenance(databaseUrl, 'drop database $name') };
}
