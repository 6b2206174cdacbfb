export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `${photoId}.thumbnail.jpg`;
}

export function listPhotoFileNames(photoId: string): string[] {
  return [getPhotoFileName(photoId), getThumbnailFileName(photoId)];
}
