import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraApi, CameraType } from 'react-native-camera-kit';
import type { QrScannerProps } from '../../src/app/device';

const SCAN_INTERVAL_MS = 300;

export function QrScanner({ onScan, onFailure }: QrScannerProps) {
  const [isPermitted, setIsPermitted] = useState(false);
  // `Camera` assigns defaults to its props, which a debug build freezes. Given a ref, React passes it a mutable copy.
  const camera = useRef<CameraApi>(null);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    // react-native-camera-kit's own permission request is not implemented on Android.
    requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsPermitted(true) : reportFailure('denied')),
      () => reportFailure('unavailable'),
    );
  }, []);

  if (!isPermitted) return null;
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
      onError={() => onFailure('unavailable')}
    />
  );
}
