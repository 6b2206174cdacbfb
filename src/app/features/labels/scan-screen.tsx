import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseHiveUrl } from '../../../domain/hives/hive-label';
import { useDevice } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import type { CameraFailure } from '../../device';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DARK_COLORS, RADIUS } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

interface ScanResult {
  hiveId?: string;
  problem?: 'foreignCode' | 'unknownHive';
}

async function resolveScannedText(reader: Reader, scannedText: string | null): Promise<ScanResult> {
  if (scannedText === null) return {};
  const hiveId = parseHiveUrl(scannedText);
  if (!hiveId) return { problem: 'foreignCode' };
  return (await reader.findRecord('hives', hiveId)) ? { hiveId } : { problem: 'unknownHive' };
}

function Viewfinder({ onFailure }: { onFailure(failure: CameraFailure): void }) {
  const { t } = useTranslation();
  const { QrScanner } = useDevice();
  const navigation = useAppNavigation();
  const [scannedText, setScannedText] = useState<string | null>(null);
  // A live query: an unknown hive opens as soon as a sync delivers it.
  const { hiveId, problem } = useStoreQuery(resolveScannedText, scannedText) ?? {};
  const message = problem && t(`labels.scan.${problem}`);
  useAnnouncement(message);

  useEffect(() => {
    if (hiveId) navigation.replace('HiveDetail', { id: hiveId });
  }, [hiveId, navigation]);

  return (
    <>
      <View style={styles.viewfinder}>
        <View accessible role="img" aria-label={t('labels.scan.camera')} style={StyleSheet.absoluteFill}>
          <QrScanner onScan={setScannedText} onFailure={onFailure} />
        </View>
        <View style={styles.frame} />
      </View>
      <Stack gap="xs" aria-live="polite" style={styles.caption}>
        <Text variant="strong" isCentered>
          {t('labels.scan.hint')}
        </Text>
        {message ? (
          <Banner tone="amber" message={message} />
        ) : (
          <Text variant="caption" color="muted" isCentered>
            {t('labels.scan.printHint')}
          </Text>
        )}
      </Stack>
    </>
  );
}

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  return (
    <Screen
      title={t('labels.scan.title')}
      footer={<Button icon={Search} label={t('labels.scan.findByName')} onPress={() => navigation.replace('Search')} />}
    >
      {failure ? (
        <EmptyState
          icon={CameraOff}
          title={t(`labels.scan.${failure}.title`)}
          message={t(`labels.scan.${failure}.message`)}
        >
          <Button variant="primary" label={t('common.retry')} onPress={() => setFailure(null)} />
        </EmptyState>
      ) : (
        isFocused && <Viewfinder onFailure={setFailure} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: DARK_COLORS.card,
  },
  frame: {
    width: 220,
    height: 220,
    borderWidth: 4,
    borderRadius: RADIUS.lg,
    borderColor: DARK_COLORS.accent,
    pointerEvents: 'none',
  },
  caption: { minHeight: 88 },
});
