import Bug from 'lucide-react-native/icons/bug';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Crown from 'lucide-react-native/icons/crown';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import type { ScreenAction } from '../../ui/screen-actions';
import type { HiveDetail } from './queries';

const canRecord = ({ hive, access }: HiveDetail) => access.canRecordOnHive(hive);

export const HEALTH_ACTIONS: ScreenAction<HiveDetail>[] = [
  {
    labelKey: 'recordTypes.treatments',
    icon: Pill,
    isAvailable: canRecord,
    openScreen: (navigation, { hive }) => navigation.navigate('TreatmentForm', { hiveId: hive.id }),
  },
  {
    labelKey: 'treatments.end',
    icon: CircleStop,
    isAvailable: (detail) => canRecord(detail) && detail.runningTreatments.length > 0,
    openScreen: (navigation, { hive }) => navigation.navigate('TreatmentEndForm', { hiveId: hive.id }),
  },
  {
    labelKey: 'recordTypes.varroa_counts',
    icon: Bug,
    isAvailable: canRecord,
    openScreen: (navigation, { hive }) => navigation.navigate('VarroaCountForm', { hiveId: hive.id }),
  },
  {
    labelKey: 'recordTypes.feedings',
    icon: Milk,
    isAvailable: canRecord,
    openScreen: (navigation, { hive }) => navigation.navigate('FeedingForm', { hiveId: hive.id }),
  },
  {
    labelKey: 'colonies.action',
    icon: Crown,
    isAvailable: canRecord,
    openScreen: (navigation, { hive }) => navigation.navigate('ColonyEventForm', { hiveId: hive.id }),
  },
];
