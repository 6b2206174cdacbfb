/** Parses a typed number with a decimal point or comma. Returns null when blank and NaN when malformed. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace('−', '-').replace(',', '.');
  if (normalized === '') return null;
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : Number.NaN;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}
