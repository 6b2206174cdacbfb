// A second server on a test server's data. An upload stalls between storing its file and updating its record.
import { createDevServer } from '../../dev/create-dev-server';
import { createDiskFileStore } from '../../platforms/server/disk-file-store';

const [databaseUrl, dataDirectory] = process.argv.slice(2);
const diskFiles = createDiskFileStore(dataDirectory);

async function writeFile(relativePath, content) {
  await diskFiles.writeFile(relativePath, content);
  process.send('fileWritten');
  await new Promise(() => undefined);
}

process.on('disconnect', () => process.exit());
const { router } = await createDevServer({
  databaseUrl,
  dataDirectory,
  services: { files: { ...diskFiles, writeFile } },
});
process.send(await router.listen({ host: '127.0.0.1', port: 0 }));
