import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { MAX_PHOTOS_PER_VISIT } from '../../../domain/limits';
import type { ImageSize } from '../../../domain/photos';
import { useAccount, useDevice } from '../../data/contexts';
import { getPhotoFileName } from '../../data/photo-file-names';
import type { ImagePicker } from '../../device';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/form/field-frame';
import { Row } from '../../ui/layout';
import { PhotoGrid } from './photo-grid';
import type { DisplayedPhoto } from './use-photo-uri';

export type NewPhoto = ImageSize & { id: string };

/** A form disables Save while a mutation with this key runs, so that no photo is left out of the record. */
export const PHOTO_IMPORT_KEY = ['importPhotos'];

interface PhotoInputProps {
  photos: DisplayedPhoto[];
  /** Called once the photo's file is stored on the device. */
  onAdd(photo: NewPhoto): void;
  onRemove(photoId: string): void;
}

export function PhotoInput({ photos, onAdd, onRemove }: PhotoInputProps) {
  const { t } = useTranslation();
  const { imagePicker } = useDevice();
  const { store, photoFiles } = useAccount();
  const [overlay, setOverlay] = useState<ReactElement | null>(null);
  const remainingCount = MAX_PHOTOS_PER_VISIT - photos.length;

  async function importPhoto(uri: string): Promise<void> {
    const id = store.createId();
    onAdd({ id, ...(await photoFiles.importImage(getPhotoFileName(id), uri)) });
  }

  async function importPhotos(uris: string[] | 'denied') {
    if (uris === 'denied') return 'cameraDenied';
    const results: PromiseSettledResult<void>[] = [];
    // One at a time: a decoded photo takes about 50 MB.
    for (const uri of uris.slice(0, remainingCount)) results.push(...(await Promise.allSettled([importPhoto(uri)])));
    if (results.some((result) => result.status === 'rejected')) return 'importFailed';
    return uris.length > remainingCount ? 'tooMany' : null;
  }

  const photoImport = useMutation({ mutationKey: PHOTO_IMPORT_KEY, mutationFn: importPhotos });
  const picker = useMutation({
    mutationFn: (source: keyof ImagePicker) => imagePicker[source](remainingCount, setOverlay),
    onSuccess: (uris) => photoImport.mutate(uris),
  });
  const notice = picker.isError ? 'importFailed' : photoImport.data;
  const buttonProps = { size: 'glove', fills: true, isDisabled: photoImport.isPending } as const;
  return (
    <FieldFrame label={t('photos.label', { current: photos.length, max: MAX_PHOTOS_PER_VISIT })}>
      <PhotoGrid photos={photos} onRemove={onRemove} />
      {notice && <Banner tone="amber" message={t(`photos.${notice}`, { max: MAX_PHOTOS_PER_VISIT })} />}
      {remainingCount > 0 && (
        <Row wraps>
          <Button {...buttonProps} icon={Camera} label={t('photos.take')} onPress={() => picker.mutate('takePhotos')} />
          <Button
            {...buttonProps}
            icon={Images}
            label={t('photos.choose')}
            onPress={() => picker.mutate('pickFromLibrary')}
          />
        </Row>
      )}
      {overlay}
    </FieldFrame>
  );
}
