const naturalCollator = new Intl.Collator('fr', { numeric: true, sensitivity: 'base' });

/** Orders names as people do: "H2" before "H10", ignoring case and accents. */
export function compareNames(left: string, right: string): number {
  return naturalCollator.compare(left, right);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareNames(left.name, right.name));
}

/** Returns a comparison key that ignores case, accents, ligatures and outer spaces. */
export function foldText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/’/g, "'");
}

/** Joins the parts of a caption with a middle dot, omitting falsy ones. */
export function joinDetails(details: readonly unknown[]): string {
  return details.filter(Boolean).join(' · ');
}
