import type { TFunction } from 'i18next';
import { QUEEN_COLORS } from '../../../domain/hives/queen-color';
import type { Hive } from '../../../domain/records/registry';
import { HIVE_TYPES } from '../../../domain/records/tables/hives';
import type { Choice } from '../../ui/chip';
import { QueenDot } from './queen-mark';

export function listHiveTypeChoices(t: TFunction): Choice<Hive['type']>[] {
  return HIVE_TYPES.map((value) => ({ value, label: t(`hiveTerms.types.${value}`) }));
}

/** One year per marking colour, which covers a queen's life, and `storedYear` if it is another. */
export function listQueenYearChoices(t: TFunction, storedYear: number | null): Choice<number | null>[] {
  const recentYears = QUEEN_COLORS.map((_, age) => new Date().getFullYear() - age);
  const years = storedYear === null || recentYears.includes(storedYear) ? recentYears : [...recentYears, storedYear];
  return [
    ...years.map((year) => ({ value: year, label: String(year), adornment: <QueenDot year={year} /> })),
    { value: null, label: t('common.unknown') },
  ];
}
