import { MAX_PHOTO_EDGE_PIXELS } from './limits';
import { MINUTE_MS } from './time';

export const DELETED_PHOTO_RETENTION_DAYS = 30;
export const PHOTO_JPEG_QUALITY = 0.82;
export const PHOTO_TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ImageSize {
  width: number;
  height: number;
}

/** The body of `GET /media/{photoId}`: signed, short-lived URLs relative to the server. */
export interface PhotoUrls {
  url: string;
  thumbnailUrl: string;
}

/** Scales `size` down, never up, so that its longer edge is at most `MAX_PHOTO_EDGE_PIXELS`. */
export function fitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
