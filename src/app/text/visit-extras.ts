import { defineText } from '../../domain/text/define-text';

export const visitExtras = defineText({
  en: {
    title: 'Also noted',
    eggsSeen: 'Eggs seen',
    noEggs: 'No eggs',
    supersAdded_one: 'Super added',
    supersAdded_other: '{{count}} supers added',
    supersRemoved_one: 'Super removed',
    supersRemoved_other: '{{count}} supers removed',
    superCount: 'Number of supers',
    disease: 'Signs of disease',
    diseaseSigns: 'Which signs?',
    hornets: 'Hornets',
  },
  fr: {
    title: 'Autres observations',
    eggsSeen: 'Œufs vus',
    noEggs: 'Pas d’œufs',
    supersAdded_one: 'Hausse posée',
    supersAdded_other: '{{count}} hausses posées',
    supersRemoved_one: 'Hausse retirée',
    supersRemoved_other: '{{count}} hausses retirées',
    superCount: 'Nombre de hausses',
    disease: 'Signes de maladie',
    diseaseSigns: 'Quels signes\u00a0?',
    hornets: 'Frelons',
  },
});
