import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ScreenAction } from '../../ui/screen-actions';
import { HARVEST_APIARY_ACTION } from '../harvests/harvest-actions';
import { APIARY_LABELS_ACTION } from '../labels/label-actions';
import { MOVE_HIVES_ACTION } from '../moves/move-actions';
import { isRoundHive } from '../rounds/stored-rounds';
import { APIARY_TASK_ACTION } from '../tasks/task-actions';
import type { ApiaryDetail } from './queries';

export function canAddHives({ apiary, access }: ApiaryDetail): boolean {
  return access.canCreate('hives', { apiaryId: apiary.id, ownerId: apiary.ownerId });
}

export function countRoundHives({ hives, access }: ApiaryDetail): number {
  return hives.filter(({ hive }) => isRoundHive(hive, access)).length;
}

/** The apiary's menu, in display order. */
export const APIARY_ACTIONS: ScreenAction<ApiaryDetail>[] = [
  {
    labelKey: 'bulk.title',
    icon: ListChecks,
    isAvailable: (detail) => countRoundHives(detail) > 0,
    openScreen: (navigation, { apiary }) => navigation.navigate('HiveSelection', { apiaryId: apiary.id }),
  },
  HARVEST_APIARY_ACTION,
  MOVE_HIVES_ACTION,
  APIARY_TASK_ACTION,
  {
    labelKey: 'healthTerms.eventKinds.swarm',
    icon: Wind,
    isAvailable: canAddHives,
    openScreen: (navigation, { apiary }) => navigation.navigate('ColonyEventForm', { apiaryId: apiary.id }),
  },
  {
    labelKey: 'hives.series.add',
    icon: CopyPlus,
    isAvailable: canAddHives,
    openScreen: (navigation, { apiary }) => navigation.navigate('HiveSeriesForm', { apiaryId: apiary.id }),
  },
  {
    labelKey: 'rounds.start',
    icon: Footprints,
    isAvailable: (detail) => countRoundHives(detail) > 1,
    openScreen: (navigation, { apiary }) => navigation.navigate('Round', { apiaryId: apiary.id }),
  },
  APIARY_LABELS_ACTION,
  {
    labelKey: 'sharing.title',
    icon: Users,
    isAvailable: () => true,
    openScreen: (navigation, { apiary }) => navigation.navigate('ApiarySharing', { apiaryId: apiary.id }),
  },
  {
    labelKey: 'apiaries.edit',
    icon: Pencil,
    isAvailable: ({ apiary, access }) => access.canEdit('apiaries', apiary),
    openScreen: (navigation, { apiary }) => navigation.navigate('ApiaryForm', { id: apiary.id }),
  },
];
