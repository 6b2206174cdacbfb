import { LANGUAGES, type Language } from '../language';
import type { ScoreName } from '../records/tables/visits';
import { healthTerms } from '../text/health-terms';
import { hiveTerms } from '../text/hive-terms';
import { visitTerms } from '../text/visit-terms';
import { type Cell, splitWords } from './cells';
import { parseNumber, parseQuantity } from './parse-number';
import { type ColumnMapping, DEFAULT_SCORE_SCALE, type ScoreScale } from './protocol';

/** Returns a parser of the app's own words for a value, in every language, and of its comma-separated `synonyms`. */
function createWordParser<Value extends string>(
  getTerms: (language: Language) => Record<Value, string>,
  synonyms: Partial<Record<NoInfer<Value>, string>> = {},
): (cell: Cell) => Value | null {
  const entries = [...LANGUAGES.map(getTerms), synonyms].flatMap((terms) => Object.entries(terms) as [Value, string][]);
  const valuesByKey = new Map(
    entries.flatMap(([value, words]) => words.split(',').map((word) => [splitWords(word).join(''), value] as const)),
  );
  return (cell) => (String(cell).includes('?') ? null : (valuesByKey.get(splitWords(cell).join('')) ?? null));
}

export function parseBoolean(cell: Cell): boolean | null {
  const number = parseNumber(cell);
  if (number === 1 || /^(y|yes|true|oui|o|vrai|x|seen|vue?s?|[✓✔])$/i.test(String(cell))) return true;
  return number === 0 || /^(n|no|false|non|faux|not seen|(non|pas) vue?s?)$/i.test(String(cell)) ? false : null;
}

export const parseSwarming = createWordParser((language) => visitTerms[language].answers.swarming, {
  none: 'none,no,non,aucun,rien,false,faux,0',
  queenCells: 'queen cell,swarm cells,cellule royale,cellules',
  swarmed: 'essaimé,essaimée',
});

export const parseHiveType = createWordParser((language) => hiveTerms[language].types, { nucleus: 'nuc' });

export const parseHiveStatus = createWordParser((language) => hiveTerms[language].statuses, {
  active: 'alive,actif,vivante',
  dead: 'died,deadout,lost,mort,perdue',
  sold: 'vendu',
});

export const parseSubstance = createWordParser((language) => healthTerms[language].substances);

export const parseDoseUnit = createWordParser(
  (language) => {
    const { strips, trays, tablets, ml, g } = healthTerms[language].units;
    return { strips, trays, tablets, ml, g };
  },
  { strips: 'strip,lanière', trays: 'tray,barquette', tablets: 'tablet,plaquette' },
);

const createScoreWordParser = (name: ScoreName) =>
  createWordParser<string>((language) => visitTerms[language].answers[name]);

const SCORE_WORD_PARSERS = {
  population: createScoreWordParser('population'),
  brood: createScoreWordParser('brood'),
  reserves: createScoreWordParser('reserves'),
  aggressiveness: createScoreWordParser('aggressiveness'),
};

/** "Out of 5" starts at 1, and "out of 10" at 0. */
export function createScaleOutOf(max: number): ScoreScale {
  return { min: max <= DEFAULT_SCORE_SCALE.max ? 1 : 0, max };
}

/** Converts a number on the column's scale, a fraction such as 7/10, or one of the app's words, to 1 to 5. */
export function parseScore(cell: Cell, name: ScoreName, column: Omit<ColumnMapping, 'field'>): number | null {
  const quantity = parseQuantity(cell, null);
  if (!quantity) return Number(SCORE_WORD_PARSERS[name](cell)) || null;
  const denominator = /^\/\s*(\d+)$/.exec(quantity.suffix)?.[1];
  if (quantity.suffix && !denominator) return null;
  const { min, max } = denominator ? createScaleOutOf(Number(denominator)) : (column.scale ?? DEFAULT_SCORE_SCALE);
  if (quantity.value < min || quantity.value > max || min >= max) return null;
  const fraction = (quantity.value - min) / (max - min);
  return 1 + Math.round(4 * (column.isInverted ? 1 - fraction : fraction));
}
