import CameraGlyph from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { Camera, type CameraApi, CameraType } from 'react-native-camera-kit';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SetOverlay } from '../../src/app/device';
import { useTranslation } from '../../src/app/text/use-translation';
import { Banner } from '../../src/app/ui/banner';
import { Button } from '../../src/app/ui/button';
import { Row } from '../../src/app/ui/layout';
import { Text } from '../../src/app/ui/text';
import { createThemedStyles, SPACE } from '../../src/app/ui/theme';

interface CameraOverlayProps {
  maxCount: number;
  onClose(photoUris: string[]): void;
}

function CameraOverlay({ maxCount, onClose }: CameraOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraApi>(null);
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>('ready');
  const isCapturing = status === 'capturing';

  async function capturePhoto(): Promise<void> {
    if (isCapturing || !camera.current) return;
    setStatus('capturing');
    try {
      const newPhotoUris = [...photoUris, (await camera.current.capture()).uri];
      setPhotoUris(newPhotoUris);
      setStatus('ready');
      if (newPhotoUris.length >= maxCount) onClose(newPhotoUris);
    } catch {
      setStatus('failed');
    }
  }

  const closeCamera = () => onClose(photoUris);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="slide" onRequestClose={closeCamera}>
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Camera
          ref={camera}
          style={styles.preview}
          cameraType={CameraType.Back}
          flashMode="auto"
          resizeMode="contain"
          // The volume buttons also release the shutter, for a hand in a glove.
          onCaptureButtonPressIn={capturePhoto}
          onError={() => setStatus('failed')}
        />
        <View style={styles.controls}>
          {status === 'failed' && <Banner tone="amber" message={t('phone.captureFailed')} />}
          <Text variant="strong" isCentered aria-live="polite">
            {t('photos.label', { current: photoUris.length, max: maxCount })}
          </Text>
          <Row wraps>
            <Button
              size="glove"
              label={t(photoUris.length > 0 ? 'phone.done' : 'common.cancel')}
              onPress={closeCamera}
            />
            <Button
              variant="primary"
              size="glove"
              fills
              icon={CameraGlyph}
              label={t('phone.capture')}
              isBusy={isCapturing}
              onPress={capturePhoto}
            />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

/** Shows the camera until the user closes it or has taken `maxCount` photos. Resolves to the photos' URIs. */
export function openCamera(maxCount: number, setOverlay: SetOverlay): Promise<string[]> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function closeCamera(photoUris: string[]): void {
      setOverlay(null);
      resolve(photoUris);
    }
    setOverlay(<CameraOverlay maxCount={maxCount} onClose={closeCamera} />);
  });
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.paper },
  preview: { flex: 1 },
  controls: { gap: SPACE.md, padding: SPACE.lg },
}));
