/** The international marking colours, indexed by the year modulo 5. */
export const QUEEN_COLORS = ['blue', 'white', 'yellow', 'red', 'green'] as const;
export type QueenColor = (typeof QUEEN_COLORS)[number];

export function getQueenColor(year: number): QueenColor {
  return QUEEN_COLORS[year % QUEEN_COLORS.length] as QueenColor;
}
