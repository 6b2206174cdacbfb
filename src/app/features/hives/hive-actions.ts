import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ScreenAction } from '../../ui/screen-actions';
import { HARVEST_HIVE_ACTION } from '../harvests/harvest-actions';
import { HIVE_LABEL_ACTION } from '../labels/label-actions';
import { MOVE_HIVE_ACTION } from '../moves/move-actions';
import { PAIR_SCALE_ACTION } from '../sensors/sensor-actions';
import { HIVE_TASK_ACTION } from '../tasks/task-actions';
import { HEALTH_ACTIONS } from './health-actions';
import type { HiveDetail } from './queries';

/** The hive's "Add" sheet, in display order. */
export const HIVE_ACTIONS: ScreenAction<HiveDetail>[] = [
  {
    labelKey: 'visits.addNote',
    icon: NotebookPen,
    isAvailable: ({ hive, access }) => access.canRecordOnHive(hive),
    openScreen: (navigation, { hive }) => navigation.navigate('VisitForm', { hiveId: hive.id, step: 'notes' }),
  },
  HIVE_TASK_ACTION,
  HARVEST_HIVE_ACTION,
  ...HEALTH_ACTIONS,
  MOVE_HIVE_ACTION,
  PAIR_SCALE_ACTION,
  HIVE_LABEL_ACTION,
];
