import Download from 'lucide-react-native/icons/download';
import { CSV_MIME_TYPE, formatCsv } from '../../../../domain/csv';
import { buildRegisterTable } from '../../../../domain/harvests/register';
import type { Harvest } from '../../../../domain/harvests/yields';
import { useAccount } from '../../../data/contexts';
import { useTranslation } from '../../../text/use-translation';
import { IconButton } from '../../../ui/button';
import { useFormatter } from '../../../ui/formatter';
import { useExportFile } from '../../../ui/use-export-file';
import { loadTreatmentIndex } from '../../treatments/queries';
import { useHoneyFormatter } from '../use-honey-formatter';
import { filterSeasons, listHarvests, type Register, type SeasonFilter } from './register-data';

/** Exports the user's own harvests of the selected season. The file is built on the device, so it works offline. */
export function ExportButton({
  register: { ownSeasons, names },
  filter,
}: {
  register: Register;
  filter: SeasonFilter;
}) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { weightUnit } = useFormatter();
  const { language } = useHoneyFormatter();
  const seasons = filterSeasons(ownSeasons, filter);
  const { mutate: exportCsv, isPending } = useExportFile(async () => {
    const treatmentIndex = await store.runQuery(loadTreatmentIndex);
    const listWarnings = (harvest: Harvest) =>
      treatmentIndex.listConflicts(harvest).map(({ reason, product }) => t(`treatments.flags.${reason}`, { product }));
    const tableOptions = { names, language, weightUnit, listWarnings };
    return {
      fileName: `${t('harvests.fileName')}${filter === 'all' ? '' : `-${filter}`}.csv`,
      mimeType: CSV_MIME_TYPE,
      content: { text: formatCsv(buildRegisterTable(listHarvests(seasons), tableOptions), language) },
    };
  });
  if (seasons.length === 0) return null;
  return <IconButton label={t('harvests.exportCsv')} icon={Download} isDisabled={isPending} onPress={exportCsv} />;
}
