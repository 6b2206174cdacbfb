import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../support/test-server';
import { runSimulation } from './simulation/simulation';

const [firstSeed, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? '1-6').split('-').map(Number);
const SEEDS = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);
const MAX_SEEDS_PER_DEFECT = 20;

/** By function name: a defective version, which receives the original function and its arguments. */
const { defects, injectDefect } = vi.hoisted(() => {
  const defects = new Map();
  const injectDefect = (module, name) => ({
    ...module,
    [name]: (...args) => (defects.has(name) ? defects.get(name)(module[name], ...args) : module[name](...args)),
  });
  return { defects, injectDefect };
});
vi.mock('../../src/domain/sync/merge', async (importOriginal) => injectDefect(await importOriginal(), 'mergeRows'));
vi.mock('../../src/server/features/sync/pull', async (importOriginal) =>
  injectDefect(await importOriginal(), 'pullChanges'),
);

const server = await startTestServer({ settings: { role: 'api' } });
const eventCounts = {};

afterAll(() => {
  if (process.env.SIMULATION_SEEDS) process.stdout.write(`Events: ${JSON.stringify(eventCounts)}\n`);
});

it.each(SEEDS)('seed %i converges, loses no edit and leaks no record', async (seed) => {
  for (const [kind] of await runSimulation(server, seed)) eventCounts[kind] = (eventCounts[kind] ?? 0) + 1;
});

describe('the simulation detects', { timeout: 180_000 }, () => {
  afterEach(() => defects.clear());

  async function runUntilFailure() {
    for (let seed = 1; seed <= MAX_SEEDS_PER_DEFECT; seed += 1) await runSimulation(server, seed);
  }

  it('a merge in which the later record wins as a whole', async () => {
    defects.set('mergeRows', (mergeRows, base, incoming) =>
      incoming.updatedAt > base.updatedAt ? mergeRows(base, { ...incoming, stamps: null }) : base,
    );
    await expect(runUntilFailure()).rejects.toThrow('Lost edit');
  });

  it('a cursor that skips a row', async () => {
    defects.set('pullChanges', (pullChanges, pool, userId, cursor) =>
      pullChanges(pool, userId, cursor && cursor + 1).catch(() => pullChanges(pool, userId, cursor)),
    );
    await expect(runUntilFailure()).rejects.toThrow('deep-equal');
  });

  it('a feed without revocations', async () => {
    defects.set('pullChanges', async (pullChanges, ...args) => {
      const page = JSON.parse(await pullChanges(...args));
      for (const changes of Object.values(page.changes))
        changes.updated = changes.updated.filter((row) => !row.revoked);
      return JSON.stringify(page);
    });
    await expect(runUntilFailure()).rejects.toThrow('deep-equal');
  });
});
