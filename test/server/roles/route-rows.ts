import { IMPORT_REQUEST, uploadFile } from '../../support/imports';
import { createJpeg } from '../../support/jpeg';
import { inviteMember } from '../../support/sharing';

const jpeg = await createJpeg(16, 16);

/** Routes that take no access token. Each has its own credential, or serves nothing private. */
export const PUBLIC_ROUTES = [
  'GET /config',
  'GET /export.zip',
  'GET /health',
  'GET /labels.pdf',
  'GET /media/:photoId/:fileName',
  'GET /registers/honey-house.pdf',
  'GET /registers/livestock.pdf',
  'GET /openapi.json',
  'GET /ready',
  'POST /auth/code',
  'POST /auth/nonce',
  'POST /auth/provider',
  'POST /auth/refresh',
  'POST /auth/verify',
  'POST /ingest',
  'POST /ingest/beep/:serial',
  'POST /ingest/things-stack/:serial/:deviceId',
];

/** Routes that need an access token, and name no record. role-records.test.ts covers what the sync routes carry. */
export const ACCOUNT_ROUTES = [
  'DELETE /account',
  'GET /imports',
  'GET /weather',
  'POST /auth/sign-out',
  'POST /export.zip',
  'POST /imports',
  'POST /notifications/local-reminders',
  'POST /notifications/token',
  'POST /registers/honey-house.pdf',
  'POST /registers/livestock.pdf',
  'POST /sync/pull',
  'POST /sync/push',
];

function insertPhoto({ insertRecord, hiveId, visitId }, author, uploadState) {
  return insertRecord('photos', { hiveId, visitId, authorId: author.id, uploadState });
}

/** Resolves to the path of an invitation to the fixture's hive, sent to a user who holds none of the roles. */
async function inviteThirdParty({ server, owner, hiveId }) {
  return `/shares/${await inviteMember(owner, await server.signIn(), { hiveId })}`;
}

/** Pairs a scale with the fixture's hive unless it has one. Resolves to the sensor's path. */
async function pairOwnScale({ owner, hiveId }) {
  const { sensorId } = (await owner.pullRows('hives')).find((hive) => hive.id === hiveId);
  return `/sensors/${sensorId ?? (await owner.sendRequest('POST', '/sensors/own', { hiveId })).body.id}`;
}

/**
 * Routes that name a record. `sendRequest` receives each role's user, and the result of `createRoleFixture`.
 * `expected` lists the status for: owner, apiaryEditor, editor, apiaryViewer, viewer, pending, revoked, stranger.
 */
