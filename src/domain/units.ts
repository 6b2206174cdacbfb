import { roundToDecimals } from './numbers';

const KILOGRAMS_PER_POUND = 0.45359237;

/** Converts between a display unit and the stored metric value. */
export interface Unit {
  symbol: string;
  fromMetric(metricValue: number): number;
  toMetric(displayValue: number): number;
}

export const WEIGHT_UNITS = {
  kg: { symbol: 'kg', fromMetric: (kilograms) => kilograms, toMetric: (kilograms) => kilograms },
  lb: {
    symbol: 'lb',
    fromMetric: (kilograms) => kilograms / KILOGRAMS_PER_POUND,
    toMetric: (pounds) => roundToDecimals(pounds * KILOGRAMS_PER_POUND, 3),
  },
} satisfies Record<string, Unit>;

export const TEMPERATURE_UNITS = {
  celsius: { symbol: '°C', fromMetric: (celsius) => celsius, toMetric: (celsius) => celsius },
  fahrenheit: {
    symbol: '°F',
    fromMetric: (celsius) => celsius * 1.8 + 32,
    toMetric: (fahrenheit) => roundToDecimals((fahrenheit - 32) / 1.8, 3),
  },
} satisfies Record<string, Unit>;
