import type { ColonyEvent, Hive, RecordValues } from '../records/registry';
import type { Edit } from '../sync/merge';

export type ColonyEventValues = RecordValues<'colony_events'>;
type HiveChanges = Edit<'hives'>['fields'];

const END_STATES = {
  death: { status: 'dead', isMerged: false },
  merge: { status: 'dead', isMerged: true },
  sale: { status: 'sold', isMerged: false },
} as const;

export function isStartEvent(kind: ColonyEvent['kind']): kind is 'split' | 'swarm' {
  return kind === 'split' || kind === 'swarm';
}

export function isEndEvent(kind: ColonyEvent['kind']): kind is keyof typeof END_STATES {
  return kind in END_STATES;
}

function isLatestRequeening({ date }: ColonyEventValues, otherEvents: readonly ColonyEvent[]): boolean {
  return !otherEvents.some((other) => other.kind === 'requeening' && other.date > date);
}

/**
 * Returns what saving `event` changes in its hive. A correction follows through only while the hive still holds the
 * value that the event gave it.
 * @param previous the stored event, or null for a new one
 * @param otherEvents the hive's other events
 */
export function deriveHiveChanges(
  event: ColonyEventValues,
  previous: ColonyEventValues | null,
  hive: Pick<Hive, 'startedOn' | 'endedOn' | 'queenYear'>,
  otherEvents: readonly ColonyEvent[],
): HiveChanges {
  const { kind, date, queenYear, queenMark } = event;
  if (isEndEvent(kind)) {
    if (!previous) return { ...END_STATES[kind], endedOn: date };
    return hive.endedOn === previous.date ? { endedOn: date } : {};
  }
  if (isStartEvent(kind)) return previous && hive.startedOn === previous.date ? { startedOn: date } : {};
  const isCurrentQueen = isLatestRequeening(event, otherEvents) && (!previous || hive.queenYear === previous.queenYear);
  return isCurrentQueen ? { queenYear, queenMark } : {};
}

/** Returns what deleting `event` restores in its hive. A hive that a split or a swarm created stays. */
export function deriveRestoredHiveFields(
  event: ColonyEventValues,
  hive: Pick<Hive, 'endedOn' | 'queenYear'>,
  otherEvents: readonly ColonyEvent[],
): HiveChanges {
  if (isEndEvent(event.kind))
    return hive.endedOn === event.date ? { status: 'active', endedOn: null, isMerged: false } : {};
  const isCurrentQueen =
    event.kind === 'requeening' && isLatestRequeening(event, otherEvents) && hive.queenYear === event.queenYear;
  return isCurrentQueen ? { queenYear: event.previousQueenYear, queenMark: event.previousQueenMark } : {};
}
