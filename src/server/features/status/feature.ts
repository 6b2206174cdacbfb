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
      }),
    );
  },
};
