import 'leaflet/dist/leaflet.css';
import Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapPickerProps } from '../../src/app/device';
import { getInitialMapView, MAX_TILE_ZOOM, PIN_APPEARANCE, PIN_ZOOM } from '../../src/app/ui/map-view';

const PIN_STYLE = { ...PIN_APPEARANCE, fillOpacity: 1, interactive: false };

export function MapPicker({ label, pin, initialCenter, tileUrl, onPinChange, onTilesAvailable }: MapPickerProps) {
  const container = useRef<HTMLElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();
  const [initialView] = useState(() => getInitialMapView(pin, initialCenter));
  const tappedLatitude = useRef<number>(null);
  const reportPin = useEffectEvent((tapped: Leaflet.LatLng) => {
    tappedLatitude.current = tapped.lat;
    onPinChange({ lat: tapped.lat, lon: tapped.lng });
  });
  const reportTiles = useEffectEvent(onTilesAvailable);

  useEffect(() => {
    const { center, zoom } = initialView;
    // The app shows the attribution below the map, on every platform.
    const newMap = Leaflet.map(container.current as HTMLElement, {
      center: [center.lat, center.lon],
      zoom,
      attributionControl: false,
    });
    newMap.on('click', ({ latlng }) => reportPin(latlng.wrap()));
    Leaflet.tileLayer(tileUrl, { maxZoom: MAX_TILE_ZOOM })
      .on('tileload', () => reportTiles(true))
      .on('tileerror', () => reportTiles(false))
      .addTo(newMap);
    setMap(newMap);
    return () => void newMap.remove();
  }, [initialView, tileUrl]);

  const { lat, lon } = pin ?? {};
  useEffect(() => {
    if (!map || lat === undefined || lon === undefined) return;
    const marker = Leaflet.circleMarker([lat, lon], PIN_STYLE).addTo(map);
    // A pin from GPS or from typed text may be anywhere. A tapped one is already in view.
    if (lat !== tappedLatitude.current) map.setView([lat, lon], PIN_ZOOM, { animate: false });
    return () => void marker.remove();
  }, [map, lat, lon]);

  return <section ref={container} aria-label={label} style={{ height: '100%', background: 'transparent' }} />;
}
