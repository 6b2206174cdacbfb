import { randomBytes } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { beforeEach, describe, expect, it } from 'vitest';
import { createId } from '../../src/server/create-id';

/** Declares the tests that every `FileStore` must pass. */
export function describeFileStoreContract(files) {
  const writeText = (path, content) => files.writeFile(path, Buffer.from(content));
  const readText = async (path) => text(await files.readFile(path));

  describe('FileStore contract', () => {
    let directory;
    let path;

    beforeEach(() => {
      directory = `users/${createId()}`;
      path = `${directory}/visits/photo.jpg`;
    });

    it('reads back the bytes of a 10 MiB file', async () => {
      const content = randomBytes(10 * 1024 * 1024);
      await files.writeFile(path, content);
      expect(content.equals(await buffer(await files.readFile(path)))).toBe(true);
    });

    it('reads an empty file as empty', async () => {
      await writeText(path, '');
      expect(await readText(path)).toBe('');
    });

    it('reads a missing file as null', async () => {
      expect(await files.readFile(path)).toBeNull();
    });

    it('replaces a file', async () => {
      await writeText(path, 'the first version');
      await writeText(path, 'second');
      expect(await readText(path)).toBe('second');
    });

    it('keeps one whole version after concurrent writes', async () => {
      const versions = ['a', 'b', 'c'].map((letter) => letter.repeat(100_000));
      await Promise.all(versions.map((version) => writeText(path, version)));
      expect(versions.indexOf(await readText(path))).not.toBe(-1);
    });

    it('deletes a file, and not one whose name starts the same', async () => {
      await Promise.all([writeText(path, 'deleted'), writeText(`${path}2`, 'kept')]);
      await files.deletePath(path);
      expect([await files.readFile(path), await readText(`${path}2`)]).toEqual([null, 'kept']);
    });

    it('deletes a directory, and not one whose name starts the same', async () => {
      await Promise.all([writeText(path, 'deleted'), writeText(`${directory}2/photo.jpg`, 'kept')]);
      await files.deletePath(directory);
      expect([await files.readFile(path), await readText(`${directory}2/photo.jpg`)]).toEqual([null, 'kept']);
    });

    it('stores and deletes a name that URLs and XML must escape', async () => {
      const escapedPath = `${directory}/été +1 & <50%> (a)?#.txt`;
      await writeText(escapedPath, 'content');
      expect(await readText(escapedPath)).toBe('content');
      await files.deletePath(directory);
      expect(await files.readFile(escapedPath)).toBeNull();
    });

    it('deletes a missing path without an error', async () => {
      await expect(files.deletePath(directory)).resolves.toBeUndefined();
    });
  });
}
