import type { Treatment } from '../records/registry';
import { foldText } from '../strings';

export interface UsualProduct {
  name: string;
  substance: Treatment['substance'];
  /** Null when it depends on the method of application. */
  doseUnit: Treatment['doseUnit'];
  /** Usual durations. The first is the default, and 0 is a single application. There is no dose: the label sets it. */
  dayCounts: [number, ...number[]];
}

export const USUAL_PRODUCTS: UsualProduct[] = [
  { name: 'Apivar', substance: 'amitraz', doseUnit: 'strips', dayCounts: [70, 56, 42] },
  { name: 'Apiguard', substance: 'thymol', doseUnit: 'trays', dayCounts: [28] },
  { name: 'Thymovar', substance: 'thymol', doseUnit: 'tablets', dayCounts: [42, 56] },
  { name: 'ApiLife Var', substance: 'thymol', doseUnit: 'tablets', dayCounts: [28, 21] },
  { name: 'MAQS', substance: 'formicAcid', doseUnit: 'strips', dayCounts: [7] },
  { name: 'Api-Bioxal', substance: 'oxalicAcid', doseUnit: null, dayCounts: [0] },
];

const AMITRAZ_NAME_PATTERN = /apivar|apitraz|amitraz/i;

export function findUsualProduct(product: string): UsualProduct | undefined {
  return USUAL_PRODUCTS.find(({ name }) => foldText(name) === foldText(product));
}

/** Without a recorded `substance`, as in an imported treatment, the product's name decides. */
export function containsAmitraz({ product, substance }: Pick<Treatment, 'product' | 'substance'>): boolean {
  return substance === null ? AMITRAZ_NAME_PATTERN.test(product) : substance === 'amitraz';
}
