import type { TFunction } from 'i18next';
import { createContext, type PropsWithChildren, useMemo, useState } from 'react';
import type { Language } from '../../domain/language';
import { useRequiredContext } from '../data/contexts';
import { createTranslator } from './i18n';

interface Translation {
  t: TFunction;
  language: Language;
  setLanguage(language: Language): void;
}

const TranslationContext = createContext<Translation | null>(null);

export function TranslationProvider({ initialLanguage, children }: PropsWithChildren<{ initialLanguage: Language }>) {
  const [language, setLanguage] = useState(initialLanguage);
  const translation = useMemo(() => ({ t: createTranslator(language), language, setLanguage }), [language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  return useRequiredContext(TranslationContext, 'TranslationContext');
}
