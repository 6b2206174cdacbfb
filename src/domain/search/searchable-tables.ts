import type { Field } from '../records/declaration';
import { getDeclaration, TABLE_NAMES, type TableName } from '../records/registry';

export interface SearchableTable {
  table: TableName;
  /** The field called `name` or `title`. */
  titleField: string | undefined;
  /** The fields declared `searchable`, as notes are. */
  textFields: string[];
  /** The first required day or instant, which dates the record. */
  dateField: string | undefined;
}

export function describeTable(table: TableName): SearchableTable {
  const fields = Object.entries(getDeclaration(table).fields);
  const listNames = (isIncluded: (field: Field, name: string) => boolean | undefined) =>
    fields.filter(([name, field]) => isIncluded(field, name)).map(([name]) => name);
  return {
    table,
    titleField: listNames((_, name) => name === 'name' || name === 'title')[0],
    textFields: listNames((field) => field.searchable),
    dateField: listNames(({ kind, required }) => required && (kind === 'day' || kind === 'instant'))[0],
  };
}

/** Lists every table that users write and that has a title or searchable text. */
export function listSearchableTables(): SearchableTable[] {
  return TABLE_NAMES.filter((table) => !getDeclaration(table).serverOwned)
    .map(describeTable)
    .filter(({ titleField, textFields }) => titleField || textFields.length > 0);
}
