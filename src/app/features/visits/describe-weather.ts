import type { TFunction } from 'i18next';
import { joinDetails } from '../../../domain/strings';
import { WEATHER_CONDITIONS, type Weather } from '../../../domain/weather';
import type { Formatter } from '../../ui/formatter';

/** Returns '' for blank weather. */
export function describeWeather(
  t: TFunction,
  { formatTemperature, formatNumber }: Formatter,
  weather: Weather | null,
): string {
  if (!weather) return '';
  const { tempC, conditions, windKph, humidity } = weather;
  const knownCondition = WEATHER_CONDITIONS.find((condition) => condition === conditions);
  const parts = [
    tempC !== null && formatTemperature(tempC),
    knownCondition ? t(`visitTerms.weather.${knownCondition}`) : conditions,
    windKph !== null && t('visits.weather.windValue', { value: formatNumber(windKph, 0) }),
    humidity !== null && t('visits.weather.humidityValue', { value: formatNumber(humidity, 0) }),
  ];
  return joinDetails(parts);
}
