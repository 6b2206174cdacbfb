/** Resolves to the bytes that the server holds for a photo that `device` may see. */
export async function downloadPhoto({ account: { api } }, photoId) {
  const { url } = await api.requestJson(`/media/${photoId}`);
  return Buffer.from(await (await fetch(api.serverUrl + url)).arrayBuffer());
}
