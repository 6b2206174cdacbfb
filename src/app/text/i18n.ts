import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type Language } from '../../domain/language';
import * as namespaces from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] } };
  }
}

function buildResource(language: Language) {
  return { translation: Object.fromEntries(Object.entries(namespaces).map(([name, text]) => [name, text[language]])) };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((resourceLanguage) => [resourceLanguage, buildResource(resourceLanguage)]),
    ),
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
