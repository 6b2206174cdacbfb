import Weight from 'lucide-react-native/icons/weight';
import type { ScreenAction } from '../../ui/screen-actions';
import type { HiveDetail } from '../hives/queries';

export const PAIR_SCALE_ACTION: ScreenAction<HiveDetail> = {
  labelKey: 'sensors.pairing.title',
  icon: Weight,
  isAvailable: ({ hive, sensor, access }) => !sensor && hive.ownerId === access.grants.userId,
  openScreen: (navigation, { hive }) => navigation.navigate('Scale', { hiveId: hive.id }),
};
