import type { Harvest } from '../../../domain/harvests/yields';
import { getJarUnit } from '../../../domain/lots/jar-sizes';
import type { JarQuantity } from '../../../domain/lots/stock';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';
import { useHoneyFormatter } from '../harvests/use-honey-formatter';

export function useLotFormatter() {
  const { t } = useTranslation();
  const { weightUnit, formatNumber, formatDay } = useFormatter();
  const { formatGrams, formatHoneyType } = useHoneyFormatter();
  const jarUnit = getJarUnit(weightUnit);
  const formatJarSize = (jarGrams: number) => `${formatNumber(jarUnit.fromMetric(jarGrams))}\u00a0${jarUnit.symbol}`;
  return {
    weightUnit,
    jarUnit,
    formatDay,
    formatGrams,
    formatHoneyType,
    formatJarSize,
    formatJars: ({ jarCount, jarGrams }: JarQuantity) =>
      `${formatNumber(jarCount)}\u00a0×\u00a0${formatJarSize(jarGrams)}`,
    formatBulk: (grams: number) => t('lots.bulkWeight', { weight: formatGrams(grams) }),
    formatHarvest: ({ honeyType, date }: Harvest) => `${formatHoneyType(honeyType)} · ${formatDay(date)}`,
  };
}
