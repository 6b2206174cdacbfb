import type { Cell, Sheet } from '../cells';
import type { SourceItem } from '../source-rows';
import { createSourceRow, type Remarks, toColumnName, type VendorExport, VendorHives } from './vendor-rows';

/** BEEP translates sheet names and headers, except those of ids. So sheets are found by those, and read by position. */
function findSheet(sheets: Sheet[], idColumnName: string): Sheet | undefined {
  return sheets.find(({ rows }) => rows[0]?.slice(0, 2).map(toColumnName).join() === `user_id,${idColumnName}`);
}

/** The last column of each sheet is the time of deletion. */
function listLiveRows(sheet: Sheet | undefined) {
  const [headers = [], ...rows] = sheet?.rows ?? [];
  return rows
    .map((cells, index) => ({ cells, location: { sheet: sheet?.name, row: index + 2 } }))
    .filter(({ cells }) => cells[1] && !cells[headers.length - 1]);
}

function listRemarks(sheet: Sheet, cells: Cell[], startIndex: number, endIndex?: number): Remarks {
  return cells
    .map((cell, index): Remarks[number] => [String(sheet.rows[0]?.[index]), cell])
    .slice(startIndex, endIndex);
}

function* iterateItems(apiarySheet: Sheet | undefined, hiveSheet: Sheet, inspectionSheet: Sheet): Iterable<SourceItem> {
  const apiariesById = new Map(listLiveRows(apiarySheet).map(({ cells }) => [String(cells[1]), cells]));
  const hives = new VendorHives();
  for (const { cells, location } of listLiveRows(hiveSheet)) {
    const [, hiveId, name, hiveType, apiaryId, , , , queenBirth] = cells;
    const [, , apiaryName, , , latitude, longitude] = apiariesById.get(String(apiaryId)) ?? [];
    const queenYear = String(queenBirth ?? '').slice(0, 4);
    const values = { ...hives.addHive(hiveId, name, apiaryName), hiveType, queenYear, latitude, longitude };
    yield createSourceRow('hives', location, values, listRemarks(hiveSheet, cells, 6, 14));
  }
  for (const { cells, location } of listLiveRows(inspectionSheet)) {
    const [, sourceId, date, hiveId] = cells;
    const remarks = [...listRemarks(inspectionSheet, cells, 6, 10), ...listRemarks(inspectionSheet, cells, 11)];
    yield createSourceRow(
      'visits',
      location,
      { ...hives.findNames(hiveId), sourceId, date, notes: cells[10] },
      remarks,
    );
  }
}

export function recognizeBeep(sheets: Sheet[]): VendorExport | null {
  const hiveSheet = findSheet(sheets, 'hive_id');
  const inspectionSheet = findSheet(sheets, 'inspection_id');
  if (!hiveSheet || !inspectionSheet) return null;
  return { source: 'beep', items: iterateItems(findSheet(sheets, 'location_id'), hiveSheet, inspectionSheet) };
}
