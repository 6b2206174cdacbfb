import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { RecordKey } from '../../../../domain/records/registry';
import { useTranslation } from '../../../text/use-translation';
import { MenuButton } from '../../../ui/menu-button';
import { useAppNavigation } from '../../../ui/navigation';
import { useDeleteRecords } from '../../../ui/use-delete-records';
import { useSaveEdits } from '../../../ui/use-save-edits';
import type { LotDetail } from './lot-detail';

export function LotMenu({ detail: { lot, jarRuns, deliveries } }: { detail: LotDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const deleteRecords = useDeleteRecords();
  const recordKeys: RecordKey[] = [
    { table: 'lots', id: lot.id },
    ...jarRuns.map(({ id }) => ({ table: 'jar_runs' as const, id })),
    ...deliveries.map(({ id }) => ({ table: 'deliveries' as const, id })),
  ];
  return (
    <MenuButton
      label={t('lots.actions')}
      icon={EllipsisVertical}
      actions={[
        { label: t('lots.edit'), icon: Pencil, onPress: () => navigation.navigate('LotForm', { id: lot.id }) },
        {
          label: t(lot.isFinished ? 'lots.reopen' : 'lots.finish'),
          icon: PackageCheck,
          onPress: () => saveEdits([{ table: 'lots', id: lot.id, fields: { isFinished: !lot.isFinished } }]),
        },
        { label: t('lots.delete'), icon: Trash, onPress: () => deleteRecords(recordKeys, t('lots.deleted')) },
      ]}
    />
  );
}
