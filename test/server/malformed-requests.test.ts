import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createId } from '../../src/server/create-id';
import { listRegisteredRoutes } from '../support/registered-routes';
import { TestScale } from '../support/scales';
import { inviteMember } from '../support/sharing';
import { startTestServer } from '../support/test-server';
import { buildSchemaArbitrary, malformedValue, preferValid } from './malformed/arbitraries';

const RUN_COUNT = Number(process.env.TEST_RUNS ?? 30);
const MAX_ERROR_BYTES = 4096;

const server = await startTestServer({ settings: { role: 'api' } });
const member = await server.signIn();

async function createFixture() {
  const user = await server.signIn();
  const { apiaryId, hiveId } = await user.createApiary();
  const photoId = await user.saveRecord('photos', { visitId: await user.saveRecord('visits', { hiveId, at: 1 }) });
  const shareId = await inviteMember(user, member, { hiveId });
  const { serial, secret, pairingCode, sensorId } = await TestScale.pairWithHive(user, hiveId);
  const valuesByName = {
    ...{ apiaryId: [apiaryId], hiveId: [hiveId], photoId: [photoId], shareId: [shareId], id: [hiveId, sensorId] },
    ...{ serial: [serial], key: [secret], pairingCode: [pairingCode], email: [member.email], code: ['123456'] },
    ...{ from: [0, Date.now(), '2024-01-01'], to: [1, Date.now() + 1, '2024-12-31'], appOrigin: [server.url] },
  };
  const readings = [[{ at: Date.now(), weightKg: 5e-324, tempInC: 1e308, tempOutC: -1e308 }]];
  return {
    getKnownValues: (name) =>
      valuesByName[name] ?? [createId(), 'UTC', ...readings, ...Object.values(valuesByName).flat()],
    credentials: {
      authorization: `Bearer ${user.session.accessToken}`,
      'x-device-serial': serial,
      'x-device-secret': secret,
    },
  };
}

function encodeValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  // A lone percent sign stays, as an invalid escape.
  return text === '%' ? text : encodeURIComponent(text.toWellFormed());
}

function formatUrl(pattern, params, query) {
  const path = pattern.replaceAll(/:(\w+)/g, (_match, name) => encodeValue(params?.[name]));
  const pairs = Object.entries(typeof query === 'object' ? { ...query } : { query });
  return `${path}?${pairs.map((pair) => pair.map(encodeValue).join('=')).join('&')}`;
}

const malformedHeader = fc.oneof(
  fc.string(),
  fc.constantFrom('*', 'text/plain', 'application/octet-stream', 'constructor', 'Bearer a.b.c', 'é'.repeat(8000)),
);
const malformedPayload = fc.oneof(
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  fc.constantFrom('{"__proto__":{}}', '{"a":', `${'['.repeat(50_000)}${']'.repeat(50_000)}`),
);

function buildRequestArbitrary({ method, url, schema }, { getKnownValues, credentials }) {
  const buildPart = (part) => (schema[part] ? buildSchemaArbitrary(schema[part], getKnownValues) : malformedValue);
  const headers = Object.entries({ ...credentials, 'content-type': 'application/json', 'accept-language': 'fr' }).map(
    ([name, value]) => [name, preferValid(fc.constant(value), malformedHeader)],
  );
  return fc.record({
    method: fc.constant(method),
    url: fc.tuple(buildPart('params'), buildPart('querystring')).map((parts) => formatUrl(url, ...parts)),
    headers: fc.record(Object.fromEntries(headers)),
    payload: preferValid(
      buildPart('body').map((body) => JSON.stringify(body)),
      malformedPayload,
    ),
  });
}

it.each(listRegisteredRoutes(server))(
  '$name responds to malformed input with a success or a short 4xx',
  async (route) => {
    const property = fc.asyncProperty(buildRequestArbitrary(route, await createFixture()), async (request) => {
      const response = await server.router.inject(request);
      if (response.statusCode < 400) return;
      expect(response.statusCode).toBeLessThan(500);
      expect(response.rawPayload.length).toBeLessThan(MAX_ERROR_BYTES);
      expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    });
    await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
  },
);
