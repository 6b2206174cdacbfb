import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { toCalendarDay } from '../../../domain/calendar-day';
import type { Suggestion } from '../../../domain/health/suggestions';
import { buildSuggestedTaskEdit } from '../../../domain/health/suggestions';
import type { Task } from '../../../domain/records/registry';
import { useAccount } from '../../data/contexts';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useSaveEdits } from '../../ui/use-save-edits';
import { listOpenSuggestions } from './queries';
import { useSuggestionText } from './use-suggestion-text';

function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const saveEdits = useSaveEdits();
  const { title, reason, dueDate } = useSuggestionText()(suggestion);
  const planLabel = t('suggestions.plan', { date: dueDate });

  function saveTask(status: Task['status'], message: string): void {
    void saveEdits([buildSuggestedTaskEdit(suggestion, { title, notes: reason, status })], {
      message,
      offersUndo: true,
    });
  }

  function planTask(): void {
    void notifications.requestPermission();
    saveTask('open', t('suggestions.planned', { date: dueDate }));
  }

  return (
    <Card>
      <Row gap="md">
        <Icon glyph={Lightbulb} color="link" />
        <Stack gap="none" fills>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">
            {reason}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Button
          variant="tinted"
          fills
          label={planLabel}
          accessibleLabel={t('common.labelledValue', { label: planLabel, value: title })}
          onPress={planTask}
        />
        <IconButton
          icon={X}
          label={t('suggestions.dismiss', { title })}
          onPress={() => saveTask('cancelled', t('suggestions.dismissed'))}
        />
      </Row>
    </Card>
  );
}

/** For a living hive on which the user may record. */
export function SuggestedFollowUps({ hiveId }: { hiveId: string }) {
  const { t } = useTranslation();
  const suggestions = useStoreQuery(listOpenSuggestions, hiveId, toCalendarDay(useNow()));
  if (!suggestions?.length) return null;
  return (
    <Stack role="group" aria-label={t('suggestions.title')}>
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.taskId} suggestion={suggestion} />
      ))}
    </Stack>
  );
}
