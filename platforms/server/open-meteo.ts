import { DAY_MS } from '../../src/domain/time';
import type { WeatherCondition } from '../../src/domain/weather';
import type { WeatherSource } from '../../src/server/services';

/** The forecast endpoint accepts 92 days back, but its oldest weeks are often null. */
const FORECAST_HISTORY_MS = 60 * DAY_MS;

const HOURLY_VARIABLES = ['temperature_2m', 'relative_humidity_2m', 'wind_speed_10m', 'weather_code'] as const;

const WMO_CODES: [WeatherCondition, number[]][] = [
  ['Clear', [0, 1]],
  ['Partially cloudy', [2]],
  ['Overcast', [3]],
  ['Fog', [45, 48]],
  ['Drizzle', [51, 53, 55, 56, 57]],
  ['Rain', [61, 63, 65, 66, 67, 80, 81, 82]],
  ['Snow', [71, 73, 75, 77, 85, 86]],
  ['Thunderstorm', [95, 96, 99]],
];

interface OpenMeteoResponse {
  reason?: string;
  hourly: Record<(typeof HOURLY_VARIABLES)[number], (number | null)[]>;
}

export interface OpenMeteoSettings {
  forecastOrigin: string;
  /** Without it, old dates are asked of `forecastOrigin`. */
  archiveOrigin?: string;
  apiKey?: string;
}

export function createOpenMeteoSource({ forecastOrigin, archiveOrigin, apiKey }: OpenMeteoSettings): WeatherSource {
  return {
    attribution: 'Open-Meteo.com (CC BY 4.0)',
    async getWeather({ lat, lon }, instant, signal) {
      const isArchived = archiveOrigin && Date.now() - instant > FORECAST_HISTORY_MS;
      const url = isArchived ? new URL('/v1/archive', archiveOrigin) : new URL('/v1/forecast', forecastOrigin);
      const hour = `${new Date(instant).toISOString().slice(0, 13)}:00`;
      url.search = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lon),
        hourly: HOURLY_VARIABLES.join(','),
        start_hour: hour,
        end_hour: hour,
        ...(apiKey && { apikey: apiKey }),
      }).toString();

      const response = await fetch(url, { signal });
      const { hourly, reason } = (await response.json()) as OpenMeteoResponse;
      if (!response.ok) throw new Error(`Open-Meteo returned status ${response.status}: ${reason}`);
      return {
        tempC: hourly.temperature_2m[0] ?? null,
        conditions: WMO_CODES.find(([, codes]) => codes.includes(hourly.weather_code[0] ?? -1))?.[0] ?? '',
        windKph: hourly.wind_speed_10m[0] ?? null,
        humidity: hourly.relative_humidity_2m[0] ?? null,
      };
    },
  };
}
