import { defineText } from './define-text';

export const visitTerms = defineText({
  en: {
    names: {
      population: 'Population',
      brood: 'Brood',
      reserves: 'Reserves',
      aggressiveness: 'Aggressiveness',
      swarming: 'Swarming',
      queenSeen: 'Queen',
    },
    answers: {
      population: { 1: 'Very weak', 2: 'Weak', 3: 'Average', 4: 'Strong', 5: 'Very strong' },
      brood: { 1: 'Almost none', 2: 'Sparse', 3: 'Moderate', 4: 'Good', 5: 'Abundant' },
      reserves: { 1: 'Empty', 2: 'Low', 3: 'Sufficient', 4: 'Ample', 5: 'Full' },
      aggressiveness: { 1: 'Very gentle', 2: 'Calm', 3: 'Nervous', 4: 'Defensive', 5: 'Aggressive' },
      swarming: { none: 'No signs', queenCells: 'Queen cells', swarmed: 'Swarmed' },
      queenSeen: { true: 'Queen seen', false: 'Queen not seen' },
    },
    weather: {
      Clear: 'Clear',
      'Partially cloudy': 'Partly cloudy',
      Overcast: 'Overcast',
      Fog: 'Fog',
      Drizzle: 'Drizzle',
      Rain: 'Rain',
      Snow: 'Snow',
      Thunderstorm: 'Thunderstorm',
    },
  },
  fr: {
    names: {
      population: 'Population',
      brood: 'Couvain',
      reserves: 'Réserves',
      aggressiveness: 'Agressivité',
      swarming: 'Essaimage',
      queenSeen: 'Reine',
    },
    answers: {
      population: { 1: 'Très faible', 2: 'Faible', 3: 'Moyenne', 4: 'Forte', 5: 'Très forte' },
      brood: { 1: 'Quasi absent', 2: 'Clairsemé', 3: 'Moyen', 4: 'Beau', 5: 'Abondant' },
      reserves: { 1: 'À sec', 2: 'Maigres', 3: 'Suffisantes', 4: 'Bonnes', 5: 'Abondantes' },
      aggressiveness: { 1: 'Très douce', 2: 'Calme', 3: 'Nerveuse', 4: 'Défensive', 5: 'Agressive' },
      swarming: { none: 'Aucun signe', queenCells: 'Cellules royales', swarmed: 'A essaimé' },
      queenSeen: { true: 'Reine vue', false: 'Reine non vue' },
    },
    weather: {
      Clear: 'Dégagé',
      'Partially cloudy': 'Éclaircies',
      Overcast: 'Couvert',
      Fog: 'Brouillard',
      Drizzle: 'Bruine',
      Rain: 'Pluie',
      Snow: 'Neige',
      Thunderstorm: 'Orage',
    },
  },
});
