import { defineText } from '../../domain/text/define-text';

export const photos = defineText({
  en: {
    label: 'Photos ({{current}} of {{max}})',
    take: 'Camera',
    choose: 'Library',
    open: 'Open photo {{number}}',
    remove: 'Remove this photo',
    position: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    pending: 'Pending',
    failed: 'Failed',
    retry: 'Retry the upload',
    unavailable: 'This photo is not on this device yet.',
    cameraDenied: 'The camera is turned off for this app. You can choose photos from your library instead.',
    importFailed: 'A photo could not be added. Check that it is a picture, and that the device has free space.',
    tooMany: 'A visit holds {{max}} photos at most. The others were left out.',
  },
  fr: {
    label: 'Photos ({{current}} sur {{max}})',
    take: 'Appareil photo',
    choose: 'Galerie',
    open: 'Ouvrir la photo {{number}}',
    remove: 'Retirer cette photo',
    position: 'Photo {{number}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    pending: 'En attente',
    failed: 'Échec',
    retry: 'Relancer l’envoi',
    unavailable: 'Cette photo n’est pas encore sur cet appareil.',
    cameraDenied:
      'L’appareil photo est désactivé pour cette application. Vous pouvez choisir des photos dans votre galerie.',
    importFailed:
      'Une photo n’a pas pu être ajoutée. Vérifiez que c’est une image et qu’il reste de la place sur l’appareil.',
    tooMany: 'Une visite contient {{max}} photos au plus. Les autres n’ont pas été ajoutées.',
  },
});
