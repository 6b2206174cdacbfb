import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from '../../text/use-translation';
import { IconButton } from '../../ui/button';
import { useAppNavigation } from '../../ui/navigation';

export function ScanButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <IconButton label={t('labels.scan.title')} icon={ScanQrCode} onPress={() => navigation.navigate('Scan')} />;
}
