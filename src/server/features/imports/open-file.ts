import { buffer } from 'node:stream/consumers';
import { MANIFEST_ENTRY_NAME } from '../../../domain/archive/format';
import { ImportRefusal, MAX_SPREADSHEET_BYTES, MAX_UNPACKED_BYTES } from '../../../domain/imports/limits';
import { isBtreeArchive } from '../../../domain/imports/vendors/btree';
import { HIVE_PAL_ENTRY_NAME } from '../../../domain/imports/vendors/hive-pal';
import { type RandomAccessFile, ZipArchive } from './zip-archive';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** The bytes that a format needs, by entry name. A CSV file is one entry with an empty name. */
export interface FileContent {
  format: 'csv' | 'xlsx' | 'btree' | 'hivePal';
  entries: Map<string, Uint8Array>;
}

/** @throws ImportRefusal */
export function parseJsonEntry(entryName: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportRefusal('damagedFile', `${entryName} is not JSON: ${error}`);
  }
}

/** @throws ImportRefusal */
export function checkFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount)
    throw new ImportRefusal('fileTooLarge', `The file is larger than ${maxByteCount} bytes.`);
}

async function readEntries(zip: ZipArchive, format: FileContent['format'], names: string[]): Promise<FileContent> {
  zip.checkUnpackedSize(names, MAX_UNPACKED_BYTES);
  const entries = new Map<string, Uint8Array>();
  for (const name of names) entries.set(name, await zip.readEntry(name, MAX_UNPACKED_BYTES));
  return { format, entries };
}

/**
 * Identifies a file by its content. A Hivelog export is returned unread, because it may hold gigabytes.
 * @throws ImportRefusal
 */
export async function openImportFile(file: RandomAccessFile): Promise<FileContent | ZipArchive> {
  if (file.byteCount === 0) throw new ImportRefusal('emptyFile', 'The file is empty.');
  if (!ZIP_SIGNATURE.equals(await buffer(file.iterateRange(0, ZIP_SIGNATURE.length)))) {
    checkFileSize(file.byteCount, MAX_SPREADSHEET_BYTES);
    return { format: 'csv', entries: new Map([['', await buffer(file.iterateRange(0, file.byteCount))]]) };
  }

  const zip = await ZipArchive.openArchive(file);
  if (zip.hasEntry(MANIFEST_ENTRY_NAME)) return zip;
  if (zip.hasEntry('xl/workbook.xml')) return readEntries(zip, 'xlsx', zip.listEntryNames(/\.(xml|rels)$/));
  if (zip.hasEntry(HIVE_PAL_ENTRY_NAME)) return readEntries(zip, 'hivePal', [HIVE_PAL_ENTRY_NAME]);
  const csvNames = zip.listEntryNames(/^\w+\.csv$/);
  if (isBtreeArchive(csvNames)) return readEntries(zip, 'btree', csvNames);
  throw new ImportRefusal(
    'unsupportedFile',
    'The ZIP is not an XLSX workbook, or an export of Hivelog, Hive-Pal or b.tree.',
  );
}
