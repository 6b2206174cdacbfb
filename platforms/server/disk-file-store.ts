import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../../src/server/services';

/** A rename survives a power cut only once its directory is flushed. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(relativePath, content) {
      const targetPath = path.join(rootDirectory, relativePath);
      const temporaryPath = `${targetPath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(targetPath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, targetPath);
        await flushDirectory(path.dirname(targetPath));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readFile(relativePath) {
      try {
        return (await open(path.join(rootDirectory, relativePath))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deletePath: (relativePath) => rm(path.join(rootDirectory, relativePath), { recursive: true, force: true }),
  };
}
