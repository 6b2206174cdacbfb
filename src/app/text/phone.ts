import { defineText } from '../../domain/text/define-text';

export const phone = defineText({
  en: {
    choose: 'Choose',
    done: 'Done',
    capture: 'Take photo',
    captureFailed: 'The camera did not respond. Try again, or choose photos from your library.',
  },
  fr: {
    choose: 'Choisir',
    done: 'Terminé',
    capture: 'Prendre la photo',
    captureFailed: 'L’appareil photo n’a pas répondu. Réessayez, ou choisissez des photos dans votre galerie.',
  },
});
