import Truck from 'lucide-react-native/icons/truck';
import type { ScreenAction } from '../../ui/screen-actions';
import type { ApiaryDetail } from '../apiaries/queries';
import type { HiveDetail } from '../hives/queries';
import { canMoveHive } from './move-edits';

export const MOVE_HIVE_ACTION: ScreenAction<HiveDetail> = {
  labelKey: 'moves.moveHive',
  icon: Truck,
  isAvailable: ({ hive, access }) => canMoveHive(hive, access),
  openScreen: (navigation, { hive }) => navigation.navigate('MoveForm', { hiveId: hive.id }),
};

export const MOVE_HIVES_ACTION: ScreenAction<ApiaryDetail> = {
  labelKey: 'moves.moveHives',
  icon: Truck,
  isAvailable: ({ hives, access }) => hives.some(({ hive }) => canMoveHive(hive, access)),
  openScreen: (navigation, { apiary }) => navigation.navigate('MoveForm', { apiaryId: apiary.id }),
};
