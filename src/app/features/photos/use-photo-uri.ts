import { useQuery } from '@tanstack/react-query';
import type { PhotoUrls } from '../../../domain/photos';
import type { Photo } from '../../../domain/records/registry';
import type { Account } from '../../data/account';
import { useAccount } from '../../data/contexts';
import { getPhotoFileName, getThumbnailFileName } from '../../data/photo-file-names';

/** `uploadState` is undefined for a photo of a visit that is not saved yet. */
export type DisplayedPhoto = Pick<Photo, 'id'> & Partial<Pick<Photo, 'uploadState'>>;

type PhotoSize = 'thumbnail' | 'full';

/** Prefers a file on the device. A downloaded thumbnail is kept, so that the timeline shows it offline. */
async function resolvePhotoUri(
  { api, photoFiles }: Account,
  photo: DisplayedPhoto,
  size: PhotoSize,
): Promise<string | null> {
  const thumbnailFileName = getThumbnailFileName(photo.id);
  const thumbnailUri = size === 'thumbnail' ? await photoFiles.getFileUri(thumbnailFileName) : null;
  const localUri = thumbnailUri ?? (await photoFiles.getFileUri(getPhotoFileName(photo.id)));
  if (localUri || photo.uploadState !== 'uploaded') return localUri;

  const { url, thumbnailUrl } = await api.requestJson<PhotoUrls>(`/media/${photo.id}`);
  if (size === 'full') return api.serverUrl + url;
  await photoFiles.downloadFile(thumbnailFileName, api.serverUrl + thumbnailUrl);
  return photoFiles.getFileUri(thumbnailFileName);
}

export function usePhotoUri(photo: DisplayedPhoto, size: PhotoSize) {
  const account = useAccount();
  return useQuery({
    queryKey: ['photoUri', photo.id, size, photo.uploadState === 'uploaded'],
    queryFn: () => resolvePhotoUri(account, photo, size),
    networkMode: 'offlineFirst',
    // A signed URL expires.
    gcTime: 0,
  });
}
