import { readdir } from 'node:fs/promises';
import { vi } from 'vitest';
import { createId } from '../../src/server/create-id';
import { createJpeg } from './jpeg';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Lists each row of every table in every schema as `schema.table: JSON`, and each stored file and directory. */
export async function dumpServerState({ context: { pool }, dataDirectory }) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const lines = await readdir(dataDirectory, { recursive: true });
  for (const { name } of tables) {
    const { rows } = await pool.query(`select to_jsonb(item)::text as json from ${name} as item`);
    lines.push(...rows.map(({ json }) => `${name}: ${json}`));
  }
  return lines;
}

/** Lists the rows and paths that contain one of `searchTerms`. */
export async function findResidualData(server, searchTerms) {
  return (await dumpServerState(server)).filter((line) => searchTerms.some((term) => line.includes(term)));
}

/** Waits for the deletion job's last step, which deletes the user's row. */
export function waitUntilDeleted(server, user) {
  const isDeleted = async () =>
    (await server.context.pool.query('select from users where id = $1', [user.id])).rowCount === 0;
  return vi.waitUntil(isDeleted, POLL_OPTIONS);
}

export async function deleteAccount(server, user) {
  await user.sendRequest('DELETE', '/account');
  await waitUntilDeleted(server, user);
}

export async function uploadPhoto(author, photoId) {
  return author.sendRequest('PUT', `/media/${photoId}`, await createJpeg(), { 'content-type': 'image/jpeg' });
}

/** Resolves to the photo's id. */
export async function addVisitWithPhoto(author, hiveId) {
  const photoId = createId();
  const visitId = await author.saveRecord('visits', { hiveId, at: 0, notes: 'Calm colony', photoIds: [photoId] });
  await author.saveRecord('photos', { visitId }, photoId);
  const { status } = await uploadPhoto(author, photoId);
  if (status !== 200) throw new Error(`The upload of photo ${photoId} returned status ${status}.`);
  return photoId;
}
