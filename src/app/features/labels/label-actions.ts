import QrCode from 'lucide-react-native/icons/qr-code';
import type { ScreenAction } from '../../ui/screen-actions';
import type { ApiaryDetail } from '../apiaries/queries';
import type { HiveDetail } from '../hives/queries';

export const APIARY_LABELS_ACTION: ScreenAction<ApiaryDetail> = {
  labelKey: 'labels.title',
  icon: QrCode,
  isAvailable: ({ hives }) => hives.some(({ hive }) => hive.status === 'active'),
  openScreen: (navigation, { apiary }) => navigation.navigate('Labels', { apiaryId: apiary.id }),
};

export const HIVE_LABEL_ACTION: ScreenAction<HiveDetail> = {
  labelKey: 'labels.hiveTitle',
  icon: QrCode,
  isAvailable: ({ hive }) => hive.status === 'active',
  openScreen: (navigation, { hive }) => navigation.navigate('Labels', { hiveId: hive.id }),
};
