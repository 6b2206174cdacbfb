/** Values of `conditions` that the app translates. Any other text is shown as it is. */
export const WEATHER_CONDITIONS = [
  'Clear',
  'Partially cloudy',
  'Overcast',
  'Fog',
  'Drizzle',
  'Rain',
  'Snow',
  'Thunderstorm',
] as const;

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

export interface Weather {
  tempC: number | null;
  conditions: string;
  windKph: number | null;
  humidity: number | null;
}

export const BLANK_WEATHER: Weather = { tempC: null, conditions: '', windKph: null, humidity: null };

export function isBlankWeather(weather: Weather | null): boolean {
  return Object.values(weather ?? BLANK_WEATHER).every((value) => value === null || value === '');
}
