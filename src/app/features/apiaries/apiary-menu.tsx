import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { useAvailableActions } from '../../ui/screen-actions';
import { ActionSheet } from '../../ui/sheet';
import { useDeleteRecords } from '../../ui/use-delete-records';
import { APIARY_ACTIONS } from './apiary-actions';
import type { ApiaryDetail } from './queries';

function DeleteApiaryButton({ detail: { apiary, hives }, onClose }: { detail: ApiaryDetail; onClose(): void }) {
  const { t } = useTranslation();
  const deleteRecords = useDeleteRecords();
  const [isRefused, setIsRefused] = useState(false);

  function deleteApiary(): void {
    setIsRefused(hives.length > 0);
    if (hives.length > 0) return;
    onClose();
    void deleteRecords([{ table: 'apiaries', id: apiary.id }], t('apiaries.deleted'));
  }

  if (isRefused) return <Banner tone="red" message={t('apiaries.deleteBlocked', { count: hives.length })} />;
  return <Button variant="danger" icon={Trash} label={t('apiaries.delete')} onPress={deleteApiary} />;
}

export function ApiaryMenu({ detail }: { detail: ApiaryDetail }) {
  const { t } = useTranslation();
  const actions = useAvailableActions(APIARY_ACTIONS, detail);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton label={t('apiaries.actions')} icon={EllipsisVertical} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={detail.apiary.name} actions={actions} onClose={closeMenu}>
          {detail.access.canEdit('apiaries', detail.apiary) && (
            <DeleteApiaryButton detail={detail} onClose={closeMenu} />
          )}
        </ActionSheet>
      )}
    </>
  );
}
