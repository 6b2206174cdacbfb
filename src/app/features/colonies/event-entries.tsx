import CircleOff from 'lucide-react-native/icons/circle-off';
import Crown from 'lucide-react-native/icons/crown';
import GitFork from 'lucide-react-native/icons/git-fork';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Merge from 'lucide-react-native/icons/merge';
import Wind from 'lucide-react-native/icons/wind';
import { indexById } from '../../../domain/collections';
import type { ColonyEvent, Hive } from '../../../domain/records/registry';
import { joinDetails } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { CardList } from '../../ui/card';
import type { Glyph } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { QueenMark } from '../hives/queen-mark';
import { RecordCard } from '../hives/record-card';
import { getSortInstant } from '../hives/sort-instant';
import type { TimelineContext, TimelineSource } from '../hives/timeline-card';
import { listLinkedEvents } from './queries';

const EVENT_ICONS: Record<ColonyEvent['kind'], Glyph> = {
  requeening: Crown,
  split: GitFork,
  swarm: Wind,
  merge: Merge,
  death: CircleOff,
  sale: HandCoins,
};

interface EventCardProps {
  event: ColonyEvent;
  /** The event's other hive. Undefined when there is none, or when it is not shared with the user. */
  linkedHive: Hive | undefined;
  context: TimelineContext;
}

function HiveLink({ event: { kind, hiveId, relatedHiveId }, linkedHive, context }: EventCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (relatedHiveId === null || kind === 'death' || kind === 'sale') return null;
  if (relatedHiveId === hiveId) return <Text>{t('colonies.ownDaughter')}</Text>;

  const side = hiveId === context.hive.id ? 'subject' : 'related';
  const label = t(`colonies.links.${side}.${kind}`, { name: linkedHive?.name ?? t('colonies.otherHive') });
  if (!linkedHive || linkedHive.deleted) return <Text>{label}</Text>;
  return (
    <CardList>
      <ListRow
        icon={Hexagon}
        title={label}
        onPress={() => navigation.navigate('HiveDetail', { id: linkedHive.id }, { pop: true })}
      />
    </CardList>
  );
}

function EventCard(props: EventCardProps) {
  const { t } = useTranslation();
  const { event, context } = props;
  const { kind, queenYear, queenMark, motherName, deathCause, buyer } = event;
  const isMotherHive = kind === 'requeening' && event.hiveId !== context.hive.id;
  const detail = joinDetails([motherName, deathCause && t(`healthTerms.deathCauses.${deathCause}`), buyer]);

  return (
    <RecordCard
      table="colony_events"
      record={event}
      day={event.date}
      icon={EVENT_ICONS[kind]}
      title={t(isMotherHive ? 'colonies.daughterQueen' : `healthTerms.eventKinds.${kind}`)}
      context={context}
    >
      {queenYear !== null && <QueenMark year={queenYear} mark={queenMark} />}
      {queenYear === null && queenMark !== null && <Badge label={t(`healthTerms.queenMarks.${queenMark}`)} />}
      {detail ? <Text selectable>{detail}</Text> : null}
      <HiveLink {...props} />
    </RecordCard>
  );
}

export const loadColonyEventEntries: TimelineSource = async (reader, context) => {
  const events = await listLinkedEvents(reader, context.hive.id);
  const getLinkedId = ({ hiveId, relatedHiveId }: ColonyEvent) =>
    hiveId === context.hive.id ? (relatedHiveId ?? '') : hiveId;
  const hivesById = indexById(await reader.listWithDeleted('hives', { id: events.map(getLinkedId) }));
  return events.map((event) => ({
    key: event.id,
    at: getSortInstant(event),
    renderCard: () => <EventCard event={event} linkedHive={hivesById.get(getLinkedId(event))} context={context} />,
  }));
};
