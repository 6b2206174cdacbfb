import type { Language } from '../../domain/language';

export const SIGN_IN_MAIL: Record<Language, (code: string, validMinutes: number) => { subject: string; text: string }> =
  {
    en: (code, validMinutes) => ({
      subject: 'Your Hivelog sign-in code',
      text: `Your code is ${code}\n\nIt works once, for ${validMinutes} minutes. If you did not ask for it, you can ignore this message.\n`,
    }),
    fr: (code, validMinutes) => ({
      subject: 'Votre code de connexion Hivelog',
      text: `Votre code est ${code}\n\nIl est valable une seule fois, pendant ${validMinutes} minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.\n`,
    }),
  };
