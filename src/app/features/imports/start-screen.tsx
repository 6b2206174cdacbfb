import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { getMaxUploadBytes } from '../../../domain/imports/limits';
import type { ImportSummary } from '../../../domain/imports/protocol';
import { ApiError } from '../../data/api/http';
import { useAccount, useDevice } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useImportHistory } from './queries';

const SOURCES = [
  { name: 'spreadsheet', icon: FileSpreadsheet },
  { name: 'otherApp', icon: Smartphone },
  { name: 'archive', icon: Archive },
] as const;

function useFileUpload() {
  const { api, sync } = useAccount();
  const { pickDocument } = useDevice();
  return useMutation({
    async mutationFn() {
      const pickedDocument = await pickDocument();
      if (!pickedDocument) return null;
      const { fileName, byteCount, uploadFile, releaseFile } = pickedDocument;
      try {
        if (byteCount > getMaxUploadBytes(fileName))
          throw new ApiError(413, 'fileTooLarge', `${fileName} has ${byteCount} bytes.`);
        // The server matches names against the hives that it knows.
        await sync.syncRecords();
        return await api.sendAuthorized<{ id: string }>(
          `/imports?fileName=${encodeURIComponent(fileName)}`,
          uploadFile,
        );
      } finally {
        await releaseFile?.();
      }
    },
  });
}

function HistoryRow({ summary: { id, fileName, createdAt, status, addedCount } }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const outcome = status === 'done' ? t('imports.added', { count: addedCount }) : t(`imports.statuses.${status}`);
  return (
    <ListRow
      title={fileName}
      subtitle={`${formatDate(createdAt)} · ${outcome}`}
      onPress={() => navigation.push('Import', { importId: id })}
    />
  );
}

export function StartScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useImportHistory();
  const upload = useFileUpload();
  const chooseFile = () =>
    upload.mutate(undefined, { onSuccess: (draft) => draft && navigation.push('Import', { importId: draft.id }) });
  const footer = (
    <>
      {upload.error && <Banner tone="red" message={describeRequestError(t, upload.error)} />}
      <Button
        variant="primary"
        icon={FileUp}
        label={t('imports.chooseFile')}
        isBusy={upload.isPending}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <Stack>
        {history.error && <Banner message={describeRequestError(t, history.error)} />}
        <Text>{t('imports.introduction')}</Text>
        <CardList>
          {SOURCES.map(({ name, icon }) => (
            <ListRow key={name} icon={icon} title={t(`imports.${name}Title`)} subtitle={t(`imports.${name}Hint`)} />
          ))}
        </CardList>
      </Stack>
      {history.data?.length ? (
        <Section title={t('imports.history')}>
          <CardList>
            {history.data.map((summary) => (
              <HistoryRow key={summary.id} summary={summary} />
            ))}
          </CardList>
        </Section>
      ) : null}
    </Screen>
  );
}
