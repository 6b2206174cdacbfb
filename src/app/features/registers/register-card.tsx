import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import type { UseFormReturn } from 'react-hook-form';
import {
  getRegisterFileName,
  REGISTER_PATHS,
  type RegisterName,
  type RegisterPeriod,
} from '../../../domain/registers/register-request';
import { getLocalTimeZone } from '../../../domain/time-zone';
import type { Account } from '../../data/account';
import { requestDownloadUrl } from '../../data/api/signed-download';
import { useAccount, useIsOnline } from '../../data/contexts';
import { loadUnsentWork } from '../../data/sync/unsent-work';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { useExportFile } from '../../ui/use-export-file';

async function syncAndCountUnsentChanges({ sync, store }: Account): Promise<number> {
  await sync.syncRecords();
  const { changeCount, rejectedCount } = await store.runQuery(loadUnsentWork);
  return changeCount + rejectedCount;
}

interface RegisterCardProps {
  registerName: RegisterName;
  periodForm: UseFormReturn<RegisterPeriod>;
}

/** Asks for confirmation before it downloads a register that lacks changes made on this device. */
export function RegisterCard({ registerName, periodForm }: RegisterCardProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const account = useAccount();
  const isOnline = useIsOnline();
  const pdfExport = useExportFile(async () => {
    const request = {
      ...periodForm.getValues(),
      language,
      timeZone: getLocalTimeZone(),
    };
    const uri = await requestDownloadUrl(account, REGISTER_PATHS[registerName], request);
    return { fileName: getRegisterFileName(registerName, request), mimeType: 'application/pdf', content: { uri } };
  });
  const unsentCheck = useMutation({
    mutationFn: () => syncAndCountUnsentChanges(account),
    onSuccess(count) {
      if (count === 0) pdfExport.mutate();
    },
  });
  const unsentCount = unsentCheck.data ?? 0;
  const title = t(`registers.${registerName}.title`);

  function exportIncompleteRegister(): void {
    unsentCheck.reset();
    pdfExport.mutate();
  }

  return (
    <Card>
      <Stack gap="xs">
        <Heading>{title}</Heading>
        <Text color="muted">{t(`registers.${registerName}.content`)}</Text>
      </Stack>
      <Button
        variant="tinted"
        icon={Printer}
        label={t('registers.download')}
        accessibleLabel={t('common.labelledValue', { label: t('registers.download'), value: title })}
        isBusy={unsentCheck.isPending || pdfExport.isPending}
        isDisabled={!isOnline}
        onPress={periodForm.handleSubmit(() => unsentCheck.mutate())}
      />
      {unsentCount > 0 && (
        <Sheet title={t('registers.incompleteTitle')} onClose={unsentCheck.reset}>
          <Banner tone="amber" message={t('registers.unsent', { count: unsentCount })} />
          <Button label={t('registers.downloadAnyway')} onPress={exportIncompleteRegister} />
        </Sheet>
      )}
    </Card>
  );
}
