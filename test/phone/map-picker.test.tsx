import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapPicker } from '../../platforms/phone/map-picker';
import { AppContext } from '../../src/app/data/contexts';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

const LYON = { lat: 45.76, lon: 4.84 };

function renderMap({ isOnline = true } = {}) {
  const camera = { jumpTo: jest.fn() };
  const callbacks = { onPinChange: jest.fn(), onTilesAvailable: jest.fn() };
  const device = { network: { isOnline: () => isOnline, subscribe: () => () => undefined } };
  const buildElement = (pin) => (
    <AppContext value={{ device }}>
      <MapPicker label="Map" pin={pin} initialCenter={null} tileUrl="/{z}/{x}/{y}.png" {...callbacks} />
    </AppContext>
  );
  render(buildElement(null), { createNodeMock: () => camera });
  fireEvent(screen.getByLabelText('Map'), 'didFinishLoadingStyle');
  return { camera, ...callbacks, setPin: (pin) => screen.rerender(buildElement(pin)) };
}

const tapLyon = () => fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { lngLat: [4.84, 45.76] } });

test('a tap reports its latitude and longitude', () => {
  const { onPinChange } = renderMap();
  tapLyon();
  expect(onPinChange).toHaveBeenCalledWith(LYON);
});

test('the camera moves to a pin that comes from outside the map', () => {
  const { camera, setPin } = renderMap();
  setPin(LYON);
  expect(camera.jumpTo).toHaveBeenCalledWith({ center: [4.84, 45.76], zoom: 14 });
});

test('the camera does not move to a tapped pin', () => {
  const { camera, setPin } = renderMap();
  tapLyon();
  setPin(LYON);
  expect(camera.jumpTo).not.toHaveBeenCalled();
});

test('tiles are reported unavailable while offline', () => {
  expect(renderMap({ isOnline: false }).onTilesAvailable).toHaveBeenLastCalledWith(false);
});
