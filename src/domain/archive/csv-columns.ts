import type { CsvCell } from '../csv';
import { getHoneyTypeName } from '../harvests/honey-types';
import type { Language } from '../language';
import type { Field, Fields } from '../records/declaration';
import { archiveTerms, FRENCH_FIELD_TITLES } from '../text/archive-terms';
import { harvestTerms } from '../text/harvest-terms';
import { healthTerms } from '../text/health-terms';
import { hiveTerms } from '../text/hive-terms';
import { importTerms } from '../text/import-terms';
import { visitTerms } from '../text/visit-terms';
import { formatWallClock } from '../wall-clock';

export interface CsvContext {
  language: Language;
  timeZone: string;
  /** By record id: shown in place of a reference to that record. */
  names: ReadonlyMap<string, string>;
}

type Values = Record<string, unknown>;

export interface CsvColumn {
  title: string;
  getCell(values: Values): CsvCell;
}

/** A field without a title is named after its identifier: `queenYear` gives "Queen year". */
function getFieldTitle(name: string, language: Language): string {
  const titles: Record<string, string> = {
    ...(language === 'fr' && FRENCH_FIELD_TITLES),
    ...archiveTerms[language].titles,
  };
  const words = name.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return titles[name] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** Finds the vocabulary that names every value of an enumeration. */
function findVocabulary(values: readonly string[], language: Language): Record<string, string> | undefined {
  const groups = [
    hiveTerms[language],
    healthTerms[language],
    harvestTerms[language],
    visitTerms[language].answers,
    archiveTerms[language],
  ];
  return groups
    .flatMap((group) => Object.values(group))
    .find((vocabulary) => typeof vocabulary === 'object' && values.every((value) => value in vocabulary));
}

function createValueFormatter(name: string, field: Field, { language, timeZone, names }: CsvContext) {
  const vocabulary = 'values' in field ? findVocabulary(field.values, language) : undefined;
  return function formatValue(value: unknown): CsvCell {
    if (value === null || value === undefined) return null;
    if (Array.isArray(value)) return value.map(formatValue).join(', ');
    if (typeof value === 'boolean') return importTerms[language][value ? 'yes' : 'no'];
    if (typeof value === 'number') return field.kind === 'instant' ? formatWallClock(value, timeZone) : value;
    const text = String(value);
    if (name === 'honeyType') return getHoneyTypeName(text, language);
    const isReference = name !== 'id' && (field.kind === 'id' || field.kind === 'idList');
    return (isReference ? names.get(text) : vocabulary?.[text]) ?? text;
  };
}

/** Lists a column per field, with nested objects flattened. */
export function listCsvColumns(fields: Fields, context: CsvContext): CsvColumn[] {
  return Object.entries(fields).flatMap(([name, field]): CsvColumn[] => {
    if (field.kind === 'object') {
      return listCsvColumns(field.fields, context).map(({ title, getCell }) => ({
        title,
        getCell: (values) => getCell((values[name] ?? {}) as Values),
      }));
    }
    const formatValue = createValueFormatter(name, field, context);
    return [{ title: getFieldTitle(name, context.language), getCell: (values) => formatValue(values[name]) }];
  });
}
