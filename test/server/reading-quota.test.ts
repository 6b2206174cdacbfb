import { beforeAll, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time';
import { DEFAULT_RATE_LIMITS } from '../../src/server/settings';
import { TestScale } from '../support/scales';
import { startTestServer } from '../support/test-server';

const rateLimits = { ...DEFAULT_RATE_LIMITS, readingsPer30DaysPerAccount: 2 };
const server = await startTestServer({ settings: { rateLimits } });
const readings = [1, 2, 3].map((minuteCount) => ({
  at: new Date(Date.now() - minuteCount * MINUTE_MS).toISOString(),
  weightKg: 40,
}));
const user = await server.signIn();
const { hiveIds } = await user.createApiary('Orchard', ['H1', 'H2']);
const [firstScale, secondScale] = await Promise.all(hiveIds.map((hiveId) => TestScale.pairWithHive(user, hiveId)));

beforeAll(() =>
  vi.waitUntil(async () => (await firstScale.postReadings(readings)).status === 429, {
    timeout: 30_000,
    interval: 200,
  }),
);

it('refuses every scale of an account that has exceeded its reading quota', async () => {
  expect((await secondScale.postReadings(readings)).body.message).toBe(
    'Limit reached: 2 readings per account in 30 days.',
  );
});

it("still accepts another account's readings", async () => {
  const otherUser = await server.signIn();
  const otherScale = await TestScale.pairWithHive(otherUser, (await otherUser.createApiary()).hiveId);
  expect((await otherScale.postReadings(readings[0])).status).toBe(200);
});
