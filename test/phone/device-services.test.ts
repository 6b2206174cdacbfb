import NetInfo from '@react-native-community/netinfo';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { imagePicker } from '../../platforms/phone/image-picker';
import { locationService } from '../../platforms/phone/location';
import { createNetwork } from '../../platforms/phone/network';
import { POSITION_TIMEOUT_MS } from '../../src/app/ui/map-view';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

describe('location', () => {
  afterEach(() => jest.useRealTimers());

  test('a refused permission resolves to "denied"', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await locationService.getPosition()).toBe('denied');
  });

  test('a position that never arrives rejects at the timeout', async () => {
    jest.useFakeTimers();
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    await Promise.all([
      expect(locationService.getPosition()).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS),
    ]);
  });

  test('an expired one-time permission does not count as denied', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
    expect(await locationService.isPermissionDenied()).toBe(false);
  });
});

describe('network', () => {
  const emitState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

  test('an unknown state counts as online', () => {
    const network = createNetwork();
    emitState({ isConnected: null });
    expect(network.isOnline()).toBe(true);
  });

  test('subscribers are notified only when the connection state changes', () => {
    const network = createNetwork();
    const notifiedStates = [];
    network.subscribe(() => notifiedStates.push(network.isOnline()));
    for (const isConnected of [true, false, false, true, true]) emitState({ isConnected });
    expect(notifiedStates).toEqual([false, true]);
  });
});

describe('image picker', () => {
  test('a refused camera permission resolves to "denied"', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await imagePicker.takePhotos(3)).toBe('denied');
  });

  test('a cancelled library picker resolves to no photo', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await imagePicker.pickFromLibrary(3)).toEqual([]);
  });
});
