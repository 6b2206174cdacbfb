import { screen, waitFor } from '@testing-library/react-native';
import { ApiUser, readSignInCode } from '../support/api-user';
import { capture } from './support/fake-camera-kit';
import {
  createSignedInPhone,
  createTestPhone,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  SERVER_URL,
} from './support/test-phone';

let user;
let hiveId;

beforeEach(async () => {
  user = await ApiUser.signIn(SERVER_URL);
  ({ hiveId } = await user.createApiary());
});

const waitForServerRows = (table, expectedRows) =>
  waitFor(async () => expect(await user.pullRows(table)).toMatchObject(expectedRows), { interval: 250 });

test('signing in with a code restores the apiaries', async () => {
  launchApp(createTestPhone());
  await fillField('Email', user.email);
  await pressButton('Send me a code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await readSignInCode(SERVER_URL, user.email));
  await pressButton('Sign in');
  expect(await screen.findByText('Orchard')).toBeOnTheScreen();
});

test('the six answers of a guided visit reach the server', async () => {
  launchApp(await createSignedInPhone(user));
  await pressButton(/^Orchard/);
  await pressButton('Visit H1');
  for (const answer of ['Strong', 'Moderate', 'Low', 'Very gentle', 'Queen cells', 'Queen seen'])
    await pressControl('radio', answer);
  await pressButton('Save');
  await waitForServerRows('visits', [
    { population: 4, brood: 3, reserves: 2, aggressiveness: 1, swarming: 'queenCells', queenSeen: true },
  ]);
});

test('a photo from the camera overlay is uploaded with its visit', async () => {
  capture.mockResolvedValue({ uri: process.env.TEST_PHOTO_URI });
  launchApp(await createSignedInPhone(user), `visits/edit?hiveId=${hiveId}&step=notes`);
  await fillField('Notes', 'Capped brood on six frames');
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Open photo 1' });
  await pressButton('Save');
  await waitForServerRows('photos', [{ uploadState: 'uploaded' }]);
});
