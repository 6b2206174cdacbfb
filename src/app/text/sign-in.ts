import { defineText } from '../../domain/text/define-text';

export const signIn = defineText({
  en: {
    title: 'Sign in',
    tagline: 'The hive log that works in gloves, with no signal.',
    email: 'Email',
    emailHint: 'We send you a code. There is no password.',
    invalidEmail: 'Enter an address such as name@example.org.',
    sendCode: 'Send me a code',
    code: '6-digit code',
    codeSent: 'We sent a code to {{email}}.',
    invalidCode: 'Enter the six digits from the email.',
    resendCode: 'Send a new code',
    changeEmail: 'Use another email',
    unreachable: "Can't reach sign-in, try again",
  },
  fr: {
    title: 'Se connecter',
    tagline: 'Le carnet de rucher qui s’utilise avec des gants, sans réseau.',
    email: 'E-mail',
    emailHint: 'Nous vous envoyons un code. Pas de mot de passe.',
    invalidEmail: 'Saisissez une adresse comme nom@example.org.',
    sendCode: 'Recevoir un code',
    code: 'Code à 6 chiffres',
    codeSent: 'Nous avons envoyé un code à {{email}}.',
    invalidCode: 'Saisissez les six chiffres de l’e-mail.',
    resendCode: 'Renvoyer un code',
    changeEmail: 'Changer d’adresse',
    unreachable: 'Connexion impossible, réessayez',
  },
});
