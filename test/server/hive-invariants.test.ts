import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let user;
let apiaryId;
let hiveId;

beforeEach(async () => {
  user = await server.signIn();
  ({ apiaryId, hiveId } = await user.createApiary());
});

async function moveHive(at) {
  const toApiaryId = await user.saveRecord('apiaries', { name: `Site ${at}` });
  return { toApiaryId, moveId: await user.saveRecord('moves', { hiveId, fromApiaryId: apiaryId, toApiaryId, at }) };
}

it('adds a suffix to the later of two hives with one name', async () => {
  await user.saveRecord('hives', { apiaryId, name: 'h1' });
  expect((await user.pullRows('hives')).map((hive) => hive.name).sort()).toEqual(['H1', 'h1 (2)']);
});

it('lets a new hive take the name of a deleted one', async () => {
  await user.saveRecord('hives', { deleted: true }, hiveId);
  await user.saveRecord('hives', { apiaryId, name: 'H1' });
  expect((await user.pullRows('hives')).map((hive) => hive.name)).toEqual(['H1', 'H1']);
});

it('keeps an apiary that is deleted while it holds a hive', async () => {
  await user.saveRecord('apiaries', { deleted: true }, apiaryId);
  expect(await user.pullRows('apiaries')).toMatchObject([{ deleted: false }]);
});

it('restores a deleted apiary when a hive is added to it', async () => {
  await user.saveRecord('hives', { deleted: true }, hiveId);
  await user.saveRecord('apiaries', { deleted: true }, apiaryId);
  await user.saveRecord('hives', { apiaryId, name: 'H2' });
  expect(await user.pullRows('apiaries')).toMatchObject([{ deleted: false }]);
});

it('places a hive by its latest move, not by the last one to arrive', async () => {
  const { toApiaryId } = await moveHive(2000);
  await moveHive(1000);
  expect(await user.pullRows('hives')).toMatchObject([{ apiaryId: toApiaryId }]);
});

it('returns a hive to its first apiary when its only move is deleted', async () => {
  const { moveId } = await moveHive(1000);
  await user.saveRecord('moves', { deleted: true }, moveId);
  expect(await user.pullRows('hives')).toMatchObject([{ apiaryId }]);
});
