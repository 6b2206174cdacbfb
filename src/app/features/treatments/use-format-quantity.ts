import type { QuantityUnit } from '../../../domain/health/unit-names';
import { getUnitName } from '../../../domain/health/unit-names';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';

/** Returns a function that formats a dose or an amount of feed. Kilograms follow the user's weight unit. */
export function useFormatQuantity() {
  const { language } = useTranslation();
  const { formatNumber, formatWeight } = useFormatter();
  return (amount: number, unit: QuantityUnit) =>
    unit === 'kg' ? formatWeight(amount, 2) : `${formatNumber(amount, 3)}\u00a0${getUnitName(unit, amount, language)}`;
}
