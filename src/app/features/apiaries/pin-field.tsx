import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { type Coordinates, formatCoordinates, getCoordinates, parseCoordinates } from '../../../domain/coordinates';
import type { RecordValues } from '../../../domain/records/registry';
import { useDevice } from '../../data/contexts';
import { useServerConfig } from '../../data/use-server-config';
import type { MapPickerProps } from '../../device';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/form/field-frame';
import { TextBox } from '../../ui/form/text-box';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';

function PinMap(props: Pick<MapPickerProps, 'pin' | 'initialCenter' | 'onPinChange'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapPicker } = useDevice();
  const { data: config, isFetching } = useServerConfig();
  const [hasTiles, setHasTiles] = useState(true);
  const noTilesBanner = <Banner message={t('apiaries.pin.noTiles')} />;
  if (!config) return isFetching ? <View style={styles.map} /> : noTilesBanner;
  return (
    <>
      <View style={styles.map}>
        <MapPicker
          {...props}
          label={t('apiaries.pin.map')}
          tileUrl={config.mapTileUrl}
          onTilesAvailable={setHasTiles}
        />
      </View>
      {hasTiles ? (
        <Text variant="caption" color="muted">
          {config.mapAttribution}
        </Text>
      ) : (
        noTilesBanner
      )}
    </>
  );
}

interface PinFieldProps {
  control: Control<RecordValues<'apiaries'>>;
  initialCenter: Coordinates | null;
}

export function PinField({ control, initialCenter }: PinFieldProps) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const lat = useController({ control, name: 'lat' });
  const lon = useController({ control, name: 'lon', rules: { deps: 'lat' } });
  const pin = getCoordinates({ lat: lat.field.value, lon: lon.field.value });
  // The typed text stays as it is for as long as the form holds the values that it gave.
  const [typed, setTyped] = useState<{ text: string; lat: number | null; lon: number | null }>();
  const typedText =
    Object.is(typed?.lat, lat.field.value) && Object.is(typed?.lon, lon.field.value) ? typed?.text : undefined;

  function setPin(coordinates: { lat: number | null; lon: number | null }): void {
    lat.field.onChange(coordinates.lat);
    lon.field.onChange(coordinates.lon);
  }

  function changeText(text: string): void {
    // NaN fails validation, so malformed text is reported instead of dropped.
    const fallback = text.trim() === '' ? null : Number.NaN;
    const coordinates = parseCoordinates(text) ?? { lat: fallback, lon: fallback };
    setTyped({ text, ...coordinates });
    setPin(coordinates);
  }

  const positionRequest = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess: (position) => position !== 'denied' && setPin(position),
  });

  return (
    <Stack>
      <FieldFrame label={t('apiaries.pin.label')}>
        <Button
          icon={LocateFixed}
          label={t('apiaries.pin.useGps')}
          isBusy={positionRequest.isPending}
          onPress={positionRequest.mutate}
        />
        {positionRequest.data === 'denied' && <Banner tone="amber" message={t('apiaries.pin.denied')} />}
        {positionRequest.isError && <Banner tone="amber" message={t('apiaries.pin.unavailable')} />}
        <PinMap pin={pin} initialCenter={initialCenter} onPinChange={setPin} />
      </FieldFrame>
      <TextBox
        ref={lat.field.ref}
        label={t('apiaries.pin.coordinates')}
        hint={t('apiaries.pin.coordinatesHint')}
        error={lat.fieldState.invalid || lon.fieldState.invalid ? t('apiaries.pin.invalid') : undefined}
        value={typedText ?? (pin ? formatCoordinates(pin) : '')}
        onChangeText={changeText}
        autoCorrect={false}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 220,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
}));
