import { type Cell, isMissing, type Sheet } from '../cells';
import { parseNumber } from '../parse-number';
import { parseBoolean } from '../parse-words';
import type { SourceItem } from '../source-rows';
import { createSourceRow, findHeaderIndex, iterateNamedRows, type VendorExport } from './vendor-rows';

const appendUnit = (cell: Cell | undefined, unit: string) => (isMissing(cell) ? null : `${cell} ${unit}`);

/** A spreadsheet may have grouped the digits. Scientific notation has lost some, and stays unreadable. */
const normalizeUnixTime = (cell: Cell = '') => (/e/i.test(String(cell)) ? cell : (parseNumber(cell) ?? cell));

function* iterateReadings(sheet: Sheet, headerIndex: number, hiveName: string | undefined): Iterable<SourceItem> {
  for (const { location, values } of iterateNamedRows(sheet, headerIndex)) {
    const isMetric = parseBoolean(values.metric ?? '');
    if (isMetric === null) {
      yield { ...location, code: 'invalidValue', field: 'doseUnit', value: String(values.metric ?? '') };
      continue;
    }
    const weight = appendUnit(values.weight, isMetric ? 'kg' : 'lb');
    // A scale sits under the hive. The devices without a weight sit on the frames.
    const temperatureField = weight === null ? 'tempIn' : 'tempOut';
    yield createSourceRow('readings', location, {
      hive: hiveName ?? values.uuid,
      date: normalizeUnixTime(values.unix_time),
      weight,
      [temperatureField]: appendUnit(values.temperature, isMetric ? 'C' : 'F'),
      battery: values.battery,
    });
  }
}

/** Without `hiveName`, the device's id names the hive. */
export function recognizeBroodMinder(sheets: Sheet[], hiveName: string | undefined): VendorExport | null {
  for (const sheet of sheets) {
    const headerIndex = findHeaderIndex(sheet, ['uuid', 'unix_time', 'metric']);
    if (headerIndex >= 0) return { source: 'broodMinder', items: iterateReadings(sheet, headerIndex, hiveName) };
  }
  return null;
}
