import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { ApiUser } from '../support/api-user';
import { buildCurve, buildSwarm } from '../support/curves';
import { TestScale } from '../support/scales';
import { shareWith } from '../support/sharing';
import { fillField, getScreen, goOffline, goOnline, openApp, pressButton, triggerSync } from './support/actions';
import { expect, test } from './support/fixtures';

const listPushes = async (user) => (await user.sendRequest('GET', `/dev/pushes?userId=${user.id}`)).body;

async function createHiveWithReadings(user, readings) {
  const { hiveId, hiveIds } = await user.createApiary('Orchard', ['H1', 'H2']);
  const scale = await TestScale.pairWithHive(user, hiveId);
  await scale.postReadings(readings);
  await expect.poll(() => user.pullRows('sensors')).toMatchObject([{ lastReadingAt: expect.any(Number) }]);
  return { hiveId, hiveIds, scale };
}

async function submitPairing(page, serial, pairingCode) {
  await fillField(page, 'Serial number', serial);
  await fillField(page, 'Pairing code', pairingCode);
  await pressButton(page, 'Pair');
}

test('a paired scale that loses 3 kg raises a swarm alert and an urgent push', { tag: '@check08' }, async ({
  page,
  user,
}) => {
  const { hiveId } = await user.createApiary();
  const scale = await TestScale.registerScale(user.serverUrl);
  await openApp(page, user, `/hives/${hiveId}`);
  await pressButton(page, 'Add');
  await expect(page.getByRole('tab', { name: 'Sensors' })).toHaveCount(0);
  await pressButton(page, 'Pair a scale');
  await submitPairing(page, scale.serial.toLowerCase(), scale.pairingCode);
  await expect(getScreen(page).getByText('Waiting for the first reading')).toBeVisible();

  for (const reading of buildSwarm(Date.now())) await scale.postReadings(reading);
  await expect
    .poll(() => listPushes(user))
    .toMatchObject([{ urgent: true, body: expect.stringMatching(/^H1 lost 3\skg at .* Likely a swarm\.$/) }]);
  await page.goto('/');
  await page.getByRole('button', { name: /^H1 lost 3\skg.*Likely a swarm/ }).click();
  await expect(page.getByRole('group', { name: 'Weight (kg)' })).toContainText(/Weight: 37\skg.*Alerts/);
});

test('a wrong code is explained, and what was typed stays', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await openApp(page, user, `/hives/${hiveId}/scale`);
  await submitPairing(page, hiveId, '123456');
  await expect(page.getByRole('alert')).toContainText('Check the serial number and the code');
  await expect(page.getByRole('textbox', { name: 'Serial number' })).toHaveValue(hiveId);
});

test('offline, the last curves show and an alert can be acknowledged and muted', async ({ page, user }) => {
  const { hiveId } = await createHiveWithReadings(user, buildSwarm(Date.now()));
  await openApp(page, user, `/hives/${hiveId}?tab=sensors`);
  const weightChart = page.getByRole('group', { name: 'Weight (kg)' });
  await expect(weightChart).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(weightChart).toContainText(/Weight: 37\skg/);

  await pressButton(page, /^Got it/);
  await pressButton(page, 'Alert settings');
  await fillField(page, 'Loss within an hour (kg)', '3,5');
  await page.getByRole('checkbox', { name: 'Inside temperature' }).click();
  await pressButton(page, 'Save');
  await goOnline(page);
  await triggerSync(page);
  await expect.poll(() => user.pullRows('alerts')).toMatchObject([{ acknowledged: true }]);
  await expect
    .poll(() => user.pullRows('hives'))
    .toContainEqual(expect.objectContaining({ id: hiveId, dropThresholdKg: 3.5, notifyTempIn: false }));
});

test('Home groups quiet alerts by apiary', async ({ page, user }) => {
  const noon = (Math.floor(Date.now() / DAY_MS) - 0.5) * DAY_MS;
  await createHiveWithReadings(user, buildCurve(noon, [28, 40, 40]));
  await openApp(page, user);
  await pressButton(page, /^Orchard: 2 quiet alerts/);
  await pressButton(page, 'Mark all as seen');
  await expect(getScreen(page).getByText('All quiet')).toBeVisible();
});

test('a viewer sees an offline sensor and its alert, without any control', async ({ page, user }) => {
  const { hiveId } = await createHiveWithReadings(user, buildSwarm(Date.now() - 13 * HOUR_MS));
  const viewer = await ApiUser.signIn(user.serverUrl);
  await shareWith(user, viewer, { hiveId }, 'viewer');
  await openApp(page, viewer, `/hives/${hiveId}?tab=sensors`);
  await expect(getScreen(page).getByText('Sensor offline')).toBeVisible();
  await expect(getScreen(page).getByText('Likely a swarm.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Got it|Alert settings|Scale)/ })).toHaveCount(0);
});

test("a keeper's own scale gets a key that works until it is unpaired", async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  await openApp(page, user, `/hives/${hiveId}/scale`);
  await pressButton(page, 'Add my own scale');
  const serial = await page.getByRole('heading', { name: /^OWN-/ }).innerText();
  const scale = new TestScale(
    user.serverUrl,
    serial,
    await getScreen(page)
      .getByText(/^[0-9a-f]{64}$/)
      .innerText(),
  );
  await scale.postReadings({ at: Date.now(), weightKg: 40 });
  await expect(getScreen(page).getByText(/^Last reading:/)).toBeVisible();

  await pressButton(page, 'Unpair');
  await pressButton(page, 'Unpair the scale');
  await expect.poll(async () => (await scale.postReadings([])).status).toBe(404);
});

test('a scale moves to another hive', async ({ page, user }) => {
  const { hiveId, hiveIds, scale } = await createHiveWithReadings(user, { at: Date.now(), weightKg: 40 });
  await openApp(page, user, `/hives/${hiveId}/scale`);
  await pressButton(page, 'Move to another hive');
  await page.getByRole('radio', { name: /^H2/ }).click();
  await pressButton(page, 'Move the scale');
  await expect(getScreen(page).getByText('Waiting for the first reading')).toBeVisible();
  expect((await user.pullRows('sensors')).filter(({ deleted }) => !deleted)).toMatchObject([
    { hiveId: hiveIds[1], serial: scale.serial },
  ]);
});

test('the simulated scale swarms on demand', async ({ page, user }) => {
  const { hiveId } = await user.createApiary();
  const { serial, pairingCode } = (await user.sendRequest('POST', '/dev/scale')).body;
  await user.sendRequest('POST', '/sensors/pair', { serial, pairingCode, hiveId });
  await page.goto('/dev');
  await pressButton(page, 'Swarm now');
  await expect.poll(() => listPushes(user)).toMatchObject([{ urgent: true }]);
});
