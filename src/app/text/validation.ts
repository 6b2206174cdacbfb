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
    noHiveChosen: 'Choose a hive.',
    noActiveHive: 'No living hive stood in this apiary on that day. Choose the hives, or change the date.',
    hiveEnded: 'A dead or sold hive cannot receive a harvest. Choose other hives, or a day before its end.',
    alreadyInApiary: 'Already in this apiary at that time. Choose another one.',
    futureMove: 'Record a move once it is done. To plan one, add a task.',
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
    noHiveChosen: 'Choisissez une ruche.',
    noActiveHive: 'Aucune ruche vivante n’était dans ce rucher ce jour-là. Choisissez les ruches, ou changez la date.',
    hiveEnded:
      'Une ruche morte ou vendue ne peut pas être récoltée. Choisissez d’autres ruches, ou un jour avant sa fin.',
    alreadyInApiary: 'Déjà dans ce rucher à ce moment-là. Choisissez-en un autre.',
    futureMove: 'Notez une transhumance une fois faite. Pour la prévoir, ajoutez une tâche.',
    endBeforeStart: 'La fin ne peut pas précéder le début.',
    nameTaken: 'Ce rucher a déjà une ruche de ce nom.',
  },
});
