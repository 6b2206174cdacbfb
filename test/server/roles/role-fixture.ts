import { createId } from '../../../src/server/create-id';
import { runWrite } from '../../../src/server/features/sync/run-write';
import { endShare, inviteMember, shareWith } from '../../support/sharing';

/** `editor` and `viewer` hold the hive alone. `pending` and `revoked` were offered both apiaries, as editors. */
export const ROLES = ['owner', 'apiaryEditor', 'editor', 'apiaryViewer', 'viewer', 'pending', 'revoked', 'stranger'];

export const LOT = { name: 'L2024-01', honeyType: 'chestnut', extractedOn: '2024-07-02', weightKg: 12 };

/** Resolves to one `ApiUser` per role. */
export async function signInRoles(server) {
  return Object.fromEntries(await Promise.all(ROLES.map(async (role) => [role, await server.signIn()])));
}

/** Creates a hive in one of two apiaries, and gives each user their role on them. */
export async function createRoleFixture(server, users) {
  const { owner } = users;
  const { apiaryId, hiveId } = await owner.createApiary();
  const { apiaryId: secondApiaryId } = await owner.createApiary('Heath', []);
  await shareWith(owner, users.editor, { hiveId }, 'editor');
  await shareWith(owner, users.viewer, { hiveId }, 'viewer');
  for (const target of [{ apiaryId }, { apiaryId: secondApiaryId }]) {
    await shareWith(owner, users.apiaryEditor, target, 'editor');
    await shareWith(owner, users.apiaryViewer, target, 'viewer');
    await inviteMember(owner, users.pending, target, 'editor');
    await endShare(owner, await shareWith(owner, users.revoked, target, 'editor'));
  }

  /** Stores a record of the owner without an access check, so that server-owned tables work too. */
  async function insertRecord(table, fields, id = createId()) {
    await runWrite(server.context, [owner.id], (transaction) =>
      transaction.editRecord({ table, id, fields: { ownerId: owner.id, authorId: owner.id, ...fields } }),
    );
    return id;
  }

  const visitId = await insertRecord('visits', { hiveId, at: 1 });
  const lotId = await insertRecord('lots', LOT);
  return { server, users, owner, apiaryId, secondApiaryId, hiveId, visitId, lotId, insertRecord };
}
