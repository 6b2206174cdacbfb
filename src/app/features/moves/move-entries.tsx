import Truck from 'lucide-react-native/icons/truck';
import type { RecordNames } from '../../../domain/harvests/register';
import type { Move } from '../../../domain/records/registry';
import { loadRecordNames } from '../../data/record-names';
import { useTranslation } from '../../text/use-translation';
import { useFormatter } from '../../ui/formatter';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { TimelineCard, type TimelineContext, type TimelineSource } from '../hives/timeline-card';

function MoveCard({ move, names, context }: { move: Move; names: RecordNames; context: TimelineContext }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const date = formatDate(move.at);
  // A collaborator does not have the apiaries where no shared hive stands.
  const [from, to] = [move.fromApiaryId, move.toApiaryId].map((id) => names.get(id) ?? t('moves.otherApiary'));
  return (
    <TimelineCard
      icon={Truck}
      title={t('recordTypes.moves')}
      details={[date, formatTime(move.at), context.getAuthorName(move)]}
      editAction={
        context.access.canEdit('moves', move) && {
          label: t('moves.editOn', { date }),
          onPress: () => navigation.navigate('MoveEditForm', { id: move.id }),
        }
      }
    >
      <Text>{move.fromApiaryId === move.toApiaryId ? t('moves.arrival', { to }) : t('moves.route', { from, to })}</Text>
    </TimelineCard>
  );
}

export const loadMoveEntries: TimelineSource = async (reader, context) => {
  const [moves, names] = await Promise.all([
    reader.listRecords('moves', { hiveId: context.hive.id }),
    loadRecordNames(reader, ['apiaries']),
  ]);
  return moves.map((move) => ({
    key: move.id,
    at: move.at,
    renderCard: () => <MoveCard move={move} names={names} context={context} />,
  }));
};
