import { defineText } from './define-text';

/** Words for stored values, shared by the app and by what the server writes for people. */
export const hiveTerms = defineText({
  en: {
    types: { Dadant: 'Dadant', Langstroth: 'Langstroth', Warré: 'Warré', nucleus: 'Nucleus', other: 'Other' },
    statuses: { active: 'Active', dead: 'Dead', sold: 'Sold', merged: 'Merged' },
    queenColors: { white: 'white', yellow: 'yellow', red: 'red', green: 'green', blue: 'blue' },
  },
  fr: {
    types: { Dadant: 'Dadant', Langstroth: 'Langstroth', Warré: 'Warré', nucleus: 'Ruchette', other: 'Autre' },
    statuses: { active: 'Active', dead: 'Morte', sold: 'Vendue', merged: 'Réunie' },
    queenColors: {
      white: 'point blanc',
      yellow: 'point jaune',
      red: 'point rouge',
      green: 'point vert',
      blue: 'point bleu',
    },
  },
});
