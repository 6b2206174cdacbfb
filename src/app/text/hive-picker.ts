import { defineText } from '../../domain/text/define-text';

export const hivePicker = defineText({
  en: {
    hives: 'Hives',
    hive: 'Hive',
    choose: 'Choose',
    count_one: '{{count}} hive',
    count_other: '{{count}} hives',
    selectAll: 'Select all',
    selectedOf: '{{selected}} of {{total}}',
    search: 'Find a hive or an apiary',
    noMatch: 'No hive matches.',
    done: 'Done ({{total}})',
    oneOwner: 'Hives of different owners cannot be chosen together.',
  },
  fr: {
    hives: 'Ruches',
    hive: 'Ruche',
    choose: 'Choisir',
    count_one: '{{count}} ruche',
    count_other: '{{count}} ruches',
    selectAll: 'Tout sélectionner',
    selectedOf: '{{selected}} sur {{total}}',
    search: 'Chercher une ruche ou un rucher',
    noMatch: 'Aucune ruche ne correspond.',
    done: 'Valider ({{total}})',
    oneOwner: 'Les ruches de propriétaires différents ne peuvent pas être choisies ensemble.',
  },
});
