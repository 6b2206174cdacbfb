import type { Language } from '../language';
import { healthTerms } from '../text/health-terms';

export type QuantityUnit = keyof typeof healthTerms.en.units;

/** Returns the name of `unit` that agrees with `amount`. French uses the singular for any amount below 2. */
export function getUnitName(unit: QuantityUnit, amount: number, language: Language): string {
  const { units, singularUnits } = healthTerms[language];
  const isSingular = language === 'fr' ? amount < 2 : amount === 1;
  return (isSingular ? { ...units, ...singularUnits } : units)[unit];
}
