import { getStartOfDay } from '../../../domain/calendar-day';
import { indexById } from '../../../domain/collections';
import { parseIdList, type Row } from '../../../domain/records/row';
import type { SearchDocument } from '../../../domain/search/matching';
import { listSearchableTables, type SearchableTable } from '../../../domain/search/searchable-tables';
import { foldText, joinDetails } from '../../../domain/strings';
import type { Reader } from '../../data/reader';

interface Location {
  label: string;
  foldedLabel: string;
}

function buildLocation(...names: (string | undefined)[]): Location {
  const label = joinDetails(names);
  return { label, foldedLabel: foldText(label) };
}

/** Returns the location of each apiary and hive that is not deleted, by id. */
async function loadLocations(reader: Reader): Promise<Map<unknown, Location>> {
  const [apiaries, hives] = await Promise.all([reader.listRecords('apiaries'), reader.listRecords('hives')]);
  const apiariesById = indexById(apiaries);
  return new Map([
    ...apiaries.map(({ id, name }) => [id, buildLocation(name)] as const),
    ...hives.map(({ id, name, apiaryId }) => [id, buildLocation(name, apiariesById.get(apiaryId)?.name)] as const),
  ]);
}

/** Most visits have no note, so the database leaves out the untitled rows that have no text. */
async function findSearchableRows(reader: Reader, { table, titleField, textFields }: SearchableTable): Promise<Row[]> {
  if (titleField) return reader.findRawRows(table);
  const rows = await Promise.all(textFields.map((name) => reader.findRawRows(table, { [name]: { not: '' } })));
  return rows.length > 1 ? [...indexById(rows.flat()).values()] : rows.flat();
}

function buildDocument(row: Row, searchable: SearchableTable, location = buildLocation()): SearchDocument {
  const { table, titleField, textFields, dateField } = searchable;
  const title = titleField ? String(row[titleField] ?? '') : '';
  const text = textFields.flatMap((name) => row[name] || []).join('\n');
  const date = dateField ? row[dateField] : null;
  return {
    table,
    id: row.id,
    title,
    text,
    location: location.label,
    hiveId: typeof row.hiveId === 'string' ? row.hiveId : (parseIdList(row.hiveIds)[0] ?? null),
    at: typeof date === 'string' ? getStartOfDay(date) : Number(date) || null,
    folded: { title: foldText(title), text: foldText(text), location: location.foldedLabel },
  };
}

/** Folds every searchable text once, so that a keystroke costs only a scan. */
export async function loadSearchIndex(reader: Reader): Promise<SearchDocument[]> {
  const locations = await loadLocations(reader);
  const documentsByTable: SearchDocument[][] = [];
  for (const searchable of listSearchableTables()) {
    // Yields, so that the screen is painted and takes keystrokes in the meantime.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    const documents = (await findSearchableRows(reader, searchable))
      .filter((row) => !row.deleted && (!row.hiveId || locations.has(row.hiveId)))
      .map((row) => buildDocument(row, searchable, locations.get(row.hiveId ?? row.apiaryId)));
    documentsByTable.push(documents);
  }
  return documentsByTable.flat();
}
