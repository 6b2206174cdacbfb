import { defineText } from '../../domain/text/define-text';

export const errors = defineText({
  en: {
    offline: 'This needs a connection. Try again when you have a signal.',
    unknown: 'The server could not do that. Try again in a moment.',
    rateLimited: 'Too many attempts. Try again later.',
    wrongCode: 'That code is not right. Check the latest email.',
    codeExpired: 'That code no longer works. Ask for a new one.',
    mailFailed: 'The email could not be sent. Check the address, then try again.',
    invalidCredential: 'That sign-in did not work. Try again, or use your email.',
    providerUnavailable: 'That sign-in service is not answering. Try again, or use your email.',
    linkExpired: 'This step has timed out. Start over.',
    otherAccount: 'That sign-in belongs to another account. Use the account whose records are on this device.',
    sessionEnded: 'Sign in again from Home, then try again.',
    noAccount: 'No account with that email',
    ownEmail: 'That is your own email.',
    shareEnded: 'This invitation or share has ended.',
    pairingFailed:
      'That did not work. Check the serial number and the code. A scale that is paired in another account must be unpaired there first.',
    hiveHasScale: 'This hive already has a scale. Unpair that one first.',
    registerTooLarge: 'That is too much for one file. Choose a shorter period.',
    forbidden: 'You are not allowed to do that.',
  },
  fr: {
    offline: 'Il faut une connexion. Réessayez quand vous aurez du réseau.',
    unknown: 'Le serveur n’a pas pu répondre. Réessayez dans un instant.',
    rateLimited: 'Trop de tentatives. Réessayez plus tard.',
    wrongCode: 'Ce code n’est pas le bon. Vérifiez le dernier e-mail.',
    codeExpired: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    mailFailed: 'L’e-mail n’a pas pu partir. Vérifiez l’adresse, puis réessayez.',
    invalidCredential: 'Cette connexion n’a pas abouti. Réessayez, ou utilisez votre e-mail.',
    providerUnavailable: 'Ce service de connexion ne répond pas. Réessayez, ou utilisez votre e-mail.',
    linkExpired: 'Le délai est dépassé. Recommencez.',
    otherAccount:
      'Cet identifiant appartient à un autre compte. Utilisez le compte dont les données sont sur cet appareil.',
    sessionEnded: 'Reconnectez-vous depuis l’accueil, puis réessayez.',
    noAccount: 'Aucun compte avec cet e-mail',
    ownEmail: 'C’est votre propre e-mail.',
    shareEnded: 'Cette invitation ou ce partage a pris fin.',
    pairingFailed:
      'L’association a échoué. Vérifiez le numéro de série et le code. Une balance associée à un autre compte doit d’abord y être dissociée.',
    hiveHasScale: 'Cette ruche a déjà une balance. Dissociez-la d’abord.',
    registerTooLarge: 'C’est trop pour un seul fichier. Choisissez une période plus courte.',
    forbidden: 'Vous n’avez pas le droit de faire cela.',
  },
});
