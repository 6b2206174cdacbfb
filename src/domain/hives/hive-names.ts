import { MAX_NAME_LENGTH } from '../limits';
import { compareNames } from '../strings';

/** The names in use in one apiary, compared without case and outer spaces. */
export class HiveNameSet {
  private readonly keys: Set<string>;

  constructor(names: readonly string[]) {
    this.keys = new Set(names.map(toNameKey));
  }

  hasName(name: string): boolean {
    return this.keys.has(toNameKey(name));
  }

  /** Adds and returns `name`, or the first unused of "name (2)", "name (3)" and so on. */
  reserveName(name: string): string {
    let candidate = name;
    for (let copyNumber = 2; this.hasName(candidate); copyNumber += 1) {
      const suffix = ` (${copyNumber})`;
      candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    this.keys.add(toNameKey(candidate));
    return candidate;
  }
}

function toNameKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

/** Continues the numbering of `names`: H1 and H2 give H3. Returns '' when no name ends in a number. */
export function suggestHiveName(names: readonly string[]): string {
  const numberedNames = names.filter((name) => /\d$/.test(name)).sort(compareNames);
  const lastName = numberedNames[numberedNames.length - 1] ?? '';
  return lastName.replace(/\d{1,9}$/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
}
