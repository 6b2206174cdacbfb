import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ChangeSet } from '../../dev/change-set';
import { TABLE_NAMES } from '../../src/domain/records/registry';
import { DAY_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import { deleteAccountJob } from '../../src/server/features/account-deletion/delete-account-job';
import { DELETION_BATCH_SIZE } from '../../src/server/features/account-deletion/record-batches';
import {
  addVisitWithPhoto,
  deleteAccount,
  findResidualData,
  POLL_OPTIONS,
  uploadPhoto,
  waitUntilDeleted,
} from '../support/account-deletion';
import { ApiUser, createEmail } from '../support/api-user';
import { createJpeg } from '../support/jpeg';
import { signInWithProvider } from '../support/provider-sign-in';
import { endShare, inviteMember, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ settings: { logLevel: 'silent' } });
const { pool, services } = server.context;
let owner;
let editor;
let hiveId;
let shareId;

beforeEach(async () => {
  [owner, editor] = await Promise.all([server.signIn(), server.signIn()]);
  ({ hiveId } = await owner.createApiary());
  shareId = await shareWith(owner, editor, { hiveId });
});
afterEach(() => {
  vi.restoreAllMocks();
  server.identityProvider.unavailablePaths.clear();
});

/** The default display name is the email's local part, so it also matches the email. */
const listIdentifiers = (user) => [user.id, user.session.user.displayName];

async function addVisits(author, visitCount) {
  const changeSet = new ChangeSet();
  for (let index = 0; index < visitCount; index += 1) changeSet.addRecord('visits', { hiveId, at: index });
  await author.pushChangeSet(changeSet);
}

async function pullVisibleRows(user) {
  const rowsByTable = await Promise.all(TABLE_NAMES.map((table) => user.pullRows(table)));
  return rowsByTable.flat().filter((row) => !row.revoked);
}

/** Waits until an attempt of the job has failed. Resolves to a function that skips its back-off. */
async function waitForFailedJob(jobName) {
  const query = 'select id from graphile_worker.jobs where task_identifier = $1 and last_error is not null';
  const { id } = await vi.waitUntil(async () => (await pool.query(query, [jobName])).rows[0], POLL_OPTIONS);
  return () => pool.query('select graphile_worker.reschedule_jobs($1, run_at := now())', [[id]]);
}

describe('access', () => {
  it('ends at once on every device', async () => {
    const otherDevice = await server.signIn(owner.email);
    await owner.sendRequest('DELETE', '/account');
    expect((await otherDevice.sendRequest('POST', '/sync/pull', {})).status).toBe(401);
  });

  it('returns accountDeleted for a refresh token of the account', async () => {
    await deleteAccount(server, owner);
    expect(await server.sendRequest('POST', '/auth/refresh', owner.session)).toMatchObject({
      status: 410,
      body: { code: 'accountDeleted' },
    });
  });

  it('returns sessionEnded for a refresh token without a valid signature', async () => {
    await deleteAccount(server, owner);
    const refreshToken = `${owner.session.refreshToken}x`;
    expect((await server.sendRequest('POST', '/auth/refresh', { refreshToken })).body.code).toBe('sessionEnded');
  });

  it('lets the same email start an empty account while the old records still exist', async () => {
    const removal = vi.spyOn(deleteAccountJob, 'run').mockResolvedValue();
    await owner.sendRequest('DELETE', '/account');
    await vi.waitFor(() => expect(removal).toHaveBeenCalledWith(server.context, { userId: owner.id }), POLL_OPTIONS);
    expect(await pullVisibleRows(await server.signIn(owner.email))).toEqual([]);
  });
});

describe('deleting an owner', () => {
  it("withdraws more than one batch of records from a member's feed", async () => {
    await addVisits(owner, DELETION_BATCH_SIZE + 1);
    await deleteAccount(server, owner);
    expect(await pullVisibleRows(editor)).toEqual([]);
    expect(await editor.pullRows('visits')).toHaveLength(DELETION_BATCH_SIZE + 1);
  });

  it('withdraws a pending invitation', async () => {
    const invitee = await server.signIn();
    const id = await inviteMember(owner, invitee, { hiveId });
    await deleteAccount(server, owner);
    expect(await invitee.pullRows('shares')).toEqual([{ id, revoked: true }]);
  });

  it("deletes a member's photos on the owner's hives", async () => {
    const photoId = await addVisitWithPhoto(editor, hiveId);
    await deleteAccount(server, owner);
    expect(await findResidualData(server, [`${photoId}.`])).toEqual([]);
  });

  it("keeps a member's photos on the member's own hives", async () => {
    await addVisitWithPhoto(editor, hiveId);
    const photoId = await addVisitWithPhoto(editor, (await editor.createApiary()).hiveId);
    await deleteAccount(server, owner);
    const { url } = (await editor.sendRequest('GET', `/media/${photoId}`)).body;
    expect(Buffer.from(await (await fetch(server.url + url)).arrayBuffer())).toEqual(await createJpeg());
  });
});

