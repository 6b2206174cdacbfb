import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import type { RecordOf } from '../../../domain/records/registry';
import { isOwnScale } from '../../../domain/sensors/pairing';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';
import { HivePickerField } from '../hives/picker/hive-picker';
import { ConfirmedRequestButton } from './confirmed-request';
import { LastReadingTime } from './latest-reading';
import { OwnScaleConnection } from './own-scale-connection';
import { findHiveIssues } from './pairing-form';
import type { ScaleCallbacks, ScaleData } from './scale-data';
import { useCurves } from './use-curves';

interface PairedScaleProps extends ScaleData, ScaleCallbacks {
  sensor: RecordOf<'sensors'>;
  /** Known only right after it was created. */
  secret: string | null;
}

function MoveForm({ hive, sensor, freeHives, onPaired }: PairedScaleProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm<{ hiveIds: string[] }>({ hiveIds: [] }, findHiveIssues);
  const move = useServerEdit<string[]>({
    async sendRequest({ api, sync }, [hiveId = hive.id]) {
      await sync.syncRecords();
      await api.requestJson(`/sensors/${sensor.id}/move`, { body: { hiveId } });
      onPaired(hiveId);
    },
    successMessage: t('sensors.pairing.moved'),
  });
  return (
    <Card>
      <HivePickerField
        control={control}
        name="hiveIds"
        label={t('sensors.pairing.move')}
        hint={t('sensors.pairing.moveHint', { name: hive.name })}
        hives={freeHives}
        isSingle
      />
      {move.error && <Banner tone="red" message={describeRequestError(t, move.error)} />}
      <Button
        variant="tinted"
        label={t('sensors.pairing.confirmMove')}
        isBusy={move.isPending}
        onPress={handleSubmit(({ hiveIds }) => move.mutate(hiveIds))}
      />
    </Card>
  );
}

export function PairedScale(props: PairedScaleProps) {
  const { hive, sensor, freeHives, secret, onKeyCreated } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const [isMoving, setIsMoving] = useState(false);
  const { latest } = useCurves(hive.id, { name: 'day', end: null });
  const isOwn = isOwnScale(sensor.serial);
  return (
    <Screen
      title={t('sensors.scale')}
      subtitle={hive.name}
      footer={
        <Button
          variant="primary"
          label={t('sensors.pairing.viewCurves')}
          onPress={() => navigation.popTo('HiveDetail', { id: hive.id, tab: 'sensors' })}
        />
      }
    >
      <Card>
        <Stack gap="xs">
          <Heading selectable>{sensor.serial}</Heading>
          <Text variant="caption" color="muted">
            {t('sensors.pairing.pairedOn', { date: formatDate(sensor.pairedAt) })}
          </Text>
          {/* An earlier reading of the hive may come from another scale. */}
          <LastReadingTime sensor={sensor} latest={latest && latest.at >= sensor.pairedAt ? latest : undefined} />
        </Stack>
      </Card>
      {isOwn && <OwnScaleConnection sensor={sensor} secret={secret} onKeyCreated={onKeyCreated} />}
      <Stack>
        {isMoving && <MoveForm {...props} />}
        {!isMoving && freeHives.length > 0 && (
          <Button icon={ArrowRightLeft} label={t('sensors.pairing.move')} onPress={() => setIsMoving(true)} />
        )}
        <ConfirmedRequestButton
          variant="danger"
          icon={Unlink}
          label={t('sensors.pairing.unpair')}
          consequence={t(isOwn ? 'sensors.pairing.unpairOwnHint' : 'sensors.pairing.unpairHint', { name: hive.name })}
          confirmLabel={t('sensors.pairing.confirmUnpair')}
          successMessage={t('sensors.pairing.unpaired')}
          sendRequest={async ({ api }) => {
            await api.requestJson(`/sensors/${sensor.id}`, { method: 'DELETE' });
            navigation.goBack();
          }}
        />
      </Stack>
    </Screen>
  );
}
