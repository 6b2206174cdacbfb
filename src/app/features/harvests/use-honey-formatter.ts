import { useMemo } from 'react';
import { getHoneyTypeName } from '../../../domain/harvests/honey-types';
import { estimateLitres, toKilograms } from '../../../domain/harvests/yields';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';

/** From this weight on, the last decimal is noise. */
const LARGE_WEIGHT_GRAMS = 100_000;

export function useHoneyFormatter() {
  const { t } = useTranslation();
  const { language, formatWeight, formatNumber } = useFormatter();
  return useMemo(() => {
    const formatGrams = (grams: number) => formatWeight(toKilograms(grams), grams < LARGE_WEIGHT_GRAMS ? 2 : 1);
    return {
      language,
      formatGrams,
      formatPerHive: (grams: number) => t('harvests.perHive', { weight: formatGrams(grams) }),
      formatLitres: (grams: number) =>
        t('harvests.litres', { litres: formatNumber(estimateLitres(grams), grams < LARGE_WEIGHT_GRAMS ? 1 : 0) }),
      formatHoneyType: (honeyType: string) => getHoneyTypeName(honeyType, language),
    };
  }, [t, language, formatWeight, formatNumber]);
}

export type HoneyFormatter = ReturnType<typeof useHoneyFormatter>;
