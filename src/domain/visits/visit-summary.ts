import type { Visit } from '../records/registry';
import { SCORE_NAMES } from '../records/tables/visits';
import { DAY_MS } from '../time';

/** The questions of the guided visit, in the order in which they are asked. */
export const ANSWER_NAMES = [...SCORE_NAMES, 'swarming', 'queenSeen'] as const;

export type AnswerName = (typeof ANSWER_NAMES)[number];
export type VisitAnswers = Pick<Visit, AnswerName>;

/** The latest known condition of a colony. */
export interface VisitSummary extends VisitAnswers {
  lastVisitAt: number;
}

/** An answer that the last answered visit skipped is taken from an earlier visit at most this much older. */
const ANSWER_VALIDITY_MS = 30 * DAY_MS;

/** A visit with no answer, such as a winter note, leaves the answers of the earlier visits in force. */
export function summarizeVisits(visits: readonly Visit[]): VisitSummary | null {
  const newestFirst = [...visits].sort((left, right) => right.at - left.at);
  const [lastVisit] = newestFirst;
  if (!lastVisit) return null;

  const lastAnsweredVisit = newestFirst.find((visit) => ANSWER_NAMES.some((name) => visit[name] !== null)) ?? lastVisit;
  const recentVisits = newestFirst.filter((visit) => lastAnsweredVisit.at - visit.at <= ANSWER_VALIDITY_MS);
  const answers = ANSWER_NAMES.map((name) => [
    name,
    recentVisits.find((visit) => visit[name] !== null)?.[name] ?? null,
  ]);
  return { ...(Object.fromEntries(answers) as VisitAnswers), lastVisitAt: lastVisit.at };
}
