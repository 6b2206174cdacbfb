import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { syncBeforeSignOut } from '../../src/app/data/sync/final-sync';
import { SECOND_MS } from '../../src/domain/time';
import { hangRequest, interceptFetch } from '../support/intercept-fetch';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let device;

beforeEach(async () => {
  device = await TestDevice.signIn(server);
  await device.savePhoto((await device.createHive()).hiveId);
});

afterEach(() => vi.useRealTimers());

const expireAccessToken = () => device.sessions.updateSession(device.sessions.getValue(), { accessToken: 'expired' });

async function expectWorkToArrive() {
  expect((await device.loadUnsentWork()).totalCount).toBeGreaterThan(0);
  // Past the back-off of a failed upload.
  vi.setSystemTime(Date.now() + 30 * SECOND_MS);
  expect(await device.syncAll()).toBeNull();
  expect(await (await server.signIn(device.email)).pullRows('photos')).toMatchObject([{ uploadState: 'uploaded' }]);
  expect((await device.loadUnsentWork()).totalCount).toBe(0);
}

/** Starts a sync, and resolves once its push hangs. Later requests pass. */
function startHangingSync() {
  return new Promise((resolve) => {
    const restoreFetch = interceptFetch('/sync/push', (sendRequest, options) => {
      restoreFetch();
      resolve();
      return hangRequest(sendRequest, options);
    });
    void device.syncAll();
  });
}

describe.each([
  ['HTML', '<!doctype html><title>Sign in to the Wi-Fi</title>'],
  ['JSON', '{"captive":true}'],
])('a captive portal that answers 200 with %s', (_format, body) => {
  it.each(['/sync/pull', '/sync/push', '/auth/refresh'])('counts as offline for %s', async (path) => {
    await expireAccessToken();
    const restoreFetch = interceptFetch(path, () => new Response(body));
    expect(await device.syncAll()).toBe('offline');
    restoreFetch();
    await expectWorkToArrive();
  });

  it('leaves a photo waiting', async () => {
    const restoreFetch = interceptFetch('/media/', () => new Response(body));
    await device.syncAll();
    restoreFetch();
    await expectWorkToArrive();
  });
});

it('stays signed in when the response to a token refresh times out', async () => {
  await expireAccessToken();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const restoreFetch = interceptFetch('/auth/refresh', async (sendRequest, options) => {
    await sendRequest();
    const response = hangRequest(sendRequest, options);
    vi.advanceTimersByTime(20 * SECOND_MS);
    return response;
  });
  expect(await device.syncAll()).toBe('offline');
  vi.useRealTimers();
  restoreFetch();
  await expectWorkToArrive();
});

describe('a request that hangs', () => {
  it('is sent again on a reconnect', async () => {
    await startHangingSync();
    device.account.sync.restartRequests();
    expect(await device.syncAll()).toBeNull();
    expect((await device.loadUnsentWork()).totalCount).toBe(0);
  });

  it('is sent again before a sign-out', async () => {
    await startHangingSync();
    expect((await syncBeforeSignOut(device.account, 50 * SECOND_MS)).totalCount).toBe(0);
  });

  it('lets a sign-out count the unsent work after its timeout', async () => {
    const restoreFetch = interceptFetch('/sync/push', hangRequest);
    expect((await syncBeforeSignOut(device.account, 1)).totalCount).toBe(5);
    restoreFetch();
    device.account.sync.restartRequests();
    expect(await device.syncAll()).toBeNull();
  });
});
