import Joi from 'joi';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '../../../domain/coordinates';
import { roundToDecimals } from '../../../domain/numbers';
import { HOUR_MS, MAX_INSTANT, MIN_INSTANT } from '../../../domain/time';
import { BLANK_WEATHER, type Weather } from '../../../domain/weather';
import type { ServerFeature } from '../../context';

/** Leaves time for the blank response to reach the app within 5 s. */
const SOURCE_TIMEOUT_MS = 4500;

const weatherQuery = Joi.object<Coordinates & { at?: Date }>({
  lat: Joi.number().unsafe().min(-90).max(90).required(),
  lon: Joi.number().unsafe().min(-180).max(180).required(),
  at: Joi.date().min(MIN_INSTANT).max(MAX_INSTANT),
});

export const weatherFeature: ServerFeature = {
  registerRoutes({ userRouter }, { services }) {
    const cache = new LRUCache<string, Weather, Coordinates & { hour: number }>({
      max: 10_000,
      ttl: HOUR_MS,
      fetchMethod: (_key, _stale, { context: { hour, ...coordinates }, signal }) =>
        services.weather?.getWeather(coordinates, hour, signal),
    });

    userRouter.get('/weather', { schema: { querystring: weatherQuery } }, async (request): Promise<Weather> => {
      const { lat, lon, at = new Date() } = request.query;
      // Rounding to about 1 km hides the apiary's exact position from the source, and lets neighbours share an entry.
      const context = {
        lat: roundToDecimals(lat, 2),
        lon: roundToDecimals(lon, 2),
        hour: Math.round(at.getTime() / HOUR_MS) * HOUR_MS,
      };
      try {
        const signal = AbortSignal.timeout(SOURCE_TIMEOUT_MS);
        return (await cache.fetch(JSON.stringify(context), { context, signal })) ?? BLANK_WEATHER;
      } catch (error) {
        request.log.warn(`Weather source failed: ${error}`);
        return BLANK_WEATHER;
      }
    });
  },
};
