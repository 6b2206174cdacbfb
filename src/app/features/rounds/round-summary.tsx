import type { Round } from '../../../domain/rounds/round';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Card, CardList } from '../../ui/card';
import { GroupHeading } from '../../ui/group-heading';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { useAppNavigation } from '../../ui/navigation';
import { ProgressBar } from '../../ui/progress-bar';
import { FallbackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { useSaveEdits } from '../../ui/use-save-edits';
import { ConditionLabel } from '../hives/condition-label';
import type { HiveOverview } from '../hives/queries';
import { SuggestedFollowUps } from '../suggestions/suggested-follow-ups';
import { deleteRound } from './stored-rounds';
import { HIVE_GROUPS, type HiveGroup, loadSummaryData } from './summary-data';
import { SupplyList } from './supply-list';

interface RoundSummaryProps {
  round: Round;
  onSelectHive(hiveId: string): void;
}

/** An item without `overview` is the heading of its group. */
interface SummaryItem {
  group: HiveGroup;
  overview?: HiveOverview;
}

function SummaryFooter({ round, onSelectHive }: RoundSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const { isGuarded } = useDoubleTapGuard();
  const { currentHiveId } = round;

  async function finishRound(): Promise<void> {
    const isSaved = await saveEdits([], { message: t('rounds.finished') }, (batch) => deleteRound(batch, round));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Row wraps>
      <Button
        variant={currentHiveId === null ? 'primary' : 'secondary'}
        size="glove"
        fills
        label={t('rounds.finish')}
        isDisabled={isGuarded}
        onPress={finishRound}
      />
      {currentHiveId !== null && (
        <Button
          variant="primary"
          size="glove"
          fills
          label={t('rounds.continue')}
          onPress={() => onSelectHive(currentHiveId)}
        />
      )}
    </Row>
  );
}

export function RoundSummary({ round, onSelectHive }: RoundSummaryProps) {
  const { t } = useTranslation();
  const data = useStoreQuery(loadSummaryData, round);
  if (!data) return <FallbackScreen result={data} />;

  const { apiary, progress, supplies, hivesByGroup } = data;
  const progressText = t('rounds.progress', progress);
  const items = HIVE_GROUPS.flatMap((group): SummaryItem[] => {
    const overviews = hivesByGroup.get(group);
    return overviews ? [{ group }, ...overviews.map((overview) => ({ group, overview }))] : [];
  });

  function renderItem({ group, overview }: SummaryItem) {
    if (!overview) {
      const count = hivesByGroup.get(group)?.length ?? 0;
      return <GroupHeading title={t(`rounds.groups.${group}`)} summary={t('apiaries.hiveCount', { count })} />;
    }
    const { hive, condition } = overview;
    return (
      <Stack gap="xs">
        <CardList>
          <ListRow title={hive.name} onPress={() => onSelectHive(hive.id)}>
            <ConditionLabel condition={condition} />
          </ListRow>
        </CardList>
        {group === 'followUp' && (
          <Stack style={{ paddingLeft: SPACE.lg }}>
            <SuggestedFollowUps hiveId={hive.id} />
          </Stack>
        )}
      </Stack>
    );
  }

  return (
    <ListScreen
      title={t('rounds.summary')}
      subtitle={apiary.name}
      aside={
        <>
          <Card>
            <Text variant="strong">{progressText}</Text>
            <ProgressBar label={progressText} fraction={progress.count / Math.max(progress.total, 1)} />
          </Card>
          {progress.count > 0 && <SupplyList apiary={apiary} supplies={supplies} taskId={round.nextRoundTaskId} />}
        </>
      }
      items={items}
      getKey={({ group, overview }) => overview?.hive.id ?? group}
      renderItem={renderItem}
      footer={<SummaryFooter round={round} onSelectHive={onSelectHive} />}
    />
  );
}
