import { INSIDE_RANGE_C } from '../../../domain/sensors/temperature-rules';
import {
  DEFAULT_DROP_THRESHOLD_KG,
  DEFAULT_RISE_THRESHOLD_KG,
  MIN_SWARM_KG,
} from '../../../domain/sensors/weight-events';
import { findDraft } from '../../data/drafts';
import { type FormSource, loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { CheckboxField } from '../../ui/form/choice-field';
import { FormScreen } from '../../ui/form/form-screen';
import { NumberField } from '../../ui/form/number-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

/** The settings are fields of the hive, with a draft apart from that of the hive's own form. */
async function loadSettingsSource(reader: Reader, hiveId: string): Promise<FormSource<'hives'> | null> {
  const source = await loadFormSource(reader, 'hives', { id: hiveId });
  const draftKey = `alertSettings.${hiveId}`;
  return source && { ...source, draftKey, draft: await findDraft(reader, draftKey) };
}

function AlertSettingsForm({ source }: { source: FormSource<'hives'> }) {
  const { t } = useTranslation();
  const { formatWeight, formatTemperature, weightUnit } = useFormatter();
  const form = useRecordForm(source);
  const { control } = form;
  return (
    <FormScreen form={form} title={t('sensors.alerts.settings')} subtitle={source.baseline.name}>
      <Stack>
        <Card>
          <CheckboxField control={control} name="notifyWeightDrop" label={t('sensors.alerts.kinds.weightDrop')} />
          <NumberField
            control={control}
            name="dropThresholdKg"
            unit={weightUnit}
            label={t('sensors.alerts.dropThreshold')}
            hint={t('sensors.alerts.dropThresholdHint', {
              threshold: formatWeight(DEFAULT_DROP_THRESHOLD_KG),
              minSwarm: formatWeight(MIN_SWARM_KG),
            })}
          />
        </Card>
        <Card>
          <CheckboxField control={control} name="notifyWeightRise" label={t('sensors.alerts.kinds.weightRise')} />
          <NumberField
            control={control}
            name="riseThresholdKg"
            unit={weightUnit}
            label={t('sensors.alerts.riseThreshold')}
            hint={t('sensors.alerts.riseThresholdHint', { threshold: formatWeight(DEFAULT_RISE_THRESHOLD_KG) })}
          />
        </Card>
        <Card>
          <CheckboxField
            control={control}
            name="notifyTempIn"
            label={t('sensors.alerts.kinds.tempIn')}
            hint={t('sensors.alerts.temperatureHint', {
              min: formatTemperature(INSIDE_RANGE_C.min),
              max: formatTemperature(INSIDE_RANGE_C.max),
            })}
          />
        </Card>
        <Text variant="caption" color="muted">
          {t('sensors.alerts.settingsHint')}
        </Text>
      </Stack>
    </FormScreen>
  );
}

export function AlertSettingsScreen({ route }: ScreenProps<'AlertSettings'>) {
  const source = useStoreSnapshot(loadSettingsSource, route.params.hiveId);
  return source ? <AlertSettingsForm source={source} /> : <FallbackScreen result={source} />;
}
