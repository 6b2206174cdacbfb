import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';

export function SensorOfflineBadge() {
  const { t } = useTranslation();
  return <Badge tone="amber" icon={WifiOff} label={t('sensors.offline')} />;
}
