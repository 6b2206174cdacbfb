import { expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/server/settings';
import { createEmail } from '../support/api-user';
import { startTestServer } from '../support/test-server';

const PROXY_ADDRESS = '10.0.0.1';
const rateLimits = { ...DEFAULT_RATE_LIMITS, requestsPerMinutePerAccount: 2, codeMailsPerHourPerAddress: 4 };
const server = await startTestServer({ settings: { role: 'api', rateLimits, trustedProxies: '10.0.0.0/24, ::1' } });

/** Injects five code requests, each naming the client `getForwardedAddress(index)`. Resolves to the last status. */
async function requestFiveCodes(remoteAddress, getForwardedAddress) {
  let response;
  for (let index = 1; index <= 5; index += 1) {
    const headers = { 'x-forwarded-for': getForwardedAddress(index) };
    const body = { email: createEmail() };
    response = await server.router.inject({ method: 'POST', url: '/auth/code', remoteAddress, headers, body });
  }
  return response.statusCode;
}

it('counts each client behind a trusted proxy on its own', async () => {
  expect(await requestFiveCodes(PROXY_ADDRESS, (index) => `198.51.100.${index}`)).toBe(200);
});

it('ignores X-Forwarded-For from any other address', async () => {
  expect(await requestFiveCodes('203.0.113.1', (index) => `198.51.100.${index}`)).toBe(429);
});

it("ignores an address that the client put before the proxy's entry", async () => {
  expect(await requestFiveCodes(PROXY_ADDRESS, (index) => `198.51.100.${index}, 203.0.113.2`)).toBe(429);
});

it('counts an IPv6 /64 subnet as one address', async () => {
  expect(await requestFiveCodes(PROXY_ADDRESS, (index) => `2001:db8::${index}`)).toBe(429);
});

it("limits an account's requests over all its sessions, and no other account's", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const statuses = [];
  for (const user of [phone, phone, tablet, await server.signIn()]) {
    statuses.push((await user.sendRequest('POST', '/sync/pull', {})).status);
  }
  expect(statuses).toEqual([200, 200, 429, 200]);
});
