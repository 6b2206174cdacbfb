import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform, Pressable } from 'react-native';
import { appleSignIn } from '../../platforms/phone/apple-sign-in';
import { createGoogleSignIn } from '../../platforms/phone/google-sign-in';
import { listSignInProviders } from '../../platforms/phone/sign-in-providers';
import { createId } from '../../src/server/create-id';
import { sendRequest } from '../support/api-user';
import { createTestPhone, launchApp, pressButton, SERVER_URL } from './support/test-phone';

const mockRenderButton = (label, { onPress }) => <Pressable role="button" aria-label={label} onPress={onPress} />;

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButton: (props) => mockRenderButton('Apple', props),
  AppleAuthenticationButtonStyle: { WHITE: 0, BLACK: 2 },
  AppleAuthenticationButtonType: { SIGN_IN: 0 },
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
  GoogleSigninButton: Object.assign((props) => mockRenderButton('Google', props), { Size: { Wide: 1 } }),
}));

const googleSignIn = createGoogleSignIn({ webClientId: 'web' });

async function issueCredential(provider, nonce?) {
  const email = `${createId()}@gmail.com`;
  return (await sendRequest(SERVER_URL, 'POST', '/dev/identity', { provider, email, nonce })).body;
}

function launchWithProviders() {
  launchApp({ ...createTestPhone(), signInProviders: [appleSignIn, googleSignIn] });
}

test.each([
  [{}, { ios: ['apple'], android: [] }],
  [{ googleWebClientId: 'web' }, { ios: ['apple'], android: ['google'] }],
  [
    { googleWebClientId: 'web', googleIosClientId: 'ios' },
    { ios: ['apple', 'google'], android: ['google'] },
  ],
])('a build with %j offers %j', (buildSettings, expectedNames) => {
  expect(listSignInProviders(buildSettings).map(({ name }) => name)).toEqual(expectedNames[Platform.OS]);
});

test("Apple's button signs in with the server's nonce", async () => {
  signInAsync.mockImplementation(async ({ nonce }) => {
    const { idToken, authorizationCode } = await issueCredential('apple', nonce);
    return { identityToken: idToken, authorizationCode, fullName: null };
  });
  launchWithProviders();
  await pressButton('Apple');
  expect(await screen.findByRole('button', { name: 'Add your first apiary' })).toBeOnTheScreen();
});

test("Google's button signs in", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: await issueCredential('google') });
  launchWithProviders();
  await pressButton('Google');
  expect(await screen.findByRole('button', { name: 'Add your first apiary' })).toBeOnTheScreen();
});

test('a failure of the native sheet points to the email sign-in', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('Play services not available'));
  launchWithProviders();
  await pressButton('Google');
  expect(await screen.findByText(/Try again, or use your email/)).toBeOnTheScreen();
});

test("cancelling Apple's sheet resolves to null", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));
  expect(await appleSignIn.requestCredential('nonce')).toBeNull();
});

test("cancelling Google's sheet resolves to null", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await googleSignIn.requestCredential('nonce')).toBeNull();
});
