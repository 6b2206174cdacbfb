/** Requests a signed URL as `user` and opens it without an access token. Resolves to `{headers, content}`. */
export async function downloadFile(user, path, params) {
  const { status, body } = await user.sendRequest('POST', path, params);
  if (status !== 200) throw new Error(`POST ${path} failed: ${JSON.stringify(body)}`);
  const response = await fetch(user.serverUrl + body.url);
  if (!response.ok) throw new Error(`GET ${path} failed: ${await response.text()}`);
  return { headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
}
