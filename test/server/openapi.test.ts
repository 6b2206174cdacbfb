import { expect, it } from 'vitest';
import { MAX_NOTES_LENGTH } from '../../src/domain/limits';
import { listRegisteredRoutes } from '../support/registered-routes';
import { startTestServer } from '../support/test-server';
import { PUBLIC_ROUTES } from './roles/route-rows';

const server = await startTestServer({ settings: { role: 'api' } });
const { paths, components } = (await server.sendRequest('GET', '/openapi.json')).body;
const productionPaths = Object.entries(paths).filter(([path]) => !path.startsWith('/dev'));
const operations = productionPaths.flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path.replaceAll(/\{(\w+)\}/g, ':$1')}`,
    ...operation,
  })),
);
const listNames = (routes) => routes.map(({ name }) => name).sort();

it('describes every registered route', () => {
  expect(listNames(operations)).toEqual(listNames(listRegisteredRoutes(server)));
});

it('asks for an access token everywhere but on the public routes', () => {
  expect(listNames(operations.filter(({ security }) => !security))).toEqual(PUBLIC_ROUTES.toSorted());
});

it("takes a body's rules from its Joi schema", () => {
  expect(paths['/shares'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['email', 'role'],
    properties: { email: { type: 'string', maxLength: 254 }, role: { enum: ['editor', 'viewer'] } },
  });
});

it("takes a query's rules from its Joi schema", () => {
  expect(paths['/weather'].get.parameters[0]).toMatchObject({
    in: 'query',
    name: 'lat',
    required: true,
    schema: { minimum: -90, maximum: 90 },
  });
});

it('describes a record as sync carries it', () => {
  const { notes, photoIds } = components.schemas.visits.properties;
  expect(notes.anyOf[0]).toMatchObject({ type: 'string', maxLength: MAX_NOTES_LENGTH });
  expect(photoIds.anyOf[0]).toMatchObject({ type: 'string', contentSchema: { type: 'array' } });
});
