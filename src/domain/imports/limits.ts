import { MEBIBYTE } from '../limits';
import { HOUR_MS } from '../time';

export const MAX_SPREADSHEET_BYTES = 50 * MEBIBYTE;
const MAX_ARCHIVE_BYTES = 4096 * MEBIBYTE;
/** Applies to the entries of a ZIP or an XLSX that are read into memory together. */
export const MAX_UNPACKED_BYTES = 150 * MEBIBYTE;
export const MAX_ZIP_ENTRIES = 60_000;
export const MAX_IMPORT_ROWS = 250_000;
export const MAX_IMPORT_COLUMNS = 500;
/** A row of a table with a column per hive makes several records. */
export const MAX_IMPORT_RECORDS = 1_500_000;
export const MAX_LISTED_PROBLEMS = 1000;
export const ARCHIVE_TRANSFER_TIMEOUT_MS = 2 * HOUR_MS;

export function getMaxUploadBytes(fileName: string): number {
  return /\.zip$/i.test(fileName) ? MAX_ARCHIVE_BYTES : MAX_SPREADSHEET_BYTES;
}

export type RefusalCode =
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tableTooLarge'
  | 'unsupportedFile'
  | 'damagedFile'
  | 'unclosedQuote'
  | 'emptyFile'
  | 'newerArchive'
  | 'openQuestions';

/** The whole file is refused. */
export class ImportRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}
