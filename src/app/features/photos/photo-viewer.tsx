import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { Image, Modal, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ColorsContext, DARK_COLORS, SPACE } from '../../ui/theme';
import { type DisplayedPhoto, usePhotoUri } from './use-photo-uri';

interface PhotoViewerProps {
  photo: DisplayedPhoto;
  index: number;
  photoCount: number;
  onIndexChange(index: number): void;
  onRemove?(): void;
  onClose(): void;
}

export function PhotoViewer({ photo, index, photoCount, onIndexChange, onRemove, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const fullSize = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = fullSize.data ?? thumbnail.data;
  const title = t('photos.position', { number: index + 1, total: photoCount });
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <ColorsContext value={DARK_COLORS}>
        <Stack
          gap="none"
          fills
          style={{ backgroundColor: DARK_COLORS.paper, paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Row style={styles.bar}>
            <Text variant="strong">{title}</Text>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </Row>
          <ScrollView maximumZoomScale={4} contentContainerStyle={styles.canvas}>
            {uri ? <Image source={{ uri }} aria-label={title} resizeMode="contain" style={styles.canvas} /> : null}
            {!uri && !fullSize.isFetching && <Text isCentered>{t('photos.unavailable')}</Text>}
          </ScrollView>
          <Row style={styles.bar}>
            <IconButton
              size="glove"
              label={t('photos.previous')}
              icon={ChevronLeft}
              isDisabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
            {onRemove && <Button variant="danger" fills icon={Trash} label={t('photos.remove')} onPress={onRemove} />}
            <IconButton
              size="glove"
              label={t('photos.next')}
              icon={ChevronRight}
              isDisabled={index === photoCount - 1}
              onPress={() => onIndexChange(index + 1)}
            />
          </Row>
        </Stack>
      </ColorsContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  canvas: { flex: 1, justifyContent: 'center' },
});
