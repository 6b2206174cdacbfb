import { defineText } from '../../domain/text/define-text';

export const home = defineText({
  en: {
    title: 'Home',
    apiaries: 'Apiaries',
    addFirstApiary: 'Add your first apiary',
    emptyTitle: 'Your notebook is ready',
    emptyMessage: 'Start with the place where your hives stand. From then on, everything works without a signal.',
  },
  fr: {
    title: 'Accueil',
    apiaries: 'Ruchers',
    addFirstApiary: 'Ajouter votre premier rucher',
    emptyTitle: 'Votre carnet est prêt',
    emptyMessage: 'Commencez par l’endroit où sont vos ruches. Ensuite, tout fonctionne sans réseau.',
  },
});
