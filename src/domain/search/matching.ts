import type { RecordKey, TableName } from '../records/registry';
import { compareNames, foldText } from '../strings';

const EXCERPT_WORDS_BEFORE_MATCH = 6;
const EXCERPT_WORD_COUNT = 24;

/** Tables whose title matches come before those of other tables. */
const TITLE_RANKS: Partial<Record<TableName, number>> = { apiaries: 1, hives: 2 };
const RANKS = { exactTitle: 0, otherTitle: 3, text: 4 };

export interface SearchDocument extends RecordKey {
  title: string;
  text: string;
  /** The names of the record's hive and apiary. */
  location: string;
  hiveId: string | null;
  at: number | null;
  /** `title`, `text` and `location` after `foldText`. */
  folded: { title: string; text: string; location: string };
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** The location narrows a search ("varroa H2") and never matches alone, or a hive's name would list all its notes. */
function matchesTerms({ folded }: SearchDocument, terms: string[]): boolean {
  const isInRecord = (term: string) => folded.title.includes(term) || folded.text.includes(term);
  return terms.some(isInRecord) && terms.every((term) => isInRecord(term) || folded.location.includes(term));
}

function getRank({ table, folded }: SearchDocument, terms: string[]): number {
  if (!terms.some((term) => folded.title.includes(term))) return RANKS.text;
  return folded.title === terms.join(' ') ? RANKS.exactTitle : (TITLE_RANKS[table] ?? RANKS.otherTitle);
}

/** Returns the documents that hold every term: matches in titles first, then the newest. */
export function searchDocuments(documents: readonly SearchDocument[], terms: string[]): SearchDocument[] {
  return documents
    .filter((document) => matchesTerms(document, terms))
    .map((document) => ({ document, rank: getRank(document, terms) }))
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        (right.document.at ?? 0) - (left.document.at ?? 0) ||
        compareNames(left.document.title, right.document.title),
    )
    .map(({ document }) => document);
}

/** Returns the words of `text` around its first match, with an ellipsis for each end that is cut. */
export function buildExcerpt(text: string, terms: string[]): { word: string; isMatch: boolean }[] {
  const matchesTerm = (word: string) => terms.some((term) => foldText(word).includes(term));
  const words = text.split(/\s+/);
  const startIndex = Math.max(0, words.findIndex(matchesTerm) - EXCERPT_WORDS_BEFORE_MATCH);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  return [
    ...(startIndex > 0 ? ['…'] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? ['…'] : []),
  ].map((word) => ({ word, isMatch: matchesTerm(word) }));
}
