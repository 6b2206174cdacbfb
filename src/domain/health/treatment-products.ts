import type { Treatment } from '../records/registry';
import { foldText } from '../strings';

export interface UsualProduct {
  name: string;
  substance: Treatment['substance'];
  /** Usual durations. The first is the default, and 0 is a single application. There is no dose: the label sets it. */
  dayCounts: [number, ...number[]];
}

export const USUAL_PRODUCTS: UsualProduct[] = [
  { name: 'Apivar', substance: 'amitraz', dayCounts: [70, 56, 42] },
  { name: 'Apiguard', substance: 'thymol', dayCounts: [28] },
  { name: 'Thymovar', substance: 'thymol', dayCounts: [42, 56] },
  { name: 'ApiLife Var', substance: 'thymol', dayCounts: [28, 21] },
  { name: 'MAQS', substance: 'formicAcid', dayCounts: [7] },
  { name: 'Api-Bioxal', substance: 'oxalicAcid', dayCounts: [0] },
];

const AMITRAZ_NAME_PATTERN = /apivar|apitraz|amitraz/i;

export function findUsualProduct(product: string): UsualProduct | undefined {
  return USUAL_PRODUCTS.find(({ name }) => foldText(name) === foldText(product));
}

/** Without a recorded `substance`, as in an imported treatment, the product's name decides. */
export function containsAmitraz({ product, substance }: Pick<Treatment, 'product' | 'substance'>): boolean {
  return substance === null ? AMITRAZ_NAME_PATTERN.test(product) : substance === 'amitraz';
}
