import type { Language } from './language';

export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';
/** Without it, Excel reads UTF-8 as the system's legacy code page. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What Excel expects on a system set to each language. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** Both dialects' delimiters are quoted, so that text is not split when the other language's Excel opens the file. */
const SPECIAL_CHARACTER = /[",;\t\r\n]/;

/** Quotes `text` where needed, and prefixes an apostrophe where a spreadsheet would evaluate it as a formula. */
export function escapeCsvText(text: string): string {
  const inertText = FORMULA_START.test(text) ? `'${text}` : text;
  return SPECIAL_CHARACTER.test(inertText) ? `"${inertText.replace(/"/g, '""')}"` : inertText;
}

/** Removes the apostrophe that `escapeCsvText` puts before a formula. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
}

/** Returns one row with its line ending. */
export function formatCsvRow(cells: readonly CsvCell[], language: Language): string {
  const { delimiter, decimalMark } = DIALECTS[language];
  const formatCell = (cell: CsvCell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalMark) : escapeCsvText(cell ?? '');
  return `${cells.map(formatCell).join(delimiter)}\r\n`;
}

export function formatCsv(rows: readonly (readonly CsvCell[])[], language: Language): string {
  return BYTE_ORDER_MARK + rows.map((cells) => formatCsvRow(cells, language)).join('');
}
