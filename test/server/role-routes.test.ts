import { expect, it } from 'vitest';
import { createId } from '../../src/server/create-id';
import { listRegisteredRoutes } from '../support/registered-routes';
import { startTestServer } from '../support/test-server';
import { createRoleFixture, ROLES, signInRoles } from './roles/role-fixture';
import { ACCOUNT_ROUTES, PUBLIC_ROUTES, ROUTE_ROWS } from './roles/route-rows';

const server = await startTestServer();
const users = await signInRoles(server);
const authenticatedRoutes = [...new Set([...ACCOUNT_ROUTES, ...ROUTE_ROWS.map((row) => row.route)])];

const keyByRole = (statuses) => Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]]));

it('has a row in roles/route-rows.ts for every route', () => {
  expect([...PUBLIC_ROUTES, ...authenticatedRoutes].sort()).toEqual(
    listRegisteredRoutes(server)
      .map(({ name }) => name)
      .sort(),
  );
});

it.each(authenticatedRoutes)('%s needs an access token', async (route) => {
  const [method, path] = route.replaceAll(/:\w+/g, createId()).split(' ');
  expect(await server.sendRequest(method, path)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each(ROUTE_ROWS.map((row) => [`${row.route} ${row.variant ?? ''}`, row]))(
  '%s answers each role as listed',
  async (_name, { sendRequest, expected }) => {
    const fixture = await createRoleFixture(server, users);
    const statuses = [];
    for (const role of ROLES) statuses.push((await sendRequest(users[role], fixture)).status);
    expect(keyByRole(statuses)).toEqual(keyByRole(expected));
  },
);
