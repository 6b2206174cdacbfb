import { createTemporaryDatabase } from '../../dev/databases';
import { prepareDatabase } from '../../src/server/db/prepare-database';

/** Migrates one database, which each test server copies. Resolves to the teardown function. */
export default async function createTemplateDatabase(project) {
  const { databaseName, databaseUrl, dropDatabase } = await createTemporaryDatabase();
  await prepareDatabase(databaseUrl, console);
  project.provide('templateName', databaseName);
  return dropDatabase;
}
