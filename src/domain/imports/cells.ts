import { foldText } from '../strings';

/** Text is trimmed. Only a workbook or a JSON export yields numbers. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Empty rows are kept, so that an index gives the row's number. */
  rows: Cell[][];
}

const MISSING_VALUE = /^(?:|-+|—|–|\\n|n\/?a|nan|null|undefined|#(?:n\/a|[a-z/0]+[!?]))$/i;

/** Recognises the markers that spreadsheets, R and exporters write in place of a value. */
export function isMissing(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && MISSING_VALUE.test(cell));
}

/** Splits text into lower-case words and numbers, without accents. */
export function splitWords(cell: Cell): string[] {
  return foldText(String(cell)).match(/[a-z0-9]+/g) ?? [];
}
