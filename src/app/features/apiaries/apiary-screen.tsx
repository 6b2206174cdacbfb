import Hexagon from 'lucide-react-native/icons/hexagon';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { formatCoordinates, getCoordinates } from '../../../domain/coordinates';
import { MIN_COLONIES_FOR_SHORTCUTS } from '../../../domain/limits';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { useAvailableActions } from '../../ui/screen-actions';
import { ActionList } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { useIsWideLayout } from '../../ui/theme';
import type { HiveOverview } from '../hives/queries';
import { RoundButton } from '../rounds/round-button';
import { SyncLine } from '../sync/sync-line';
import { APIARY_ACTIONS, canAddHives, countRoundHives } from './apiary-actions';
import { ApiaryMenu } from './apiary-menu';
import { ConditionFilter, type LevelFilter } from './condition-filter';
import { ConditionStrip, countColonies, groupColoniesByLevel } from './condition-strip';
import { HiveRow } from './hive-row';
import { type ApiaryDetail, loadApiaryDetail } from './queries';

/** A smaller apiary is scanned faster than it is filtered. */
const MIN_FILTERABLE_HIVE_COUNT = 12;

function ApiarySummary({ detail: { apiary, hives } }: { detail: ApiaryDetail }) {
  const { t } = useTranslation();
  const coordinates = getCoordinates(apiary);
  return (
    <Card>
      <Heading>{t('apiaries.hiveCount', { count: countColonies(hives) })}</Heading>
      <ConditionStrip hives={hives} />
      {apiary.notes ? <Text selectable>{apiary.notes}</Text> : null}
      {coordinates && (
        <Text variant="caption" color="muted" selectable>
          {formatCoordinates(coordinates)}
        </Text>
      )}
    </Card>
  );
}

function ApiaryAside({ detail }: { detail: ApiaryDetail }) {
  return (
    <>
      <ApiarySummary detail={detail} />
      <ActionList actions={useAvailableActions(APIARY_ACTIONS, detail)} />
    </>
  );
}

function hasRoundButton(detail: ApiaryDetail): boolean {
  return countRoundHives(detail) >= MIN_COLONIES_FOR_SHORTCUTS;
}

function ApiaryFooter({ detail }: { detail: ApiaryDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const apiaryId = detail.apiary.id;
  const addHiveProps = {
    icon: Plus,
    label: t('hives.add'),
    onPress: () => navigation.navigate('HiveForm', { apiaryId }),
  };
  if (!hasRoundButton(detail))
    return <Button {...addHiveProps} variant={detail.hives.length === 0 ? 'primary' : 'secondary'} />;
  return (
    <Row style={{ alignItems: 'stretch' }}>
      {canAddHives(detail) && <Button {...addHiveProps} label={t('common.add')} accessibleLabel={t('hives.add')} />}
      <RoundButton apiaryId={apiaryId} />
    </Row>
  );
}

export function ApiaryScreen({ route }: ScreenProps<'ApiaryDetail'>) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const detail = useStoreQuery(loadApiaryDetail, route.params.id, useNow());
  const [levelFilter, setLevelFilter] = useState<LevelFilter>('all');
  if (!detail) return <FallbackScreen result={detail} />;

  const { apiary, hives, access } = detail;
  const coloniesByLevel: ReadonlyMap<LevelFilter, HiveOverview[]> = groupColoniesByLevel(hives);
  const canFilter = hives.length >= MIN_FILTERABLE_HIVE_COUNT && coloniesByLevel.size > 1;
  // Undefined also once the last hive has left the chosen level.
  const filteredHives = canFilter ? coloniesByLevel.get(levelFilter) : undefined;
  return (
    <ListScreen
      title={apiary.name}
      subtitle={<SyncLine />}
      actions={<ApiaryMenu detail={detail} />}
      aside={
        isWide ? (
          <ApiaryAside detail={detail} />
        ) : (
          apiary.notes !== '' && (
            <Text color="muted" selectable>
              {apiary.notes}
            </Text>
          )
        )
      }
      header={
        canFilter && (
          <ConditionFilter
            coloniesByLevel={coloniesByLevel}
            value={filteredHives ? levelFilter : 'all'}
            onChange={setLevelFilter}
          />
        )
      }
      items={filteredHives ?? hives}
      visibleItemCount={6}
      getKey={({ hive }) => hive.id}
      renderItem={(overview) => <HiveRow overview={overview} canVisit={access.canRecordOnHive(overview.hive)} />}
      emptyState={<EmptyState icon={Hexagon} title={t('apiaries.emptyTitle')} message={t('apiaries.emptyMessage')} />}
      footer={(canAddHives(detail) || hasRoundButton(detail)) && <ApiaryFooter detail={detail} />}
    />
  );
}
