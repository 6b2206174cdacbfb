import type { LocationService } from '../../src/app/device';
import { SECOND_MS } from '../../src/domain/time';

const POSITION_TIMEOUT_MS = 30 * SECOND_MS;

export const locationService: LocationService = {
  isPermissionDenied: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'denied',
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(error)),
        { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
