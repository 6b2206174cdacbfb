import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LngLat,
  Map as MapView,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { useDevice } from '../../src/app/data/contexts';
import type { MapPickerProps } from '../../src/app/device';
import { getInitialMapView, MAX_TILE_ZOOM, PIN_APPEARANCE, PIN_ZOOM } from '../../src/app/ui/map-view';
import type { Coordinates } from '../../src/domain/coordinates';

const PIN_PAINT = {
  'circle-radius': PIN_APPEARANCE.radius,
  'circle-color': PIN_APPEARANCE.fillColor,
  'circle-stroke-color': PIN_APPEARANCE.color,
  'circle-stroke-width': PIN_APPEARANCE.weight,
};

function buildMapStyle(tileUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom: MAX_TILE_ZOOM } },
    layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
  };
}

/** MapLibre's zoom assumes tiles of 512 pixels, so it is one below the zoom of 256-pixel tiles at the same scale. */
function toCameraView({ lat, lon }: Coordinates, tileZoom: number): { center: LngLat; zoom: number } {
  return { center: [lon, lat], zoom: tileZoom - 1 };
}

export function MapPicker({ label, pin, initialCenter, tileUrl, onPinChange, onTilesAvailable }: MapPickerProps) {
  const { network } = useDevice();
  const camera = useRef<CameraRef>(null);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const [initialView] = useState(() => getInitialMapView(pin, initialCenter));
  const mapStyle = useMemo(() => buildMapStyle(tileUrl), [tileUrl]);
  const tappedLatitude = useRef<number>(null);

  // MapLibre has no event for a tile that fails to load.
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const reportTiles = useEffectEvent(onTilesAvailable);
  useEffect(() => reportTiles(isOnline), [isOnline]);

  const { lat, lon } = pin ?? {};
  useEffect(() => {
    // A pin from GPS or from typed text may be anywhere. A tapped one is already in view.
    if (!isMapLoaded || lat === undefined || lon === undefined || lat === tappedLatitude.current) return;
    camera.current?.jumpTo(toCameraView({ lat, lon }, PIN_ZOOM));
  }, [isMapLoaded, lat, lon]);

  function movePin([longitude, latitude]: LngLat): void {
    tappedLatitude.current = latitude;
    onPinChange({ lat: latitude, lon: longitude });
  }

  return (
    <MapView
      accessibilityLabel={label}
      mapStyle={mapStyle}
      // A surface view ignores the parent's rounded corners and lags behind a scroll.
      androidView="texture"
      // The app shows the attribution below the map, on every platform.
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsMapLoaded(true)}
      onPress={({ nativeEvent }) => movePin(nativeEvent.lngLat)}
    >
      <Camera ref={camera} initialViewState={toCameraView(initialView.center, initialView.zoom)} />
      {pin && (
        <GeoJSONSource id="pin" data={{ type: 'Point', coordinates: [pin.lon, pin.lat] }}>
          <Layer id="pin" type="circle" paint={PIN_PAINT} />
        </GeoJSONSource>
      )}
    </MapView>
  );
}
