import { expect, it } from 'vitest';
import { createId } from '../../src/server/create-id';
import { runWrite } from '../../src/server/features/sync/run-write';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

it('commits nothing when the statement that is sent with the commit fails', async () => {
  const user = await server.signIn();
  const write = runWrite(server.context, [user.id], async (transaction) => {
    await transaction.editRecord({ table: 'apiaries', id: createId(), fields: { name: 'Orchard', ownerId: user.id } });
    expect(await transaction.findRecords('apiaries', 'owner_id', [user.id])).toHaveLength(1);
    // jsonb refuses NUL.
    transaction.stageRow('apiaries', { id: createId(), ownerId: user.id, name: '\0' });
  });
  await expect(write).rejects.toMatchObject({ code: '22P05' });
  expect(await user.pullRows('apiaries')).toEqual([]);
});
