import { defineText } from '../../domain/text/define-text';

export const browser = defineText({
  en: {
    otherTabTitle: 'Open in another tab',
    otherTabMessage: 'Hivelog runs in one tab at a time, so that no record is overwritten.',
    useHere: 'Use here',
  },
  fr: {
    otherTabTitle: 'Ouvert dans un autre onglet',
    otherTabMessage: 'Hivelog fonctionne dans un seul onglet à la fois, pour qu’aucune donnée ne soit écrasée.',
    useHere: 'Utiliser ici',
  },
});
