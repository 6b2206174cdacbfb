import { parseDecimal, roundToDecimals } from '../numbers';
import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '../units';
import { type Cell, splitWords } from './cells';
import { type DecimalMark, FIELD_UNITS, type ImportField, type UnitName } from './protocol';

const UNITS: Record<UnitName, { pattern: RegExp; toMetric(value: number): number }> = {
  kg: { pattern: /^(kgs?|kilos?|kilogram(me)?s?)$/, toMetric: WEIGHT_UNITS.kg.toMetric },
  lb: { pattern: /^(lbs?|pounds?|livres?)$/, toMetric: WEIGHT_UNITS.lb.toMetric },
  g: { pattern: /^(gr?|gram(me)?s?)$/, toMetric: (grams) => grams / 1000 },
  celsius: { pattern: /^((deg)?c|celsius)$/, toMetric: TEMPERATURE_UNITS.celsius.toMetric },
  fahrenheit: { pattern: /^((deg)?f|fahrenheit)$/, toMetric: TEMPERATURE_UNITS.fahrenheit.toMetric },
};

const NUMBER_PREFIX = /^[-+−]?(?:\d{1,3}(?:[\s'’]\d{3})+(?:[.,]\d+)?|[\d.,]*\d\.?)(?:e[-+]?\d+)?/i;
const GROUPED_NUMBER = /^[-+−]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
/** 1,234 or 1.234: the mark may be decimal, or may group thousands. */
const AMBIGUOUS_NUMBER = /^[-+−]?([1-9]\d{0,2})([.,])\d{3}(?![\d.,e])/i;

export interface Quantity {
  value: number;
  /** The words that follow the number. */
  suffix: string;
}

/** With a null `decimalMark`, a single mark is decimal. */
export function parseQuantity(cell: Cell, decimalMark: DecimalMark | null): Quantity | null {
  if (typeof cell === 'number') return { value: cell, suffix: '' };
  const numberText = NUMBER_PREFIX.exec(cell)?.[0];
  if (!numberText) return null;
  const [mantissa = '', exponent = '0'] = numberText.replace(/[\s'’]/g, '').split(/e/i);
  const firstMark = GROUPED_NUMBER.exec(mantissa)?.[1];
  const isDecimal = AMBIGUOUS_NUMBER.test(numberText) && (decimalMark ?? firstMark) === firstMark;
  const hasGroups = firstMark && !isDecimal && !/e/i.test(numberText);
  const value = Number(`${parseDecimal(hasGroups ? mantissa.split(firstMark).join('') : mantissa)}e${exponent}`);
  return Number.isFinite(value) ? { value, suffix: cell.slice(numberText.length).trim() } : null;
}

export function parseNumber(cell: Cell, decimalMark: DecimalMark | null = null): number | null {
  const quantity = parseQuantity(cell, decimalMark);
  return quantity?.suffix === '' ? quantity.value : null;
}

export function findUnit(field: ImportField, words: string[]): UnitName | undefined {
  return FIELD_UNITS[field]?.find((unit) => words.some((word) => UNITS[unit].pattern.test(word)));
}

/** Returns kilograms or degrees Celsius. A unit in the cell takes precedence over `columnUnit`. */
export function parseMeasurement(
  cell: Cell,
  { field, unit: columnUnit }: { field: ImportField; unit?: UnitName },
  decimalMark: DecimalMark | null,
): number | null {
  const quantity = parseQuantity(cell, decimalMark);
  if (!quantity) return null;
  const defaultUnit = columnUnit ?? FIELD_UNITS[field]?.[0];
  const unit = /^°?$/.test(quantity.suffix) ? defaultUnit : findUnit(field, [splitWords(quantity.suffix).join('')]);
  return unit ? roundToDecimals(UNITS[unit].toMetric(quantity.value), 3) : null;
}

/**
 * Takes the decimal mark from the cells that show it. Without any, `ambiguousCell` is set when thousands are
 * believable: 1,234 kg may be a harvest, but 45,678 kg is not.
 */
export function inferDecimalMark(
  cells: Cell[],
  isInGrams: boolean,
): { mark: DecimalMark | null; ambiguousCell?: string } {
  const markedCells = [...new Set(cells)].filter((cell) => typeof cell === 'string');
  const ambiguousCells = markedCells.filter((cell) => AMBIGUOUS_NUMBER.test(cell));
  const provenMarks = new Set(
    markedCells.flatMap((cell) => {
      const isFractional = !AMBIGUOUS_NUMBER.test(cell) && !Number.isInteger(parseQuantity(cell, null)?.value ?? 0);
      return isFractional ? ((/([.,])[^.,]*$/.exec(cell)?.[1] as DecimalMark | undefined) ?? []) : [];
    }),
  );
  const canBeThousands = isInGrams || ambiguousCells.every((cell) => AMBIGUOUS_NUMBER.exec(cell)?.[1]?.length === 1);
  if (!canBeThousands) return { mark: null };
  const [mark = null] = provenMarks;
  return provenMarks.size === 1 ? { mark } : { mark: null, ambiguousCell: ambiguousCells[0] };
}
