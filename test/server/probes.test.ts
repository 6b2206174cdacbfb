import Fastify from 'fastify';
import pg from 'pg';
import { expect, it } from 'vitest';
import { registerProbes } from '../../src/server/http/probes';
import { findFreePorts } from '../support/free-ports';

const [closedPort] = await findFreePorts(1);
const router = Fastify();
registerProbes(router, new pg.Pool({ host: '127.0.0.1', port: closedPort }));

it.each([
  ['/health', 200],
  ['/ready', 503],
])('answers %s with %i while PostgreSQL is unreachable', async (path, expectedStatus) => {
  expect((await router.inject(path)).statusCode).toBe(expectedStatus);
});
