import type { RecordKey } from '../../domain/records/registry';
import { useAppNavigation } from './navigation';
import { useSaveEdits } from './use-save-edits';

/** Returns a function that deletes records, offers Undo, and leaves the current screen. */
export function useDeleteRecords() {
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  return async (records: RecordKey[], message: string, leaveScreen: () => void = navigation.goBack) => {
    const edits = records.map(({ table, id }) => ({ table, id, fields: { deleted: true } }));
    // After a double tap, the first one has already left the screen.
    if ((await saveEdits(edits, { message, offersUndo: true })) && navigation.isFocused()) leaveScreen();
  };
}
