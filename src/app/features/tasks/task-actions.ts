import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ScreenAction } from '../../ui/screen-actions';
import type { ApiaryDetail } from '../apiaries/queries';
import type { HiveDetail } from '../hives/queries';

/** False for a member who edits only some of the apiary's hives. */
export function canPlanOnApiary({ apiary, access }: Pick<ApiaryDetail, 'apiary' | 'access'>): boolean {
  return access.canCreate('tasks', { apiaryId: apiary.id, ownerId: apiary.ownerId });
}

export const HIVE_TASK_ACTION: ScreenAction<HiveDetail> = {
  labelKey: 'recordTypes.tasks',
  icon: CalendarCheck,
  isAvailable: ({ hive, access }) => access.canRecordOnHive(hive),
  openScreen: (navigation, { hive }) => navigation.navigate('TaskForm', { hiveId: hive.id }),
};

export const APIARY_TASK_ACTION: ScreenAction<ApiaryDetail> = {
  labelKey: 'tasks.add',
  icon: CalendarCheck,
  isAvailable: canPlanOnApiary,
  openScreen: (navigation, { apiary }) => navigation.navigate('TaskForm', { apiaryId: apiary.id }),
};
