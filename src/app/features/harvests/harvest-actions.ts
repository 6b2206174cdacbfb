import Droplet from 'lucide-react-native/icons/droplet';
import type { Apiary } from '../../../domain/records/registry';
import type { Access } from '../../data/access';
import type { ScreenAction } from '../../ui/screen-actions';
import type { ApiaryDetail } from '../apiaries/queries';
import type { HiveDetail } from '../hives/queries';

export function canHarvestApiary({ id, ownerId }: Apiary, access: Access): boolean {
  return access.canCreate('harvests', { scope: 'apiary', apiaryId: id, ownerId });
}

export const HARVEST_HIVE_ACTION: ScreenAction<HiveDetail> = {
  labelKey: 'recordTypes.harvests',
  icon: Droplet,
  isAvailable: ({ hive, access }) => access.canRecordOnHive(hive),
  openScreen: (navigation, { hive }) => navigation.navigate('HarvestForm', { hiveId: hive.id }),
};

export const HARVEST_APIARY_ACTION: ScreenAction<ApiaryDetail> = {
  labelKey: 'harvests.add',
  icon: Droplet,
  isAvailable: ({ apiary, hives, access }) => hives.length > 0 && canHarvestApiary(apiary, access),
  openScreen: (navigation, { apiary }) => navigation.navigate('HarvestForm', { apiaryId: apiary.id }),
};
