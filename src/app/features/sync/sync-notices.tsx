import { DELETED_PHOTO_RETENTION_DAYS } from '../../../domain/photos';
import { useAccount, useObservableValue, useSessionStore } from '../../data/contexts';
import { loadUnsentWork } from '../../data/sync/unsent-work';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAppNavigation } from '../../ui/navigation';

/** The sync problems that need the user. Being offline is not one. */
export function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photoQueue, sync } = useAccount();
  const isRecordQuotaExceeded = useObservableValue(sync.isQuotaExceeded);
  const session = useObservableValue(useSessionStore());
  const { rejectedCount = 0, failedPhotoIds = [], isPhotoQuotaExceeded } = useStoreQuery(loadUnsentWork) ?? {};
  return (
    <>
      {session?.isEnded && (
        <Banner
          tone="amber"
          message={t('sync.sessionEnded')}
          action={
            <Button variant="plain" label={t('sync.signInAgain')} onPress={() => navigation.navigate('SignInAgain')} />
          }
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="red"
          message={t('sync.notSaved.notice')}
          action={
            <Button variant="plain" label={t('sync.notSaved.review')} onPress={() => navigation.navigate('NotSaved')} />
          }
        />
      )}
      {isRecordQuotaExceeded && <Banner tone="amber" message={t('sync.recordQuotaExceeded')} />}
      {failedPhotoIds.length > 0 && (
        <Banner
          tone="amber"
          message={
            isPhotoQuotaExceeded
              ? t('sync.photoQuotaExceeded', { dayCount: DELETED_PHOTO_RETENTION_DAYS })
              : t('sync.photosFailed', { count: failedPhotoIds.length })
          }
          action={
            <Button variant="plain" label={t('photos.retry')} onPress={() => photoQueue.retryUploads(failedPhotoIds)} />
          }
        />
      )}
    </>
  );
}
