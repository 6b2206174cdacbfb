import type { ColonyEventValues } from '../../../domain/health/colony-life';
import {
  deriveHiveChanges,
  deriveRestoredHiveFields,
  isEndEvent,
  isStartEvent,
} from '../../../domain/health/colony-life';
import { getDisplayStatus } from '../../../domain/hives/hive-condition';
import { HiveNameSet } from '../../../domain/hives/hive-names';
import type { ValidationIssue } from '../../../domain/records/declaration';
import type { ColonyEvent } from '../../../domain/records/registry';
import { createValues } from '../../../domain/records/row';
import { findRecordIssues } from '../../../domain/records/validation';
import type { AnyEdit, Edit } from '../../../domain/sync/merge';
import type { Reader } from '../../data/reader';
import { loadTreatmentEndEdits } from '../treatments/treatment-edits';
import type { EventFormData, EventInputs, EventValues } from './event-form-data';

/** Whether saving houses a new colony, unlike the correction of a stored split or swarm. */
export function startsColony({ source }: EventFormData, kind: ColonyEvent['kind']): boolean {
  return source.id === undefined && isStartEvent(kind);
}

/** Returns the event to store. The form holds the inputs of every kind, so those of other kinds are dropped. */
export function deriveEvent(data: EventFormData, values: EventValues, newHiveId: string): ColonyEventValues {
  const { source, subject } = data;
  if (source.id) return createValues('colony_events', values);
  const { hiveId, kind, date, notes, relatedHiveId, queenYear, queenMark, motherName, deathCause, buyer } = values;
  const destinationId = values.destinationHiveId ?? newHiveId;
  const fieldsByKind: Record<typeof kind, Partial<ColonyEventValues>> = {
    requeening: {
      relatedHiveId,
      queenYear,
      queenMark,
      motherName,
      previousQueenYear: subject?.queenYear,
      previousQueenMark: subject?.queenMark,
    },
    split: { hiveId: destinationId, relatedHiveId: hiveId },
    swarm: { hiveId: destinationId, relatedHiveId: values.takesQueen && destinationId !== hiveId ? hiveId : null },
    merge: { relatedHiveId },
    death: { deathCause },
    sale: { buyer },
  };
  return createValues('colony_events', { hiveId, kind, date, notes, ...fieldsByKind[kind] });
}

export function findEventIssues(data: EventFormData, values: EventValues): ValidationIssue[] {
  const { source, subject, hives } = data;
  const { kind, newHive, destinationHiveId } = values;
  if (startsColony(data, kind) && destinationHiveId === null) {
    const takenNames = new HiveNameSet(
      hives.filter((hive) => hive.apiaryId === newHive.apiaryId).map(({ name }) => name),
    );
    if (takenNames.hasName(newHive.name)) return [{ field: 'newHive.name', code: 'nameTaken' }];
    return findRecordIssues('hives', newHive).map((issue) => ({ ...issue, field: `newHive.${issue.field}` }));
  }
  const hiveIssues = subject
    ? findRecordIssues('hives', { ...subject, ...deriveHiveChanges(values, source.record, subject, []) })
    : [];
  return hiveIssues.map((issue) => ({ ...issue, field: 'date' }));
}

/** Creates or stocks the hive of a new colony, and moves the queen there when she went with it. */
export function buildColonyStartEdits(
  { subject, hives }: EventFormData,
  event: ColonyEventValues,
  { newHive, takesQueen }: EventInputs,
  origin: string,
): AnyEdit[] {
  const queenSource = takesQueen && event.relatedHiveId ? subject : null;
  const queen = { queenYear: queenSource?.queenYear ?? null, queenMark: queenSource?.queenMark ?? null };
  const existingHive = hives.find(({ id }) => id === event.hiveId);

  function getHiveFields(): Edit<'hives'>['fields'] {
    if (!existingHive) return { ...newHive, ...queen, origin, startedOn: event.date };
    if (existingHive.status === 'active') return { ...(queenSource && queen), origin: existingHive.origin || origin };
    // `startedOn` stays, because the hive's past harvests and winters depend on it.
    return { ...queen, origin, status: 'active', endedOn: null, isMerged: false };
  }

  const edits: AnyEdit[] = [{ table: 'hives', id: event.hiveId, fields: getHiveFields() }];
  if (queenSource) edits.push({ table: 'hives', id: queenSource.id, fields: { queenYear: null, queenMark: null } });
  return edits;
}

async function loadEventContext(reader: Reader, hiveId: string, eventId: string | undefined) {
  const [hive, events] = await Promise.all([
    reader.findRecord('hives', hiveId),
    reader.listRecords('colony_events', { hiveId }),
  ]);
  return { hive, otherEvents: events.filter(({ id }) => id !== eventId) };
}

/** Restocking clears a hive's status. A death that only the status held becomes an event, so that it stays a loss. */
export async function loadRestockEdits(reader: Reader, hiveId: string, deathEventId: string): Promise<AnyEdit[]> {
  const { hive, otherEvents } = await loadEventContext(reader, hiveId, undefined);
  if (!hive?.endedOn || getDisplayStatus(hive) !== 'dead') return [];
  if (otherEvents.some(({ kind, date }) => kind === 'death' && date === hive.endedOn)) return [];
  return [
    {
      table: 'colony_events',
      id: deathEventId,
      fields: { hiveId, kind: 'death', date: hive.endedOn, deathCause: 'unknown' },
    },
  ];
}

/** An ended colony triggers no reminder: its treatments end, and its other open tasks are cancelled. */
export async function loadColonyEndEdits(
  reader: Reader,
  { hiveId, date }: Pick<ColonyEventValues, 'hiveId' | 'date'>,
): Promise<AnyEdit[]> {
  const [treatments, tasks] = await Promise.all([
    reader.listRecords('treatments', { hiveId, endOn: null }),
    reader.listRecords('tasks', { status: 'open', hiveId, treatmentId: null }),
  ]);
  return [
    ...(await loadTreatmentEndEdits(reader, treatments, date)),
    ...tasks.map(({ id }): AnyEdit => ({ table: 'tasks', id, fields: { status: 'cancelled' } })),
  ];
}

/** Resolves to what saving `event` changes in its stored hive. `previous` is null for a new event. */
export async function loadEventEffects(
  reader: Reader,
  event: ColonyEventValues,
  previous: ColonyEvent | null,
): Promise<AnyEdit[]> {
  const { hive, otherEvents } = await loadEventContext(reader, event.hiveId, previous?.id);
  if (!hive) return [];
  return [
    { table: 'hives', id: hive.id, fields: deriveHiveChanges(event, previous, hive, otherEvents) },
    ...(!previous && isEndEvent(event.kind) ? await loadColonyEndEdits(reader, event) : []),
  ];
}

export async function loadEventDeletionEdits(reader: Reader, event: ColonyEvent): Promise<AnyEdit[]> {
  const { hive, otherEvents } = await loadEventContext(reader, event.hiveId, event.id);
  const edits: AnyEdit[] = [{ table: 'colony_events', id: event.id, fields: { deleted: true } }];
  if (hive) edits.push({ table: 'hives', id: hive.id, fields: deriveRestoredHiveFields(event, hive, otherEvents) });
  return edits;
}
