import { useTranslation } from 'react-i18next';
import type { Task } from '../../../domain/records/registry';
import { useAccount } from '../../data/contexts';
import { loadTaskStatusEdits } from '../../data/task-status';
import { useSaveEdits } from '../../ui/use-save-edits';

/** Returns a function that completes, cancels or reopens a task, and offers Undo. */
export function useSetTaskStatus() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const saveEdits = useSaveEdits();
  return async ({ id }: Task, status: Task['status']) => {
    const edits = await store.runQuery(loadTaskStatusEdits, [id], status);
    return saveEdits(edits, { message: t(`tasks.statusSaved.${status}`), offersUndo: true });
  };
}
