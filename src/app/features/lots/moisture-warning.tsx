import { exceedsMoistureLimit, getMoistureLimit } from '../../../domain/lots/lot-rules';
import type { Lot } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { useFormatter } from '../../ui/formatter';

export function MoistureWarning({ lot }: { lot: Pick<Lot, 'honeyType' | 'moisturePercent'> }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (lot.moisturePercent === null || !exceedsMoistureLimit(lot)) return null;
  const moisture = formatNumber(lot.moisturePercent, 2);
  return <Banner tone="amber" message={t('lots.tooWet', { moisture, limit: getMoistureLimit(lot.honeyType) })} />;
}
