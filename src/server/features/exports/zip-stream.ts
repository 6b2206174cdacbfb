import { type PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';

export interface ZipEntry {
  name: string;
  content: string | AsyncIterable<string | Buffer>;
  isCompressible: boolean;
}

/** Takes the next entry only when the reader has consumed the previous one, so memory does not grow with the archive. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new yazl.ZipFile();
  const output = zipFile.outputStream as PassThrough;
  let entryStream = Readable.from([]);
  output.once('close', () => entryStream.destroy());
  zipFile.once('error', (error) => output.destroy(error));

  async function addEntries(): Promise<void> {
    for await (const { name, content, isCompressible } of entries) {
      entryStream = content instanceof Readable ? content : Readable.from(content, { objectMode: false });
      if (output.destroyed) entryStream.destroy();
      // yazl would keep a stream that is passed directly, and with it `content`, until the archive ends.
      else zipFile.addReadStreamLazy(name, { compress: isCompressible }, (callback) => callback(null, entryStream));
      await finished(entryStream);
    }
    zipFile.end();
  }

  addEntries().catch((error: Error) => output.destroy(error));
  return output;
}
