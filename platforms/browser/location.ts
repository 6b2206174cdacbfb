import type { LocationService } from '../../src/app/device';
import { POSITION_TIMEOUT_MS } from '../../src/app/ui/map-view';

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
