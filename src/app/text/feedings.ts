import { defineText } from '../../domain/text/define-text';

export const feedings = defineText({
  en: {
    kind: 'Feed',
    amount: 'Amount per hive',
    total: '{{quantity}} in all',
    yearTotal: 'Fed in {{year}}',
    saved_one: 'Feeding saved',
    saved_other: 'Feeding saved on {{count}} hives',
    delete_one: 'Delete feeding',
    delete_other: 'Delete on {{count}} hives',
    deleted: 'Feeding deleted',
  },
  fr: {
    kind: 'Aliment',
    amount: 'Quantité par ruche',
    total: '{{quantity}} au total',
    yearTotal: 'Nourrissement {{year}}',
    saved_one: 'Nourrissement enregistré',
    saved_other: 'Nourrissement enregistré sur {{count}} ruches',
    delete_one: 'Supprimer le nourrissement',
    delete_other: 'Supprimer sur {{count}} ruches',
    deleted: 'Nourrissement supprimé',
  },
});
