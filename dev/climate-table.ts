import { roundToDecimals } from '../src/domain/numbers';
import type { WeatherSource } from '../src/server/services';

/** Rough monthly mean temperatures in °C, January first, for the northern hemisphere. */
const LATITUDE_BANDS = [
  { maxLatitude: 23.5, windKph: 9, temperatures: [25, 25, 26, 27, 28, 28, 27, 27, 27, 27, 26, 25] },
  { maxLatitude: 40, windKph: 11, temperatures: [10, 11, 14, 17, 21, 25, 28, 28, 24, 19, 14, 11] },
  { maxLatitude: 55, windKph: 13, temperatures: [3, 4, 8, 11, 15, 19, 21, 21, 17, 12, 7, 4] },
  { maxLatitude: 90, windKph: 16, temperatures: [-6, -6, -2, 4, 10, 14, 17, 15, 10, 5, 0, -4] },
];
const DAILY_AMPLITUDE_C = 5;
const WARMEST_SOLAR_HOUR = 15;

/** Typical conditions by latitude band and month, in place of a weather service. */
export const climateTable: WeatherSource = {
  attribution: 'monthly norms, for development',
  async getWeather({ lat, lon }, instant) {
    const date = new Date(instant);
    const band = LATITUDE_BANDS.find(({ maxLatitude }) => Math.abs(lat) <= maxLatitude);
    const meanTemperature = band?.temperatures[(date.getUTCMonth() + (lat < 0 ? 6 : 0)) % 12] ?? 0;
    const solarHour = date.getUTCHours() + lon / 15;
    const tempC = meanTemperature + DAILY_AMPLITUDE_C * Math.cos(((solarHour - WARMEST_SOLAR_HOUR) / 12) * Math.PI);
    const mildConditions = meanTemperature >= 20 ? 'Clear' : 'Partially cloudy';
    return {
      tempC: roundToDecimals(tempC, 1),
      conditions: meanTemperature < 8 ? 'Overcast' : mildConditions,
      windKph: band?.windKph ?? null,
      humidity: Math.round(Math.min(95, 85 - 1.2 * tempC)),
    };
  },
};
