import type { ValidationIssue } from '../../../domain/records/declaration';
import {
  normalizeSerial,
  PAIRING_CODE_PATTERN,
  type ScaleCredentials,
  SERIAL_PATTERN,
} from '../../../domain/sensors/pairing';
import { useAccount } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { TextField } from '../../ui/form/text-field';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';
import { HivePickerField } from '../hives/picker/hive-picker';
import type { ScaleCallbacks, ScaleData } from './scale-data';

interface PairingValues {
  serial: string;
  pairingCode: string;
  hiveIds: string[];
}

function findPatternIssues(field: string, text: string, pattern: RegExp): ValidationIssue[] {
  return pattern.test(text) ? [] : [{ field, code: text ? 'invalid' : 'required' }];
}

export function findHiveIssues({ hiveIds }: { hiveIds: string[] }): ValidationIssue[] {
  return hiveIds.length === 0 ? [{ field: 'hiveIds', code: 'noHiveChosen' }] : [];
}

function findPairingIssues(values: PairingValues): ValidationIssue[] {
  return [
    ...findPatternIssues('serial', normalizeSerial(values.serial), SERIAL_PATTERN),
    ...findPatternIssues('pairingCode', values.pairingCode.trim(), PAIRING_CODE_PATTERN),
    ...findHiveIssues(values),
  ];
}

export function PairingForm({ hive, freeHives, onPaired, onKeyCreated }: ScaleData & ScaleCallbacks) {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const { control, handleSubmit, getValues } = useValidatedForm<PairingValues>(
    { serial: '', pairingCode: '', hiveIds: [hive.id] },
    findPairingIssues,
  );
  const pairing = useServerEdit<'registered' | 'own'>({
    async sendRequest({ api, sync }, scaleType) {
      // The server may not have the hive yet.
      await sync.syncRecords();
      const {
        serial,
        pairingCode,
        hiveIds: [hiveId = hive.id],
      } = getValues();
      if (scaleType === 'own')
        onKeyCreated(await api.requestJson<ScaleCredentials>('/sensors/own', { body: { hiveId } }));
      else await api.requestJson('/sensors/pair', { body: { serial, pairingCode, hiveId } });
      onPaired(hiveId);
    },
    successMessage: t('sensors.pairing.paired'),
  });

  function pairScale(scaleType: 'registered' | 'own'): void {
    if (pairing.isPending) return;
    void notifications.requestPermission();
    pairing.mutate(scaleType);
  }

  const submitForm = handleSubmit(() => pairScale('registered'));
  return (
    <Screen
      title={t('sensors.pairing.title')}
      footer={
        <>
          {pairing.error && <Banner tone="red" message={describeRequestError(t, pairing.error)} />}
          <Button variant="primary" label={t('sensors.pairing.pair')} isBusy={pairing.isPending} onPress={submitForm} />
        </>
      }
    >
      <TextField
        control={control}
        name="serial"
        label={t('sensors.pairing.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="pairingCode"
        label={t('sensors.pairing.code')}
        hint={t('sensors.pairing.codeHint')}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <HivePickerField control={control} name="hiveIds" label={t('sensors.pairing.hive')} hives={freeHives} isSingle />
      <Section title={t('sensors.own.title')}>
        <Text color="muted">{t('sensors.own.hint')}</Text>
        <Button label={t('sensors.own.add')} isDisabled={pairing.isPending} onPress={() => pairScale('own')} />
      </Section>
    </Screen>
  );
}
