import { findLastAnswers, type Round } from '../../../domain/rounds/round';
import type { VisitAnswers } from '../../../domain/visits/visit-summary';
import type { Reader } from '../../data/reader';
import { loadVisitForm, type VisitFormData } from '../visits/use-visit-form';
import { listRoundEntries } from './stored-rounds';

export interface RoundStep {
  /** Edits the hive's visit in this round, if it has one. */
  formData: VisitFormData;
  /** From the latest earlier visit that has a note. */
  lastNote: { notes: string; at: number } | null;
  lastAnswers: VisitAnswers | null;
  hiveIndex: number;
  hiveCount: number;
  previousHiveId: string | null;
  /** The first unvisited hive after this one. */
  nextHiveId: string | null;
}

export async function loadRoundStep(reader: Reader, round: Round): Promise<RoundStep | null> {
  const entries = await listRoundEntries(reader, round);
  // The current hive may have left the apiary since the round was stored.
  const entry =
    entries.find(({ hive }) => hive.id === round.currentHiveId) ?? entries.find(({ visit }) => !visit) ?? entries[0];
  if (!entry) return null;

  const visitId = entry.visit?.id;
  const [formData, visits] = await Promise.all([
    loadVisitForm(reader, { id: visitId, hiveId: entry.hive.id }),
    reader.listRecords('visits', { hiveId: entry.hive.id }),
  ]);
  if (!formData) return null;

  const earlierVisits = visits.filter(({ id }) => id !== visitId);
  const [lastNote = null] = earlierVisits
    .filter(({ notes }) => notes.trim() !== '')
    .sort((left, right) => right.at - left.at);
  const hiveIndex = entries.indexOf(entry);
  return {
    formData,
    lastNote,
    lastAnswers: findLastAnswers(earlierVisits),
    hiveIndex,
    hiveCount: entries.length,
    previousHiveId: entries[hiveIndex - 1]?.hive.id ?? null,
    nextHiveId: entries.slice(hiveIndex + 1).find(({ visit }) => !visit)?.hive.id ?? null,
  };
}
