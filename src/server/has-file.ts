import type { FileStore } from './services';

export async function hasFile(files: FileStore, path: string): Promise<boolean> {
  const stream = await files.readFile(path);
  stream?.destroy();
  return stream !== null;
}
