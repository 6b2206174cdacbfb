import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { useAvailableActions } from '../../ui/screen-actions';
import { ActionSheet } from '../../ui/sheet';
import { TabStrip } from '../../ui/tab-strip';
import { SuggestedFollowUps } from '../suggestions/suggested-follow-ups';
import { HiveTaskList } from '../tasks/hive-task-list';
import { HIVE_ACTIONS } from './hive-actions';
import { HiveStateCard } from './hive-state-card';
import { HIVE_TABS, TIMELINE_TAB } from './hive-tabs';
import { type HiveDetail, loadHiveDetail } from './queries';
import { loadTimeline } from './timeline';

function HiveFooter({ detail }: { detail: HiveDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useAvailableActions(HIVE_ACTIONS, detail);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hive } = detail;
  const isActive = hive.status === 'active';
  return (
    <Row wraps style={{ alignItems: 'stretch' }}>
      <Button icon={Plus} label={t('common.add')} fills onPress={() => setIsSheetOpen(true)} />
      {isActive && (
        <Button
          variant="primary"
          fills
          label={t('visits.start')}
          onPress={() => navigation.navigate('VisitForm', { hiveId: hive.id })}
        />
      )}
      {isSheetOpen && (
        <ActionSheet
          title={t('hives.addTo', { name: hive.name })}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function HiveScreen({ route, navigation }: ScreenProps<'HiveDetail'>) {
  const { t } = useTranslation();
  const detail = useStoreQuery(loadHiveDetail, route.params.id, useNow());
  const timeline = useStoreQuery(loadTimeline, route.params.id, t('sharing.formerMember'));
  if (!detail) return <FallbackScreen result={detail} />;
  if (!timeline) return <FallbackScreen result={timeline} />;

  const { hive, apiary, access } = detail;
  const tabs = HIVE_TABS.filter((tab) => tab.isAvailable?.(detail) ?? true);
  const { name: tabName, Panel } = tabs.find((tab) => tab.name === route.params.tab) ?? TIMELINE_TAB;
  const emptyTimeline = (
    <EmptyState icon={NotebookPen} title={t('hives.emptyTimelineTitle')} message={t('hives.emptyTimelineMessage')} />
  );
  return (
    <ListScreen
      title={hive.name}
      subtitle={apiary?.name}
      actions={
        access.canEdit('hives', hive) && (
          <IconButton
            label={t('hives.edit')}
            icon={Pencil}
            onPress={() => navigation.navigate('HiveForm', { id: hive.id })}
          />
        )
      }
      aside={
        <>
          <HiveStateCard detail={detail} />
          <HiveTaskList hiveId={hive.id} />
          {hive.status === 'active' && access.canRecordOnHive(hive) && <SuggestedFollowUps hiveId={hive.id} />}
        </>
      }
      header={
        <TabStrip
          label={t('hives.tabs.label')}
          choices={tabs.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }))}
          value={tabName}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
      items={Panel ? [] : timeline}
      visibleItemCount={2}
      getKey={(entry) => entry.key}
      renderItem={(entry) => entry.renderCard()}
      emptyState={Panel ? <Panel detail={detail} /> : emptyTimeline}
      footer={access.canRecordOnHive(hive) && <HiveFooter detail={detail} />}
    />
  );
}
