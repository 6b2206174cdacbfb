import { useAccount, useDevice } from '../../data/contexts';
import { saveHiveSelection } from '../../data/hive-selection';
import { useTranslation } from '../../text/use-translation';
import type { AppNavigation } from '../../ui/navigation';

export type SelectionRouteName = 'TreatmentForm' | 'TreatmentEndForm' | 'FeedingForm' | 'MoveForm' | 'HiveTasksForm';

/** Returns a function that stores `hiveIds` as the selection, and opens a form on it. */
export function useOpenOnHives() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { showToast } = useDevice();
  return (navigation: AppNavigation, routeName: SelectionRouteName, hiveIds: readonly string[]) =>
    saveHiveSelection(store, hiveIds).then(
      () => navigation.navigate(routeName, { selected: 'true' }),
      () => showToast(t('common.saveFailed'), 'error'),
    );
}
