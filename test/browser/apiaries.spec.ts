import { fillField, getScreen, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new apiary with a pin lists its new hive', { tag: '@check02' }, async ({ page, context, user }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.5, longitude: 4.25 });
  await openApp(page, user);
  await pressButton(page, 'Add your first apiary');
  await fillField(page, 'Name', 'Orchard');
  await pressButton(page, 'Use my position');
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue('45.50000, 4.25000');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a hive');
  await fillField(page, 'Name or number', 'H1');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'H1 Never visited' })).toBeVisible();
  await expect.poll(() => user.pullRows('apiaries')).toMatchObject([{ name: 'Orchard', lat: 45.5, lon: 4.25 }]);
});

test('the pin can be placed by hand when location is denied', async ({ page, context, user }) => {
  await context.grantPermissions([]);
  await openApp(page, user, '/apiaries/edit');
  await pressButton(page, 'Use my position');
  await expect(getScreen(page)).toContainText('Location is turned off');
  await page.getByRole('region', { name: 'Map' }).click();
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(/^\d+\.\d{5}, -?\d+\.\d{5}$/);
});

test('the apiary form shows each error at its field', async ({ page, user }) => {
  await openApp(page, user, '/apiaries/edit');
  await fillField(page, 'Coordinates', 'behind the barn');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['This is required.', /^Enter a latitude and a longitude/]);
});

test('an apiary that holds a hive cannot be deleted', { tag: '@check10' }, async ({ page, user }) => {
  const { apiaryId } = await user.createApiary();
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await pressButton(page, 'Apiary actions');
  await pressButton(page, 'Delete apiary');
  await expect(page.getByRole('alert')).toContainText('it still holds 1 hive');
});

test('the deletion of an empty apiary can be undone', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', []);
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await pressButton(page, 'Apiary actions');
  await pressButton(page, 'Delete apiary');
  await expect(getScreen(page)).toContainText('Add your first apiary');
  await pressButton(page, 'Undo');
  await expect(getScreen(page)).toContainText('Orchard');
});

test('hives 1 to 40 are added at once', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary('Orchard', []);
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await pressButton(page, 'Add a hive');
  await pressButton(page, 'Add several hives');
  await fillField(page, 'To number', '40');
  await pressButton(page, 'Add 40 hives, 1 to 40');
  await expect.poll(() => user.pullRows('hives')).toHaveLength(40);
});

test('a hive name in use is refused, whatever its case', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary();
  await openApp(page, user, `/hives/edit?apiaryId=${apiaryId}`);
  await fillField(page, 'Name or number', ' h1 ');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This apiary already has a hive with that name.');
});

test('a new hive can take the name of a deleted one', async ({ page, user }) => {
  const { apiaryId } = await user.createApiary();
  await openApp(page, user, `/apiaries/${apiaryId}`);
  await pressButton(page, 'H1 Never visited');
  await pressButton(page, 'Edit hive');
  await pressButton(page, 'Delete hive');
  await pressButton(page, 'Add a hive');
  await fillField(page, 'Name or number', 'H1');
  await pressButton(page, 'Save');
  await expect
    .poll(async () => (await user.pullRows('hives')).map(({ name, deleted }) => `${name} ${deleted}`).sort())
    .toEqual(['H1 false', 'H1 true']);
});
