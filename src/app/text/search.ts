import { defineText } from '../../domain/text/define-text';

export const search = defineText({
  en: {
    title: 'Search',
    label: 'Apiaries, hives and notes',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count, number}} results',
    visibleChoices: 'Showing {{visibleCount}} of {{totalCount}}',
    promptTitle: 'Search your notebook',
    promptMessage: 'Type a name or a word from your notes. Add a hive’s name to search that hive only.',
    noMatchTitle: 'Nothing found',
    noMatchMessage: 'Try fewer words, or part of a word. Capitals and accents do not matter.',
  },
  fr: {
    title: 'Rechercher',
    label: 'Ruchers, ruches et notes',
    resultCount_one: '{{count}} résultat',
    resultCount_other: '{{count, number}} résultats',
    visibleChoices: '{{visibleCount}} sur {{totalCount}}',
    promptTitle: 'Cherchez dans votre carnet',
    promptMessage: 'Saisissez un nom ou un mot de vos notes. Ajoutez le nom d’une ruche pour vous limiter à celle-ci.',
    noMatchTitle: 'Aucun résultat',
    noMatchMessage: 'Essayez moins de mots, ou une partie d’un mot. Majuscules et accents ne comptent pas.',
  },
});
