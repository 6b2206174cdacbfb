import Pill from 'lucide-react-native/icons/pill';
import type { Treatment } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';

/** `treatments` are those that run in one hive. */
export function TreatmentBadge({ treatments }: { treatments: readonly Treatment[] }) {
  const { t } = useTranslation();
  if (treatments.length === 0) return null;
  const value = [...new Set(treatments.map(({ product }) => product))].join(', ');
  return (
    <Badge tone="amber" icon={Pill} label={t('common.labelledValue', { label: t('treatments.running'), value })} />
  );
}
