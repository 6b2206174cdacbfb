import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { ensureString } from 'ensure-string';
import { unescapeCsvText } from '../../../../domain/csv';
import { ImportRefusal, MAX_IMPORT_ROWS } from '../../../../domain/imports/limits';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from '../../../../domain/imports/tables';

// A polyfill: Node 20's own TextDecoder reads Windows-1252 as Latin-1, which loses œ, ’ and €.
Object.assign(globalThis, { TextDecoder });

const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};
const SIGNATURE_LENGTH = 1024;
const OTHER_FORMAT_SIGNATURE = /^\s*(?:\{|\[\s*\{|<[?!a-z]|%PDF)/i;

/** Selects the delimiter that yields the best header row, so that neither a title nor decimal commas mislead it. */
function selectDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { ...CSV_OPTIONS, delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    return { delimiter, ...findHeaderRow(parse(text, options)) };
  });
  candidates.sort(
    (left, right) => right.knownHeaderCount - left.knownHeaderCount || right.columnCount - left.columnCount,
  );
  return candidates[0]?.delimiter;
}

function normalizeCells(cells: string[]): string[] {
  return cells.map((cell) => unescapeCsvText(cell).trim().replace(/\r\n?/g, '\n').normalize());
}

/** Stops one row past `MAX_IMPORT_ROWS`. @throws ImportRefusal */
export function readCsvRows(bytes: Uint8Array): string[][] {
  const text = ensureString(bytes);
  const isBinary = text.slice(0, SIGNATURE_LENGTH).includes('\0\0');
  if (isBinary || OTHER_FORMAT_SIGNATURE.test(text))
    throw new ImportRefusal('unsupportedFile', 'The file is not CSV, XLSX or a known ZIP export.');
  try {
    return parse(text, {
      ...CSV_OPTIONS,
      delimiter: selectDelimiter(text),
      to: MAX_IMPORT_ROWS + 1,
      on_record: normalizeCells,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportRefusal('unclosedQuote', `A quote in row ${Number(error.records) + 1} is not closed.`);
  }
}