describe('deleting a member', () => {
  it('keeps their visit without author or photos', async () => {
    await addVisitWithPhoto(editor, hiveId);
    await deleteAccount(server, editor);
    expect(await owner.pullRows('visits')).toMatchObject([
      { notes: 'Calm colony', deleted: false, authorId: null, authorName: '', photoIds: '[]' },
    ]);
  });

  it('withdraws their photos from the owner and the other members', async () => {
    const viewer = await server.signIn();
    await shareWith(owner, viewer, { hiveId }, 'viewer');
    const photoId = await addVisitWithPhoto(editor, hiveId);
    await deleteAccount(server, editor);
    for (const user of [owner, viewer]) expect(await user.pullRows('photos')).toEqual([{ id: photoId, revoked: true }]);
  });

  it('leaves no reference to a member whose share had already ended', async () => {
    await addVisits(editor, DELETION_BATCH_SIZE + 1);
    await addVisitWithPhoto(editor, hiveId);
    await owner.saveRecord('tasks', { hiveId, title: 'Feed', dueAt: 0, status: 'done', assigneeId: editor.id });
    await endShare(owner, shareId);
    await deleteAccount(server, editor);
    await expect.poll(() => findResidualData(server, listIdentifiers(editor)), POLL_OPTIONS).toEqual([]);
  });
});

describe('failures and races', () => {
  it('finishes on a retry after the file store fails', async () => {
    const photoId = await addVisitWithPhoto(editor, hiveId);
    vi.spyOn(services.files, 'deletePath').mockRejectedValueOnce(new Error('EIO'));
    await owner.sendRequest('DELETE', '/account');
    const retryJob = await waitForFailedJob('deleteAccount');
    await retryJob();
    await waitUntilDeleted(server, owner);
    await expect.poll(() => findResidualData(server, [owner.id, `${photoId}.`]), POLL_OPTIONS).toEqual([]);
  });

  it('changes nothing when the job runs again', async () => {
    await addVisitWithPhoto(editor, hiveId);
    await deleteAccount(server, editor);
    const expectedRows = await pullVisibleRows(owner);
    await deleteAccountJob.run(server.context, { userId: editor.id });
    expect(await pullVisibleRows(owner)).toEqual(expectedRows);
  });

  it('deletes an owner and a member concurrently', async () => {
    await addVisitWithPhoto(editor, hiveId);
    const dueAt = Date.now() + DAY_MS;
    await owner.saveRecord('tasks', { hiveId, title: 'Feed', dueAt, remindAt: dueAt, assigneeId: editor.id });
    await Promise.all([deleteAccount(server, owner), deleteAccount(server, editor)]);
    await expect
      .poll(() => findResidualData(server, [owner, editor].flatMap(listIdentifiers)), POLL_OPTIONS)
      .toEqual([]);
  });

  it.each(['owner', 'editor'])('discards an upload that is written after the %s was deleted', async (role) => {
    const photoId = await editor.saveRecord('photos', {
      visitId: await editor.saveRecord('visits', { hiveId, at: 0 }),
    });
    const { writeFile } = services.files;
    let deletion;
    vi.spyOn(services.files, 'writeFile').mockImplementation(async (filePath, content) => {
      deletion ??= deleteAccount(server, { owner, editor }[role]);
      await deletion;
      await writeFile(filePath, content);
    });
    expect((await uploadPhoto(editor, photoId)).status).toBe(404);
    expect(await findResidualData(server, [`${photoId}.`])).toEqual([]);
  });
});

describe("Apple's token", () => {
  const { authorizedSubjects, unavailablePaths } = server.identityProvider;
  let claims;
  let appleUser;

  beforeEach(async () => {
    claims = { sub: createId(), email: createEmail(), email_verified: true };
    appleUser = new ApiUser(server.url, (await signInWithProvider(server, 'apple', claims)).body);
  });

  it('is revoked', async () => {
    expect(authorizedSubjects).toContain(claims.sub);
    await deleteAccount(server, appleUser);
    await expect.poll(() => authorizedSubjects.has(claims.sub), POLL_OPTIONS).toBe(false);
  });

  it('is revoked after an outage, which does not delay the deletion', async () => {
    unavailablePaths.add('/auth/revoke');
    await deleteAccount(server, appleUser);
    const retryJob = await waitForFailedJob('revokeProviderToken');
    unavailablePaths.clear();
    await retryJob();
    await expect.poll(() => authorizedSubjects.has(claims.sub), POLL_OPTIONS).toBe(false);
  });

  it('no longer opens the deleted account', async () => {
    await appleUser.sendRequest('DELETE', '/account');
    expect((await signInWithProvider(server, 'apple', claims)).body.user.id).not.toBe(appleUser.id);
  });
});
