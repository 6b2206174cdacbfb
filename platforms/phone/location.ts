import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationService } from '../../src/app/device';
import { POSITION_TIMEOUT_MS } from '../../src/app/ui/map-view';
import { rejectAfterTimeout } from './reject-after-timeout';

export const locationService: LocationService = {
  async isPermissionDenied() {
    // Not `status`: Android also reports "denied" once an "Only this time" grant has expired.
    const { granted, canAskAgain } = await getForegroundPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async getPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    // `High` uses satellites, the only source of a position where there is no signal.
    const positionRequest = getCurrentPositionAsync({ accuracy: Accuracy.High });
    const { coords } = await rejectAfterTimeout(positionRequest, POSITION_TIMEOUT_MS);
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
