import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import Download from 'lucide-react-native/icons/download';
import { useContext, useState } from 'react';
import { isCalendarDay } from '../../../domain/calendar-day';
import { findField } from '../../../domain/records/registry';
import { decodeRow } from '../../../domain/records/row';
import { joinDetails } from '../../../domain/strings';
import { useAccount, useDevice } from '../../data/contexts';
import { getPhotoFileName } from '../../data/photo-file-names';
import {
  discardRejectedEntry,
  getRejectedValues,
  prepareCorrection,
  type RejectedEntry,
  resendRejectedEntry,
} from '../../data/rejected-changes';
import type { RejectedGroup } from '../../data/rejected-groups';
import type { ExportedFile, PhotoFileStore } from '../../device';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { FormRoutesContext, useAppNavigation } from '../../ui/navigation';
import { ActionList, Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useExportFile } from '../../ui/use-export-file';
import { PhotoGrid } from '../photos/photo-grid';
import { AnswerBadges } from '../visits/visit-entries';

/** A person reads this file, so an instant is written as a local date and time. */
function getExportedValues(entry: RejectedEntry) {
  const entries = Object.entries(getRejectedValues(entry)).map(([name, value]) => {
    const isInstant = typeof value === 'number' && findField(entry.table, name)?.kind === 'instant';
    return [name, isInstant ? formatISO(value) : value] as const;
  });
  return Object.fromEntries(entries);
}

async function buildEntryFile(
  entry: RejectedEntry,
  hiveName: string | undefined,
  photoFiles: PhotoFileStore,
): Promise<ExportedFile> {
  const photoFileName = getPhotoFileName(entry.row.id);
  const uri = entry.table === 'photos' ? await photoFiles.getFileUri(photoFileName) : null;
  if (uri) return { fileName: photoFileName, mimeType: 'image/jpeg', content: { uri } };
  const text = JSON.stringify({ hiveName, ...getExportedValues(entry) }, null, 2);
  return { fileName: `${entry.table}-${entry.row.id}.json`, mimeType: 'application/json', content: { text } };
}

function RejectedContent({ group: { entry, photoEntries, hiveName } }: { group: RejectedGroup }) {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatWeight } = useFormatter();
  const { table, row } = entry;
  const title = [t(`recordTypes.${table}`), row.name ?? row.title, hiveName];
  const details = [
    typeof row.date === 'string' && isCalendarDay(row.date)
      ? formatDay(row.date)
      : formatDate(Number(row.at ?? row.updatedAt)),
    typeof row.weightKg === 'number' && formatWeight(row.weightKg),
    row.deleted && t('sync.notSaved.deletion'),
  ];
  return (
    <>
      <Stack gap="none">
        <Text variant="strong">{joinDetails(title)}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(details)}
        </Text>
      </Stack>
      {row.notes ? <Text selectable>{row.notes}</Text> : null}
      {table === 'visits' && <AnswerBadges visit={decodeRow('visits', row)} />}
      <PhotoGrid
        photos={(table === 'photos' ? [entry] : photoEntries).map((photoEntry) => ({ id: photoEntry.row.id }))}
      />
    </>
  );
}

export function RejectedCard({ group }: { group: RejectedGroup }) {
  const { t } = useTranslation();
  const { store, photoFiles } = useAccount();
  const { showToast } = useDevice();
  const navigation = useAppNavigation();
  const { entry, photoEntries, hiveName, canResend } = group;
  const entries = [entry, ...photoEntries];
  const formRoute = useContext(FormRoutesContext).get(entry.table);
  const [openSheet, setOpenSheet] = useState<'export' | 'discard'>();
  const closeSheet = () => setOpenSheet(undefined);
  const fileExport = useExportFile((exportedEntry: RejectedEntry) =>
    buildEntryFile(exportedEntry, hiveName, photoFiles),
  );
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });

  async function openCorrection(routeName: string): Promise<void> {
    await prepareCorrection(store, entry);
    navigation.dispatch(CommonActions.navigate(routeName, { id: entry.row.id }));
  }

  async function resendEntries(): Promise<void> {
    for (const item of entries) await resendRejectedEntry(store, item);
  }

  async function discardEntries(): Promise<void> {
    for (const item of entries) await discardRejectedEntry(store, photoFiles, item);
  }

  const reason = entry.code === 'forbidden' && canResend ? 'accessChanged' : entry.code;
  const issueMessages = entry.issues.map(({ code, limit }) => t(`validation.${code}`, { limit }));
  const exportActions = entries.map((item, index) => ({
    label: index === 0 ? t(`recordTypes.${item.table}`) : `${t('recordTypes.photos')} ${index}`,
    hint: index === 0 ? t('sync.notSaved.exportHint') : undefined,
    icon: Download,
    onPress: () => fileExport.mutate(item),
  }));
  return (
    <Card>
      <RejectedContent group={group} />
      <Banner tone="amber" message={[t(`sync.notSaved.reasons.${reason}`), ...issueMessages].join(' ')} />
      {formRoute && entry.code === 'invalid' && (
        <Button
          variant="tinted"
          label={t('sync.notSaved.correct')}
          onPress={() => runAction(() => openCorrection(formRoute))}
        />
      )}
      {canResend && (
        <Button variant="tinted" label={t('sync.notSaved.resend')} onPress={() => runAction(resendEntries)} />
      )}
      <Row wraps>
        <Button
          fills
          label={t('common.export')}
          onPress={() => (photoEntries.length > 0 ? setOpenSheet('export') : fileExport.mutate(entry))}
        />
        <Button fills variant="danger" label={t('sync.notSaved.discard')} onPress={() => setOpenSheet('discard')} />
      </Row>
      {/* It stays open: iOS cannot present the share sheet while a modal is closing. */}
      {openSheet === 'export' && (
        <Sheet title={t('common.export')} onClose={closeSheet}>
          <ActionList actions={exportActions} />
        </Sheet>
      )}
      {openSheet === 'discard' && (
        <Sheet title={t('sync.notSaved.discardTitle')} onClose={closeSheet}>
          <Text>{t('sync.notSaved.discardMessage')}</Text>
          <Button variant="danger" label={t('sync.notSaved.discard')} onPress={() => runAction(discardEntries)} />
        </Sheet>
      )}
    </Card>
  );
}
