import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { isImportRunning } from '../../src/domain/imports/protocol';

export const IMPORT_REQUEST = {
  timeZone: 'Europe/Paris',
  language: 'en',
  weightUnit: 'kg',
  temperatureUnit: 'celsius',
  choices: {},
};

/** Resolves to the path of the draft. */
export async function uploadFile(user, content, fileName = 'records.csv') {
  const { status, body } = await user.sendRequest('POST', `/imports?fileName=${fileName}`, Buffer.from(content));
  if (status !== 200) throw new Error(`Upload failed: ${JSON.stringify(body)}`);
  return `/imports/${body.id}`;
}

/** Resolves to the import's final state. */
export function waitUntilFinished(user, importPath) {
  const findFinalState = async () => {
    const { body } = await user.sendRequest('GET', importPath);
    return !isImportRunning(body) && body;
  };
  return vi.waitUntil(findFinalState, { timeout: 120_000 });
}

export async function importFile(user, content, choices = {}) {
  const importPath = await uploadFile(user, content);
  await user.sendRequest('POST', `${importPath}/start`, { ...IMPORT_REQUEST, choices });
  return waitUntilFinished(user, importPath);
}

export async function undoImport(user, { id }) {
  await user.sendRequest('POST', `/imports/${id}/undo`, {});
  return waitUntilFinished(user, `/imports/${id}`);
}

export async function listLiveRows(user, table) {
  return (await user.pullRows(table)).filter((row) => !row.deleted);
}

export function createZip(entries) {
  const zipFile = new yazl.ZipFile();
  for (const [name, content] of Object.entries(entries)) zipFile.addBuffer(Buffer.from(content), name);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export async function readZip(bytes) {
  const zipFile = await yauzl.fromBufferPromise(bytes, { lazyEntries: true });
  const entries = {};
  for await (const entry of zipFile.eachEntry())
    entries[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  return entries;
}

function formatCell(cell, address) {
  if (cell instanceof Date) return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function formatSheet(rows) {
  const formatRow = (cells, rowIndex) =>
    `<row r="${rowIndex + 1}">${cells.map((cell, index) => formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`)).join('')}</row>`;
  return `<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`;
}

/** Builds a minimal workbook from `{sheetName: rows}`. A `Date` is stored as its UTC wall-clock value. */
export function createXlsx(rowsBySheet) {
  const names = Object.keys(rowsBySheet);
  const typePrefix = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheets = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`);
  const relations = names.map(
    (_, index) => `<Relationship Id="s${index}" Type="${typePrefix}/worksheet" Target="sheet${index}.xml"/>`,
  );
  return createZip({
    'xl/workbook.xml': `<workbook xmlns:r="${typePrefix}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relations.join('')}<Relationship Id="styles" Type="${typePrefix}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(names.map((name, index) => [`xl/sheet${index}.xml`, formatSheet(rowsBySheet[name])])),
  });
}
