import { beforeAll, expect, it } from 'vitest';
import { loadSearchIndex } from '../../src/app/features/search/search-index';
import { getDeclaration, TABLE_NAMES } from '../../src/domain/records/registry';
import { buildExcerpt, parseSearchTerms, searchDocuments } from '../../src/domain/search/matching';
import { listSearchableTables } from '../../src/domain/search/searchable-tables';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let documents;

const runSearch = (query) =>
  searchDocuments(documents, parseSearchTerms(query)).map(({ title, text }) => title || text);

beforeAll(async () => {
  const device = await TestDevice.signIn(server);
  const apiaryId = await device.saveRecord('apiaries', { name: 'Châtaigniers', notes: 'Portail (code 50%)' });
  const createHive = (name, deleted = false) => device.saveRecord('hives', { apiaryId, name, deleted });
  const createVisit = (hiveId, day, notes, deleted = false) =>
    device.saveRecord('visits', { hiveId, at: Date.parse(day), notes, deleted });
  const hiveId = await createHive('Élise');
  await createVisit(hiveId, '2026-04-01', 'Œufs frais');
  await createVisit(hiveId, '2026-04-02', '');
  await createVisit(hiveId, '2026-04-03', 'Obsolete note', true);
  await createVisit(await createHive('H2'), '2026-05-01', 'Cadre d’œufs pris à Élise');
  await createVisit(await createHive('Obsolete hive', true), '2026-05-02', 'Obsolete with its hive');
  documents = await device.store.runQuery(loadSearchIndex);
});

it.each([
  ['ignores case and accents', 'CHATAIGN', ['Châtaigniers']],
  ['ignores ligatures, and lists the newest note first', 'oeufs', ['Cadre d’œufs pris à Élise', 'Œufs frais']],
  ['lists a hive before the notes that name it', 'elise', ['Élise', 'Cadre d’œufs pris à Élise']],
  ["narrows notes by their hive's name", 'h2 oeufs', ['Cadre d’œufs pris à Élise']],
  ['treats pattern characters as text', '(code 50%', ['Châtaigniers']],
  ['leaves out deleted records and the records of deleted hives', 'obsolete', []],
  ['finds nothing for a blank query', '  ', []],
])('%s', (_name, query, expectedResults) => {
  expect(runSearch(query)).toEqual(expectedResults);
});

it('covers every table that has notes', () => {
  const tablesWithNotes = TABLE_NAMES.filter((table) => 'notes' in getDeclaration(table).fields);
  const searchedTables = listSearchableTables().filter(({ textFields }) => textFields.includes('notes'));
  expect(searchedTables.map(({ table }) => table)).toEqual(tablesWithNotes);
});

it('cuts a long note around its match', () => {
  const excerpt = buildExcerpt(`${'avant '.repeat(100)}Mâles ${'après '.repeat(100)}`, ['males']);
  expect(excerpt.map(({ word }) => word).join(' ')).toMatch(/^… (avant ){6}Mâles (après )+…$/);
  expect(excerpt.filter(({ isMatch }) => isMatch)).toEqual([{ word: 'Mâles', isMatch: true }]);
});
