import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { View } from 'react-native';
import type { RecordOf } from '../../../domain/records/registry';
import type { ScaleCredentials } from '../../../domain/sensors/pairing';
import { useDevice } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Section } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { FieldFrame } from '../../ui/form/field-frame';
import { TextBox } from '../../ui/form/text-box';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { ConfirmedRequestButton } from './confirmed-request';
import type { ScaleCallbacks } from './scale-data';

const FORMAT_CHOICES = [
  { value: 'native', label: 'JSON' },
  { value: 'beep', label: 'BEEP' },
  { value: 'thingsStack', label: 'The Things Stack' },
] as const;

type IngestFormat = (typeof FORMAT_CHOICES)[number]['value'];

interface OwnScaleConnectionProps extends Pick<ScaleCallbacks, 'onKeyCreated'> {
  sensor: RecordOf<'sensors'>;
  secret: string | null;
}

function SelectableValue({ label, hint, value }: { label: string; hint?: string; value: string }) {
  const styles = useStyles();
  return (
    <FieldFrame label={label} hint={hint}>
      <View style={styles.value}>
        <Text selectable>{value}</Text>
      </View>
    </FieldFrame>
  );
}

export function OwnScaleConnection({ sensor: { id, serial }, secret, onKeyCreated }: OwnScaleConnectionProps) {
  const { t } = useTranslation();
  const { serverUrl } = useDevice();
  const [format, setFormat] = useState<IngestFormat>('native');
  const [deviceId, setDeviceId] = useState('');
  const paths: Record<IngestFormat, string> = {
    native: '/ingest',
    beep: `/ingest/beep/${serial}`,
    thingsStack: `/ingest/things-stack/${serial}/${encodeURIComponent(deviceId.trim()) || '…'}`,
  };
  return (
    <Section title={t('sensors.own.connection')}>
      <ChipGroup label={t('sensors.own.format')} choices={FORMAT_CHOICES} value={format} onChange={setFormat} />
      {format === 'thingsStack' && (
        <TextBox
          label={t('sensors.own.deviceId')}
          value={deviceId}
          onChangeText={setDeviceId}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <SelectableValue
        label={t('sensors.own.address')}
        hint={t(`sensors.own.formats.${format}`)}
        value={serverUrl + paths[format]}
      />
      {secret ? (
        <SelectableValue label={t('sensors.own.key')} hint={t('sensors.own.keyHint')} value={secret} />
      ) : (
        <ConfirmedRequestButton
          icon={KeyRound}
          label={t('sensors.own.renewKey')}
          consequence={t('sensors.own.renewKeyHint')}
          confirmLabel={t('sensors.own.confirmRenewKey')}
          successMessage={t('sensors.own.keyRenewed')}
          sendRequest={async ({ api }) =>
            onKeyCreated(await api.requestJson<ScaleCredentials>(`/sensors/${id}/key`, { body: {} }))
          }
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  value: { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: colors.sunken },
}));
