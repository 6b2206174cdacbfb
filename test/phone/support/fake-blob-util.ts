import { randomUUID } from 'node:crypto';
import { constants, existsSync, mkdtempSync } from 'node:fs';
import { copyFile, link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

const rootDirectory = mkdtempSync(`${tmpdir()}/hivelog-phone-`);
afterAll(() => rm(rootDirectory, { recursive: true }));

async function sendRequest({ fileCache }, method, url, headers, body) {
  const response = await fetch(url, { method, headers, body: body && (await readFile(body.wrappedPath)) });
  const bytes = Buffer.from(await response.arrayBuffer());
  const path = `${rootDirectory}/${randomUUID()}`;
  if (fileCache) await writeFile(path, bytes);
  return {
    info: () => ({ status: response.status, headers: { 'Content-Type': response.headers.get('content-type') } }),
    path: () => path,
    text: () => bytes.toString(),
  };
}

/** react-native-blob-util on a temporary directory. Each function rejects where Android's or iOS's version does. */
export default {
  fs: {
    dirs: { DocumentDir: `${rootDirectory}/documents`, CacheDir: `${rootDirectory}/cache` },
    exists: async (path) => existsSync(path),
    async mkdir(path) {
      if (existsSync(path)) throw new Error(`${path} already exists.`);
      await mkdir(path, { recursive: true });
    },
    unlink: (path) => rm(path, { recursive: true }),
    cp: (sourcePath, targetPath) => copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL),
    mv: (sourcePath, targetPath) => link(sourcePath, targetPath).then(() => rm(sourcePath)),
    writeFile,
  },
  wrap: (path) => ({ wrappedPath: path }),
  config: (options) => ({
    fetch: (...args) => Object.assign(sendRequest(options, ...args), { cancel: () => undefined }),
  }),
};
