import { defineText } from '../../domain/text/define-text';

export const notifications = defineText({
  en: {
    off: 'Notifications are off on this device. Reminders and alerts only appear on Home.',
    turnOn: 'Turn on notifications',
    denied: 'Notifications are blocked. Reminders and alerts will not ring: they only appear on Home.',
    allowSite: 'You can allow them in your browser’s settings for this site.',
    openSettings: 'Open settings',
    dueReminders: 'Reminders',
    dismiss: 'Dismiss reminder: {{title}}',
    moreReminders_one: '{{count}} more reminder',
    moreReminders_other: '{{count}} more reminders',
  },
  fr: {
    off: 'Les notifications sont désactivées sur cet appareil. Les rappels et les alertes ne s’affichent que sur l’accueil.',
    turnOn: 'Activer les notifications',
    denied: 'Notifications bloquées\u00a0: rappels et alertes s’affichent sur l’accueil, sans sonner.',
    allowSite: 'Autorisez-les dans le navigateur.',
    openSettings: 'Ouvrir les réglages',
    dueReminders: 'Rappels',
    dismiss: 'Masquer le rappel\u00a0: {{title}}',
    moreReminders_one: '{{count}} autre rappel',
    moreReminders_other: '{{count}} autres rappels',
  },
});
