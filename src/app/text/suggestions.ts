import { defineText } from '../../domain/text/define-text';

export const suggestions = defineText({
  en: {
    title: 'Suggested follow-ups',
    titles: {
      queenCells: 'Look for eggs',
      swarmed: 'Look for eggs',
      noQueen: 'Check for a laying queen',
      lowReserves: 'Feed',
      varroa: 'Treat for varroa',
    },
    reasons: {
      queenCells: 'Queen cells on {{date}}: eggs follow in about 20 days.',
      swarmed: 'Found swarmed on {{date}}: eggs follow in about 20 days.',
      noQueen: 'No queen or eggs twice running, last on {{date}}.',
      lowReserves: 'Reserves were low on {{date}}.',
      varroa: 'Mites were over the threshold on {{date}}.',
    },
    plan: 'Plan for {{date}}',
    planned: 'Task planned for {{date}}',
    dismiss: 'Dismiss: {{title}}',
    dismissed: 'Suggestion dismissed',
  },
  fr: {
    title: 'Suivi conseillé',
    titles: {
      queenCells: 'Contrôler la ponte',
      swarmed: 'Contrôler la ponte',
      noQueen: 'Vérifier qu’une reine pond',
      lowReserves: 'Nourrir',
      varroa: 'Traiter contre le varroa',
    },
    reasons: {
      queenCells: 'Cellules royales le {{date}}\u00a0: ponte attendue 20 jours après.',
      swarmed: 'Essaimage constaté le {{date}}\u00a0: ponte attendue 20 jours après.',
      noQueen: 'Ni reine ni œufs le {{date}}, comme à la visite précédente.',
      lowReserves: 'Le {{date}}, les réserves étaient faibles.',
      varroa: 'Le {{date}}, le seuil de varroas était dépassé.',
    },
    plan: 'Prévoir le {{date}}',
    planned: 'Tâche prévue le {{date}}',
    dismiss: 'Ignorer\u00a0: {{title}}',
    dismissed: 'Suggestion ignorée',
  },
});
