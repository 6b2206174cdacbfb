import fc from 'fast-check';
import { expect, it } from 'vitest';
import { endShare, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const stepArbitrary = fc.record({
  action: fc.constantFrom('toggleHiveShare', 'toggleApiaryShare', 'moveHive', 'addVisit'),
  hiveIndex: fc.nat(3),
});

/** An owner with two apiaries of two hives. `hives` and `shareIds` model what the server should hold. */
async function createScenario() {
  const [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
  const apiaries = await Promise.all(['Orchard', 'Heath'].map((name) => owner.createApiary(name, ['H1', 'H2'])));
  const hives = apiaries.flatMap(({ apiaryId, hiveIds }) => hiveIds.map((id) => ({ id, apiaryId, visitIds: [] })));
  const shareIds = new Map();
  let moveCount = 0;

  async function toggleShare(targetId, target) {
    if (shareIds.has(targetId)) {
      await endShare(owner, shareIds.get(targetId));
      shareIds.delete(targetId);
    } else {
      shareIds.set(targetId, await shareWith(owner, member, target));
    }
  }

  const actions = {
    toggleHiveShare: ({ id }) => toggleShare(id, { hiveId: id }),
    toggleApiaryShare: ({ apiaryId }) => toggleShare(apiaryId, { apiaryId }),
    addVisit: async (hive) => hive.visitIds.push(await owner.saveRecord('visits', { hiveId: hive.id, at: 1 })),
    async moveHive(hive) {
      const toApiaryId = apiaries.find(({ apiaryId }) => apiaryId !== hive.apiaryId).apiaryId;
      moveCount += 1;
      await owner.saveRecord('moves', { hiveId: hive.id, fromApiaryId: hive.apiaryId, toApiaryId, at: moveCount });
      hive.apiaryId = toApiaryId;
    },
  };
  return { member, apiaries, hives, shareIds, actions };
}

async function pullVisibleIds(user, table) {
  return new Set((await user.pullRows(table)).filter((row) => !row.revoked).map((row) => row.id));
}

it("keeps a member's feed equal to their access, through any order of shares, revocations and moves", () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }), async (steps) => {
      const { member, apiaries, hives, shareIds, actions } = await createScenario();
      for (const { action, hiveIndex } of steps) await actions[action](hives[hiveIndex]);

      const sharedHives = hives.filter(({ id, apiaryId }) => shareIds.has(id) || shareIds.has(apiaryId));
      const sharedApiaries = apiaries.filter(({ apiaryId }) => shareIds.has(apiaryId));
      expect(await pullVisibleIds(member, 'hives')).toEqual(new Set(sharedHives.map((hive) => hive.id)));
      expect(await pullVisibleIds(member, 'visits')).toEqual(new Set(sharedHives.flatMap((hive) => hive.visitIds)));
      expect(await pullVisibleIds(member, 'apiaries')).toEqual(
        new Set([...sharedHives, ...sharedApiaries].map(({ apiaryId }) => apiaryId)),
      );
    }),
    { numRuns: 15 },
  ));
