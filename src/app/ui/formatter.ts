import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { createContext } from 'react';
import { type CalendarDay, getStartOfDay } from '../../domain/calendar-day';
import { selectLanguage } from '../../domain/language';
import type { Unit } from '../../domain/units';
import { useRequiredContext } from '../data/contexts';

const MAX_RELATIVE_DAYS = 30;

interface FormatterOptions {
  locale: string;
  t: TFunction;
  weightUnit: Unit;
  temperatureUnit: Unit;
}

/** Intl formatters are slow to construct, so each set of options is built once, on first use. */
function cacheByOptions<Options, Format>(buildFormat: (options: Options) => Format): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? buildFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormatter({ locale, t, weightUnit, temperatureUnit }: FormatterOptions) {
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );
  const getNumberFormat = cacheByOptions((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));

  function formatInstant(instant: number, options: Intl.DateTimeFormatOptions): string {
    const text = getDateFormat(options).format(instant);
    const hasMonthName = options.month === 'short' || options.month === 'long';
    // French writes the first day of a month as an ordinal, which Intl does not.
    return hasMonthName && locale.startsWith('fr') ? text.replace(/^(\D*1)(?=\s)/, '$1er') : text;
  }

  const formatDate = (instant: number) => formatInstant(instant, { day: 'numeric', month: 'short', year: 'numeric' });
  const formatNumber = (value: number, maximumFractionDigits = 1) =>
    getNumberFormat({ maximumFractionDigits }).format(value);
  const formatQuantity = (metricValue: number, unit: Unit, decimalCount: number) =>
    `${formatNumber(unit.fromMetric(metricValue), decimalCount)}\u00a0${unit.symbol}`;

  return {
    locale,
    language: selectLanguage([locale]),
    weightUnit,
    temperatureUnit,
    formatInstant,
    formatDate,
    formatNumber,
    formatDay: (day: CalendarDay) => formatDate(getStartOfDay(day)),
    formatTime: (instant: number) => formatInstant(instant, { hour: 'numeric', minute: '2-digit' }),
    formatWeight: (kilograms: number, decimalCount = 1) => formatQuantity(kilograms, weightUnit, decimalCount),
    formatTemperature: (celsius: number, decimalCount = 0) => formatQuantity(celsius, temperatureUnit, decimalCount),

    /** For a text input: without digit grouping, so that `parseDecimal` reads it back. */
    formatEditableNumber: (value: number) =>
      getNumberFormat({ maximumFractionDigits: 2, useGrouping: false }).format(value),

    /** "Today", "3 days ago", "In 5 days", or the date beyond a month. */
    formatRelativeDate(instant: number): string {
      const dayCount = differenceInCalendarDays(instant, Date.now());
      if (Math.abs(dayCount) > MAX_RELATIVE_DAYS) return formatDate(instant);
      if (dayCount === 0) return t('common.today');
      if (Math.abs(dayCount) === 1) return t(dayCount < 0 ? 'common.yesterday' : 'common.tomorrow');
      return t(dayCount < 0 ? 'common.daysAgo' : 'common.inDays', { days: Math.abs(dayCount) });
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats dates and quantities in the user's language and units. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
