import { buffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import yazl from 'yazl';
import type { Cell, Sheet } from '../../../../domain/imports/cells';
import { ImportRefusal } from '../../../../domain/imports/limits';
import { SECOND_MS } from '../../../../domain/time';

/** Excel stores a time without a date as a fraction of its day zero, in 1899 or in 1904. */
const LAST_EPOCH_YEAR = 1904;

/** A workbook's date has no time zone: the library puts its wall-clock value in the UTC fields. */
function formatDateCell(date: Date): string {
  const text = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS).toISOString().replace('T', ' ');
  return date.getUTCFullYear() <= LAST_EPOCH_YEAR ? text.slice(11, 19) : text.slice(0, 19).replace(' 00:00:00', '');
}

function convertCell(cell: unknown): Cell {
  if (cell instanceof Date) return formatDateCell(cell);
  return typeof cell === 'number' ? cell : String(cell ?? '').normalize();
}

/**
 * The entries are packed again for the library, which would otherwise unpack the upload itself, without a size limit.
 * @throws ImportRefusal
 */
export async function readXlsxSheets(entries: ReadonlyMap<string, Uint8Array>): Promise<Sheet[]> {
  try {
    const zipFile = new yazl.ZipFile();
    for (const [name, bytes] of entries)
      zipFile.addBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), name, { compress: false });
    zipFile.end();
    const sheets = await readXlsxFile(await buffer(zipFile.outputStream));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(convertCell)) }));
  } catch (error) {
    throw new ImportRefusal('damagedFile', `The workbook cannot be read: ${error}`);
  }
}
