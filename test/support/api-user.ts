import { ChangeSet } from '../../dev/change-set';
import { extractSignInCode } from '../../dev/mailbox';
import { encodeColumns } from '../../src/domain/records/row';
import { createId } from '../../src/server/create-id';

export const createEmail = () => `keeper-${createId().toLowerCase()}@example.org`;

/** Resolves to `{status, body}`. A Buffer body is sent as it is, any other as JSON. */
export async function sendRequest(serverUrl, method, path, body?, headers = {}) {
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(serverUrl + path, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, body: await response.json() };
}

export async function readSignInCode(serverUrl, email) {
  const { body: mails } = await sendRequest(serverUrl, 'GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  return extractSignInCode(mails[0]);
}

/** A signed-in client that knows only the HTTP API. */
export class ApiUser {
  constructor(
    readonly serverUrl,
    readonly session,
  ) {}

  static async signIn(serverUrl, email = createEmail()) {
    await sendRequest(serverUrl, 'POST', '/auth/code', { email });
    const code = await readSignInCode(serverUrl, email);
    return new ApiUser(serverUrl, (await sendRequest(serverUrl, 'POST', '/auth/verify', { email, code })).body);
  }

  get id() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  sendRequest(method, path, body?, headers = {}) {
    return sendRequest(this.serverUrl, method, path, body, {
      authorization: `Bearer ${this.session.accessToken}`,
      ...headers,
    });
  }

  /** Pushes rows of one table, with lists and objects encoded as the protocol requires. */
  pushRows(table, ...rows) {
    return this.sendRequest('POST', '/sync/push', { changes: { [table]: { updated: rows.map(encodeColumns) } } });
  }

  /** Throws unless every record is stored. */
  async pushChangeSet({ changes }) {
    const { status, body } = await this.sendRequest('POST', '/sync/push', { changes });
    if (status !== 200 || body.rejected.length > 0 || body.deferred.length > 0)
      throw new Error(`Push failed: ${JSON.stringify(body)}`);
  }

  /** Creates a record, or with `id` updates it. Resolves to its id. */
  async saveRecord(table, fields, id?) {
    const changeSet = new ChangeSet();
    const recordId = changeSet.addRecord(table, fields, id);
    await this.pushChangeSet(changeSet);
    return recordId;
  }

  /** Creates an apiary with a pin and hives. `hiveId` is the first hive's. */
  async createApiary(name = 'Orchard', hiveNames = ['H1']) {
    const changeSet = new ChangeSet();
    const apiaryId = changeSet.addRecord('apiaries', { name, lat: 45.76, lon: 4.84 });
    const hiveIds = hiveNames.map((hiveName) =>
      changeSet.addRecord('hives', { apiaryId, name: hiveName, type: 'Dadant' }),
    );
    await this.pushChangeSet(changeSet);
    return { apiaryId, hiveIds, hiveId: hiveIds[0] };
  }

  /** Pulls every page from the start, and lists the rows of `table`, deleted and revoked ones included. */
  async pullRows(table) {
    const rows = [];
    let page = { timestamp: null, hasMore: true };
    while (page.hasMore) {
      page = (await this.sendRequest('POST', '/sync/pull', { lastPulledAt: page.timestamp })).body;
      rows.push(...(page.changes[table]?.updated ?? []));
    }
    return rows;
  }
}
