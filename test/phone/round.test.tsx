import { screen, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Modal } from 'react-native';
import { keepScreenAwake } from '../../platforms/phone/wake-lock';
import { ApiUser } from '../support/api-user';
import { listBrowserOnlyUsages } from './support/host-tree';
import { createSignedInPhone, launchApp, pressButton, pressControl, SERVER_URL } from './support/test-phone';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

async function launchRound() {
  for (const mock of [activateKeepAwakeAsync, deactivateKeepAwake]) mock.mockReset().mockResolvedValue();
  const user = await ApiUser.signIn(SERVER_URL);
  const { apiaryId } = await user.createApiary('Orchard', ['H1', 'H2']);
  launchApp({ ...(await createSignedInPhone(user)), keepScreenAwake }, `apiaries/${apiaryId}/round`);
  await screen.findByRole('heading', { name: 'H1' });
}

test('a round ends with what to bring', async () => {
  await launchRound();
  await pressControl('radio', '1 Empty');
  await pressButton('Save');
  await pressButton('Skip');
  await screen.findByText('Syrup or fondant');
  expect(listBrowserOnlyUsages(screen.toJSON())).toEqual([]);
});

test('the screen stays awake until the round is left', async () => {
  await launchRound();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  await pressButton('Back');
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('the camera is a descendant of the notes sheet, so that iOS can present it', async () => {
  await launchRound();
  await pressButton('Notes, photos and more');
  await pressButton('Camera');
  await screen.findByTestId('camera');
  const [notesSheet] = screen.UNSAFE_getAllByType(Modal);
  expect(within(notesSheet).getByLabelText('Notes')).toBeOnTheScreen();
  expect(within(notesSheet).getByTestId('camera')).toBeOnTheScreen();
});
