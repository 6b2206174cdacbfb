import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAccount } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoViewer } from './photo-viewer';
import { type DisplayedPhoto, usePhotoUri } from './use-photo-uri';

function Thumbnail({ photo, number, onPress }: { photo: DisplayedPhoto; number: number; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri } = usePhotoUri(photo, 'thumbnail');
  const { uploadState = 'uploaded' } = photo;
  const stateLabel = uploadState === 'uploaded' ? null : t(`photos.${uploadState}`);
  return (
    <Touchable
      role="button"
      aria-label={[t('photos.open', { number }), stateLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.thumbnail}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={ImageIcon} color="muted" />
      )}
      {stateLabel !== null && (
        <Text
          variant="label"
          color={uploadState === 'failed' ? 'redText' : 'ink'}
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.state}
        >
          {stateLabel}
        </Text>
      )}
    </Touchable>
  );
}

/** Thumbnails that open full screen. With `onRemove`, the full-screen view offers to remove the photo. */
export function PhotoGrid({ photos, onRemove }: { photos: DisplayedPhoto[]; onRemove?(photoId: string): void }) {
  const { t } = useTranslation();
  const { photoQueue } = useAccount();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  if (photos.length === 0) return null;

  const openPhoto = photos.find((photo) => photo.id === openPhotoId);
  const failedIds = photos.filter((photo) => photo.uploadState === 'failed').map((photo) => photo.id);
  return (
    <Stack gap="sm">
      <Row wraps>
        {photos.map((photo, index) => (
          <Thumbnail key={photo.id} photo={photo} number={index + 1} onPress={() => setOpenPhotoId(photo.id)} />
        ))}
      </Row>
      {failedIds.length > 0 && (
        <Button icon={RotateCw} label={t('photos.retry')} onPress={() => photoQueue.retryUploads(failedIds)} />
      )}
      {openPhoto && (
        <PhotoViewer
          photo={openPhoto}
          index={photos.indexOf(openPhoto)}
          photoCount={photos.length}
          onIndexChange={(index) => setOpenPhotoId(photos[index]?.id)}
          onRemove={onRemove && (() => onRemove(openPhoto.id))}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: 92,
    height: 92,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.sunken,
  },
  state: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.accentTint },
}));
