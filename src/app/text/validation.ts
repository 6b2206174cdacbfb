import { defineText } from '../../domain/text/define-text';

export const validation = defineText({
  en: {
    required: 'This is required.',
    invalid: 'This value is not valid.',
    notNumber: 'Enter a number.',
    notInteger: 'Enter a whole number.',
    tooSmall: 'Enter {{limit}} or more.',
    tooLarge: 'Enter {{limit}} or less.',
    tooLong: 'Use {{limit}} characters at most.',
    tooMany: 'Keep it to {{limit}} at most.',
    endBeforeStart: 'The end cannot come before the start.',
    nameTaken: 'This apiary already has a hive with that name.',
  },
  fr: {
    required: 'Ce champ est obligatoire.',
    invalid: 'Cette valeur n’est pas valide.',
    notNumber: 'Saisissez un nombre.',
    notInteger: 'Saisissez un nombre entier.',
    tooSmall: 'Saisissez {{limit}} ou plus.',
    tooLarge: 'Saisissez {{limit}} au plus.',
    tooLong: 'Utilisez {{limit}} caractères au plus.',
    tooMany: 'Limitez-vous à {{limit}}.',
    endBeforeStart: 'La fin ne peut pas précéder le début.',
    nameTaken: 'Ce rucher a déjà une ruche de ce nom.',
  },
});
