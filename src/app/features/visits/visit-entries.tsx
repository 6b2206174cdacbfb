import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crown from 'lucide-react-native/icons/crown';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { groupByKey } from '../../../domain/collections';
import type { Photo, Visit } from '../../../domain/records/registry';
import { SCORE_NAMES } from '../../../domain/records/tables/visits';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { TimelineCard, type TimelineSource } from '../hives/timeline-card';
import { PhotoGrid } from '../photos/photo-grid';
import { describeAnswer } from './answers';
import { describeWeather } from './describe-weather';
import { listExtraBadges } from './visit-extras';
import { listHivePhotos, sortVisitPhotos } from './visit-photos';

export function AnswerBadges({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { swarming, queenSeen } = visit;
  const badges = [
    swarming !== null && swarming !== 'none' && (
      <Badge key="swarming" tone="red" icon={TriangleAlert} label={describeAnswer(t, 'swarming', swarming)} />
    ),
    ...SCORE_NAMES.map(
      (name) =>
        visit[name] !== null && <Badge key={name} label={`${t(`visitTerms.names.${name}`)} ${visit[name]}/5`} />,
    ),
    swarming === 'none' && <Badge key="noSwarming" label={t('visits.noSwarming')} />,
    queenSeen !== null && (
      <Badge
        key="queen"
        tone={queenSeen ? 'green' : 'grey'}
        icon={Crown}
        label={describeAnswer(t, 'queenSeen', queenSeen)}
      />
    ),
    ...listExtraBadges(t, visit).map((badge) => <Badge key={badge.label} {...badge} />),
  ].filter(Boolean);
  return (
    badges.length > 0 && (
      <Row wraps gap="xs">
        {badges}
      </Row>
    )
  );
}

interface VisitCardProps {
  visit: Visit;
  photos: Photo[];
  authorName: string;
  canEdit: boolean;
}

function VisitCard({ visit, photos, authorName, canEdit }: VisitCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const date = formatter.formatDate(visit.at);
  const weather = describeWeather(t, formatter, visit.weather);
  return (
    <TimelineCard
      icon={ClipboardList}
      title={t('visits.visit')}
      details={[date, formatter.formatTime(visit.at), authorName]}
      editAction={
        canEdit && {
          label: t('visits.editOn', { date }),
          onPress: () => navigation.navigate('VisitForm', { id: visit.id }),
        }
      }
    >
      {visit.notes ? <Text selectable>{visit.notes}</Text> : null}
      <AnswerBadges visit={visit} />
      <PhotoGrid photos={sortVisitPhotos(visit, photos)} />
      {weather ? (
        <Text variant="caption" color="muted">
          {weather}
        </Text>
      ) : null}
    </TimelineCard>
  );
}

export const loadVisitEntries: TimelineSource = async (reader, { hive, access, getAuthorName }) => {
  const [visits, photos] = await Promise.all([
    reader.listRecords('visits', { hiveId: hive.id }),
    listHivePhotos(reader, hive.id),
  ]);
  const photosByVisit = groupByKey(photos, (photo) => photo.visitId);
  const canEdit = access.canRecordOnHive(hive);
  return visits.map((visit) => ({
    key: visit.id,
    at: visit.at,
    renderCard: () => (
      <VisitCard
        visit={visit}
        photos={photosByVisit.get(visit.id) ?? []}
        authorName={getAuthorName(visit)}
        canEdit={canEdit}
      />
    ),
  }));
};
