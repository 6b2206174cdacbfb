export function createMemorySecrets() {
  const secrets = new Map();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

/** A `PhotoFileStore` on the map `files`. A source URI is a `data:` URI, stored without resizing. */
export function createMemoryPhotoFiles() {
  const files = new Map();
  const storeResponse = async (fileName, url) =>
    void files.set(fileName, Buffer.from(await (await fetch(url)).arrayBuffer()));
  return {
    files,
    async importImage(fileName, sourceUri) {
      await storeResponse(fileName, sourceUri);
      return { width: 640, height: 480 };
    },
    getFileUri: async (fileName) => (files.has(fileName) ? `file:///photos/${fileName}` : null),
    downloadFile: storeResponse,
    async uploadFile(fileName, url, headers) {
      const response = await fetch(url, { method: 'PUT', headers, body: files.get(fileName) });
      return { status: response.status, body: await response.text() };
    },
    async deleteFiles(fileNames) {
      for (const fileName of fileNames) files.delete(fileName);
    },
  };
}
