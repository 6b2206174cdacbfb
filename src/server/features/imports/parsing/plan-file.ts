import { ensureString } from 'ensure-string';
import { sumBy } from '../../../../domain/collections';
import type { Sheet } from '../../../../domain/imports/cells';
import { ImportRefusal, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../../../domain/imports/limits';
import { planSpreadsheet, planVendorExport } from '../../../../domain/imports/plan-import';
import type { ImportPlan, OwnedHives, PlanContext } from '../../../../domain/imports/plan-types';
import type { ImportRequest } from '../../../../domain/imports/protocol';
import { recognizeBeep } from '../../../../domain/imports/vendors/beep';
import { recognizeBroodMinder } from '../../../../domain/imports/vendors/broodminder';
import { mapBtreeExport } from '../../../../domain/imports/vendors/btree';
import { HIVE_PAL_ENTRY_NAME, recognizeHivePal } from '../../../../domain/imports/vendors/hive-pal';
import { hashToId } from '../../../create-id';
import { type FileContent, parseJsonEntry } from '../open-file';
import { readCsvRows } from './read-csv';
import { readXlsxSheets } from './read-xlsx';

export interface PlanInput {
  content: FileContent;
  fileName: string;
  userId: string;
  request: ImportRequest;
  ownedHives: OwnedHives;
}

function checkTableSize(sheets: Sheet[]): void {
  const rowCount = sumBy(sheets, ({ rows }) => rows.length);
  if (rowCount > MAX_IMPORT_ROWS || sheets.some(({ rows }) => rows.some((cells) => cells.length > MAX_IMPORT_COLUMNS)))
    throw new ImportRefusal(
      'tableTooLarge',
      `The limits are ${MAX_IMPORT_ROWS} rows and ${MAX_IMPORT_COLUMNS} columns.`,
    );
}

function planHivePalExport({ entries }: FileContent, context: PlanContext): ImportPlan {
  const text = ensureString(entries.get(HIVE_PAL_ENTRY_NAME) ?? '');
  const vendorExport = recognizeHivePal(parseJsonEntry(HIVE_PAL_ENTRY_NAME, text));
  if (!vendorExport)
    throw new ImportRefusal('unsupportedFile', `${HIVE_PAL_ENTRY_NAME} is not a version 1 Hive-Pal export.`);
  return planVendorExport(vendorExport, context);
}

/** Blocks its thread for seconds on a large file. @throws ImportRefusal */
export async function planFile({ content, fileName, userId, request, ownedHives }: PlanInput): Promise<ImportPlan> {
  const context: PlanContext = {
    ...request,
    ...ownedHives,
    now: Date.now(),
    deriveId: (parts) => hashToId([userId, ...parts]),
  };
  const { format, entries } = content;
  if (format === 'hivePal') return planHivePalExport(content, context);

  const sheets =
    format === 'xlsx'
      ? await readXlsxSheets(entries)
      : [...entries].map(([name, bytes]) => ({ name, rows: readCsvRows(bytes) }));
  checkTableSize(sheets);
  const vendorExport =
    format === 'btree'
      ? mapBtreeExport(sheets)
      : (recognizeBeep(sheets) ?? recognizeBroodMinder(sheets, request.choices.hiveName));
  return vendorExport ? planVendorExport(vendorExport, context) : planSpreadsheet(sheets, fileName, context);
}
