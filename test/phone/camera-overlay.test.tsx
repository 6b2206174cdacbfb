import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openCamera } from '../../platforms/phone/camera-overlay';
import { UiProvider } from '../../src/app/app';
import { capture } from './support/fake-camera-kit';
import { pressButton } from './support/test-phone';

/** Resolves to the photos' URIs once the camera closes. */
function showCamera(maxCount) {
  const setOverlay = jest.fn();
  const photoUris = openCamera(maxCount, setOverlay);
  const [[overlay]] = setOverlay.mock.calls;
  render(<UiProvider languageTags={['en']}>{overlay}</UiProvider>);
  return photoUris;
}

beforeEach(() => {
  capture.mockReset().mockImplementation(async () => ({ uri: `file:///${capture.mock.calls.length}.jpg` }));
});

test('the camera closes by itself after maxCount photos', async () => {
  const photoUris = showCamera(2);
  await pressButton('Take photo');
  await pressButton('Take photo');
  expect(await photoUris).toEqual(['file:///1.jpg', 'file:///2.jpg']);
});

test('Cancel resolves to no photo', async () => {
  const photoUris = showCamera(2);
  await pressButton('Cancel');
  expect(await photoUris).toEqual([]);
});

test('the system Back button keeps the photos already taken', async () => {
  const photoUris = showCamera(3);
  await pressButton('Take photo');
  fireEvent(await screen.findByText('Photos (1 of 3)'), 'requestClose');
  expect(await photoUris).toEqual(['file:///1.jpg']);
});

test('a volume button takes a photo', async () => {
  const photoUris = showCamera(1);
  await act(() => screen.getByTestId('camera').props.onCaptureButtonPressIn());
  expect(await photoUris).toEqual(['file:///1.jpg']);
});

test('a failed capture is reported and can be retried', async () => {
  capture.mockRejectedValueOnce(new Error('Camera is closed.'));
  const photoUris = showCamera(1);
  await pressButton('Take photo');
  await screen.findByText(/^The camera did not respond/);
  await pressButton('Take photo');
  expect(await photoUris).toEqual(['file:///2.jpg']);
});
