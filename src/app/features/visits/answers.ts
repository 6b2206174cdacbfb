import type { ParseKeys, TFunction } from 'i18next';
import { SCORE_VALUES, SWARMING_SIGNS } from '../../../domain/records/tables/visits';
import type { AnswerName, VisitAnswers } from '../../../domain/visits/visit-summary';

export type Answer = NonNullable<VisitAnswers[AnswerName]>;

export function listAnswers(name: AnswerName): readonly Answer[] {
  if (name === 'swarming') return SWARMING_SIGNS;
  return name === 'queenSeen' ? [true, false] : SCORE_VALUES;
}

export function describeAnswer(t: TFunction, name: AnswerName, answer: Answer): string {
  return t(`visitTerms.answers.${name}.${answer}` as ParseKeys);
}
