const MAX_NUMBER_LENGTH = 20;
/** The letters that Unicode normalization does not decompose, and that would sort after "z". */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ß: 'ss' };

/** Not `Intl.Collator`, which takes a tenth of the app's start to construct, and on Hermes calls native code per comparison. */
function buildSortKey(name: string): string {
  return foldText(name)
    .replace(/[^ -~]/g, (character) => BASE_LETTERS[character] ?? character)
    .replace(/\d+/g, (digits) => digits.padStart(MAX_NUMBER_LENGTH, '0'));
}

/** Compares by UTF-16 code unit. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders names as people do: "H2" before "H10", ignoring case and accents. */
export function compareNames(left: string, right: string): number {
  return compareStrings(buildSortKey(left), buildSortKey(right));
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: buildSortKey(item.name) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);
}

/** Returns a comparison key that ignores case, accents, ligatures and outer spaces. */
export function foldText(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  // Search folds every note, and most need no more than this.
  if (!/[^\n -~]/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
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
