import type { CalendarDay } from '../../../domain/calendar-day';
import { getHoneyTypeName } from '../../../domain/harvests/honey-types';
import { joinNames } from '../../../domain/harvests/register';
import { toKilograms } from '../../../domain/harvests/yields';
import { getUnitName, type QuantityUnit } from '../../../domain/health/unit-names';
import { getJarUnit } from '../../../domain/lots/jar-sizes';
import type { JarQuantity } from '../../../domain/lots/stock';
import type { Apiary, Hive } from '../../../domain/records/registry';
import type { RegisterRequest } from '../../../domain/registers/register-request';
import type { Unit } from '../../../domain/units';
import { toZonedCalendarDay } from '../../../domain/wall-clock';
import { REGISTER_TEXT } from '../../text/registers';

/** A longer list goes under its row, where it has the width of the page. */
const MAX_HIVES_PER_CELL = 6;

interface RegisterAccount {
  weightUnit: Unit;
  /** Deleted ones included. */
  apiaries: readonly Apiary[];
  hives: readonly Hive[];
}

/** Formats values in the language, units and time zone of one register. A null value gives an empty string. */
export function createRegisterFormatter(
  { language, timeZone }: RegisterRequest,
  { weightUnit, apiaries, hives }: RegisterAccount,
) {
  const text = REGISTER_TEXT[language];
  const jarUnit = getJarUnit(weightUnit);
  // `new Date('YYYY-MM-DD')` is midnight in UTC.
  const dayFormat = new Intl.DateTimeFormat(text.locale, {
    dateStyle: language === 'fr' ? 'short' : 'medium',
    timeZone: 'UTC',
  });
  const numberFormat = new Intl.NumberFormat(text.locale, { maximumFractionDigits: 3 });
  // Storage in whole grams leaves noise in the third decimal of a weight in pounds.
  const weightFormat = new Intl.NumberFormat(text.locale, {
    maximumFractionDigits: weightUnit.symbol === 'kg' ? 3 : 2,
  });
  const percentFormat = new Intl.NumberFormat(text.locale, { style: 'unit', unit: 'percent' });
  const hiveNames = new Map(hives.map(({ id, name }) => [id, name]));
  const apiaryNames = new Map(apiaries.map(({ id, name, commune }) => [id, commune ? `${name} (${commune})` : name]));
  const formatDetail = (label: string, value: string) => value && text.formatLabel(label, value);

  return {
    text,
    language,
    timeZone,
    formatDetail,
    getLocalDay: (instant: number) => toZonedCalendarDay(instant, timeZone),
    formatDay: (day: CalendarDay | null) => (day ? dayFormat.format(new Date(day)) : ''),
    formatPercent: (percent: number | null) => (percent === null ? '' : percentFormat.format(percent)),
    formatHoneyType: (honeyType: string) => getHoneyTypeName(honeyType, language),
    formatApiaries: (apiaryIds: readonly string[]) => joinNames(apiaryIds, apiaryNames),
    formatGrams: (grams: number) =>
      `${weightFormat.format(weightUnit.fromMetric(toKilograms(grams)))} ${weightUnit.symbol}`,
    formatJars: ({ jarCount, jarGrams }: JarQuantity) =>
      `${numberFormat.format(jarCount)} × ${weightFormat.format(jarUnit.fromMetric(jarGrams))} ${jarUnit.symbol}`,
    formatQuantity: (amount: number | null, unit: QuantityUnit | null) =>
      amount === null || unit === null ? '' : `${numberFormat.format(amount)} ${getUnitName(unit, amount, language)}`,

    formatHives(hiveIds: readonly string[]): { cell: string; detail: string } {
      const names = joinNames(hiveIds, hiveNames);
      return hiveIds.length > MAX_HIVES_PER_CELL
        ? { cell: text.formatHiveCount(hiveIds.length), detail: formatDetail(text.hives, names) }
        : { cell: names, detail: '' };
    },
  };
}

export type RegisterFormatter = ReturnType<typeof createRegisterFormatter>;
