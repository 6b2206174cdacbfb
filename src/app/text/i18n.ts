import { createInstance, type TFunction } from 'i18next';
import { mapValues } from '../../domain/collections';
import type { Language } from '../../domain/language';
import * as namespaces from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] } };
  }
}

type UntypedTranslate = (key: string | string[], options?: object) => string;

/** Most labels take no options, and a list repeats them in every row, so i18next resolves each of those once. */
function cacheStaticLabels(translate: UntypedTranslate) {
  const labelsByKey = new Map<string, string>();
  return (key: string, options?: object): string => {
    // French has a `many` plural for whole millions, whose text is that of `other`.
    if (options) return translate([key, `${key}_other`], options);
    const label = labelsByKey.get(key) ?? translate(key);
    labelsByKey.set(key, label);
    return label;
  };
}

export function createTranslator(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    // `defineText` makes every language complete.
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: mapValues({ ...namespaces }, (text) => text[language]) } },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return cacheStaticLabels(instance.t as UntypedTranslate) as TFunction;
}
