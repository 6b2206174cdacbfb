import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { sumBy } from '../../../domain/collections';
import { ImportRefusal, MAX_ZIP_ENTRIES } from '../../../domain/imports/limits';

/** A file that is read in ranges, so that it never has to fit in memory. */
export interface RandomAccessFile {
  byteCount: number;
  /** @param end exclusive */
  iterateRange(start: number, end: number): AsyncIterable<Buffer>;
}

class RangeReader extends yauzl.RandomAccessReader {
  constructor(private readonly file: RandomAccessFile) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.file.iterateRange(start, end), { objectMode: false });
  }
}

function refuseDamagedZip(error: unknown): never {
  throw error instanceof ImportRefusal ? error : new ImportRefusal('damagedFile', `The ZIP cannot be read: ${error}`);
}

/** yauzl fails an entry that unpacks to more than its declared size, so limits are checked on the declared sizes. */
export class ZipArchive {
  private constructor(
    private readonly zipFile: yauzl.ZipFile,
    private readonly entries: Map<string, yauzl.Entry>,
  ) {}

  /** @throws ImportRefusal */
  static async openArchive(file: RandomAccessFile): Promise<ZipArchive> {
    try {
      const options = { lazyEntries: true, autoClose: false };
      const zipFile = await yauzl.fromRandomAccessReaderPromise(new RangeReader(file), file.byteCount, options);
      if (zipFile.entryCount > MAX_ZIP_ENTRIES)
        throw new ImportRefusal(
          'unpackedTooLarge',
          `The ZIP has ${zipFile.entryCount} entries; the limit is ${MAX_ZIP_ENTRIES}.`,
        );
      const entries = new Map<string, yauzl.Entry>();
      for await (const entry of zipFile.eachEntry()) entries.set(entry.fileName, entry);
      return new ZipArchive(zipFile, entries);
    } catch (error) {
      return refuseDamagedZip(error);
    }
  }

  listEntryNames(pattern: RegExp): string[] {
    return [...this.entries.keys()].filter((name) => pattern.test(name));
  }

  hasEntry(name: string): boolean {
    return this.entries.has(name);
  }

  /** @throws ImportRefusal */
  checkUnpackedSize(names: string[], maxByteCount: number): void {
    const byteCount = sumBy(names, (name) => this.entries.get(name)?.uncompressedSize ?? 0);
    if (byteCount > maxByteCount)
      throw new ImportRefusal(
        'unpackedTooLarge',
        `The file unpacks to ${byteCount} bytes; the limit is ${maxByteCount}.`,
      );
  }

  /** @throws ImportRefusal */
  async readEntry(name: string, maxByteCount: number): Promise<Buffer> {
    const entry = this.entries.get(name);
    if (!entry) return refuseDamagedZip(`entry ${name} is missing`);
    this.checkUnpackedSize([name], maxByteCount);
    return this.zipFile.openReadStreamPromise(entry).then(buffer).catch(refuseDamagedZip);
  }
}
