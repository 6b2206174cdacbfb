import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useDevice } from '../../data/contexts';
import { getPhotoFileName } from '../../data/photo-file-names';
import {
  discardRejectedEntry,
  getRejectedValues,
  listRejectedEntries,
  prepareCorrection,
  type RejectedEntry,
  resendRejectedEntry,
} from '../../data/rejected-changes';
import { useStoreQuery } from '../../data/use-store-query';
import type { ExportedFile, PhotoFileStore } from '../../device';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import { FormRoutesContext, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen, ListScreen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useExportFile } from '../../ui/use-export-file';

async function buildEntryFile(entry: RejectedEntry, photoFiles: PhotoFileStore): Promise<ExportedFile> {
  const photoFileName = getPhotoFileName(entry.row.id);
  const uri = entry.table === 'photos' ? await photoFiles.getFileUri(photoFileName) : null;
  if (uri) return { fileName: photoFileName, mimeType: 'image/jpeg', content: { uri } };
  const text = JSON.stringify(getRejectedValues(entry), null, 2);
  return { fileName: `${entry.table}-${entry.row.id}.json`, mimeType: 'application/json', content: { text } };
}

function RejectedEntryCard({ entry }: { entry: RejectedEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { store, photoFiles } = useAccount();
  const { showToast } = useDevice();
  const navigation = useAppNavigation();
  const formRoute = useContext(FormRoutesContext).get(entry.table);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const fileExport = useExportFile(() => buildEntryFile(entry, photoFiles));
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });

  async function openCorrection(routeName: string): Promise<void> {
    await prepareCorrection(store, entry);
    navigation.dispatch(CommonActions.navigate(routeName, { id: entry.row.id }));
  }

  const { row } = entry;
  const heading = [t(`recordTypes.${entry.table}`), row.name ?? row.title, formatDate(Number(row.at ?? row.updatedAt))];
  const issueMessages = entry.issues.map(({ code, limit }) => t(`validation.${code}`, { limit }));
  return (
    <Card>
      <Text variant="strong">{heading.filter(Boolean).join(' · ')}</Text>
      {row.notes ? <Text selectable>{row.notes}</Text> : null}
      <Banner tone="amber" message={[t(`sync.notSaved.reasons.${entry.code}`), ...issueMessages].join(' ')} />
      <Row wraps>
        {formRoute && entry.code === 'invalid' && (
          <Button fills label={t('sync.notSaved.correct')} onPress={() => runAction(() => openCorrection(formRoute))} />
        )}
        <Button
          fills
          label={t('sync.notSaved.resend')}
          onPress={() => runAction(() => resendRejectedEntry(store, entry))}
        />
        <Button fills label={t('common.export')} onPress={fileExport.mutate} />
        <Button
          fills
          variant="danger"
          label={t('sync.notSaved.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Row>
      {isConfirmingDiscard && (
        <Sheet title={t('sync.notSaved.discardTitle')} onClose={() => setIsConfirmingDiscard(false)}>
          <Text>{t('sync.notSaved.discardMessage')}</Text>
          <Button
            variant="danger"
            label={t('sync.notSaved.discard')}
            onPress={() => runAction(() => discardRejectedEntry(store, photoFiles, entry))}
          />
        </Sheet>
      )}
    </Card>
  );
}

export function NotSavedScreen() {
  const { t } = useTranslation();
  const entries = useStoreQuery(listRejectedEntries);
  if (!entries) return <FallbackScreen result={entries} />;
  return (
    <ListScreen
      title={t('sync.notSaved.title')}
      header={entries.length > 0 && <Text color="muted">{t('sync.notSaved.intro')}</Text>}
      items={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <RejectedEntryCard entry={entry} />}
      emptyState={
        <EmptyState icon={CloudCheck} title={t('sync.notSaved.emptyTitle')} message={t('sync.notSaved.emptyMessage')} />
      }
    />
  );
}
