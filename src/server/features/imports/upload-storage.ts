import { buffer } from 'node:stream/consumers';
import { getMaxUploadBytes, ImportRefusal } from '../../../domain/imports/limits';
import { MEBIBYTE } from '../../../domain/limits';
import type { FileStore } from '../../services';
import { getUserDirectory } from '../media/photo-files';
import type { ImportRow } from './import-rows';
import { checkFileSize } from './open-file';
import type { RandomAccessFile } from './zip-archive';

/** An upload is stored in parts of this size, which gives bounded memory and random access on any `FileStore`. */
const PART_BYTES = 4 * MEBIBYTE;

export function getUploadDirectory({ id, user_id }: Pick<ImportRow, 'id' | 'user_id'>): string {
  return `${getUserDirectory(user_id)}/imports/${id}`;
}

/** Resolves to the number of bytes stored. @throws ImportRefusal */
export async function storeUpload(
  files: FileStore,
  importRow: ImportRow,
  chunks: AsyncIterable<Buffer>,
): Promise<number> {
  let byteCount = 0;
  let partCount = 0;
  let pendingChunks: Buffer[] = [];

  async function writePart(): Promise<void> {
    const bytes = Buffer.concat(pendingChunks);
    await files.writeFile(`${getUploadDirectory(importRow)}/${partCount}`, bytes.subarray(0, PART_BYTES));
    pendingChunks = [bytes.subarray(PART_BYTES)];
    partCount += 1;
  }

  for await (const chunk of chunks) {
    byteCount += chunk.length;
    checkFileSize(byteCount, getMaxUploadBytes(importRow.file_name));
    pendingChunks.push(chunk);
    while (byteCount >= (partCount + 1) * PART_BYTES) await writePart();
  }
  await writePart();
  return byteCount;
}

export function openUpload(files: FileStore, importRow: ImportRow): RandomAccessFile {
  let cachedPart: { index: number; bytes: Buffer } | undefined;

  async function readPart(index: number): Promise<Buffer> {
    if (cachedPart?.index === index) return cachedPart.bytes;
    const stream = await files.readFile(`${getUploadDirectory(importRow)}/${index}`);
    if (!stream) throw new ImportRefusal('damagedFile', `Part ${index} of upload ${importRow.id} is missing.`);
    cachedPart = { index, bytes: await buffer(stream) };
    return cachedPart.bytes;
  }

  return {
    byteCount: importRow.byte_count,
    async *iterateRange(start, end) {
      for (let index = Math.floor(start / PART_BYTES); index * PART_BYTES < end; index += 1) {
        const partOffset = index * PART_BYTES;
        yield (await readPart(index)).subarray(Math.max(0, start - partOffset), end - partOffset);
      }
    },
  };
}
