import type { Coordinates } from '../../domain/coordinates';
import { SECOND_MS } from '../../domain/time';
import { LIGHT_COLORS } from './theme';

export const POSITION_TIMEOUT_MS = 30 * SECOND_MS;

/** `color` and `weight` describe the outline. Tiles are light in both colour schemes. */
export const PIN_APPEARANCE = { radius: 11, fillColor: LIGHT_COLORS.accent, color: LIGHT_COLORS.ink, weight: 3 };

export const MAX_TILE_ZOOM = 19;
export const PIN_ZOOM = 15;
const REGION_ZOOM = 10;
const WORLD_VIEW = { center: { lat: 40, lon: 0 }, zoom: 2 };

/** Where a platform's `MapPicker` opens. */
export function getInitialMapView(pin: Coordinates | null, initialCenter: Coordinates | null) {
  if (pin) return { center: pin, zoom: PIN_ZOOM };
  return initialCenter ? { center: initialCenter, zoom: REGION_ZOOM } : WORLD_VIEW;
}
