import { defineText } from './define-text';

export const notificationTerms = defineText({
  en: {
    reminder: 'Reminder',
    hives: 'hives',
    channels: { urgent: 'Reminders and urgent alerts', quiet: 'Quiet updates' },
  },
  fr: {
    reminder: 'Rappel',
    hives: 'ruches',
    channels: { urgent: 'Rappels et alertes urgentes', quiet: 'Informations silencieuses' },
  },
});
