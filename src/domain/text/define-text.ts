import type { Language } from '../language';

/** Declares one namespace in both languages. The type checker requires the French to have the English keys. */
export function defineText<Messages extends object>(text: {
  en: Messages;
  fr: NoInfer<Messages>;
}): Record<Language, Messages> {
  return text;
}
