import { IDENTITY_PROVIDER_NAMES } from '../../../domain/identity';
import { PUSH_PLATFORMS } from '../../../domain/notifications/message';
import type { ServerConfig } from '../../../domain/server-config';
import type { ServerFeature } from '../../context';

export const statusFeature: ServerFeature = {
  registerRoutes({ publicRouter }, { settings, services }) {
    publicRouter.get(
      '/config',
      async (): Promise<ServerConfig> => ({
        mapTileUrl: settings.mapTileUrl,
        identityProviders: IDENTITY_PROVIDER_NAMES.filter((name) => services.identityProviders[name]),
        mapAttribution: settings.mapAttribution,
        weatherAttribution: services.weather?.attribution ?? null,
        pushPlatforms: PUSH_PLATFORMS.filter((platform) => services.push.senders[platform]),
        webPushPublicKey: services.push.webPushPublicKey,
      }),
    );
  },
};
