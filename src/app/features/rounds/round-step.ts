import { getColonyStart } from '../../../domain/hives/hive-history';
import type { Task } from '../../../domain/records/registry';
import type { Round } from '../../../domain/rounds/round';
import { isTaskDue } from '../../../domain/tasks/overdue';
import { summarizeVisits, type VisitAnswers } from '../../../domain/visits/visit-summary';
import type { Reader } from '../../data/reader';
import { loadVisitForm, type VisitFormData } from '../visits/use-visit-form';
import { listRoundEntries } from './stored-rounds';

export interface RoundStep {
  /** Edits the hive's visit in this round, if it has one. */
  formData: VisitFormData;
  /** From the latest earlier visit that has a note. */
  lastNote: { notes: string; at: number } | null;
  lastAnswers: VisitAnswers | null;
  tasks: Task[];
  hiveIndex: number;
  hiveCount: number;
  previousHiveId: string | null;
  /** The first unvisited hive after this one. */
  nextHiveId: string | null;
}

/** A task completed during the round stays listed, so that the answers below it do not move. */
export async function listRoundTasks(reader: Reader, hiveId: string, roundStartedAt: number): Promise<Task[]> {
  const tasks = await reader.listRecords('tasks', { hiveId });
  return tasks
    .filter((task) => isTaskDue(task, Date.now()) || (task.status === 'done' && (task.doneAt ?? 0) >= roundStartedAt))
    .sort((left, right) => left.dueAt - right.dueAt || left.id.localeCompare(right.id));
}

export async function loadRoundStep(reader: Reader, round: Round): Promise<RoundStep | null> {
  const entries = await listRoundEntries(reader, round);
  // The current hive may have left the apiary since the round was stored.
  const entry =
    entries.find(({ hive }) => hive.id === round.currentHiveId) ?? entries.find(({ visit }) => !visit) ?? entries[0];
  if (!entry) return null;

  const visitId = entry.visit?.id;
  const [formData, visits, events, tasks] = await Promise.all([
    loadVisitForm(reader, { id: visitId, hiveId: entry.hive.id }),
    reader.listRecords('visits', { hiveId: entry.hive.id }),
    reader.listRecords('colony_events', { hiveId: entry.hive.id }),
    listRoundTasks(reader, entry.hive.id, round.startedAt),
  ]);
  if (!formData) return null;

  const colonyStart = getColonyStart(entry.hive, events);
  const earlierVisits = visits.filter(({ id, at }) => id !== visitId && at >= colonyStart);
  const [lastNote = null] = earlierVisits
    .filter(({ notes }) => notes.trim() !== '')
    .sort((left, right) => right.at - left.at);
  const hiveIndex = entries.indexOf(entry);
  return {
    formData,
    lastNote,
    lastAnswers: summarizeVisits(earlierVisits),
    tasks,
    hiveIndex,
    hiveCount: entries.length,
    previousHiveId: entries[hiveIndex - 1]?.hive.id ?? null,
    nextHiveId: entries.slice(hiveIndex + 1).find(({ visit }) => !visit)?.hive.id ?? null,
  };
}
