import type { SuggestionKind } from '../health/suggestions';
import type { Visit } from '../records/registry';

/** In display order. */
const SUPPLY_KINDS = [
  'feed',
  'honeySuper',
  'spareHive',
  'queen',
  'varroaTreatment',
  'varroaTest',
  'foulbroodTest',
  'hornetProtection',
] as const;

export type SupplyKind = (typeof SUPPLY_KINDS)[number];

export interface HiveFindings {
  hiveName: string;
  visit: Pick<Visit, 'population' | 'reserves' | 'swarming' | 'supersChange' | 'diseaseSigns' | 'hornetsSeen'>;
  suggestionKinds: SuggestionKind[];
  isInSeason: boolean;
}

export interface Supply {
  kind: SupplyKind;
  hiveNames: string[];
}

const STRONG_POPULATION_SCORE = 4;
const FULL_RESERVES_SCORE = 5;

function isCrowded({ population, reserves, supersChange }: HiveFindings['visit']): boolean {
  return (population ?? 0) >= STRONG_POPULATION_SCORE && reserves === FULL_RESERVES_SCORE && !supersChange;
}

const SUPPLY_RULES: Record<SupplyKind, (findings: HiveFindings) => boolean> = {
  feed: ({ suggestionKinds }) => suggestionKinds.includes('lowReserves'),
  honeySuper: ({ visit, isInSeason }) => isInSeason && isCrowded(visit),
  spareHive: ({ visit }) => visit.swarming === 'queenCells',
  queen: ({ suggestionKinds }) => suggestionKinds.includes('noQueen'),
  varroaTreatment: ({ suggestionKinds }) => suggestionKinds.includes('varroa'),
  varroaTest: ({ visit }) => visit.diseaseSigns.includes('deformedWings'),
  foulbroodTest: ({ visit }) => visit.diseaseSigns.includes('foulbrood'),
  hornetProtection: ({ visit }) => visit.hornetsSeen === true,
};

/** Lists what to bring to the next round, and for which hives. */
export function listSupplies(findings: readonly HiveFindings[]): Supply[] {
  return SUPPLY_KINDS.map((kind) => ({
    kind,
    hiveNames: findings.filter(SUPPLY_RULES[kind]).map(({ hiveName }) => hiveName),
  })).filter(({ hiveNames }) => hiveNames.length > 0);
}
