import { toCalendarDay } from '../../../domain/calendar-day';
import { isEndEvent, isStartEvent } from '../../../domain/health/colony-life';
import { suggestHiveName } from '../../../domain/hives/hive-names';
import { getQueenColor } from '../../../domain/hives/queen-color';
import type { Apiary, ColonyEvent, Hive, RecordValues } from '../../../domain/records/registry';
import { COLONY_EVENT_KINDS } from '../../../domain/records/tables/colony-events';
import { sortByName } from '../../../domain/strings';
import { type Access, loadAccess } from '../../data/access';
import type { FormSource } from '../../data/form-source';
import { loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import type { DraftForm } from '../../ui/form/use-draft-form';
import type { RouteParams } from '../../ui/navigation';

export interface EventInputs {
  /** For a new split or swarm: the existing hive that receives the colony. Null creates one. */
  destinationHiveId: string | null;
  newHive: Pick<Hive, 'name' | 'type' | 'apiaryId'>;
  /** For a split, the queen moves to the new colony. For a swarm, it left the subject hive, and so took its queen. */
  takesQueen: boolean;
}

export type EventValues = RecordValues<'colony_events'> & EventInputs;
export type EventForm = DraftForm<EventValues>;

export interface EventFormData {
  source: FormSource<'colony_events'>;
  /** The hive that the form was opened from, or that of the stored event. Null for a swarm caught at an apiary. */
  subject: Hive | null;
  kinds: ColonyEvent['kind'][];
  inputs: EventInputs;
  /** Those of the same owner, by name. */
  hives: Hive[];
  apiaries: Apiary[];
  access: Access;
}

export function canCreateHiveIn({ id, ownerId }: Apiary, access: Access): boolean {
  return access.canCreate('hives', { apiaryId: id, ownerId });
}

/** An ended hive can still get its history, and the event that explains its end unless it has one. */
function listAvailableKinds(
  subject: Hive | null,
  events: readonly ColonyEvent[],
  canCreateHive: boolean,
): ColonyEvent['kind'][] {
  if (!subject) return canCreateHive ? ['swarm'] : [];
  const hasEndEvent = events.some(({ kind, date }) => isEndEvent(kind) && date === subject.endedOn);
  return COLONY_EVENT_KINDS.filter((kind) => (isStartEvent(kind) ? canCreateHive : !(isEndEvent(kind) && hasEndEvent)));
}

export async function loadEventForm(
  reader: Reader,
  { id, hiveId, apiaryId }: RouteParams['ColonyEventForm'] = {},
): Promise<EventFormData | null> {
  const queenYear = new Date().getFullYear();
  const [source, allHives, allApiaries, events, access] = await Promise.all([
    loadFormSource(reader, 'colony_events', {
      id,
      defaults: {
        hiveId,
        kind: hiveId ? 'requeening' : 'swarm',
        date: toCalendarDay(Date.now()),
        queenYear,
        queenMark: getQueenColor(queenYear),
        deathCause: 'unknown',
      },
      draftScope: hiveId ?? apiaryId,
    }),
    reader.listRecords('hives'),
    reader.listRecords('apiaries'),
    reader.listRecords('colony_events', { hiveId: hiveId ?? '' }),
    loadAccess(reader),
  ]);
  const subject = allHives.find((hive) => hive.id === source?.baseline.hiveId) ?? null;
  const apiary = allApiaries.find((candidate) => candidate.id === (subject?.apiaryId ?? apiaryId));
  if (!source || !apiary) return null;
  const kinds = id ? [source.baseline.kind] : listAvailableKinds(subject, events, canCreateHiveIn(apiary, access));
  if (kinds.length === 0) return null;

  const hasSameOwner = ({ ownerId }: Hive | Apiary) => ownerId === apiary.ownerId;
  const name = suggestHiveName(allHives.filter((hive) => hive.apiaryId === apiary.id).map((hive) => hive.name));
  return {
    source,
    subject,
    kinds,
    inputs: { destinationHiveId: null, newHive: { name, type: 'nucleus', apiaryId: apiary.id }, takesQueen: false },
    hives: sortByName(allHives.filter(hasSameOwner)),
    apiaries: sortByName(allApiaries.filter(hasSameOwner)),
    access,
  };
}
