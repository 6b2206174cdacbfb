import { defineText } from '../../domain/text/define-text';

export const bulk = defineText({
  en: {
    title: 'Several hives at once',
    chooseFirst: 'Choose hives to treat, feed, move or plan for.',
    actions_one: 'For {{count}} hive',
    actions_other: 'For {{count}} hives',
    treat: 'Treat',
    feed: 'Feed',
    move: 'Move',
    plan: 'Plan a task',
    planned_one: 'Task planned for {{count}} hive',
    planned_other: 'Task planned for {{count}} hives',
    applyToGroup: 'Apply to all {{hiveCount}} hives of this entry',
    completeAll: 'Mark all as done',
    cancelAll: 'Cancel the remaining tasks',
    deleteAll: 'Delete on all hives',
    progress: '{{doneCount}} of {{totalCount}} done',
  },
  fr: {
    title: 'Plusieurs ruches à la fois',
    chooseFirst:
      'Choisissez les ruches à traiter, à nourrir ou à déplacer, ou celles pour lesquelles prévoir une tâche.',
    actions_one: 'Pour {{count}} ruche',
    actions_other: 'Pour {{count}} ruches',
    treat: 'Traiter',
    feed: 'Nourrir',
    move: 'Déplacer',
    plan: 'Prévoir une tâche',
    planned_one: 'Tâche prévue pour {{count}} ruche',
    planned_other: 'Tâche prévue pour {{count}} ruches',
    applyToGroup: 'Appliquer aux {{hiveCount}} ruches de cette saisie',
    completeAll: 'Tout marquer comme fait',
    cancelAll: 'Annuler les tâches restantes',
    deleteAll: 'Supprimer sur toutes les ruches',
    progress: '{{doneCount}} sur {{totalCount}}',
  },
});
