import type { IdentityProviderName } from './identity';

import type { PushPlatform } from './notifications/message';

/** The body of `GET /config`: deployment settings that the app needs. It holds no secret. */
export interface ServerConfig {
  /** Raster tile URL template with `{z}`, `{x}` and `{y}`. */
  mapTileUrl: string;
  mapAttribution: string;
  weatherAttribution: string | null;
  identityProviders: IdentityProviderName[];
  /** The platforms for which the server has a sender. */
  pushPlatforms: PushPlatform[];
  webPushPublicKey: string | null;
}

export const DEFAULT_MAP_CONFIG = {
  mapTileUrl: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  mapAttribution: '© OpenStreetMap contributors',
};
