import type { Task } from '../../../domain/records/registry';
import { useAccount } from '../../data/contexts';
import { loadTaskStatusEdits } from '../../data/task-status';
import { useTranslation } from '../../text/use-translation';
import type { NextStep } from '../../ui/undo-bar';
import { useSaveEdits } from '../../ui/use-save-edits';
import { isTreatmentToRecord, useRecordTreatment } from './use-record-treatment';

/**
 * Returns a function that completes, cancels or reopens tasks. It offers Undo, and to record a completed treatment.
 * @param isQuiet shows no bar unless there is a treatment to record
 */
export function useSetTaskStatus({ isQuiet = false } = {}) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const saveEdits = useSaveEdits();
  const recordTreatment = useRecordTreatment();
  return async (tasks: readonly Task[], status: Task['status']) => {
    const edits = await store.runQuery(
      loadTaskStatusEdits,
      tasks.map(({ id }) => id),
      status,
    );
    const nextStep: NextStep | undefined =
      status === 'done' && tasks.every(isTreatmentToRecord)
        ? { label: t('treatments.record'), openScreen: (navigation) => recordTreatment(navigation, tasks) }
        : undefined;
    if (isQuiet && !nextStep) return saveEdits(edits, {});
    return saveEdits(edits, { message: t(`tasks.statusSaved.${status}`), offersUndo: true, nextStep });
  };
}
