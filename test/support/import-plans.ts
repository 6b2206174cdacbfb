import { Readable } from 'node:stream';
import { openImportFile } from '../../src/server/features/imports/open-file';
import { planFile } from '../../src/server/features/imports/parsing/plan-file';
import { IMPORT_REQUEST } from './imports';

/** Plans a file without a database. Resolves to its preview, with the planned fields by table and the readings. */
export async function planContent(
  fileContent,
  choices = {},
  { ownedHives = { apiaries: [], hives: [] }, ...settings } = {},
) {
  const bytes = Buffer.from(await fileContent);
  const content = await openImportFile({
    byteCount: bytes.length,
    iterateRange: (start, end) => Readable.from(bytes.subarray(start, end)),
  });
  const request = { ...IMPORT_REQUEST, ...settings, choices };
  const { preview, iterateBatches } = await planFile({
    content,
    fileName: 'records',
    userId: 'user',
    request,
    ownedHives,
  });
  const batches = [...iterateBatches()];
  const records = batches.flatMap((batch) => batch.records ?? []);
  const tables = ['apiaries', 'hives', 'visits', 'harvests', 'treatments'].map((name) => [
    name,
    records.filter(({ table }) => table === name).map(({ id, fields }) => ({ id, ...fields })),
  ]);
  return { ...preview, ...Object.fromEntries(tables), readings: batches.flatMap((batch) => batch.readings ?? []) };
}
