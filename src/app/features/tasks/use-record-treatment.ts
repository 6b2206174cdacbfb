import type { Task } from '../../../domain/records/registry';
import type { AppNavigation } from '../../ui/navigation';
import { useOpenOnHives } from '../bulk/use-open-on-hives';

/** A removal task ends a treatment that is already recorded. */
export function isTreatmentToRecord({ type, treatmentId }: Task): boolean {
  return type === 'treatment' && treatmentId === null;
}

/** Returns a function that opens the treatment form on the hives, or on the apiary, of `tasks`. */
export function useRecordTreatment() {
  const openOnHives = useOpenOnHives();
  return (navigation: AppNavigation, tasks: readonly Task[]) => {
    const hiveIds = tasks.flatMap(({ hiveId }) => hiveId ?? []);
    if (hiveIds.length > 1) void openOnHives(navigation, 'TreatmentForm', hiveIds);
    else navigation.navigate('TreatmentForm', { hiveId: hiveIds[0], apiaryId: tasks[0]?.apiaryId ?? undefined });
  };
}
