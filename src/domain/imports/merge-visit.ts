import type { Language } from '../language';
import { foldText } from '../strings';
import { importTerms } from '../text/import-terms';
import { visitTerms } from '../text/visit-terms';

type VisitFields = Record<string, unknown>;

function describeAnswer(name: string, value: unknown, language: Language): string {
  const { fields, yes, no } = importTerms[language];
  const labels: Record<string, string> = fields;
  const words: Record<string, string> = { true: yes, false: no, ...visitTerms[language].answers.swarming };
  if (name === 'weather') return `${fields.tempOut}: ${(value as { tempC: number }).tempC} °C`;
  return `${labels[name] ?? name}: ${words[String(value)] ?? value}`;
}

/**
 * Returns the fields of `current` to change so that it holds all that `incoming` says about the same visit.
 * An answer that `current` already has is kept, and a different one goes into the notes.
 */
export function listVisitAdditions(current: VisitFields, incoming: VisitFields, language: Language): VisitFields {
  const { hiveId: _hiveId, at: _at, notes, ...answers } = incoming;
  const additions: VisitFields = {};
  const paragraphs = [String(notes ?? '')];
  for (const [name, value] of Object.entries(answers)) {
    if (value === null) continue;
    const description = describeAnswer(name, value, language);
    if ((current[name] ?? null) === null) additions[name] = value;
    else if (description !== describeAnswer(name, current[name], language)) paragraphs.push(description);
  }

  const currentNotes = String(current.notes ?? '');
  const knownLines = new Set(['', ...currentNotes.split('\n').map(foldText)]);
  const newLines = paragraphs.flatMap((text) => text.split('\n')).filter((line) => !knownLines.has(foldText(line)));
  if (newLines.length > 0) additions.notes = [currentNotes, ...newLines].join('\n').trim();
  return additions;
}
