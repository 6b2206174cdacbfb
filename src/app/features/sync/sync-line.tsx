import type { TFunction } from 'i18next';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useAccount, useObservableValue } from '../../data/contexts';
import { loadUnsentWork, type UnsentWork } from '../../data/sync/unsent-work';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function describeUnsentWork(t: TFunction, work: UnsentWork): string {
  const photoCount = work.pendingPhotoCount + work.failedPhotoIds.length;
  if (work.changeCount > 0) return t('sync.changesWaiting', { count: work.changeCount });
  if (photoCount > 0) return t('sync.photosWaiting', { count: photoCount });
  return work.rejectedCount > 0 ? t('sync.notSavedCount', { count: work.rejectedCount }) : t('sync.allSaved');
}

export function SyncLine() {
  const { t } = useTranslation();
  const { failure } = useObservableValue(useAccount().sync.status);
  const work = useStoreQuery(loadUnsentWork);
  const onlineIcon = work?.totalCount ? CloudUpload : CloudCheck;
  const parts = [work && describeUnsentWork(t, work), failure && t(`sync.failures.${failure}`)];
  return (
    <Row role="status" style={{ minHeight: 20 }}>
      <Icon glyph={failure ? CloudOff : onlineIcon} color="muted" size={16} />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
        {parts.filter(Boolean).join(', ')}
      </Text>
    </Row>
  );
}
