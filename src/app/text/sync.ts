import { defineText } from '../../domain/text/define-text';

export const sync = defineText({
  en: {
    allSaved: 'All saved',
    changesWaiting_one: '{{count}} change waiting',
    changesWaiting_other: '{{count}} changes waiting',
    photosWaiting_one: '{{count}} photo waiting',
    photosWaiting_other: '{{count}} photos waiting',
    notSavedCount_one: '{{count}} change not saved',
    notSavedCount_other: '{{count}} changes not saved',
    failures: {
      offline: 'offline',
      server: 'server busy',
      sessionEnded: 'signed out',
      storage: 'device storage problem',
    },
    sessionEnded: 'You were signed out. Your records are still on this device.',
    signInAgain: 'Sign in again',
    recordQuotaExceeded: 'Account full: some changes stay on this device until the server’s administrator adds space.',
    photoQuotaExceeded:
      'Photo space full: new photos stay on this device. Ask the server’s administrator for more, or delete old photos and wait {{dayCount}} days.',
    photosFailed_one: '{{count}} photo could not be uploaded.',
    photosFailed_other: '{{count}} photos could not be uploaded.',
    restoring: {
      title: 'Restoring your records',
      message: 'This happens once on a new device.',
      waiting: 'Waiting for the server. It carries on by itself once there is a connection.',
      storage: 'This device cannot store your records. Free some space, and it carries on by itself.',
    },
    newerSchema: {
      title: 'This version is too old',
      message:
        'A newer version of Hivelog saved your records. They are safe on this device, and open again once the app is updated.',
    },
    notSaved: {
      title: 'Not saved',
      notice: 'The server refused some of your changes.',
      review: 'Review',
      intro: 'The server refused these changes. They stay on this device until you decide.',
      emptyTitle: 'Nothing was refused',
      emptyMessage: 'A change that the server refuses is kept here, so that nothing is lost.',
      deletion: 'Deletion',
      correct: 'Correct',
      resend: 'Send again',
      exportHint: 'Answers and notes, without the photos',
      discard: 'Discard',
      discardTitle: 'Discard this change?',
      discardMessage: 'It exists only on this device, and cannot be brought back.',
      reasons: {
        invalid: 'It breaks a rule.',
        forbidden:
          'You are no longer allowed to make this change. If the owner makes you an editor again, you can send it.',
        accessChanged: 'It was not allowed when it was sent.',
        missingParent: 'What it belongs to no longer exists.',
      },
    },
  },
  fr: {
    allSaved: 'Tout est enregistré',
    changesWaiting_one: '{{count}} saisie en attente',
    changesWaiting_other: '{{count}} saisies en attente',
    photosWaiting_one: '{{count}} photo en attente',
    photosWaiting_other: '{{count}} photos en attente',
    notSavedCount_one: '{{count}} modification non enregistrée',
    notSavedCount_other: '{{count}} modifications non enregistrées',
    failures: {
      offline: 'hors ligne',
      server: 'serveur occupé',
      sessionEnded: 'session fermée',
      storage: 'problème de stockage',
    },
    sessionEnded: 'Votre session a été fermée. Vos données sont toujours sur cet appareil.',
    signInAgain: 'Se reconnecter',
    recordQuotaExceeded:
      'Compte plein\u00a0: des saisies restent sur cet appareil, le temps que l’administrateur ajoute de la place.',
    photoQuotaExceeded:
      'Espace photo plein\u00a0: les nouvelles photos restent sur cet appareil. Contactez l’administrateur, ou supprimez d’anciennes photos et attendez {{dayCount}}\u00a0jours.',
    photosFailed_one: '{{count}} photo n’a pas pu être envoyée.',
    photosFailed_other: '{{count}} photos n’ont pas pu être envoyées.',
    restoring: {
      title: 'Récupération de vos données',
      message: 'Cela n’arrive qu’une fois sur un nouvel appareil.',
      waiting: 'En attente du serveur. La récupération reprendra seule dès qu’il y aura du réseau.',
      storage: 'Cet appareil ne peut pas stocker vos données. Libérez de la place, la récupération reprendra seule.',
    },
    newerSchema: {
      title: 'Cette version est trop ancienne',
      message:
        'Vos données ont été enregistrées par une version plus récente de Hivelog. Elles restent sur cet appareil et s’ouvriront dès que l’application sera à jour.',
    },
    notSaved: {
      title: 'Non enregistré',
      notice: 'Le serveur a refusé certaines de vos modifications.',
      review: 'Voir',
      intro: 'Le serveur a refusé ces modifications. Elles restent sur cet appareil jusqu’à votre décision.',
      emptyTitle: 'Rien n’a été refusé',
      emptyMessage: 'Une modification refusée par le serveur est gardée ici, pour ne rien perdre.',
      deletion: 'Suppression',
      correct: 'Corriger',
      resend: 'Renvoyer',
      exportHint: 'Réponses et notes, sans les photos',
      discard: 'Abandonner',
      discardTitle: 'Abandonner cette modification\u00a0?',
      discardMessage: 'Elle n’existe que sur cet appareil et ne pourra pas être récupérée.',
      reasons: {
        invalid: 'Elle enfreint une règle.',
        forbidden:
          'Vous n’avez plus le droit de faire cette modification. Si le propriétaire vous rend le rôle d’éditeur, vous pourrez la renvoyer.',
        accessChanged: 'Elle n’était pas autorisée au moment de l’envoi.',
        missingParent: 'L’élément auquel elle se rattache n’existe plus.',
      },
    },
  },
});
