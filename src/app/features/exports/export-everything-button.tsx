import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ARCHIVE_MIME_TYPE, ARCHIVE_PATH, getArchiveFileName } from '../../../domain/archive/format';
import { toCalendarDay } from '../../../domain/calendar-day';
import { ARCHIVE_TRANSFER_TIMEOUT_MS } from '../../../domain/imports/limits';
import { getLocalTimeZone } from '../../../domain/time-zone';
import { requestDownloadUrl } from '../../data/api/signed-download';
import { useAccount } from '../../data/contexts';
import { loadUnsentWork } from '../../data/sync/unsent-work';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useFormatter } from '../../ui/formatter';
import { useExportFile } from '../../ui/use-export-file';

/** The server builds the archive, so this device's records and photos are sent first. */
export function ExportEverythingButton() {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const account = useAccount();
  const [unsentCount, setUnsentCount] = useState(0);
  const {
    mutate: exportArchive,
    isPending,
    isSuccess,
  } = useExportFile(async () => {
    await account.syncAll();
    const uri = await requestDownloadUrl(account, ARCHIVE_PATH, {
      language,
      timeZone: getLocalTimeZone(),
    });
    setUnsentCount((await account.store.runQuery(loadUnsentWork)).totalCount);
    const fileName = getArchiveFileName(toCalendarDay(Date.now()));
    return { fileName, mimeType: ARCHIVE_MIME_TYPE, content: { uri }, downloadTimeoutMs: ARCHIVE_TRANSFER_TIMEOUT_MS };
  });
  return (
    <>
      <Button
        icon={Download}
        label={t('imports.exportEverything')}
        isBusy={isPending}
        onPress={() => exportArchive()}
      />
      {isSuccess && unsentCount > 0 && <Banner tone="amber" message={t('imports.unsent', { count: unsentCount })} />}
    </>
  );
}
