import { LANGUAGES, type Language } from '../language';
import { foldText } from '../strings';
import { harvestTerms } from '../text/harvest-terms';

type ListedHoneyType = keyof typeof harvestTerms.en.honeyTypes;

/** The translated types, most frequent first. A harvest stores one of these keys, or the keeper's own text. */
export const LISTED_HONEY_TYPES = Object.keys(harvestTerms.en.honeyTypes) as ListedHoneyType[];

const LISTED_TYPES_BY_NAME = new Map(
  LISTED_HONEY_TYPES.flatMap((type) => {
    const names = [type, ...LANGUAGES.map((language) => harvestTerms[language].honeyTypes[type])];
    return names.map((name) => [foldText(name), type] as const);
  }),
);

/** Returns one key for every spelling of a type: case, accents and the language of a listed name are ignored. */
export function getHoneyTypeKey(honeyType: string): string {
  const foldedName = foldText(honeyType);
  return LISTED_TYPES_BY_NAME.get(foldedName) ?? foldedName;
}

export function getHoneyTypeName(honeyType: string, language: Language): string {
  const listedType = LISTED_TYPES_BY_NAME.get(foldText(honeyType));
  return listedType ? harvestTerms[language].honeyTypes[listedType] : honeyType;
}

/** Keeps the first spelling of each type, in order. */
export function listDistinctHoneyTypes(honeyTypes: readonly string[]): string[] {
  const typesByKey = new Map<string, string>();
  for (const honeyType of new Set(honeyTypes)) {
    const key = getHoneyTypeKey(honeyType);
    if (key && !typesByKey.has(key)) typesByKey.set(key, honeyType);
  }
  return [...typesByKey.values()];
}
