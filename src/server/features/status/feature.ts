import { PUSH_PLATFORMS } from '../../../domain/notifications/message';
import type { ServerConfig } from '../../../domain/server-config';
import type { ServerFeature } from '../../context';

export const statusFeature: ServerFeature = {
  registerRoutes({ publicRouter }, { settings, services }) {
    publicRouter.get('/health', async () => ({ status: 'ok' }));

    publicRouter.get(
      '/config',
      async (): Promise<ServerConfig> => ({
        mapTileUrl: settings.mapTileUrl,
        mapAttribution: settings.mapAttribution,
        weatherAttribution: services.weather?.attribution ?? null,
        pushPlatforms: PUSH_PLATFORMS.filter((platform) => services.push.senders[platform]),
        webPushPublicKey: services.push.webPushPublicKey,
      }),
    );
  },
};
