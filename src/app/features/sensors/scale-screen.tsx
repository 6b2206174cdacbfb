import { useState } from 'react';
import type { ScaleCredentials } from '../../../domain/sensors/pairing';
import { useStoreQuery } from '../../data/use-store-query';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { PairedScale } from './paired-scale';
import { PairingForm } from './pairing-form';
import { loadScaleData } from './scale-data';
import { useRecordTimeZone } from './use-record-time-zone';

export function ScaleScreen({ route, navigation }: ScreenProps<'Scale'>) {
  const data = useStoreQuery(loadScaleData, route.params.hiveId);
  // The server stores only a hash, so a key exists nowhere but in this state.
  const [credentials, setCredentials] = useState<ScaleCredentials>();
  useRecordTimeZone();
  if (!data) return <FallbackScreen result={data} />;

  const { sensor } = data;
  const callbacks = { onKeyCreated: setCredentials, onPaired: (hiveId: string) => navigation.setParams({ hiveId }) };
  if (!sensor) return <PairingForm {...data} {...callbacks} />;
  return (
    <PairedScale
      key={sensor.id}
      {...data}
      {...callbacks}
      sensor={sensor}
      secret={credentials?.serial === sensor.serial ? credentials.secret : null}
    />
  );
}
