import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { type ImportDetail, isImportRunning } from '../../../domain/imports/protocol';
import { useAccount } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { describeRequestError } from '../../ui/describe-request-error';
import { EmptyState } from '../../ui/empty-state';
import { useAppNavigation } from '../../ui/navigation';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { ProblemsBanner } from './problems';
import { useImportAction } from './queries';

const STATUS_ICONS = {
  draft: FileUp,
  planning: FileUp,
  importing: FileUp,
  done: Check,
  failed: TriangleAlert,
  undoing: Undo2,
  undone: Undo2,
};

function UndoButton({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const undo = useImportAction(importId, 'undo');
  const [isConfirming, setIsConfirming] = useState(false);

  async function undoImport(): Promise<void> {
    // The server keeps a hive that has been visited since, so it must have this device's visits.
    await sync.syncRecords();
    undo.mutate({});
  }

  return (
    <>
      <Button icon={Undo2} label={t('imports.undo')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={t('imports.undo')} onClose={() => setIsConfirming(false)}>
          <Text>{t('imports.undoWarning')}</Text>
          {undo.error && <Banner tone="red" message={describeRequestError(t, undo.error)} />}
          <Button variant="danger" label={t('imports.confirmUndo')} isBusy={undo.isPending} onPress={undoImport} />
        </Sheet>
      )}
    </>
  );
}

export function ResultScreen({ detail, pollError }: { detail: ImportDetail; pollError: Error | null }) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const navigation = useAppNavigation();
  const { id, fileName, status, progress, addedCount, existingCount, failure } = detail;
  const isRunning = isImportRunning(detail);
  const title = status === 'done' ? t('imports.added', { count: addedCount }) : t(`imports.statuses.${status}`);
  const isUndone = status === 'undoing' || status === 'undone';
  useAnnouncement(title);

  useEffect(() => {
    if (!isRunning) void sync.syncRecords();
  }, [isRunning, sync]);

  function describeOutcome(): string {
    if (isRunning) return t('imports.runningHint');
    if (isUndone) return t('imports.undoneHint');
    if (failure) return t(`errors.${failure}`, { defaultValue: t('errors.unknown') });
    return existingCount > 0 ? t('imports.existing', { count: existingCount }) : t('imports.doneHint');
  }

  const footer = (
    <Button
      variant="primary"
      label={t('imports.showApiaries')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );
  return (
    <Screen title={t('imports.title')} subtitle={fileName} footer={footer}>
      {pollError && <Banner message={describeRequestError(t, pollError)} />}
      <EmptyState icon={STATUS_ICONS[status]} title={title} message={describeOutcome()}>
        {isRunning && <ProgressBar label={title} fraction={progress} />}
      </EmptyState>
      {!isUndone && <ProblemsBanner problemCount={detail.problemCount} problems={detail.problems} />}
      {addedCount > 0 && !isUndone && <UndoButton importId={id} />}
    </Screen>
  );
}
