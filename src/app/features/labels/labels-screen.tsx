import Printer from 'lucide-react-native/icons/printer';
import { getLabelFileName, LABEL_SHEET_PATH, LABELS_PER_PAGE } from '../../../domain/hives/hive-label';
import { sortByName } from '../../../domain/strings';
import { requestDownloadUrl } from '../../data/api/signed-download';
import { useAccount, useIsOnline } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import type { RouteParams, ScreenProps } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useExportFile } from '../../ui/use-export-file';
import { LabelPreview } from './label-preview';

async function loadLabelSelection(reader: Reader, { hiveId, apiaryId = '' }: RouteParams['Labels'] = {}) {
  const hives = await reader.listRecords('hives', hiveId ? { id: hiveId } : { apiaryId, status: 'active' });
  const [firstHive] = sortByName(hives);
  const apiary = firstHive && (await reader.findRecord('apiaries', firstHive.apiaryId));
  if (!firstHive || !apiary) return null;
  const subject = hiveId ? { name: firstHive.name, target: { hiveId } } : { name: apiary.name, target: { apiaryId } };
  return { subject, apiary, firstHive, labelCount: hives.length };
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const { t, language } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const selection = useStoreQuery(loadLabelSelection, route.params);
  const pdfExport = useExportFile(async ({ name, target }: { name: string; target: object }) => {
    const request = { ...target, appOrigin: account.api.serverUrl, language };
    const uri = await requestDownloadUrl(account, LABEL_SHEET_PATH, request);
    return { fileName: getLabelFileName(name), mimeType: 'application/pdf', content: { uri } };
  });
  if (!selection) return <FallbackScreen result={selection} />;

  const { subject, apiary, firstHive, labelCount } = selection;
  const pageCount = Math.ceil(labelCount / LABELS_PER_PAGE);
  return (
    <Screen
      title={t(route.params?.hiveId ? 'labels.hiveTitle' : 'labels.title')}
      subtitle={subject.name}
      footer={
        <>
          {!isOnline && <Banner message={t('errors.offline')} />}
          <Button
            variant="primary"
            icon={Printer}
            label={t('labels.download')}
            isBusy={pdfExport.isPending}
            isDisabled={!isOnline}
            onPress={() => pdfExport.mutate(subject)}
          />
        </>
      }
    >
      <LabelPreview hive={firstHive} apiary={apiary} />
      <Section
        title={`${t('labels.labelCount', { count: labelCount })} · ${t('labels.pageCount', { count: pageCount })}`}
      >
        <Text>{t('labels.purpose')}</Text>
        <Text color="muted">{t('labels.printHint')}</Text>
      </Section>
    </Screen>
  );
}
