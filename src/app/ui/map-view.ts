import type { Coordinates } from '../../domain/coordinates';

export const PIN_ZOOM = 15;
const REGION_ZOOM = 10;
const WORLD_VIEW = { center: { lat: 40, lon: 0 }, zoom: 2 };

/** Where a platform's `MapPicker` opens. */
export function getInitialMapView(pin: Coordinates | null, initialCenter: Coordinates | null) {
  if (pin) return { center: pin, zoom: PIN_ZOOM };
  return initialCenter ? { center: initialCenter, zoom: REGION_ZOOM } : WORLD_VIEW;
}