export const ROUTE_ROWS = [
  ...[
    ['GET', '', undefined, 200],
    ['POST', '/preview', IMPORT_REQUEST, 200],
    ['POST', '/start', IMPORT_REQUEST, 200],
    // A draft has nothing to undo.
    ['POST', '/undo', {}, 409],
  ].map(([method, suffix, body, ownerStatus]) => ({
    route: `${method} /imports/:id${suffix}`,
    sendRequest: async (user, { owner }) =>
      user.sendRequest(method, (await uploadFile(owner, 'Date,Hive\nunknown,H1')) + suffix, body),
    expected: [ownerStatus, 404, 404, 404, 404, 404, 404, 404],
  })),
  {
    route: 'GET /media/:photoId',
    sendRequest: async (user, fixture) =>
      user.sendRequest('GET', `/media/${await insertPhoto(fixture, fixture.owner, 'uploaded')}`),
    expected: [200, 200, 200, 200, 200, 404, 404, 404],
  },
  {
    route: 'PUT /media/:photoId',
    variant: "for the owner's photo",
    sendRequest: async (user, fixture) =>
      user.sendRequest('PUT', `/media/${await insertPhoto(fixture, fixture.owner, 'pending')}`, jpeg),
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'PUT /media/:photoId',
    variant: "to finish the caller's own upload",
    sendRequest: async (user, fixture) =>
      user.sendRequest('PUT', `/media/${await insertPhoto(fixture, user, 'pending')}`, jpeg),
    expected: [200, 200, 200, 200, 200, 404, 404, 404],
  },
  {
    route: 'PUT /media/:photoId',
    variant: "to replace the caller's own photo",
    sendRequest: async (user, fixture) =>
      user.sendRequest('PUT', `/media/${await insertPhoto(fixture, user, 'uploaded')}`, jpeg),
    expected: [200, 200, 200, 403, 403, 404, 404, 404],
  },
  {
    route: 'POST /shares',
    variant: 'for a hive',
    sendRequest: async (user, { server, hiveId }) =>
      user.sendRequest('POST', '/shares', { hiveId, email: (await server.signIn()).email, role: 'viewer' }),
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'POST /shares',
    variant: 'for an apiary',
    sendRequest: async (user, { server, apiaryId }) =>
      user.sendRequest('POST', '/shares', { apiaryId, email: (await server.signIn()).email, role: 'viewer' }),
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'POST /shares/:shareId/accept',
    sendRequest: async (user, fixture) => user.sendRequest('POST', `${await inviteThirdParty(fixture)}/accept`),
    expected: [403, 404, 404, 404, 404, 404, 404, 404],
  },
  {
    route: 'POST /shares/:shareId/decline',
    sendRequest: async (user, fixture) => user.sendRequest('POST', `${await inviteThirdParty(fixture)}/decline`),
    expected: [403, 404, 404, 404, 404, 404, 404, 404],
  },
  {
    route: 'PATCH /shares/:shareId',
    sendRequest: async (user, fixture) =>
      user.sendRequest('PATCH', await inviteThirdParty(fixture), { role: 'viewer' }),
    expected: [200, 404, 404, 404, 404, 404, 404, 404],
  },
  {
    route: 'DELETE /shares/:shareId',
    sendRequest: async (user, fixture) => user.sendRequest('DELETE', await inviteThirdParty(fixture)),
    expected: [200, 404, 404, 404, 404, 404, 404, 404],
  },
  {
    route: 'POST /labels.pdf',
    variant: 'for a hive',
    sendRequest: (user, { hiveId }) => user.sendRequest('POST', '/labels.pdf', { hiveId, appOrigin: user.serverUrl }),
    expected: [200, 200, 200, 200, 200, 404, 404, 404],
  },
  {
    route: 'POST /labels.pdf',
    variant: 'for an apiary',
    sendRequest: (user, { apiaryId }) =>
      user.sendRequest('POST', '/labels.pdf', { apiaryId, appOrigin: user.serverUrl }),
    expected: [200, 200, 200, 200, 200, 404, 404, 404],
  },
  {
    route: 'GET /hives/:id/readings',
    sendRequest: (user, { hiveId }) => user.sendRequest('GET', `/hives/${hiveId}/readings?from=1&to=86400000`),
    expected: [200, 200, 200, 200, 200, 404, 404, 404],
  },
  {
    route: 'POST /sensors/pair',
    async sendRequest(user, { server, hiveId }) {
      const { serial, pairingCode } = (await server.sendRequest('POST', '/dev/sensors')).body;
      return user.sendRequest('POST', '/sensors/pair', { serial, pairingCode, hiveId });
    },
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'POST /sensors/own',
    sendRequest: (user, { hiveId }) => user.sendRequest('POST', '/sensors/own', { hiveId }),
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'POST /sensors/:id/key',
    sendRequest: async (user, fixture) => user.sendRequest('POST', `${await pairOwnScale(fixture)}/key`),
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'POST /sensors/:id/move',
    variant: "to the caller's own hive",
    async sendRequest(user, fixture) {
      const { hiveId } = await user.createApiary();
      return user.sendRequest('POST', `${await pairOwnScale(fixture)}/move`, { hiveId });
    },
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
  {
    route: 'DELETE /sensors/:id',
    sendRequest: async (user, fixture) => user.sendRequest('DELETE', await pairOwnScale(fixture)),
    expected: [200, 403, 403, 403, 403, 404, 404, 404],
  },
];
