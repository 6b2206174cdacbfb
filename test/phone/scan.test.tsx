import { act, screen } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { QrScanner } from '../../platforms/phone/qr-scanner';
import { ApiUser } from '../support/api-user';
import { createSignedInPhone, launchApp, pressButton, SERVER_URL } from './support/test-phone';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));

/** Resolves to the id of the account's only hive. */
async function launchScanner(permission) {
  requestCameraPermissionsAsync.mockResolvedValue(permission);
  const user = await ApiUser.signIn(SERVER_URL);
  const { hiveId } = await user.createApiary();
  launchApp({ ...(await createSignedInPhone(user)), QrScanner }, 'scan');
  return hiveId;
}

test('a scanned label opens its hive', async () => {
  const hiveId = await launchScanner({ granted: true });
  const camera = await screen.findByTestId('camera');
  act(() => camera.props.onReadCode({ nativeEvent: { codeStringValue: `${SERVER_URL}/hives/${hiveId}` } }));
  expect(await screen.findByRole('heading', { name: 'H1' })).toBeOnTheScreen();
});

test('the camera starts once a refused permission is granted', async () => {
  await launchScanner({ granted: false });
  await screen.findByText('The camera is turned off');
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await pressButton('Try again');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
